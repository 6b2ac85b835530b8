import { calculateDistanceKm } from "@decivino/common";
import type { GeocodeQuery, Place } from "@decivino/validators";
import {
  getPlaceCoordinates,
  getPlaceRecord,
  readGazetteerIndex,
  type GazetteerIndex,
} from "./gazetteer-index";
import { findFuzzyMatches, findLiteralMatches, type PlaceMatch } from "./place-matches";
import { interpretQuery } from "./place-query";

export type Gazetteer = {
  /** Returns at most 10 places, best first. Names are in English unless `language` is given. */
  searchPlaces(query: GeocodeQuery): Place[];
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

/** Streets are not indexed, so "Dlouhá 12, Praha" yields the segments that are place names. */
function findSegmentMatches(index: GazetteerIndex, query: string): PlaceMatch[] {
  if (!query.includes(",")) return [];
  return findLiteralMatches(index, query.split(",").flatMap(interpretQuery));
}

function searchIndex(index: GazetteerIndex, query: GeocodeQuery): Place[] {
  const interpretations = interpretQuery(query.q);
  let matches = findLiteralMatches(index, interpretations);
  const isFuzzyMatch = matches.length === 0;
  if (isFuzzyMatch) matches = findFuzzyMatches(index, interpretations);
  if (matches.length === 0) matches = findSegmentMatches(index, query.q);

  const language = query.language ?? "en";
  return selectBestPlaceIndexes(addProximityBonus(index, matches, query)).map((placeIndex) => {
    const { name, lat, lng, region, country } = getPlaceRecord(index, placeIndex, language);
    return { name, lat, lng, region, country, isFuzzyMatch };
  });
}

export function loadGazetteer(indexPath: string): Gazetteer {
  const index = readGazetteerIndex(indexPath);
  return { searchPlaces: (query) => searchIndex(index, query) };
}
