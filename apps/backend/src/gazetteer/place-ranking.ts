import { calculateDistanceKm } from "@decivino/common";
import type { Coordinates } from "@decivino/validators";
import { getPlaceArea, getPlaceCoordinates, type GazetteerIndex } from "./gazetteer-index";
import type { PlaceMatch } from "./place-matches";

export type RankingContext = {
  position: Coordinates | undefined;
  /** The countries whose small places the user is expected to know. */
  homeCountries: string[];
};

export type RankedPlace = Coordinates & {
  placeIndex: number;
  distanceKm: number;
  isInHomeCountry: boolean;
  /** Orders the results. */
  score: number;
  /** How probable it is that the query means this place, wherever in its country the user is. */
  confidence: number;
};

const MAX_RESULT_COUNT = 10;

// In the unit of key weights, where 1 equals a tenfold population.
const MAX_PROXIMITY_BONUS = 1.5;
const HOME_COUNTRY_BONUS = 0.5;
/** A home country and a qualifier each add this to the confidence; an incomplete name loses it. */
const CONFIDENCE_STEP = 1.5;
/** Reached by a village at home, and abroad by a town of about 30,000 inhabitants. */
export const MIN_CONFIDENCE = 4.5;

export const NEARBY_DISTANCE_KM = 30;
/** Places closer to each other than this lead to the same venues. */
const MIN_NAMESAKE_DISTANCE_KM = 10;

function rankMatch(
  index: GazetteerIndex,
  { placeIndex, weight, penalty, isComplete, isQualified, isCorrected }: PlaceMatch,
  { position, homeCountries }: RankingContext,
): RankedPlace {
  const { lat, lng } = getPlaceCoordinates(index, placeIndex);
  const distanceKm = position ? calculateDistanceKm(position, { lat, lng }) : Infinity;
  const isInHomeCountry = homeCountries.includes(getPlaceArea(index, placeIndex).country);
  const proximityBonus = MAX_PROXIMITY_BONUS / (1 + distanceKm / NEARBY_DISTANCE_KM);
  const score = weight - penalty + proximityBonus + (isInHomeCountry ? HOME_COUNTRY_BONUS : 0);
  const stepCount = Number(isInHomeCountry) + Number(isQualified) - Number(!isComplete);
  const confidence = isCorrected ? 0 : weight + stepCount * CONFIDENCE_STEP;
  return { placeIndex, lat, lng, distanceKm, isInHomeCountry, score, confidence };
}

/** Returns the 10 best distinct places, best first. */
export function rankPlaces(
  index: GazetteerIndex,
  matches: PlaceMatch[],
  context: RankingContext,
): RankedPlace[] {
  const places = matches
    .map((match) => rankMatch(index, match, context))
    .sort((left, right) => right.score - left.score);
  // A negative score means that most of the query was ignored.
  const minScore = Math.min(0, (places[0]?.score ?? 0) - 1);
  const bestPlaces = new Map<number, RankedPlace>();
  for (const place of places) {
    if (bestPlaces.size === MAX_RESULT_COUNT || place.score < minScore) break;
    if (!bestPlaces.has(place.placeIndex)) bestPlaces.set(place.placeIndex, place);
  }
  return [...bestPlaces.values()];
}

/** Returns those of `places` that are somewhere other than `place`. */
export function listNamesakes(place: RankedPlace, places: RankedPlace[]): RankedPlace[] {
  return places.filter((other) => calculateDistanceKm(place, other) > MIN_NAMESAKE_DISTANCE_KM);
}
