import { toSearchName } from "@decivino/backend/derived-data/venue-columns";
import type { VenueRecord } from "@decivino/backend/models/records";
import type {
  DirectoryRepository,
  TownAssignment,
} from "@decivino/backend/repositories/directory.repository";
import { createAsyncRepository } from "./async-repository";
import { sortRows } from "./memory-pagination";
import type { OpenTable } from "./memory-tables";

export function createDirectoryRepository(openTable: OpenTable): DirectoryRepository {
  const venues = openTable("venues");
  const events = openTable("events");
  const assignmentsById = new Map<string, TownAssignment>();

  function listVenues(townKey?: string): (VenueRecord & { townKey: string | null })[] {
    return venues
      .listRows({ status: "approved" })
      .map((venue) => ({ ...venue, townKey: assignmentsById.get(venue.id)?.townKey ?? null }))
      .filter((venue) => townKey === undefined || venue.townKey === townKey);
  }

  return createAsyncRepository({
    listUnassignedVenues: (limit) =>
      listVenues()
        .map((venue) => ({
          ...venue,
          townSource: [venue.country, venue.lat, venue.lng, venue.address].join(),
        }))
        .filter(({ id, townSource }) => townSource !== assignmentsById.get(id)?.townSource)
        .slice(0, limit),

    assignTowns(assignments) {
      for (const assignment of assignments) assignmentsById.set(assignment.id, assignment);
      return assignments.length;
    },

    listTowns({ offset, limit }) {
      const townKeys = new Set(listVenues().flatMap(({ townKey }) => townKey ?? []));
      const towns = [...townKeys].map((townKey) => ({
        townKey,
        venueCount: listVenues(townKey).length,
      }));
      return sortRows(towns, (town) => [-town.venueCount, town.townKey]).splice(offset, limit);
    },

    listIdsInTown: (townKey, { offset, limit }) =>
      sortRows(listVenues(townKey), ({ name, id }) => [toSearchName(name), id])
        .splice(offset, limit)
        .map(({ id }) => id),
    listIdsInRange: (firstId, lastId) =>
      listVenues().flatMap(({ id }) => (id >= firstId && id <= lastId ? id : [])),
    countVenues: (townKey) => listVenues(townKey).length,

    listEvents(townKey, now, limit) {
      const townEvents = listVenues(townKey).flatMap(({ id, name, timeZone }) =>
        events
          .listRows({ venueId: id, status: "scheduled" })
          .filter(({ endsAt }) => endsAt > now.toISOString())
          .map((event) => ({ ...event, venueName: name, timeZone })),
      );
      return sortRows(townEvents, ({ startsAt, id }) => [startsAt, id]).slice(0, limit);
    },
  });
}
