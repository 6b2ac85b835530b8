import { calculateDistanceKm } from "@decivino/common";
import type { GeocodeQuery, Place } from "@decivino/validators";
import type { SerializedJson } from "../derived-data/serialized-json";
import { getPlaceCoordinates, readGazetteerIndex, type GazetteerIndex } from "./gazetteer-index";
import {
  findEmbeddedMatches,
  findLiteralMatches,
  findTypoMatches,
  type PlaceMatch,
} from "./place-matches";
import { listInterpretations, splitQueryWords } from "./place-query";
import { createPlaceSerializer } from "./place-serializer";

export type Gazetteer = {
  /** Returns at most 10 places, best first. Names are in English unless `language` is given. */
  searchPlaces(query: GeocodeQuery): SerializedJson<Place[]>;
};

const MAX_RESULT_COUNT = 10;

/** In the unit of key weights, where 1 equals a tenfold population. */
const MAX_PROXIMITY_BONUS = 1.5;
const HALF_BONUS_DISTANCE_KM = 30;

function addProximityBonus(
  index: GazetteerIndex,
  matches: PlaceMatch[],
  { lat, lng }: GeocodeQuery,
): PlaceMatch[] {
  if (lat === undefined || lng === undefined) return matches;
  return matches.map(({ placeIndex, tier, weight }) => {
    const distanceKm = calculateDistanceKm({ lat, lng }, getPlaceCoordinates(index, placeIndex));
    const bonus = MAX_PROXIMITY_BONUS / (1 + distanceKm / HALF_BONUS_DISTANCE_KM);
    return { placeIndex, tier, weight: weight + bonus };
  });
}

function selectBestPlaceIndexes(matches: PlaceMatch[]): number[] {
  const rankedPlaceIndexes = matches
    .sort((left, right) => left.tier - right.tier || right.weight - left.weight)
    .map(({ placeIndex }) => placeIndex);
  return [...new Set(rankedPlaceIndexes)].slice(0, MAX_RESULT_COUNT);
}

export function loadGazetteer(indexPath: string): Gazetteer {
  const index = readGazetteerIndex(indexPath);
  const serializePlaces = createPlaceSerializer(index);
  return {
    searchPlaces(query) {
      const words = splitQueryWords(query.q);
      const interpretations = listInterpretations(words);
      const literalMatches = findLiteralMatches(index, interpretations);
      const isFuzzyMatch = literalMatches.length === 0;
      const matches = isFuzzyMatch
        ? [...findTypoMatches(index, interpretations), ...findEmbeddedMatches(index, words)]
        : literalMatches;

      const placeIndexes = selectBestPlaceIndexes(addProximityBonus(index, matches, query));
      return serializePlaces(placeIndexes, query.language ?? "en", isFuzzyMatch);
    },
  };
}
