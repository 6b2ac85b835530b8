import { listVenueSearchTerms, VENUE_ADDRESS_SEPARATOR } from "@decivino/common";
import type { Coordinates } from "@decivino/validators";
import { sql, type RawBuilder } from "kysely";
import { toSearchName } from "../derived-data/venue-columns";
import { escapeLikePattern } from "./conditions";

function matchTerms(text: string, patternSuffix: string): RawBuilder<boolean> {
  const conditions = listVenueSearchTerms(text).map(
    (term) => sql`"searchText" like ${`%${escapeLikePattern(term)}%${patternSuffix}`}`,
  );
  // `order by` rejects the constant `false`.
  return conditions.length > 0 ? sql`(${sql.join(conditions, sql` and `)})` : sql`(0 = 1)`;
}

/** Matches the venues whose name and address together contain each term of `text`. */
export function matchVenueText(text: string): RawBuilder<boolean> {
  return matchTerms(text, "");
}

/**
 * Returns one query for each rank of `searchVenueList`, best first. Each is ordered as an index is,
 * so a common word stops at the limit, and a rare one uses the trigram index.
 */
export function listVenueSearchRanks(
  text: string,
  center: Coordinates | null,
): { condition: RawBuilder<boolean>; order: RawBuilder<unknown> }[] {
  const nameMatch = matchTerms(text, `${VENUE_ADDRESS_SEPARATOR}%`);
  const prefixPattern = `${escapeLikePattern(toSearchName(text))}%`;
  const prefixMatch = sql<boolean>`${nameMatch} and "searchName" like ${prefixPattern}`;
  const order = center
    ? sql`"unitVector" <-> (select to_unit_vector(${center.lat}, ${center.lng}))`
    : sql`"searchName"`;
  return [...(center ? [] : [prefixMatch]), nameMatch, matchVenueText(text)].map((condition) => ({
    condition,
    order,
  }));
}
