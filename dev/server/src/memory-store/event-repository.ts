import type { EventRecord } from "@decivino/backend/models/records";
import {
  getEndKey,
  getStartKey,
  type EventRepository,
} from "@decivino/backend/repositories/events.repository";
import { chronologicalKeySchema } from "@decivino/backend/repositories/pagination";
import { filterByRadius } from "@decivino/common";
import { createAsyncRepository } from "./async-repository";
import { paginateRows, sortRows } from "./memory-pagination";
import type { OpenTable } from "./memory-tables";

export function createEventRepository(openTable: OpenTable): EventRepository {
  const events = openTable("events");
  const venues = openTable("venues");
  const listByVenues = (venueIds: string[], endsAfter: Date): EventRecord[] =>
    sortRows(events.listRows({ venueId: venueIds }), getStartKey).filter(
      ({ endsAt }) => endsAt > endsAfter.toISOString(),
    );

  return createAsyncRepository({
    listByVenues,
    findEvent: (id) => events.findRow({ id }),
    listNearbyPage({ cursor, radiusKm, ...center }, now) {
      const nearbyVenues = filterByRadius(
        venues.listRows({ status: "approved" }),
        center,
        radiusKm,
      );
      const venueIds = nearbyVenues.map(({ item }) => item.id);
      return paginateRows(
        listByVenues(venueIds, now).filter(({ status }) => status === "scheduled"),
        { getSortKey: getStartKey, keySchema: chronologicalKeySchema, cursor },
      );
    },
    listPastPage: (venueId, now, cursor) =>
      paginateRows(
        events.listRows({ venueId }).filter(({ endsAt }) => endsAt <= now.toISOString()),
        { getSortKey: getEndKey, keySchema: chronologicalKeySchema, cursor, direction: "desc" },
      ),
    listOutdatedVenueIds: (now, limit) =>
      venues
        .listRows()
        .filter(
          (venue) => venue.nextEventsExpireAt && venue.nextEventsExpireAt <= now.toISOString(),
        )
        .slice(0, limit)
        .map(({ id }) => id),
    saveEvent: (event) => events.replaceRows({ id: event.id }, event),
  });
}
