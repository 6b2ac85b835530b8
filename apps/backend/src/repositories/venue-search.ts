import { EARTH_RADIUS_KM, listVenueSearchTerms, VENUE_ADDRESS_SEPARATOR } from "@decivino/common";
import type { Coordinates, SimilarVenueQuery } from "@decivino/validators";
import { sql, type RawBuilder } from "kysely";
import { toSearchName } from "../derived-data/venue-columns";
import {
  listSimilarityTerms,
  SIMILAR_VENUE_RADIUS_KM,
  TOWN_RADIUS_KM,
} from "../models/venue-similarity";
import { escapeLikePattern } from "./conditions";

/** Enough to fill a result when at least 7% of the venues match. */
const ORDERED_SCAN_ROW_COUNT = 300;

function matchTerms(text: string, patternSuffix: string): RawBuilder<boolean> {
  const conditions = listVenueSearchTerms(text).map(
    (term) => sql`"searchText" like ${`%${escapeLikePattern(term)}%${patternSuffix}`}`,
  );
  return conditions.length > 0 ? sql`(${sql.join(conditions, sql` and `)})` : sql`false`;
}

/** Matches the venues whose name and address together contain each term of `text`. */
export function matchVenueText(text: string): RawBuilder<boolean> {
  return matchTerms(text, "");
}

/** Conditions on `venueSearchEntries`. `scope` is a range of the index that has the search's order. */
type SearchRank = {
  scope: RawBuilder<boolean>;
  condition: RawBuilder<boolean>;
  order: RawBuilder<unknown>;
};

/** Returns each rank of `searchVenueList`, best first. */
export function listVenueSearchRanks(text: string, center: Coordinates | null): SearchRank[] {
  const scope = sql<boolean>`status = 'approved'`;
  const order = center
    ? sql`"unitVector" <-> (select to_unit_vector(${center.lat}, ${center.lng}))`
    : sql`"searchName"`;
  const nameRank = { scope, order, condition: matchTerms(text, `${VENUE_ADDRESS_SEPARATOR}%`) };
  const ranks = [nameRank, { scope, order, condition: matchVenueText(text) }];
  if (center) return ranks;

  const prefixPattern = `${escapeLikePattern(toSearchName(text))}%`;
  return [{ ...nameRank, scope: sql`${scope} and "searchName" like ${prefixPattern}` }, ...ranks];
}

/**
 * Matches at least the first `limit` venues of a rank: by a short ordered scan if that finds them,
 * and otherwise by trigrams. Left to choose, the planner scans every entry for two common words
 * that no venue has together.
 */
export function matchRankStart(
  { scope, condition, order }: SearchRank,
  limit: number,
): RawBuilder<boolean> {
  const entries = sql`select * from "venueSearchEntries" where ${scope}`;
  return sql`id = any(array(
    with scanned as (
      select id from (${entries} order by ${order} limit ${ORDERED_SCAN_ROW_COUNT}) entries
      where ${condition} order by ${order} limit ${limit}
    ), indexed as materialized (
      ${entries} and ${condition} and (select count(*) from scanned) < ${limit}
    )
    table scanned union (select id from indexed order by ${order} limit ${limit})
  ))`;
}

/** Thousands of pending venues can share a town's position, so their text selects them instead. */
export function matchSimilarCandidates(queries: SimilarVenueQuery[]): RawBuilder<boolean> {
  const rows = queries.map((query) => ({
    lat: query.lat,
    lng: query.lng,
    name: toSearchName(query.name),
    patterns: listSimilarityTerms(query).map((words) => `%${words.join("%")}%`),
  }));
  return sql`id = any(array(
    select distinct candidate.id
    from json_to_recordset(${JSON.stringify(rows)})
        as query(lat float8, lng float8, name text, patterns text[]),
      to_unit_vector(query.lat, query.lng) center,
      lateral (
        select id from "venueSearchEntries"
        where status = 'approved'
          and "unitVector" <@ cube_enlarge(center, ${SIMILAR_VENUE_RADIUS_KM / EARTH_RADIUS_KM}, 3)
        union all
        select id from "venueSearchEntries"
        where status = 'pending' and "unitVector" <-> center <= ${TOWN_RADIUS_KM / EARTH_RADIUS_KM}
          and (
            "searchText" like any(patterns)
            or to_alphanumeric("searchName") = to_alphanumeric(query.name)
          )
      ) candidate
  ))`;
}
