import type { GeocodeQuery, Language, Place } from "@decivino/validators";
import { getPlaceArea, getPlaceRecord, type GazetteerIndex } from "./gazetteer-index";
import { findCorrectedMatches, findLiteralMatches } from "./place-matches";
import { listInterpretations, splitQueryWords } from "./place-query";
import {
  listNamesakes,
  MIN_CONFIDENCE,
  NEARBY_DISTANCE_KM,
  rankPlaces,
  type RankedPlace,
  type RankingContext,
} from "./place-ranking";
import { findTownIndex } from "./towns";

const COUNTRIES_BY_LANGUAGE: Record<Language, string[]> = { cs: ["CZ"], pl: ["PL"], en: [] };
const DEFAULT_HOME_COUNTRIES = Object.values(COUNTRIES_BY_LANGUAGE).flat();

/** A namesake with half the population makes a distant place doubtful. */
const NAMESAKE_MARGIN = 0.3;
/** A place abroad must exceed the confidence of a namesake at home by this much. */
const FOREIGN_PLACE_MARGIN = 1;

function createRankingContext(
  index: GazetteerIndex,
  { lat, lng, language = "en" }: GeocodeQuery,
): RankingContext {
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const townIndex = position && findTownIndex(index, position);
  const countries = COUNTRIES_BY_LANGUAGE[language].concat(
    townIndex === undefined ? [] : getPlaceArea(index, townIndex).country,
  );
  return { position, homeCountries: countries.length > 0 ? countries : DEFAULT_HOME_COUNTRIES };
}

function isDoubtful(place: RankedPlace, places: RankedPlace[]): boolean {
  if (place.confidence < MIN_CONFIDENCE) return true;
  if (place.distanceKm <= NEARBY_DISTANCE_KM) return false;
  return listNamesakes(place, places).some(({ isInHomeCountry, confidence, score }) =>
    isInHomeCountry && !place.isInHomeCountry
      ? place.confidence - confidence < FOREIGN_PLACE_MARGIN
      : Math.max(place.confidence - confidence, place.score - score) < NAMESAKE_MARGIN,
  );
}

export function searchPlaces(index: GazetteerIndex, query: GeocodeQuery): Place[] {
  const words = splitQueryWords(query.q);
  const interpretations = listInterpretations(words);
  const context = createRankingContext(index, query);
  const matches = findLiteralMatches(index, interpretations);
  let places = rankPlaces(index, matches, context);
  if (places.every(({ confidence }) => confidence < MIN_CONFIDENCE)) {
    const correctedMatches = findCorrectedMatches(index, interpretations, words);
    places = rankPlaces(index, matches.concat(correctedMatches), context);
  }

  return places.map((place) => ({
    ...getPlaceRecord(index, place.placeIndex, query.language ?? "en"),
    isFuzzyMatch: isDoubtful(place, places),
  }));
}
