import { memoizeFunction } from "../memoize";
import { compareSortKeys, type SortKey } from "../sort-key";
import { FILLER_WORDS } from "../wine-vocabulary/style-words";
import { listWineTerms, type WineTerm } from "../wine-vocabulary/wine-terms";
import { listWords, type Word } from "../wine-vocabulary/words";
import {
  createKeyPattern,
  createPrefixPattern,
  createSuffixPattern,
  createWordPattern,
  listCompoundWords,
} from "./wine-search-text";

/** A wine meets a condition when its search text contains one of these substrings. */
export type WineCondition = string[];

type TermName = { term: WineTerm; words: Word[] };
type Interpretation = { key: string; isComplete: boolean; rank: SortKey };

/** A shorter word suggests a term only as its whole name, or together with another word. */
const MIN_PREFIX_LENGTH = 3;

const MIN_CORRECTED_LENGTH = 7;
const MAX_CACHED_QUERY_COUNT = 200;

/** German compounds end in it: Winzersekt, Rieslingsekt. */
const COMPOUND_SUFFIX = "sekt";

/** Indexes each name by the first letters of each of its words. */
const getNameIndex = memoizeFunction(() => {
  const namesByPrefix = new Map<string, TermName[]>();
  const names = listWineTerms().flatMap((term) =>
    term.names.map((text) => ({ term, words: listWords(text) })),
  );
  for (const name of names) {
    for (const prefix of name.words.map(getIndexedPrefix))
      namesByPrefix.set(prefix, [...(namesByPrefix.get(prefix) ?? []), name]);
  }
  const longWords = names
    .flatMap(({ term, words }) =>
      term.kind === "grape" || term.kind === "appellation" ? words : [],
    )
    .filter(({ text }) => text.length >= MIN_CORRECTED_LENGTH);
  return { namesByPrefix, longWords };
});

function getIndexedPrefix({ text }: Word): string {
  return text.slice(0, MIN_PREFIX_LENGTH);
}

function isSameWord(queryWord: Word, nameWord: Word): boolean {
  return queryWord.stem === nameWord.stem;
}

function startsWord(queryWord: Word, nameWord: Word): boolean {
  return (
    isSameWord(queryWord, nameWord) ||
    (nameWord.text.startsWith(queryWord.text) && !FILLER_WORDS.has(queryWord.text))
  );
}

/** Reads `word` as a part of one name. Only a grape is suggested by some of its name's words. */
function interpretWord(
  word: Word,
  queryWords: Word[],
  { term, words }: TermName,
): Interpretation[] {
  if (!words.some((nameWord) => startsWord(word, nameWord))) return [];
  const hasEveryWord = (matchesWord: typeof startsWord): boolean =>
    words.every((nameWord) => queryWords.some((queryWord) => matchesWord(queryWord, nameWord)));
  const isGrape = term.kind === "grape";
  const isStarted = hasEveryWord(startsWord);
  if (!isGrape && !isStarted) return [];

  const isComplete = hasEveryWord(isSameWord);
  const usedWords = queryWords.filter((queryWord) =>
    words.some((nameWord) => startsWord(queryWord, nameWord)),
  );
  const isWholeWord = words.some((nameWord) => isSameWord(word, nameWord));
  const rank = [usedWords.length, isComplete, isWholeWord, isStarted, isGrape].map(Number);
  return [{ key: term.key, isComplete, rank }];
}

/** Ignores doubled letters and one other wrong, missing or extra letter. */
function isMisspelling(text: string, name: string): boolean {
  const [left = "", right = ""] = [text, name].map((word) => word.replace(/(.)\1/g, "$1"));
  const index = [...`${left} `].findIndex((letter, offset) => letter !== right[offset]);
  return (
    left.slice(index + 1) === right.slice(index + 1) ||
    left.slice(index + 1) === right.slice(index) ||
    left.slice(index) === right.slice(index + 1)
  );
}

/** Replaces a word that the vocabulary lacks by the grape or appellation that it resembles. */
function correctSpelling(word: Word): Word {
  const { namesByPrefix, longWords } = getNameIndex();
  const names = namesByPrefix.get(getIndexedPrefix(word)) ?? [];
  const isKnown = names.some(({ words }) => words.some((other) => startsWord(word, other)));
  if (isKnown || word.text.length < MIN_CORRECTED_LENGTH) return word;
  return (
    longWords.find(({ text }) => text[0] === word.text[0] && isMisspelling(word.text, text)) ?? word
  );
}

/**
 * Returns one condition per word: the terms that fit it best, or the word itself. A word that
 * completes a term must be whole, so that `port` does not find Modrý Portugal.
 */
export const parseWineQuery = memoizeFunction((query: string): WineCondition[] => {
  const typedWords = [...new Map(listWords(query).map((word) => [word.text, word])).values()];
  const queryWords = typedWords.map(correctSpelling);
  const names = queryWords.flatMap(
    (word) => getNameIndex().namesByPrefix.get(getIndexedPrefix(word)) ?? [],
  );
  const compoundWords = listCompoundWords(query);

  return queryWords.flatMap((word, index) => {
    const { text } = typedWords[index] ?? word;
    if (FILLER_WORDS.has(text)) return [];
    const interpretations = names
      .flatMap((name) => interpretWord(word, queryWords, name))
      .sort((left, right) => compareSortKeys(right.rank, left.rank));
    const [best] = interpretations;
    const patterns = [
      ...interpretations
        .filter(({ rank }) => best && compareSortKeys(rank, best.rank) === 0)
        .map(({ key }) => createKeyPattern(key)),
      best?.isComplete && text === word.text ? createWordPattern(text) : createPrefixPattern(text),
      ...compoundWords.filter((compound) => compound.includes(text)).map(createPrefixPattern),
    ];
    if (text === COMPOUND_SUFFIX) patterns.push(createSuffixPattern(text));
    return [[...new Set(patterns)]];
  });
}, MAX_CACHED_QUERY_COUNT);
