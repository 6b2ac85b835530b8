import { calculateDistanceKm, normalizeSearchText } from "@decivino/common";
import type { SimilarVenueQuery } from "@decivino/validators";
import type { VenueRecord } from "./records";

/** Farther apart, venues of one name are branches. */
export const SAME_VENUE_RADIUS_KM = 0.1;
export const SIMILAR_VENUE_RADIUS_KM = 0.3;
/** How far a venue can be from the position of its town. */
export const TOWN_RADIUS_KM = 20;

/** Words that say what kind of venue or street it is, not which one. */
const GENERIC_WORD_PATTERN =
  /^(bar|bistro|cafe|caffe|enoteca|enoteka|hospoda|hostinec|hotel|kavarna|kawiarnia|pivnice|piwnica|pub|restaurace|restauracja|restaurant|sklep|sklipek|vinarna|vinny|vino|vinoteka|wine|winebar|winiarnia|wino|and|the|nad|pod|ul|ulica|ulice|street)$/;
const MAX_SIMILAR_VENUE_COUNT = 5;
const MIN_NAME_WORD_LENGTH = 3;
/** Comparing only this many letters tolerates inflection and most typos. */
const STEM_LENGTH = 5;

export type VenueLocation = Pick<
  VenueRecord,
  "id" | "name" | "address" | "lat" | "lng" | "status" | "isPositionApproximate"
>;

function listSpecificWords(text: string): string[] {
  const words = normalizeSearchText(text).match(/[\p{L}\d]+/gu) ?? [];
  return words.filter((word) => !GENERIC_WORD_PATTERN.test(word));
}

/** Similar names share a key: "Vinograf", "Vinný bar Vinograph" and "Vino Graf". */
function listNameKeys(name: string): string[] {
  const stems = listSpecificWords(name)
    .filter((word) => word.length >= MIN_NAME_WORD_LENGTH)
    .map((word) => word.slice(0, STEM_LENGTH));
  return [...stems, normalizeSearchText(name).replace(/[^\p{L}\d]/gu, "")];
}

/** Spellings of one house share a key: "Husinecká 661/29, Praha 3" and "ul. Husinecka 29". */
export function listStreetKeys(address: string): string[] {
  const [street = ""] = address.split(",");
  const words = listSpecificWords(street);
  const streetName = words.filter((word) => !/^\d/.test(word)).join(" ");
  // A leading number that another follows belongs to the name, as in "28. října 5".
  const [firstNumber, ...otherNumbers] = words.filter((word) => /^\d/.test(word));
  const isNamePart = firstNumber === words[0] && otherNumbers.length > 0;
  const houseNumbers = isNamePart ? otherNumbers : [firstNumber ?? "", ...otherNumbers];
  return houseNumbers.map((houseNumber) => `${streetName} ${houseNumber}`);
}

/** An address without a comma can be only a district, such as "Praha 3". */
function listHouseKeys(address: string): string[] {
  return address.includes(",") ? listStreetKeys(address).filter((key) => /\d/.test(key)) : [];
}

/**
 * Returns sequences of letters and digits for an index search. A similar venue contains the words
 * of one sequence in order, or has the same name apart from spacing and punctuation.
 */
export function listSimilarityTerms({ name, address }: SimilarVenueQuery): string[][] {
  const houseTerms = listHouseKeys(address).map((key) => key.split(" ").slice(-2));
  return [
    ...listNameKeys(name).map((key) => [key]),
    ...houseTerms.flatMap((words) => [words, words.toReversed()]),
  ];
}

/** Returns a search for the nearby `candidates` with a similar name or in the same house, most similar first. */
export function createSimilarVenueSearch<Venue extends VenueLocation>(
  candidates: Venue[],
): (venue: SimilarVenueQuery & { id?: string }) => Venue[] {
  const entries = candidates.map((candidate) => ({
    candidate,
    keys: [...listNameKeys(candidate.name), ...listStreetKeys(candidate.address)],
    radiusKm: candidate.isPositionApproximate ? TOWN_RADIUS_KM : SIMILAR_VENUE_RADIUS_KM,
  }));

  return (venue) => {
    const venueKeys = new Set([...listNameKeys(venue.name), ...listHouseKeys(venue.address)]);
    const isSharedKey = (key: string): boolean => venueKeys.has(key);
    return entries
      .filter(({ candidate, keys }) => candidate.id !== venue.id && keys.some(isSharedKey))
      .filter(({ candidate, radiusKm }) => calculateDistanceKm(candidate, venue) <= radiusKm)
      .sort(
        (left, right) =>
          right.keys.filter(isSharedKey).length - left.keys.filter(isSharedKey).length,
      )
      .slice(0, MAX_SIMILAR_VENUE_COUNT)
      .map(({ candidate }) => candidate);
  };
}
