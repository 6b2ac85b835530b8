import { BEST_MATCH_COUNT, SORT_NAME_LENGTH } from "@decivino/common";
import { CURRENCIES, WINE_COLOURS, type WineSortOrder } from "@decivino/validators";
import { SELECT_NEARBY_VENUE_IDS, type Statement } from "./catalog.statements";
import { PAGE_SIZE } from "./pagination";

// Every statement takes lat, lng and radiusKm as $1 to $3.

/** Each connection keeps the plan of every prepared statement, so long queries are not prepared. */
const MAX_PREPARED_SUBSTRING_COUNT = 4;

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

/** What a search's statement depends on, besides its order. */
export type SearchShape = {
  /** The number of substrings in each condition. */
  substringCounts: number[];
  hasPriceFilter: boolean;
};

/** $4 is the IDs of the open venues. Like a cursor's sort key, it filters nothing when null. */
const SELECT_SEARCHED_VENUES = `
  select * from (${SELECT_NEARBY_VENUE_IDS}) nearby
  where coalesce($4::uuid[] is null or id in (select unnest($4)))`;

/**
 * Takes the currency and the maximum price, if `hasPriceFilter`, and then each substring after its
 * mask. It reads only indexed columns, and `coalesce` keeps the plan independent of the values.
 */
function matchWines(
  { substringCounts, hasPriceFilter }: SearchShape,
  firstParameter: number,
): string {
  let parameter = firstParameter;
  const matchSubstring = (): string =>
    `"searchMask" & $${parameter} = $${parameter++} and strpos("searchText", $${parameter++}) > 0`;
  const conditions = [
    hasPriceFilter ? `currency = $${parameter++} and "minPriceMinor" <= $${parameter++}` : "true",
    ...substringCounts.map((length) => Array.from({ length }, matchSubstring).join(" or ")),
  ];
  return `"venueId" = nearby.id and active and coalesce((${conditions.join(") and (")}), true)`;
}

function createSearchStatement(
  name: string,
  { substringCounts, hasPriceFilter }: SearchShape,
  text: string,
): Statement {
  const substringCount = substringCounts.reduce((sum, count) => sum + count, 0);
  return substringCount > MAX_PREPARED_SUBSTRING_COUNT
    ? { text }
    : { text, name: ["wines_by", name, hasPriceFilter, ...substringCounts].join("_") };
}

/** Returns one row, whose `sortKeys` are those of the first row and of rows `PAGE_SIZE` and above. */
function aggregatePage(selectRows: string, sortKeyColumns: string, itemJson: string): string {
  return `
    select string_agg(${itemJson}, ',') filter (where "rowNumber" <= ${PAGE_SIZE}) as "itemsJson",
      json_agg(json_build_array(${sortKeyColumns}))
        filter (where "rowNumber" = 1 or "rowNumber" >= ${PAGE_SIZE}) as "sortKeys"
    from (
      select *, row_number() over (order by ${sortKeyColumns} rows current row) as "rowNumber"
      from (${selectRows}) page
    ) page`;
}

const SORT_NAME = `left("searchText", ${SORT_NAME_LENGTH})`;
const SORT_KEY_COLUMNS = `"groupDistance", "groupCurrency", "sortValue", distance, name, id`;

const FIRST_ROWS_CLAUSE = `order by ${SORT_KEY_COLUMNS} limit ${PAGE_SIZE + 1}`;
/** The matches are already in this order, so the search stops once the page is full. */
const NEAREST_ROWS_CLAUSE = `order by distance fetch first ${PAGE_SIZE + 1} rows with ties`;

/** A running minimum follows the matches' order; a partition by currency would sort them all. */
const CURRENCY_DISTANCE = `case currency ${CURRENCIES.map(
  (currency) => `when '${currency}' then min(distance) filter (where currency = '${currency}')
    over (order by distance rows unbounded preceding)`,
).join(" ")} end`;

/** `leadingKeys` are the expressions of the first three `SORT_KEY_COLUMNS`. */
type ResultRange = { leadingKeys: string; condition: string; orderClause: string };

