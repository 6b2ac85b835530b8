import { memoizeFunction } from "../memoize";
import { normalizeSearchText } from "../search-text";

/** `text` has no case or diacritics; `start` and `end` are offsets in the original text. */
export type Word = { text: string; stem: string; start: number; end: number };

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const INFLECTED_WORD_PATTERN = /^([a-z]{4,}?)(?:i?e[gh]o|[iy]ch|ami|i?em|[aeiouy]+s?|s)$/;
const MIN_BARE_STEM_LENGTH = 6;

/**
 * Equal for `Morava` and `Moravy`, and for `ryzlink` and `ryzlinku`. A short stem differs from the
 * word without an ending, because `France` is not `Franc`.
 */
function getWordStem(word: string): string {
  const stem = INFLECTED_WORD_PATTERN.exec(word)?.[1];
  if (stem === undefined) return word;
  return stem.length < MIN_BARE_STEM_LENGTH ? `${stem}-` : stem;
}

/** Returns how the word can start in the nominative: `vrbasov` for `vrbasove`, `dudek` for `dudka`. */
export function listNominativePrefixes(word: string): string[] {
  const stem = INFLECTED_WORD_PATTERN.exec(word)?.[1] ?? word;
  return [stem, stem.replace(/([^aeiouy])([ck])$/, "$1e$2")];
}

/** Czech and Polish form a place's adjective with -sk-: `vídeňské`, `wiedeńskie`. */
export function isAdjectiveOf(word: Word, noun: Word): boolean {
  return word.stem.endsWith("sk") && word.stem.slice(0, -2) === noun.stem.replace("-", "");
}

const normalizeWord = memoizeFunction((word: string) => {
  const text = normalizeSearchText(word).replace(/[^\p{L}\p{N}]/gu, "");
  return { text, stem: getWordStem(text) };
}, 10_000);

/** Splits at white space and punctuation. */
export function listWords(text: string): Word[] {
  const words: Word[] = [];
  for (let match; (match = WORD_PATTERN.exec(text));) {
    const word = normalizeWord(match[0]);
    const end = WORD_PATTERN.lastIndex;
    if (word.text !== "") words.push({ text: word.text, stem: word.stem, start: match.index, end });
  }
  return words;
}

/** Equal for spellings that differ only in case, diacritics, spacing and punctuation. */
export function concatenateWords(text: string): string {
  return listWords(text)
    .map((word) => word.text)
    .join("");
}
