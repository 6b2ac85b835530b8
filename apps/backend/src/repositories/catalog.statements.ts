import { EARTH_RADIUS_KM } from "@decivino/common";
import { CURRENCIES, LIMITS, type WineSortOrder } from "@decivino/validators";
import { PAGE_SIZE } from "./pagination";

// Kysely cannot name a statement, so the prepared ones are plain SQL. Only constants are
// interpolated; request values are parameters.

export type Statement = { name?: string; text: string };

// $1 is lat, $2 is lng and $3 is radiusKm. Distances are chord lengths on the unit sphere.
const CENTER = "(select to_unit_vector($1, $2))";
const DISTANCE = `("unitVector" <-> ${CENTER})`;
const MAX_DISTANCE = `(select 2 * sin($3::float8 / ${2 * EARTH_RADIUS_KM}))`;

/** Reads only the index, which returns the nearest venue first, so a limit stops the scan. */
const SELECT_NEARBY_VENUE_IDS = `
  select id, ${DISTANCE} as distance from venues
  where status = 'approved'
    and "unitVector" <@ cube_enlarge(${CENTER}, ${MAX_DISTANCE}, 3)
    and ${DISTANCE} <= ${MAX_DISTANCE}
  order by distance`;

export const NEARBY_VENUES_STATEMENT: Statement = {
  name: "nearby_venues",
  text: `
    select (select "summaryJson" from "venueSummaries" where id = nearby.id)
    from (${SELECT_NEARBY_VENUE_IDS} fetch first ${LIMITS.nearbyVenueCount + 1} rows with ties) nearby
    order by distance, id
    limit ${LIMITS.nearbyVenueCount + 1}`,
};

/** $1 is the venue ID and $2 is the current time. */
export const VENUE_DETAIL_STATEMENT: Statement = {
  name: "venue_detail",
  text: `
    select
      "profileProperties" || ',"wines":[' || array_to_string(array(
        select '{' || "listingProperties" || '}' from wines
        where "venueId" = $1 and active
        order by name, id
      ), ',') || ']' as properties,
      (
        select coalesce(json_agg(events order by "startsAt", id), '[]') from events
        where "venueId" = $1 and "endsAt" > $2
      ) as events
    from venues
    where id = $1 and status = 'approved'`,
};

const SORT_KEY_COLUMNS = `"groupDistance", "groupCurrency", "sortValue", distance, name, id`;

const FIRST_ROWS_CLAUSE = `order by ${SORT_KEY_COLUMNS} limit ${PAGE_SIZE + 1}`;
/** The matches are already in this order, so the search stops once the page is full. */
const NEAREST_ROWS_CLAUSE = `order by distance fetch first ${PAGE_SIZE + 1} rows with ties`;

/** A running minimum follows the matches' order; a partition by currency would sort them all. */
const CURRENCY_DISTANCE = `case currency ${CURRENCIES.map(
  (currency) => `when '${currency}' then min(distance) filter (where currency = '${currency}')
    over (order by distance rows unbounded preceding)`,
).join(" ")} end`;

/** The expressions of the first three `SORT_KEY_COLUMNS`. */
const LEADING_SORT_KEYS: Record<WineSortOrder, string> = {
  distance: `0::float8, '', 0::float8`,
  rating: `0::float8, '', -"ratingScore"`,
  price: `${CURRENCY_DISTANCE}, currency, "priceMinor"::float8 / "glassMl"`,
};

/** Each connection keeps the plan of every prepared statement, so long queries are not prepared. */
const MAX_PREPARED_WORD_COUNT = 4;

/**
 * $4 is colour, $5 is sparkling, and $6 to $11 are the cursor's sort key; each filters nothing when
 * null. A grape mask and a `like` pattern follow for each word.
 * `matches` reads only indexed columns.
 */
export function createWineSearchStatement(sort: WineSortOrder, wordCount: number): Statement {
  const conditions = [
    "colour = $4",
    "sparkling = $5",
    ...Array.from(
      { length: wordCount },
      (_, index) =>
        `("grapeMask" & $${12 + 2 * index} <> 0 or "searchText" like $${13 + 2 * index})`,
    ),
  ];
  return {
    name: wordCount <= MAX_PREPARED_WORD_COUNT ? `wine_search_${sort}_${wordCount}` : undefined,
    text: `
      with matches (${SORT_KEY_COLUMNS}) as (
        select ${LEADING_SORT_KEYS[sort]}, nearby.distance, wines.name, wines.id
        from (${SELECT_NEARBY_VENUE_IDS}) nearby
        join wines on wines."venueId" = nearby.id
        where active and coalesce(${conditions.join(" and ")}, true)
      ), page as (
        select * from matches
        where coalesce((${SORT_KEY_COLUMNS}) > ($6, $7, $8, $9, $10, $11), true)
        ${sort === "distance" ? NEAREST_ROWS_CLAUSE : FIRST_ROWS_CLAUSE}
      )
      select
        json_build_array(${SORT_KEY_COLUMNS})::text as "sortKeyJson",
        (
          select '{' || "listingProperties" || ',"venue":' || "summaryJson" || '}'
          from wines join "venueSummaries" summaries on summaries.id = "venueId"
          where wines.id = page.id
        ) as "wineJson"
      from page
      ${FIRST_ROWS_CLAUSE}`,
  };
}
