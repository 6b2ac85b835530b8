import { calculateRatingScore } from "@decivino/backend/models/rating-totals.model";
import type { VenueRecord, WineRecord } from "@decivino/backend/models/records";
import { SerializedJson } from "@decivino/backend/models/serialized-json";
import { toVenueProfile, toVenueSummary } from "@decivino/backend/models/venue.model";
import {
  wineSortKeySchema,
  type CatalogRepository,
} from "@decivino/backend/repositories/catalog.repository";
import type { SortKey } from "@decivino/backend/repositories/pagination";
import { buildWineSearchText, parseWineQuery } from "@decivino/backend/wine-search/wine-search";
import { filterByRadius, type WithDistance } from "@decivino/common";
import {
  LIMITS,
  nearbyVenuesSchema,
  venueDetailSchema,
  wineSearchPageSchema,
  type RadiusQuery,
  type WineSortOrder,
} from "@decivino/validators";
import type { z } from "zod";
import { createAsyncRepository } from "./async-repository";
import { paginateRows, sortRows } from "./memory-pagination";
import type { OpenTable } from "./memory-tables";

type WineMatch = WineRecord & { distanceKm: number };

function serializeJson<Value>(
  schema: z.ZodType<Value>,
  value: NoInfer<Value>,
): SerializedJson<Value> {
  return new SerializedJson(JSON.stringify(schema.parse(value)));
}

/** `matches` is ordered by distance. */
function getWineSortKey(wine: WineMatch, sort: WineSortOrder, matches: WineMatch[]): SortKey {
  const trailingKey = [wine.distanceKm, wine.name, wine.id];
  if (sort !== "price") {
    return [0, "", sort === "rating" ? -calculateRatingScore(wine) : 0, ...trailingKey];
  }
  const nearestOfCurrency = matches.find(({ currency }) => currency === wine.currency) ?? wine;
  return [
    nearestOfCurrency.distanceKm,
    wine.currency,
    wine.priceMinor / wine.glassMl,
    ...trailingKey,
  ];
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

    searchWines({ q = "", colour, sparkling, sort, cursor, ...radiusQuery }) {
      const terms = parseWineQuery(q);
      const matches = listWithinRadius(radiusQuery)
        .flatMap(({ item: venue, distanceKm }) =>
          wines
            .listRows({ venueId: venue.id, active: true, colour, sparkling })
            .map((wine) => ({ ...wine, venue: toVenueSummary(venue), distanceKm })),
        )
        .filter((wine) => {
          const searchText = buildWineSearchText(wine);
          return terms.every((term) =>
            term.some((alternative) => searchText.includes(alternative)),
          );
        });
      const page = paginateRows(matches, {
        getSortKey: (wine) => getWineSortKey(wine, sort, matches),
        keySchema: wineSortKeySchema,
        cursor,
      });
      return serializeJson(wineSearchPageSchema, page);
    },
  });
}
