import { getPlaceArea, type GazetteerIndex } from "./gazetteer-index";
import { listCandidateKeys } from "./key-completions";
import { findLiteralRanges, findSingleEditRanges, type KeyRange } from "./key-trie";
import type { QueryInterpretation } from "./place-query";

export type PlaceMatch = {
  placeIndex: number;
  /** Adds 1 for an incomplete name and 1 for a qualified one. A lower tier always ranks first. */
  tier: number;
  weight: number;
};

const MIN_FUZZY_NAME_LENGTH = 4;
const MIN_FUZZY_PREFIX_LENGTH = 7;
/** Excludes the small places whose names are common words. */
const MIN_EMBEDDED_NAME_WEIGHT = 4.3;

function excludeCompletions({ node, start, exactEnd }: KeyRange): KeyRange {
  return { node, start, exactEnd, end: exactEnd };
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
      for (const keyIndex of listCandidateKeys(index.completionsByNode, range)) {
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
