import type { Coordinates, VenueSummary } from "@decivino/validators";
import { calculateDistanceKm } from "./distance";
import { normalizeSearchText } from "./search-text";

type VenueText = Pick<VenueSummary, "name" | "address">;

/** Divides the name from the address in a venue's search text. No word contains it. */
export const VENUE_ADDRESS_SEPARATOR = "|";

/** "&" and "+" are punctuation, so dropping these words makes all their spellings equal. */
const CONJUNCTIONS = new Set(["a", "i", "and", "und"]);
const STREET_PREFIXES = new Set(["ul", "ulice", "ulica"]);
const MIN_INFIX_LENGTH = 3;

function splitWords(text: string): string[] {
  const words = normalizeSearchText(text)
    // "110 00" and "31-019" are one word each, however they are typed.
    .replace(/\b(\d{3}) (\d{2})\b|\b(\d{2})-(\d{3})\b/g, "$1$2$3$4")
    .replace(/'/g, "")
    // ASCII punctuation, except the "%" of a name such as "100% víno".
    .split(/[ -$&-/:-@[-`{-~]+/)
    .filter(Boolean);
  return [...new Set(words)];
}

export function listSignificantWords(text: string): string[] {
  const words = splitWords(text);
  const significantWords = words.filter(
    (word) => !CONJUNCTIONS.has(word) && !STREET_PREFIXES.has(word),
  );
  return significantWords.length > 0 ? significantWords : words;
}

/** Returns the words of the name, then those of the address, each after a space. */
export function buildVenueSearchText({ name, address }: VenueText): string {
  return ["", ...splitWords(name), VENUE_ADDRESS_SEPARATOR, ...splitWords(address)].join(" ");
}

/**
 * Returns the substrings that a matching venue's search text contains. A number or a short word has
 * a leading space, so that it matches only the start of a word.
 */
export function listVenueSearchTerms(query: string): string[] {
  return listSignificantWords(query).map((word) =>
    [...word].length < MIN_INFIX_LENGTH || /^\d/.test(word) ? ` ${word}` : word,
  );
}

/** Returns the venues that match `query` by name, then the other matches, each nearest first. */
export function searchVenueList<Venue extends VenueText & Coordinates>(
  venues: readonly Venue[],
  query: string,
  center: Coordinates | null,
): Venue[] {
  const terms = listVenueSearchTerms(query);
  const containsTerms = (text: string): boolean =>
    terms.length > 0 && terms.every((term) => text.includes(term));
  return venues
    .filter((venue) => containsTerms(buildVenueSearchText(venue)))
    .map((venue) => ({
      venue,
      rank: containsTerms(buildVenueSearchText({ name: venue.name, address: "" })) ? 0 : 1,
      distanceKm: center ? calculateDistanceKm(center, venue) : 0,
    }))
    .sort((left, right) => left.rank - right.rank || left.distanceKm - right.distanceKm)
    .map(({ venue }) => venue);
}
