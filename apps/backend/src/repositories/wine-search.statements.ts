import { BEST_MATCH_COUNT, memoizeFunction, SORT_NAME_LENGTH } from "@decivino/common";
import { CURRENCIES, WINE_COLOURS, type WineSortOrder } from "@decivino/validators";
import { SELECT_NEARBY_VENUE_IDS, type Statement } from "./catalog.statements";
import { PAGE_SIZE } from "./pagination";
import { createSearchClauses, NEARBY_VENUES, type SearchShape } from "./wine-search.clauses";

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
type SearchOrder = WineSortOrder | "boundedPrice";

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
      condition: `coalesce("minPricePerMl" <= $13 and currency = $12)`,
      orderClause: FIRST_ROWS_CLAUSE,
    },
  ],
};

/** $5 to $10 are the cursor's sort key. */
function selectWineMatches(sort: SearchOrder, shape: SearchShape): string {
  const { withNearby, matchWine } =
    sort === "boundedPrice"
      ? createSearchClauses(shape, 14, `"minPricePerMl" <= $13`)
      : createSearchClauses(shape, 11);
  const ranges = RESULT_RANGES[sort].map(
    ({ leadingKeys, condition, orderClause }) => `(select * from (
      select * from (
        select ${leadingKeys}, nearby.distance, ${SORT_NAME}, wines.id
        from ${NEARBY_VENUES} join wines on ${condition} and ${matchWine}
      ) matches (${SORT_KEY_COLUMNS})
      where coalesce((${SORT_KEY_COLUMNS}) > ($5, $6, $7, $8, $9, $10), true)
      ${orderClause}
    ) candidates ${FIRST_ROWS_CLAUSE})`,
  );
  const selectWines = `select * from (${ranges.join(" union all ")}) ranges limit ${PAGE_SIZE + 1}`;
  return withNearby + aggregatePage(selectWines, SORT_KEY_COLUMNS, selectWineJson("page.id"));
}

const BEST_FIRST_ORDER = `"ratingScore" desc, ${SORT_NAME}, id`;
const TASTE_COLUMNS = WINE_COLOURS.map(
  (_, index) => `"searchText" like ($7::text[])[${index + 1}]`,
);

/** $5 and $6 are the cursor's sort key, and $7 is the `like` pattern of each taste. */
function selectVenueMatches(shape: SearchShape): string {
  const { withNearby, matchWine } = createSearchClauses(shape, 8);
  const selectVenues = `
    select * from ${NEARBY_VENUES}, lateral (
      select count(*) as "matchCount",
        (array_agg(id order by "tasteRank", ${BEST_FIRST_ORDER}))[:${BEST_MATCH_COUNT}] as "wineIds"
      from (
        select id, "searchText", "ratingScore",
          row_number() over (partition by ${TASTE_COLUMNS.join()} order by ${BEST_FIRST_ORDER})
            as "tasteRank"
        from wines where ${matchWine}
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
  return withNearby + aggregatePage(selectVenues, "distance, id", itemJson);
}

export type SearchKind = SearchOrder | "venue";

function createSearchText(kind: SearchKind, shape: SearchShape): string {
  return kind === "venue" ? selectVenueMatches(shape) : selectWineMatches(kind, shape);
}

const getPreparedStatement = memoizeFunction(
  (kind: SearchKind, hasPriceFilter: boolean, ...substringCounts: number[]): Statement => ({
    name: ["wines_by", kind, hasPriceFilter, ...substringCounts].join("_"),
    text: createSearchText(kind, { hasPriceFilter, substringCounts }),
  }),
);

export function getSearchStatement(kind: SearchKind, shape: SearchShape): Statement {
  const substringCount = shape.substringCounts.reduce((sum, count) => sum + count, 0);
  return substringCount > MAX_PREPARED_SUBSTRING_COUNT
    ? { text: createSearchText(kind, shape) }
    : getPreparedStatement(kind, shape.hasPriceFilter, ...shape.substringCounts);
}
