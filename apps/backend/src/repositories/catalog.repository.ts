import { parseWineQuery, type SortKey } from "@decivino/common";
import {
  CURRENCIES,
  idSchema,
  LIMITS,
  wineFieldsSchema,
  type NearbyVenues,
  type Page,
  type RadiusQuery,
  type VenueDetail,
  type WineSearchQuery,
  type WineWithVenue,
} from "@decivino/validators";
import { z } from "zod";
import type { ConnectionPool } from "../database/connection-pool";
import { encodeGrapeMask } from "../derived-data/grape-mask";
import { escapeNonAscii, SerializedJson } from "../derived-data/serialized-json";
import {
  createWineSearchStatement,
  NEARBY_VENUES_STATEMENT,
  VENUE_DETAIL_STATEMENT,
  type Statement,
} from "./catalog.statements";
import { escapeLikePattern } from "./conditions";
import { createPage, decodeCursor } from "./pagination";

/** The most frequent guest reads. They cover approved venues only and return finished JSON. */
export type CatalogRepository = {
  listNearbyVenues: (query: RadiusQuery) => Promise<SerializedJson<NearbyVenues>>;
  /** Includes active wines and the events that end after `now`. */
  findVenueDetail: (venueId: string, now: Date) => Promise<SerializedJson<VenueDetail> | undefined>;
  searchWines: (query: WineSearchQuery) => Promise<SerializedJson<Page<WineWithVenue>>>;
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

const FIRST_PAGE_SORT_KEY = [null, null, null, null, null, null];

/** Returns the grape mask and the `like` pattern of each word. */
export function createWineTermParameters(query: string): [string, string][] {
  return parseWineQuery(query).map(({ text, varietyIndexes }) => [
    encodeGrapeMask(varietyIndexes),
    `%${escapeLikePattern(text)}%`,
  ]);
}

export function createCatalogRepository(pool: ConnectionPool): CatalogRepository {
  // Under load V8 allocates pg's row array in the old generation. Unless it is emptied, it keeps
  // every row alive until a major collection, which then takes a fifth of the CPU time.
  async function selectRows<Row extends object>(
    statement: Statement,
    values: unknown[],
  ): Promise<Row[]> {
    return (await pool.query<Row>(statement, values)).rows.splice(0);
  }

  return {
    async listNearbyVenues({ lat, lng, radiusKm }) {
      const rows = await selectRows<{ summaryJson: string }>(NEARBY_VENUES_STATEMENT, [
        lat,
        lng,
        radiusKm,
      ]);
      const items = rows
        .slice(0, LIMITS.nearbyVenueCount)
        .map(({ summaryJson }, index) => (index === 0 ? summaryJson : `,${summaryJson}`));
      // Concatenating the result of `join` would copy the whole response a second time.
      return new SerializedJson(
        ['{"items":[', ...items, `],"truncated":${rows.length > items.length}}`].join(""),
      );
    },

    async findVenueDetail(venueId, now) {
      const [row] = await selectRows<{ properties: string; eventsJson: string }>(
        VENUE_DETAIL_STATEMENT,
        [venueId, now.toISOString()],
      );
      if (!row) return undefined;
      return new SerializedJson(`{${row.properties},"events":${escapeNonAscii(row.eventsJson)}}`);
    },

    async searchWines({ lat, lng, radiusKm, q = "", colour, sparkling, sort, cursor }) {
      const termParameters = createWineTermParameters(q);
      const sortKey = cursor ? decodeCursor(cursor, wineSortKeySchema) : FIRST_PAGE_SORT_KEY;
      const rows = await selectRows<{ wineJson: string; sortKeyJson: string }>(
        createWineSearchStatement(sort, termParameters.length),
        [lat, lng, radiusKm, colour, sparkling, ...sortKey, ...termParameters.flat()],
      );
      const page = createPage(rows, (row) => JSON.parse(row.sortKeyJson) as SortKey);
      const items = page.items.map((row) => row.wineJson);
      return new SerializedJson(
        `{"items":[${items.join(",")}],"nextCursor":${JSON.stringify(page.nextCursor)}}`,
      );
    },
  };
}
