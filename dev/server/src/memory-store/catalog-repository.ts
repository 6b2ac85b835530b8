import type { VenueRecord } from "@decivino/backend/models/records";
import { SerializedJson } from "@decivino/backend/derived-data/serialized-json";
import { toVenueProfile, toVenueSummary } from "@decivino/backend/models/venue.model";
import type { CatalogRepository } from "@decivino/backend/repositories/catalog.repository";
import {
  venueDistanceKeySchema,
  wineSortKeySchema,
} from "@decivino/backend/repositories/wine-search.repository";
import {
  createWineIdentityKey,
  createWineSortKeyGetter,
  filterByRadius,
  filterWines,
  getMinPricePerMl,
  getOpenStatus,
  selectBestMatches,
  type WithDistance,
} from "@decivino/common";
import {
  LIMITS,
  nearbyVenuesSchema,
  venueDetailSchema,
  venueMatchesPageSchema,
  wineOfferListSchema,
  wineSearchPageSchema,
  type RadiusQuery,
  type VenueMatches,
  type VenueMatchesQuery,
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

  function listMatches(query: VenueMatchesQuery): (VenueMatches & { distanceKm: number })[] {
    const { openAt } = query;
    return listWithinRadius(query)
      .filter(({ item }) => !openAt || getOpenStatus(item, new Date(openAt)).state === "open")
      .map(({ item, distanceKm }) => {
        const matches = filterWines(wines.listRows({ venueId: item.id, active: true }), query);
        return {
          venue: toVenueSummary(item),
          distanceKm,
          wines: matches,
          matchCount: matches.length,
        };
      })
      .filter(({ matchCount }) => matchCount > 0);
  }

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

    searchWines(query) {
      const matches = listMatches(query).flatMap(({ venue, distanceKm, wines }) =>
        wines.map((wine) => ({ ...wine, venue, distanceKm })),
      );
      const page = paginateRows(matches, {
        getSortKey: createWineSortKeyGetter(matches, query.sort),
        keySchema: wineSortKeySchema,
        cursor: query.cursor,
      });
      return serializeJson(wineSearchPageSchema, page);
    },

    searchWinesByVenue(query) {
      const groups = listMatches(query).map((group) => ({
        ...group,
        wines: selectBestMatches(group.wines, query),
      }));
      const page = paginateRows(groups, {
        getSortKey: ({ distanceKm, venue }) => [distanceKm, venue.id],
        keySchema: venueDistanceKeySchema,
        cursor: query.cursor,
      });
      return serializeJson(venueMatchesPageSchema, page);
    },

    listSameWines(wine, area, limit) {
      const identityKey = createWineIdentityKey(wine);
      const offers = listMatches(area).flatMap(({ venue, wines }) => {
        const sameWines = wines.filter((other) => createWineIdentityKey(other) === identityKey);
        const [cheapest] = sortRows(sameWines, (other) => [getMinPricePerMl(other), other.id]);
        return cheapest && venue.id !== wine.venueId ? { ...cheapest, venue } : [];
      });
      return serializeJson(wineOfferListSchema, { items: offers.slice(0, limit) });
    },
  });
}
