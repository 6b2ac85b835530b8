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

function matchTerms(text: string, patternSuffix: string): RawBuilder<boolean> {
  const conditions = listVenueSearchTerms(text).map(
    (term) => sql`"searchText" like ${`%${escapeLikePattern(term)}%${patternSuffix}`}`,
  );
  // `order by` rejects the constant `false`.
  return conditions.length > 0 ? sql`(${sql.join(conditions, sql` and `)})` : sql`(0 = 1)`;
}

/** Matches the venues whose name and address together contain each term of `text`. */
export function matchVenueText(text: string): RawBuilder<boolean> {
  return sql`id in (select id from "venueSearchEntries" where ${matchTerms(text, "")})`;
}

/**
 * Returns a query of `venueSearchEntries` for each rank of `searchVenueList`, best first. Each is
 * ordered as an index is, so a common word stops at the limit, and a rare one uses trigrams.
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
  return [...(center ? [] : [prefixMatch]), nameMatch, matchTerms(text, "")].map((condition) => ({
    condition,
    order,
  }));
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
