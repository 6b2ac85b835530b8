import { calculateDistanceKm, listSignificantWords } from "@decivino/common";
import type { Coordinates, Place, VenueSummary } from "@decivino/validators";

const NEARBY_DISTANCE_KM = 50;

type SearchResults = {
  text: string;
  center: Coordinates | null;
  places: Place[];
  venues: VenueSummary[];
};

type SearchTarget = { place: Place } | { venue: VenueSummary };

function containsWords(text: string, part: string): boolean {
  const words = listSignificantWords(text);
  return listSignificantWords(part).every((word) => words.includes(word));
}

/** True when `text` has a word of the street and one of its house numbers, as in "699/30". */
function containsStreetAddress(text: string, address: string): boolean {
  const [street = ""] = address.split(",");
  const sharedWords = listSignificantWords(street).filter((word) => containsWords(text, word));
  return [/^\d/, /^\D{3}/].every((pattern) => sharedWords.some((word) => pattern.test(word)));
}

function findConfidentPlace([place]: Place[]): Place | undefined {
  return place?.isFuzzyMatch ? undefined : place;
}

/** Returns the venues that are listed above the places, because the text more probably means them. */
export function listLeadingVenues({ text, center, places, venues }: SearchResults): VenueSummary[] {
  const place = findConfidentPlace(places);
  const isNearby = (position: Coordinates): boolean =>
    center !== null && calculateDistanceKm(center, position) <= NEARBY_DISTANCE_KM;
  // Venues are often named after their district, which only a venue's whole name outranks.
  const needsWholeName = place !== undefined && isNearby(place);

  const namedVenues = venues.filter(
    (venue) =>
      containsStreetAddress(text, venue.address) ||
      (isNearby(venue) &&
        containsWords(venue.name, text) &&
        (!needsWholeName || containsWords(text, venue.name))),
  );
  return place || namedVenues.length > 0 ? namedVenues : venues;
}

/** Returns what the Search key opens, or `undefined` when the user has to choose. */
export function findSearchTarget(results: SearchResults): SearchTarget | undefined {
  const { text } = results;
  const place = findConfidentPlace(results.places);
  const [venue, ...otherVenues] = listLeadingVenues(results);
  if (!venue) return place && { place };

  const isOnlyMeaning =
    containsStreetAddress(text, venue.address) || (!place && containsWords(venue.name, text));
  return isOnlyMeaning && otherVenues.length === 0 ? { venue } : undefined;
}
