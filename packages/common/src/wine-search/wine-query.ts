import { memoizeFunction } from "../memoize";
import { compareSortKeys, type SortKey } from "../sort-key";
import { FILLER_WORDS, QUALIFIER_WORDS, SOURCE_PREPOSITIONS } from "../wine-vocabulary/query-words";
import { findWineTerms, listWineTerms, type WineTerm } from "../wine-vocabulary/wine-terms";
import {
  isAdjectiveOf,
  listNominativePrefixes,
  listWords,
  type Word,
} from "../wine-vocabulary/words";
import { removePrice } from "./query-price";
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
type Interpretation = { term: WineTerm; isComplete: boolean; rank: SortKey };

/** A shorter word suggests a term only as its whole name, or together with another word. */
const MIN_PREFIX_LENGTH = 3;

/** Of the longer spelling. Shorter words are too alike: the producer Gruber is not Grüner. */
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
  return { namesByPrefix, nameWords: names.flatMap(({ words }) => words) };
});

const getQualifierStems = memoizeFunction(
  () => new Set(listWords(QUALIFIER_WORDS).map(({ stem }) => stem)),
);

function getIndexedPrefix({ text }: Word): string {
  return text.slice(0, MIN_PREFIX_LENGTH);
}

function listCandidateNames(word: Word): TermName[] {
  return getNameIndex().namesByPrefix.get(getIndexedPrefix(word)) ?? [];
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
  isSource: boolean,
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
  // `frank` is Frankovka, `from Portugal` is the country, and `portugal` is also Modrý Portugal.
  const isPreferred = isSource ? !isGrape : isGrape || isComplete;
  const rank = [usedWords.length, isComplete, isWholeWord, isStarted, isPreferred].map(Number);
  return [{ term, isComplete, rank }];
}

/** Ignores doubled letters and one other wrong, missing, extra or transposed letter. */
function isMisspelling(text: string, name: string): boolean {
  if (text[0] !== name[0] || Math.max(text.length, name.length) < MIN_CORRECTED_LENGTH)
    return false;
  const [left = "", right = ""] = [text, name].map((word) => word.replace(/(.)\1/g, "$1"));
  const index = [...`${left} `].findIndex((letter, offset) => letter !== right[offset]);
  return (
    left.slice(index + 1) === right.slice(index + 1) ||
    left.slice(index + 1) === right.slice(index) ||
    left.slice(index) === right.slice(index + 1) ||
    left.charAt(index + 1) + left.charAt(index) + left.slice(index + 2) === right.slice(index)
  );
}

function isVocabularyWord(word: Word): boolean {
  return listCandidateNames(word).some(({ words }) =>
    words.some((nameWord) => startsWord(word, nameWord)),
  );
}

/** Replaces a misspelling, or an adjective such as `piemontské`, by the vocabulary's word. */
function resolveWord(word: Word): Word {
  if (FILLER_WORDS.has(word.text) || isVocabularyWord(word)) return word;
  const nameWord = getNameIndex().nameWords.find(
    (candidate) => isMisspelling(word.text, candidate.text) || isAdjectiveOf(word, candidate),
  );
  return nameWord ?? word;
}

/**
 * Reduces `light 100% merlot` to `merlot`. A query that names no term stays whole, because its
 * words may be a producer's: Dobrá vinice.
 */
function listSearchableWords(query: string): Word[] {
  const words = listWords(query.replace(/\b100\s*%/, " ")).filter(
    ({ stem }) => !getQualifierStems().has(stem),
  );
  const hasTerm = words.some(
    (word) => !FILLER_WORDS.has(word.text) && isVocabularyWord(resolveWord(word)),
  );
  return hasTerm ? words : listWords(query);
}

/**
 * Returns one condition per word: the terms that fit it best, or the word itself. A word that
 * completes a term must be whole, so that `port` does not find Modrý Portugal.
 */
export const parseWineQuery = memoizeFunction((query: string): WineCondition[] => {
  const typedWords = [
    ...new Map(listSearchableWords(removePrice(query)).map((word) => [word.text, word])).values(),
  ];
  const queryWords = typedWords.map(resolveWord);
  const names = queryWords.flatMap(listCandidateNames);
  const compoundWords = listCompoundWords(query);

  return queryWords.flatMap((word, index) => {
    const { text } = typedWords[index] ?? word;
    if (FILLER_WORDS.has(text)) return [];
    const isSource = typedWords
      .slice(0, index)
      .some((previousWord) => SOURCE_PREPOSITIONS.has(previousWord.text));
    const interpretations = names
      .flatMap((name) => interpretWord(word, queryWords, name, isSource))
      .sort((left, right) => compareSortKeys(right.rank, left.rank));
    const [best] = interpretations;
    // `findWineTerms` also reads a name without its spaces: `icewine`.
    const matches = best
      ? interpretations.filter(({ rank }) => compareSortKeys(rank, best.rank) === 0)
      : findWineTerms(text);
    const prefixes = isSource ? listNominativePrefixes(text) : [text];
    const patterns = [
      ...matches.map(({ term }) => createKeyPattern(term.key)),
      ...(best?.isComplete && text === word.text
        ? [createWordPattern(text)]
        : prefixes.map(createPrefixPattern)),
      ...compoundWords.filter((compound) => compound.includes(text)).map(createPrefixPattern),
    ];
    if (text === COMPOUND_SUFFIX) patterns.push(createSuffixPattern(text));
    return [[...new Set(patterns)]];
  });
}, MAX_CACHED_QUERY_COUNT);
