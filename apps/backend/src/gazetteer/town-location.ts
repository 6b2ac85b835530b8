import type { Coordinates } from "@decivino/validators";
import { getPlaceArea, getPlaceRecord, type GazetteerIndex } from "./gazetteer-index";
import { findCorrectedMatches, findLiteralMatches, type PlaceMatch } from "./place-matches";
import { listInterpretations, splitQueryWords } from "./place-query";
import { hasNamesake, NEARBY_DISTANCE_KM, rankPlaces, type RankedPlace } from "./place-ranking";

export type TownAddress = { town?: string; postcode?: string; country?: string };

export type TownLocation = Coordinates & {
  name: string;
  country: string;
  /** The name was corrected, has a namesake of a similar size, or contradicts the postcode. */
  isDoubtful: boolean;
};

/** A single namesake with a tenth of the population makes a town doubtful. */
const NAMESAKE_MARGIN = 0.7;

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
    // Many small namesakes are together as probable as a larger one.
    const margin = NAMESAKE_MARGIN + Math.log10(towns.length);
    const isDoubtful = postalArea !== undefined || hasNamesake(bestTown, towns, margin);
    return createLocation(bestTown, isDoubtful);
  }
  if (postalArea) return createLocation(postalArea, false);
  const [correctedTown] = rankCompleteMatches(findCorrectedMatches(index, interpretations, words));
  return correctedTown && createLocation(correctedTown, true);
}
