import {
  LIMITS,
  type NearbyVenues,
  type RadiusQuery,
  type VenueDetail,
  type VenueEvent,
} from "@decivino/validators";
import type { ConnectionPool } from "../database/connection-pool";
import { selectRows } from "../database/select-rows";
import { serializeAsciiJson, SerializedJson, serializeList } from "../derived-data/serialized-json";
import { NEARBY_VENUES_STATEMENT, VENUE_DETAIL_STATEMENT } from "./catalog.statements";
import { createWineSearchRepository, type WineSearchRepository } from "./wine-search.repository";

/** The most frequent guest reads. They cover approved venues only and return finished JSON. */
export type CatalogRepository = WineSearchRepository & {
  listNearbyVenues: (query: RadiusQuery) => Promise<SerializedJson<NearbyVenues>>;
  /** Includes active wines and the events that end after `now`. */
  findVenueDetail: (venueId: string, now: Date) => Promise<SerializedJson<VenueDetail> | undefined>;
};

type VenueDetailRow = { profileProperties: string; winesJson: string; events: VenueEvent[] };

export function createCatalogRepository(pool: ConnectionPool): CatalogRepository {
  return {
    ...createWineSearchRepository(pool),

    async listNearbyVenues({ lat, lng, radiusKm }) {
      const rows = await selectRows<{ summaryJson: string }>(pool, NEARBY_VENUES_STATEMENT, [
        lat,
        lng,
        radiusKm,
      ]);
      const items = rows.slice(0, LIMITS.nearbyVenueCount).map((row) => row.summaryJson);
      return serializeList(items, { truncated: rows.length > items.length });
    },

    async findVenueDetail(venueId, now) {
      const parameters = [venueId, now.toISOString()];
      const [row] = await selectRows<VenueDetailRow>(pool, VENUE_DETAIL_STATEMENT, parameters);
      if (!row) return undefined;
      const events = row.events.map((event) => ({
        ...event,
        startsAt: new Date(event.startsAt).toISOString(),
        endsAt: new Date(event.endsAt).toISOString(),
      }));
      return new SerializedJson(
        `{${row.profileProperties},"wines":[${row.winesJson}],"events":${serializeAsciiJson(events)}}`,
      );
    },
  };
}
