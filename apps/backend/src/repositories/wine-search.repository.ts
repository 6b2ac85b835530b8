import { setImmediate } from "node:timers/promises";
import {
  getOpenStatus,
  listTastePatterns,
  listWineConditions,
  type SortKey,
} from "@decivino/common";
import {
  CURRENCIES,
  idSchema,
  type List,
  type Page,
  type RadiusQuery,
  type VenueMatches,
  type VenueMatchesQuery,
  type VenueSummary,
  type Wine,
  type WineSearchQuery,
  type WineWithVenue,
} from "@decivino/validators";
import { z } from "zod";
import type { ConnectionPool } from "../database/connection-pool";
import { selectRows } from "../database/select-rows";
import { serializeList, type SerializedJson } from "../derived-data/serialized-json";
import { hashWineIdentity } from "../derived-data/wine-columns";
import type { Statement } from "./catalog.statements";
import { escapeLikePattern } from "./conditions";
import { createPage, decodeCursor, PAGE_SIZE } from "./pagination";
import {
  createVenueMatchesStatement,
  createWineSearchStatement,
  NEARBY_SUMMARIES_STATEMENT,
  SAME_WINE_STATEMENT,
  type SearchShape,
} from "./wine-search.statements";

/** Covers the active wines of approved venues. */
export type WineSearchRepository = {
  searchWines: (query: WineSearchQuery) => Promise<SerializedJson<Page<WineWithVenue>>>;
  /** The venues that have a match, nearest first. */
  searchWinesByVenue: (query: VenueMatchesQuery) => Promise<SerializedJson<Page<VenueMatches>>>;
  /** The cheapest wine with the identity of `wine` at each other venue, nearest first. */
  listSameWines: (
    wine: Wine,
    area: RadiusQuery,
    limit: number,
  ) => Promise<SerializedJson<List<WineWithVenue>>>;
};

/**
 * Distance of the currency's nearest match and the currency (both constant unless sorted by
 * price), the sorted value, the venue's distance, and the wine's sort name and ID.
 */
export const wineSortKeySchema = z.tuple([
  z.number(),
  z.enum([...CURRENCIES, ""]),
  z.number(),
  z.number(),
  z.string().regex(/^[^\p{Cc}\p{Cs}]*$/u),
  idSchema,
]);

export const venueDistanceKeySchema = z.tuple([z.number(), idSchema]);

/** Other requests run between batches of this many schedules. */
const SCHEDULE_BATCH_SIZE = 200;

const PRICE_SAMPLE_RADIUS_KM = 10;

type ResultRow = { itemJson: string; sortKeyJson: string };
type SearchFunction = (
  createStatement: (shape: SearchShape) => Statement,
  parameters: unknown[],
) => Promise<ResultRow[]>;

export function toLikePatterns(substrings: string[]): string[] {
  return substrings.map((text) => `%${escapeLikePattern(text)}%`);
}

function getSortKey(row: ResultRow): SortKey {
  return JSON.parse(row.sortKeyJson) as SortKey;
}

function serializePage<Item>(rows: ResultRow[]): SerializedJson<Page<Item>> {
  const { items, nextCursor } = createPage(rows, getSortKey);
  return serializeList(
    items.map((row) => row.itemJson),
    { nextCursor },
  );
}

export function createWineSearchRepository(pool: ConnectionPool): WineSearchRepository {
  async function listOpenVenueIds(areaParameters: number[], instant: Date): Promise<string[]> {
    const rows = await selectRows<{ summaryJson: string }>(
      pool,
      NEARBY_SUMMARIES_STATEMENT,
      areaParameters,
    );
    const venueIds: string[] = [];
    for (const [index, { summaryJson }] of rows.entries()) {
      if (index % SCHEDULE_BATCH_SIZE === 0) await setImmediate();
      const venue = JSON.parse(summaryJson) as VenueSummary;
      if (getOpenStatus(venue, instant).state === "open") venueIds.push(venue.id);
    }
    return venueIds;
  }

  /** Returns a function that runs a statement with the parameters of `query` around its own. */
  async function prepareSearch(query: VenueMatchesQuery): Promise<SearchFunction> {
    const { lat, lng, radiusKm, openAt, currency, maxPriceMinor } = query;
    const area = [lat, lng, radiusKm];
    const openVenueIds = openAt && (await listOpenVenueIds(area, new Date(openAt)));
    const conditions = listWineConditions(query);
    const shape = {
      substringCounts: conditions.map(({ length }) => length),
      hasPriceFilter: currency !== undefined,
    };
    const filters = [...(currency ? [currency, maxPriceMinor] : []), ...conditions.flat()];
    return (createStatement, parameters) => {
      const values = [...area, openVenueIds, ...parameters, ...filters];
      return selectRows<ResultRow>(pool, createStatement(shape), values);
    };
  }

  /** A full page of one currency near the centre limits the prices that a wide search must read. */
  async function findPriceBound(
    query: WineSearchQuery,
    afterKey: SortKey | undefined,
  ): Promise<SortKey | undefined> {
    if (query.sort !== "price" || query.radiusKm <= 2 * PRICE_SAMPLE_RADIUS_KM) return undefined;
    const rows = await selectWineRows({ ...query, radiusKm: PRICE_SAMPLE_RADIUS_KM });
    const keys = rows.map(getSortKey);
    const lastKey = keys[PAGE_SIZE];
    const [, currency] = afterKey ?? keys[0] ?? [];
    return lastKey?.[1] === currency ? lastKey?.slice(0, 3) : undefined;
  }

  async function selectWineRows(query: WineSearchQuery): Promise<ResultRow[]> {
    const afterKey = query.cursor ? decodeCursor(query.cursor, wineSortKeySchema) : undefined;
    const bound = await findPriceBound(query, afterKey);
    const runSearch = await prepareSearch(query);
    return runSearch(
      (shape) => createWineSearchStatement(bound ? "boundedPrice" : query.sort, shape),
      [...(afterKey ?? Array<null>(6).fill(null)), ...(bound ?? [])],
    );
  }

  return {
    searchWines: async (query) => serializePage(await selectWineRows(query)),

    async searchWinesByVenue({ cursor, ...query }) {
      const afterKey = cursor ? decodeCursor(cursor, venueDistanceKeySchema) : [null, null];
      const tastePatterns = toLikePatterns(listTastePatterns(query));
      const runSearch = await prepareSearch(query);
      return serializePage(
        await runSearch(createVenueMatchesStatement, [...afterKey, tastePatterns]),
      );
    },

    async listSameWines(wine, { lat, lng, radiusKm }, limit) {
      const parameters = [lat, lng, radiusKm, hashWineIdentity(wine), wine.venueId, limit];
      const rows = await selectRows<{ itemJson: string }>(pool, SAME_WINE_STATEMENT, parameters);
      return serializeList(rows.map((row) => row.itemJson));
    },
  };
}
