import { getPlaceArea, type GazetteerIndex } from "./gazetteer-index";
import { findLiteralRanges, findSingleEditRanges, type KeyRange } from "./key-trie";
import type { QueryInterpretation } from "./place-query";

export type PlaceMatch = {
  placeIndex: number;
  /** Adds 1 for an incomplete name and 1 for a qualified one. A lower tier always ranks first. */
  tier: number;
  weight: number;
};

/** Exceeds the result limit because one place may have several keys in a range. */
const MAX_COMPLETION_COUNT = 24;
const MIN_FUZZY_NAME_LENGTH = 4;
const MIN_FUZZY_PREFIX_LENGTH = 7;
/** Excludes the small places whose names are common words. */
const MIN_EMBEDDED_NAME_WEIGHT = 4.3;

/** Returns the indexes of the highest-weighted keys that extend the matched text. */
function selectCompletions(weights: Float32Array, { exactEnd, end }: KeyRange): number[] {
  const keyIndexes: number[] = [];
  const getWeightAt = (rank: number): number => weights[keyIndexes[rank] ?? 0] ?? 0;
  let minWeight = -Infinity;
  for (let keyIndex = exactEnd; keyIndex < end; keyIndex++) {
    const weight = weights[keyIndex] ?? 0;
    if (weight <= minWeight) continue;
    let rank = Math.min(keyIndexes.length, MAX_COMPLETION_COUNT - 1);
    for (; rank > 0 && getWeightAt(rank - 1) < weight; rank--) {
      keyIndexes[rank] = keyIndexes[rank - 1] ?? 0;
    }
    keyIndexes[rank] = keyIndex;
    if (keyIndexes.length === MAX_COMPLETION_COUNT) minWeight = getWeightAt(keyIndexes.length - 1);
  }
  return keyIndexes;
}

function selectKeyIndexes(weights: Float32Array, range: KeyRange): number[] {
  const keyIndexes = selectCompletions(weights, range);
  for (let keyIndex = range.start; keyIndex < range.exactEnd; keyIndex++) keyIndexes.push(keyIndex);
  return keyIndexes;
}

function excludeCompletions({ start, exactEnd }: KeyRange): KeyRange {
  return { start, exactEnd, end: exactEnd };
}

function collectMatches(
  index: GazetteerIndex,
  interpretations: QueryInterpretation[],
  findRanges: (name: string) => KeyRange[],
): PlaceMatch[] {
  const { placeIndexes, weights, partialFlags } = index.keys;
  const matches: PlaceMatch[] = [];
  for (const { name, qualifiers, isWholeQuery } of interpretations) {
    for (const range of findRanges(name)) {
      for (const keyIndex of selectKeyIndexes(weights, range)) {
        const placeIndex = placeIndexes[keyIndex] ?? 0;
        const isInArea = qualifiers.every((qualifier) =>
          getPlaceArea(index, placeIndex).qualifierText.includes(qualifier),
        );
        if (!isInArea) continue;
        const isIncomplete = keyIndex >= range.exactEnd || partialFlags[keyIndex] === 1;
        const tier = Number(isIncomplete) + Number(!isWholeQuery);
        matches.push({ placeIndex, tier, weight: weights[keyIndex] ?? 0 });
      }
    }
  }
  return matches;
}

export function findLiteralMatches(
  index: GazetteerIndex,
  interpretations: QueryInterpretation[],
): PlaceMatch[] {
  return collectMatches(index, interpretations, (name) => findLiteralRanges(index.trie, name));
}

/** Allows one typo in the name. Short text is one edit away from too many names to be corrected. */
export function findTypoMatches(
  index: GazetteerIndex,
  interpretations: QueryInterpretation[],
): PlaceMatch[] {
  return collectMatches(index, interpretations, (name) => {
    if (name.length < MIN_FUZZY_NAME_LENGTH) return [];
    const ranges = findSingleEditRanges(index.trie, name);
    return name.length < MIN_FUZZY_PREFIX_LENGTH ? ranges.map(excludeCompletions) : ranges;
  });
}

/** Finds well-known places named anywhere in `words`, such as the city of a street address. */
export function findEmbeddedMatches(index: GazetteerIndex, words: string[]): PlaceMatch[] {
  const interpretations: QueryInterpretation[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const name = words.slice(start, end).join(" ");
      if (name.length < MIN_FUZZY_NAME_LENGTH) continue;
      interpretations.push({ name, qualifiers: [], isWholeQuery: false });
    }
  }
  return collectMatches(index, interpretations, (name) =>
    findLiteralRanges(index.trie, name).map(excludeCompletions),
  ).filter(({ weight }) => weight >= MIN_EMBEDDED_NAME_WEIGHT);
}
