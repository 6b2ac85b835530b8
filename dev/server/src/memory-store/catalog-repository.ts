import type { VenueRecord } from "@decivino/backend/models/records";
import { SerializedJson } from "@decivino/backend/derived-data/serialized-json";
import { toVenueProfile, toVenueSummary } from "@decivino/backend/models/venue.model";
import {
  wineSortKeySchema,
  type CatalogRepository,
} from "@decivino/backend/repositories/catalog.repository";
import {
  createWineSortKeyGetter,
  filterByRadius,
  filterWines,
  type WithDistance,
} from "@decivino/common";
import {
  LIMITS,
  nearbyVenuesSchema,
  venueDetailSchema,
  wineSearchPageSchema,
  type RadiusQuery,
} from "@decivino/validators";
import type { z } from "zod";
import { createAsyncRepository } from "./async-repository";
import { paginateRows, sortRows } from "./memory-pagination";
import type { OpenTable } from "./memory-tables";

function serializeJson<Value>(
  schema: z.ZodType<Value>,
  value: NoInfer<Value>,
): SerializedJson<Value> {
  return new SerializedJson(JSON.stringify(schema.parse(value)));
}

export function createCatalogRepository(openTable: OpenTable): CatalogRepository {
  const venues = openTable("venues");
  const wines = openTable("wines");
  const events = openTable("events");
  const listWithinRadius = (query: RadiusQuery): WithDistance<VenueRecord>[] =>
    filterByRadius(venues.listRows({ status: "approved" }), query, query.radiusKm);

  return createAsyncRepository({
    listNearbyVenues(query) {
      const summaries = listWithinRadius(query).map(({ item }) => toVenueSummary(item));
      return serializeJson(nearbyVenuesSchema, {
        items: summaries.slice(0, LIMITS.nearbyVenueCount),
        truncated: summaries.length > LIMITS.nearbyVenueCount,
      });
    },

    findVenueDetail(venueId, now) {
      const venue = venues.findRow({ id: venueId, status: "approved" });
      if (!venue) return undefined;
      const currentEvents = events
        .listRows({ venueId })
        .filter(({ endsAt }) => endsAt > now.toISOString());
      return serializeJson(venueDetailSchema, {
        ...toVenueProfile(venue),
        wines: sortRows(wines.listRows({ venueId, active: true }), ({ name, id }) => [name, id]),
        events: sortRows(currentEvents, ({ startsAt, id }) => [startsAt, id]),
      });
    },

    searchWines({ q, colour, sparkling, sort, cursor, ...radiusQuery }) {
      const nearbyWines = listWithinRadius(radiusQuery).flatMap(({ item: venue, distanceKm }) =>
        wines
          .listRows({ venueId: venue.id, active: true })
          .map((wine) => ({ ...wine, venue: toVenueSummary(venue), distanceKm })),
      );
      const matches = filterWines(nearbyWines, { q, colour, sparkling });
      const page = paginateRows(matches, {
        getSortKey: createWineSortKeyGetter(matches, sort),
        keySchema: wineSortKeySchema,
        cursor,
      });
      return serializeJson(wineSearchPageSchema, page);
    },
  });
}