/** `boundedPrice` takes the first three values of a sort key, which bounds the page, as $11 to $13. */
export type SearchOrder = WineSortOrder | "boundedPrice";

/** Consecutive ranges of the results. A range is read only if the earlier ones leave the page short. */
const RESULT_RANGES: Record<SearchOrder, ResultRange[]> = {
  distance: [
    {
      leadingKeys: `0::float8, '', 0::float8`,
      condition: "true",
      orderClause: NEAREST_ROWS_CLAUSE,
    },
  ],
  rating: [
    {
      leadingKeys: `0::float8, '', -"ratingScore"`,
      condition: `"ratingScore" > 0`,
      orderClause: FIRST_ROWS_CLAUSE,
    },
    {
      leadingKeys: `0::float8, '', 0::float8`,
      condition: `coalesce("ratingScore" = 0)`,
      orderClause: NEAREST_ROWS_CLAUSE,
    },
  ],
  price: [
    {
      leadingKeys: `${CURRENCY_DISTANCE}, currency, "minPricePerMl"`,
      condition: "true",
      orderClause: FIRST_ROWS_CLAUSE,
    },
  ],
  boundedPrice: [
    {
      leadingKeys: `$11::float8, currency, "minPricePerMl"`,
      condition: `coalesce(currency = $12) and "minPricePerMl" <= $13`,
      orderClause: FIRST_ROWS_CLAUSE,
    },
  ],
};

/** $5 to $10 are the cursor's sort key. */
export function createWineSearchStatement(sort: SearchOrder, shape: SearchShape): Statement {
  const ranges = RESULT_RANGES[sort].map(
    ({ leadingKeys, condition, orderClause }) => `(select * from (
      select * from (
        select ${leadingKeys}, nearby.distance, ${SORT_NAME}, wines.id
        from (${SELECT_SEARCHED_VENUES}) nearby
        join wines on ${condition} and ${matchWines(shape, sort === "boundedPrice" ? 14 : 11)}
      ) matches (${SORT_KEY_COLUMNS})
      where coalesce((${SORT_KEY_COLUMNS}) > ($5, $6, $7, $8, $9, $10), true)
      ${orderClause}
    ) candidates ${FIRST_ROWS_CLAUSE})`,
  );
  const selectWines = `select * from (${ranges.join(" union all ")}) ranges limit ${PAGE_SIZE + 1}`;
  const text = aggregatePage(selectWines, SORT_KEY_COLUMNS, selectWineJson("page.id"));
  return createSearchStatement(sort, shape, text);
}

const BEST_FIRST_ORDER = `"ratingScore" desc, ${SORT_NAME}, id`;
const TASTE_COLUMNS = WINE_COLOURS.map(
  (_, index) => `"searchText" like ($7::text[])[${index + 1}]`,
);

/** $5 and $6 are the cursor's sort key, and $7 is the `like` pattern of each taste. */
export function createVenueMatchesStatement(shape: SearchShape): Statement {
  const selectVenues = `
    select * from (${SELECT_SEARCHED_VENUES}) nearby, lateral (
      select count(*) as "matchCount",
        (array_agg(id order by "tasteRank", ${BEST_FIRST_ORDER}))[:${BEST_MATCH_COUNT}] as "wineIds"
      from (
        select id, "searchText", "ratingScore",
          row_number() over (partition by ${TASTE_COLUMNS.join()} order by ${BEST_FIRST_ORDER})
            as "tasteRank"
        from wines where ${matchWines(shape, 8)}
      ) matches
    ) best
    where "matchCount" > 0 and coalesce((distance, id) > ($5, $6), true)
    ${NEAREST_ROWS_CLAUSE}`;
  const itemJson = `concat(
    '{"venue":', ${selectSummaryJson("page.id")}, ',"matchCount":', "matchCount", ',"wines":[{',
    array_to_string(array(
      select (select "listingProperties" from wines where id = "wineId")
      from unnest("wineIds") "wineId"
    ), '},{'), '}]}')`;
  return createSearchStatement(
    "venue",
    shape,
    aggregatePage(selectVenues, "distance, id", itemJson),
  );
}
