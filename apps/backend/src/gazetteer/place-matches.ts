import { memoizeFunction } from "@decivino/common";
import { getPlaceArea, type GazetteerIndex } from "./gazetteer-index";
import { listNominativeForms } from "./inflection";
import { listCandidateKeys } from "./key-completions";
import { findPrefixRanges, findSingleEditRanges, type KeyRange } from "./key-trie";
import type { QueryInterpretation } from "./place-query";

/** `weight` and `penalty` share a unit, in which 1 equals a tenfold population. */
export type PlaceMatch = {
  placeIndex: number;
  /** How well the place is known by the matched name. */
  weight: number;
  /** How far the query is from that name. */
  penalty: number;
  isComplete: boolean;
  isQualified: boolean;
  isCorrected: boolean;
};

const INCOMPLETE_NAME_PENALTY = 2.8;
const IGNORED_WORD_PENALTY = 2.8;
const QUALIFIER_PENALTY = 0.3;
const CORRECTION_PENALTY = 3;

const MIN_FUZZY_NAME_LENGTH = 4;
const MIN_FUZZY_PREFIX_LENGTH = 7;
/** Excludes the small places whose names are common words. */
const MIN_EMBEDDED_NAME_WEIGHT = 4.5;

function excludeCompletions(range: KeyRange): KeyRange {
  return { ...range, end: range.exactEnd };
}

function collectMatches(
  index: GazetteerIndex,
  { qualifiers, ignoredWordCount }: Pick<QueryInterpretation, "qualifiers" | "ignoredWordCount">,
  ranges: KeyRange[],
  isCorrected: boolean,
): PlaceMatch[] {
  const isQualified = qualifiers.length > 0;
  const queryPenalty =
    ignoredWordCount * IGNORED_WORD_PENALTY +
    (isQualified ? QUALIFIER_PENALTY : 0) +
    (isCorrected ? CORRECTION_PENALTY : 0);
  const matches: PlaceMatch[] = [];
  for (const range of ranges) {
    for (const keyIndex of listCandidateKeys(index.completionsByNode, range)) {
      const placeIndex = index.keys.placeIndexes[keyIndex] ?? 0;
      const { qualifierText } = getPlaceArea(index, placeIndex);
      if (!qualifiers.every((qualifier) => qualifierText.includes(qualifier))) continue;
      const weight = index.keys.weights[keyIndex] ?? 0;
      const isComplete = keyIndex < range.exactEnd;
      const penalty = queryPenalty + (isComplete ? 0 : INCOMPLETE_NAME_PENALTY);
      matches.push({ placeIndex, weight, penalty, isComplete, isQualified, isCorrected });
    }
  }
  return matches;
}

// The interpretations of one query share their words.
const getNominativeForms = memoizeFunction(listNominativeForms);

function findInflectedRanges({ trie }: GazetteerIndex, words: string[]): KeyRange[] {
  const wordSpellings = words.map((word) => getNominativeForms(word));
  return findPrefixRanges(trie, wordSpellings).map(excludeCompletions);
}

/** Short text is one edit away from too many names to be corrected. */
function findTypoRanges({ trie }: GazetteerIndex, name: string): KeyRange[] {
  if (name.length < MIN_FUZZY_NAME_LENGTH) return [];
  const ranges = findSingleEditRanges(trie, name);
  return name.length < MIN_FUZZY_PREFIX_LENGTH ? ranges.map(excludeCompletions) : ranges;
}

/** Finds well-known places named anywhere in `words`, such as the city of a street address. */
function findEmbeddedMatches(index: GazetteerIndex, words: string[]): PlaceMatch[] {
  const matches: PlaceMatch[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const name = words.slice(start, end).join(" ");
      const ranges = findPrefixRanges(index.trie, [[name]]).map(excludeCompletions);
      if (ranges.length === 0) break;
      if (name.length < MIN_FUZZY_NAME_LENGTH) continue;
      const ignoredWordCount = words.length - (end - start);
      matches.push(...collectMatches(index, { qualifiers: [], ignoredWordCount }, ranges, true));
    }
  }
  return matches.filter(({ weight }) => weight >= MIN_EMBEDDED_NAME_WEIGHT);
}

/** Finds names that are spelled correctly: whole, incomplete, or declined after a preposition. */
export function findLiteralMatches(
  index: GazetteerIndex,
  interpretations: QueryInterpretation[],
): PlaceMatch[] {
  return interpretations.flatMap((interpretation) => {
    const { nameWords, isInflected } = interpretation;
    const ranges = findPrefixRanges(index.trie, [[nameWords.join(" ")]]);
    if (isInflected) ranges.push(...findInflectedRanges(index, nameWords));
    return collectMatches(index, interpretation, ranges, false);
  });
}

/** Finds names with one typo or an unexpected case ending, and names among unknown words. */
export function findCorrectedMatches(
  index: GazetteerIndex,
  interpretations: QueryInterpretation[],
  words: string[],
): PlaceMatch[] {
  const matches = interpretations.flatMap((interpretation) => {
    const { nameWords, isInflected } = interpretation;
    const ranges = findTypoRanges(index, nameWords.join(" "));
    if (!isInflected) ranges.push(...findInflectedRanges(index, nameWords));
    return collectMatches(index, interpretation, ranges, true);
  });
  return matches.concat(findEmbeddedMatches(index, words));
}
