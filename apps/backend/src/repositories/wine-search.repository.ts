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
  wineFieldsSchema,
  type List,
  type Page,
  type RadiusQuery,
  type VenueMatches,
  type VenueMatchesQuery,
  type VenueSummary,
  type Wine,
  type WineFilter,
  type WineSearchQuery,
  type WineWithVenue,
} from "@decivino/validators";
import { z } from "zod";
import type { ConnectionPool } from "../database/connection-pool";
import { SerializedJson } from "../derived-data/serialized-json";
import { hashWineIdentity } from "../derived-data/wine-columns";
import type { Statement } from "./catalog.statements";
import { escapeLikePattern } from "./conditions";
import { createPage, decodeCursor } from "./pagination";
import {
  createVenueMatchesStatement,
  createWineSearchStatement,
  NEARBY_SUMMARIES_STATEMENT,
  SAME_WINE_STATEMENT,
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
 * price), the sorted value, the venue's distance, and the wine's name and ID.
 */
export const wineSortKeySchema = z.tuple([
  z.number(),
  z.enum([...CURRENCIES, ""]),
  z.number(),
  z.number(),
  wineFieldsSchema.shape.name,
  idSchema,
]);

export const venueDistanceKeySchema = z.tuple([z.number(), idSchema]);

/** Other requests run between batches of this many schedules. */
const SCHEDULE_BATCH_SIZE = 200;

function toLikePatterns(substrings: string[]): string[] {
  return substrings.map((text) => `%${escapeLikePattern(text)}%`);
}

export function createConditionParameters(filter: WineFilter): string[][] {
  return listWineConditions(filter).map(toLikePatterns);
}

export function createWineSearchRepository(pool: ConnectionPool): WineSearchRepository {
  async function listOpenVenueIds(areaParameters: number[], instant: Date): Promise<string[]> {
    const { rows } = await pool.query<{ summaryJson: string }>(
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

  async function createLeadingParameters(query: VenueMatchesQuery): Promise<unknown[]> {
    const area = [query.lat, query.lng, query.radiusKm];
    const openVenueIds = query.openAt && (await listOpenVenueIds(area, new Date(query.openAt)));
    return [...area, openVenueIds, query.currency, query.maxPriceMinor];
  }

  async function selectPage<Item>(
    statement: Statement,
    parameters: unknown[],
  ): Promise<SerializedJson<Page<Item>>> {
    const { rows } = await pool.query<{ itemJson: string; sortKeyJson: string }>(
      statement,
      parameters,
    );
    const { items, nextCursor } = createPage(rows, (row) => JSON.parse(row.sortKeyJson) as SortKey);
    return new SerializedJson(
      `{"items":[${items.map((row) => row.itemJson).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`,
    );
  }

  return {
    async searchWines({ sort, cursor, ...query }) {
      const conditions = createConditionParameters(query);
      const sortKey = cursor ? decodeCursor(cursor, wineSortKeySchema) : Array<null>(6).fill(null);
      return selectPage(createWineSearchStatement(sort, conditions.length), [
        ...(await createLeadingParameters(query)),
        ...sortKey,
        ...conditions,
      ]);
    },

    async searchWinesByVenue({ cursor, ...query }) {
      const conditions = createConditionParameters(query);
      const sortKey = cursor ? decodeCursor(cursor, venueDistanceKeySchema) : [null, null];
      return selectPage(createVenueMatchesStatement(conditions.length), [
        ...(await createLeadingParameters(query)),
        ...sortKey,
        toLikePatterns(listTastePatterns(query)),
        ...conditions,
      ]);
    },

    async listSameWines(wine, { lat, lng, radiusKm }, limit) {
      const parameters = [lat, lng, radiusKm, hashWineIdentity(wine), wine.venueId, limit];
      const { rows } = await pool.query<{ itemJson: string }>(SAME_WINE_STATEMENT, parameters);
      return new SerializedJson(`{"items":[${rows.map((row) => row.itemJson).join()}]}`);
    },
  };
}
