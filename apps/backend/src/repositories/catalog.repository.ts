import { parseWineQuery, type SortKey } from "@decivino/common";
import {
  CURRENCIES,
  idSchema,
  LIMITS,
  venueEventSchema,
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
import { SerializedJson } from "../derived-data/serialized-json";
import type { EventRecord } from "../models/records";
import {
  createWineSearchStatement,
  NEARBY_VENUES_STATEMENT,
  VENUE_DETAIL_STATEMENT,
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
  return {
    async listNearbyVenues({ lat, lng, radiusKm }) {
      const { rows } = await pool.query<{ summaryJson: string }>(NEARBY_VENUES_STATEMENT, [
        lat,
        lng,
        radiusKm,
      ]);
      const items = rows.slice(0, LIMITS.nearbyVenueCount).map((row) => row.summaryJson);
      return new SerializedJson(
        `{"items":[${items.join()}],"truncated":${rows.length > items.length}}`,
      );
    },

    async findVenueDetail(venueId, now) {
      const { rows } = await pool.query<{ properties: string; events: EventRecord[] }>(
        VENUE_DETAIL_STATEMENT,
        [venueId, now.toISOString()],
      );
      if (!rows[0]) return undefined;
      const events = rows[0].events.map((event) =>
        venueEventSchema.parse({
          ...event,
          startsAt: new Date(event.startsAt).toISOString(),
          endsAt: new Date(event.endsAt).toISOString(),
        }),
      );
      return new SerializedJson(`{${rows[0].properties},"events":${JSON.stringify(events)}}`);
    },

    async searchWines({ lat, lng, radiusKm, q = "", colour, sparkling, sort, cursor }) {
      const termParameters = createWineTermParameters(q);
      const sortKey = cursor ? decodeCursor(cursor, wineSortKeySchema) : FIRST_PAGE_SORT_KEY;
      const { rows } = await pool.query<{ wineJson: string; sortKeyJson: string }>(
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
