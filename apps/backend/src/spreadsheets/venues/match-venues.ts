import type { VenueRecord } from "../../models/records";
import type { VenueFields } from "./parse-venue-row";
import type { ListedVenue, VenueList } from "./read-venue-list";
import { MATCH_RADIUS_METERS, VenueIndex } from "./venue-index";

export type MatchedVenue = ListedVenue & { stored: VenueRecord | undefined };

/** Pairs each row with its stored venue. A row that conflicts with another is an error and is omitted. */
export function matchVenues(
  { venues, layout, report }: VenueList,
  storedVenues: readonly VenueRecord[],
): MatchedVenue[] {
  const storedIndex = new VenueIndex<VenueRecord>();
  for (const venue of storedVenues) storedIndex.addVenue(venue);
  const listedIndex = new VenueIndex<VenueFields & { rowNumber: number }>();
  const rowNumberByStoredId = new Map<string, number>();

  return venues.flatMap(({ row, fields }) => {
    const cell = { column: layout.name, value: fields.name };
    const [stored, otherStored] = storedIndex.findMatches(fields);
    if (stored && otherStored) {
      const message = `row matches the stored venues ${stored.id} and ${otherStored.id}`;
      report.addError(row, { code: "multiple_matches", ...cell, message });
      return [];
    }

    const earlierRowNumber =
      listedIndex.findMatches(fields)[0]?.rowNumber ??
      (stored && rowNumberByStoredId.get(stored.id));
    if (earlierRowNumber) {
      const message = `line ${earlierRowNumber} lists the same venue (same name within ${MATCH_RADIUS_METERS} m)`;
      report.addError(row, { code: "conflicting_rows", ...cell, message });
      return [];
    }

    listedIndex.addVenue({ ...fields, rowNumber: row.row });
    if (stored) rowNumberByStoredId.set(stored.id, row.row);
    return { row, fields, stored };
  });
}
