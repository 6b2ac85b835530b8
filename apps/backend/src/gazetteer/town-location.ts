import type { Coordinates } from "@decivino/validators";
import { getPlaceArea, getPlaceRecord, type GazetteerIndex } from "./gazetteer-index";
import { findCorrectedMatches, findLiteralMatches, type PlaceMatch } from "./place-matches";
import { listInterpretations, splitQueryWords } from "./place-query";
import { listNamesakes, NEARBY_DISTANCE_KM, rankPlaces, type RankedPlace } from "./place-ranking";

export type TownAddress = { town?: string; postcode?: string; country?: string };

export type TownLocation = Coordinates & {
  name: string;
  country: string;
  /** The name was corrected, has a namesake of a similar size, or contradicts the postcode. */
  isDoubtful: boolean;
};

const MAX_NAMESAKE_POPULATION_RATIO = 1 / 3;

/** Compares the population of `town` with that of all its namesakes together. */
function isAmbiguous(town: RankedPlace, towns: RankedPlace[]): boolean {
  const ratios = listNamesakes(town, towns).map(({ score }) => 10 ** (score - town.score));
  return ratios.reduce((sum, ratio) => sum + ratio, 0) > MAX_NAMESAKE_POPULATION_RATIO;
}

export function locateTown(
  index: GazetteerIndex,
  { town = "", postcode = "", country }: TownAddress,
): TownLocation | undefined {
  function rankCompleteMatches(matches: PlaceMatch[], position?: Coordinates): RankedPlace[] {
    const completeMatches = matches.filter(
      ({ placeIndex, isComplete }) =>
        isComplete && (!country || getPlaceArea(index, placeIndex).country === country),
    );
    return rankPlaces(index, completeMatches, { position, homeCountries: [] });
  }

  function createLocation({ placeIndex }: RankedPlace, isDoubtful: boolean): TownLocation {
    const place = getPlaceRecord(index, placeIndex, "en");
    return { name: place.name, lat: place.lat, lng: place.lng, country: place.country, isDoubtful };
  }

  const wholePostcode = listInterpretations(splitQueryWords(postcode)).slice(0, 1);
  const [postalArea] = rankCompleteMatches(findLiteralMatches(index, wholePostcode));
  const words = splitQueryWords(town);
  const interpretations = listInterpretations(words);
  const towns = rankCompleteMatches(findLiteralMatches(index, interpretations), postalArea);

  const townInPostalArea = towns.find(({ distanceKm }) => distanceKm <= NEARBY_DISTANCE_KM);
  if (townInPostalArea) return createLocation(townInPostalArea, false);
  const [bestTown] = towns;
  if (bestTown) {
    const isDoubtful = postalArea !== undefined || isAmbiguous(bestTown, towns);
    return createLocation(bestTown, isDoubtful);
  }
  if (postalArea) return createLocation(postalArea, false);
  const [correctedTown] = rankCompleteMatches(findCorrectedMatches(index, interpretations, words));
  return correctedTown && createLocation(correctedTown, true);
}
