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

/** The order of `searchVenueList`; among equals, names that start with `text` come first. */
export function orderVenueMatches(text: string, center: Coordinates | null): RawBuilder<unknown> {
  return sql.join([
    sql`${matchTerms(text, `${VENUE_ADDRESS_SEPARATOR}%`)} desc`,
    ...(center ? [sql`"unitVector" <-> to_unit_vector(${center.lat}, ${center.lng})`] : []),
    sql`starts_with("searchName", ${toSearchName(text)}) desc`,
    sql`"searchName"`,
  ]);
}
