import { BEST_MATCH_COUNT } from "@decivino/common";
import { CURRENCIES, WINE_COLOURS, type WineSortOrder } from "@decivino/validators";
import { SELECT_NEARBY_VENUE_IDS, type Statement } from "./catalog.statements";
import { PAGE_SIZE } from "./pagination";

// Every statement takes lat, lng and radiusKm as $1 to $3.

/** Each connection keeps the plan of every prepared statement, so long queries are not prepared. */
const MAX_PREPARED_CONDITION_COUNT = 4;

function selectSummaryJson(venueIdColumn: string): string {
  return `(select "summaryJson" from "venueSummaries" where id = ${venueIdColumn})`;
}

function selectWineJson(wineIdColumn: string): string {
  return `(
    select concat('{', "listingProperties", ',"venue":', ${selectSummaryJson(`wines."venueId"`)}, '}')
    from wines where id = ${wineIdColumn})`;
}

export const NEARBY_SUMMARIES_STATEMENT: Statement = {
  name: "nearby_summaries",
  text: `select ${selectSummaryJson("nearby.id")} from (${SELECT_NEARBY_VENUE_IDS}) nearby`,
};

/** $4 is the wine's `identityHash`, $5 its venue's ID and $6 the maximum number of rows. */
export const SAME_WINE_STATEMENT: Statement = {
  name: "same_wine",
  text: `
    select ${selectWineJson("same.id")} as "itemJson"
    from (${SELECT_NEARBY_VENUE_IDS}) nearby, lateral (
      select id from wines where "venueId" = nearby.id and "identityHash" = $4 and active
      order by "minPricePerMl", id limit 1
    ) same
    where nearby.id <> $5
    order by distance limit $6`,
};

// In a search, $4 is the IDs of the open venues, $5 the currency and $6 the maximum price; the
// cursor's sort key follows. Each filters nothing when null. The last parameters are the `like`
// patterns of each condition.

const SELECT_SEARCHED_VENUES = `
  select * from (${SELECT_NEARBY_VENUE_IDS}) nearby
  where coalesce($4::uuid[] is null or id in (select unnest($4)), true)`;

/** Reads only the columns of `wines_search_idx`. */
function matchWines(conditionCount: number, firstParameter: number): string {
  const conditions = Array.from(
    { length: conditionCount },
    (_, index) => ` and "searchText" like any($${firstParameter + index})`,
  );
  return `"venueId" = nearby.id and active
    and coalesce(currency = $5 and "minPriceMinor" <= $6${conditions.join("")}, true)`;
}

function createSearchStatement(name: string, conditionCount: number, text: string): Statement {
  const isPrepared = conditionCount <= MAX_PREPARED_CONDITION_COUNT;
  return { name: isPrepared ? `wines_by_${name}_${conditionCount}` : undefined, text };
}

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
  price: `${CURRENCY_DISTANCE}, currency, "minPricePerMl"`,
};

/** $7 to $12 are the cursor's sort key. */
export function createWineSearchStatement(sort: WineSortOrder, conditionCount: number): Statement {
  return createSearchStatement(
    sort,
    conditionCount,
    `with matches (${SORT_KEY_COLUMNS}) as (
      select ${LEADING_SORT_KEYS[sort]}, nearby.distance, wines.name, wines.id
      from (${SELECT_SEARCHED_VENUES}) nearby join wines on ${matchWines(conditionCount, 13)}
    ), page as (
      select * from matches
      where coalesce((${SORT_KEY_COLUMNS}) > ($7, $8, $9, $10, $11, $12), true)
      ${sort === "distance" ? NEAREST_ROWS_CLAUSE : FIRST_ROWS_CLAUSE}
    )
    select json_build_array(${SORT_KEY_COLUMNS})::text as "sortKeyJson",
      ${selectWineJson("page.id")} as "itemJson"
    from page
    ${FIRST_ROWS_CLAUSE}`,
  );
}

const BEST_FIRST_ORDER = `"ratingScore" desc, name, id`;
const TASTE_COLUMNS = WINE_COLOURS.map(
  (_, index) => `"searchText" like ($9::text[])[${index + 1}]`,
);

/** $7 and $8 are the cursor's sort key, and $9 is the `like` pattern of each taste. */
export function createVenueMatchesStatement(conditionCount: number): Statement {
  return createSearchStatement(
    "venue",
    conditionCount,
    `with page as (
      select * from (${SELECT_SEARCHED_VENUES}) nearby, lateral (
        select count(*) as "matchCount",
          (array_agg(id order by "tasteRank", ${BEST_FIRST_ORDER}))[:${BEST_MATCH_COUNT}] as "wineIds"
        from (
          select id, name, "ratingScore",
            row_number() over (partition by ${TASTE_COLUMNS.join()} order by ${BEST_FIRST_ORDER})
              as "tasteRank"
          from wines where ${matchWines(conditionCount, 10)}
        ) matches
      ) best
      where "matchCount" > 0 and coalesce((distance, id) > ($7, $8), true)
      ${NEAREST_ROWS_CLAUSE}
    )
    select json_build_array(distance, id)::text as "sortKeyJson", concat(
      '{"venue":', ${selectSummaryJson("page.id")}, ',"matchCount":', "matchCount", ',"wines":[{',
      array_to_string(array(
        select (select "listingProperties" from wines where id = "wineId")
        from unnest("wineIds") "wineId"
      ), '},{'), '}]}') as "itemJson"
    from page
    order by distance, id limit ${PAGE_SIZE + 1}`,
  );
}
