import { calculateDistanceKm, normalizeSearchText } from "@decivino/common";
import type { VenueRecord } from "../../models/records";
import { SIMILAR_VENUE_RADIUS_KM, TOWN_RADIUS_KM } from "../../models/venue-similarity";
import { groupItems } from "../../group-items";
import { flatMapInBatches, iterateBatches } from "./batches";
import { addError } from "./import-error";
import type { ListedVenue, VenueFields } from "./parse-venue-row";
import { VenueIndex } from "./venue-index";

/** A name that more venues share belongs to a chain, in which a namesake is no sign of a duplicate. */
const MAX_NAMESAKE_COUNT = 50;

export type MatchedVenue = ListedVenue & {
  stored: VenueRecord | undefined;
  /** A venue that no row matches has the same name, and can be nearby. */
  hasNamesake: boolean;
};

/** An approximate position can be that of the wrong town. */
function canBeNearby(fields: VenueFields, venue: VenueRecord): boolean {
  const radiusKm = fields.isPositionApproximate ? TOWN_RADIUS_KM : SIMILAR_VENUE_RADIUS_KM;
  return venue.isPositionApproximate || calculateDistanceKm(fields, venue) <= radiusKm;
}

async function pairWithStoredVenues(
  venues: ListedVenue[],
  storedVenues: VenueRecord[],
): Promise<Omit<MatchedVenue, "hasNamesake">[]> {
  const storedByKey = new Map(storedVenues.map((venue) => [venue.importKey, venue]));
  const listedKeys = new Set<string | null>(venues.map(({ fields }) => fields.importKey));
  const storedIndex = new VenueIndex<VenueRecord>();
  for await (const batch of iterateBatches(
    storedVenues.filter(({ importKey }) => !listedKeys.has(importKey)),
  )) {
    for (const venue of batch) storedIndex.addVenue(venue);
  }
  const listedIndex = new VenueIndex<VenueFields>();
  const rowNumberByIdentity = new Map<string | undefined, number>();

  return flatMapInBatches(venues, (venue) => {
    const { row, layout, fields, isLocated } = venue;
    const cell = { column: layout.name, value: fields.name };
    // The key finds a row's venue even after its owner has renamed or moved it.
    const importedVenue = storedByKey.get(fields.importKey);
    const matches = importedVenue ? [importedVenue] : storedIndex.findMatches(fields);
    const [stored = matches[0], otherStored] = matches.filter(({ status }) => status !== "hidden");
    if (stored && otherStored) {
      const message = `row matches the stored venues ${stored.id} and ${otherStored.id}`;
      addError(venue, { code: "multiple_matches", ...cell, message });
      return [];
    }

    const identity = stored?.id ?? fields.importKey;
    const earlierRowNumber =
      rowNumberByIdentity.get(identity) ??
      (isLocated
        ? rowNumberByIdentity.get(listedIndex.findMatches(fields)[0]?.importKey)
        : undefined);
    if (earlierRowNumber) {
      const message = `line ${earlierRowNumber} lists the same venue (same name, and the same address or within 100 m)`;
      addError(venue, { code: "conflicting_rows", ...cell, message });
      return [];
    }

    if (isLocated) listedIndex.addVenue(fields);
    rowNumberByIdentity.set(identity, row.row).set(fields.importKey, row.row);
    return { ...venue, stored };
  });
}

/** Pairs each row with its stored venue. A row that conflicts with another is an error and is omitted. */
export async function matchVenues(
  venues: ListedVenue[],
  storedVenues: VenueRecord[],
): Promise<MatchedVenue[]> {
  const pairs = await pairWithStoredVenues(venues, storedVenues);
  const matchedVenues = new Set(pairs.map(({ stored }) => stored));
  const unmatchedByName = groupItems(
    storedVenues.filter((venue) => venue.status !== "hidden" && !matchedVenues.has(venue)),
    ({ name }) => normalizeSearchText(name),
  );
  return flatMapInBatches(pairs, (pair) => {
    const namesakes = unmatchedByName.get(normalizeSearchText(pair.fields.name)) ?? [];
    const hasNamesake =
      namesakes.length <= MAX_NAMESAKE_COUNT &&
      namesakes.some((venue) => canBeNearby(pair.fields, venue));
    return { ...pair, hasNamesake };
  });
}
