import type { VenueRecord } from "@decivino/backend/models/records";
import { getDecidedStatus } from "@decivino/backend/models/venue-status.model";
import { chronologicalKeySchema } from "@decivino/backend/repositories/pagination";
import type { PhotoRepository } from "@decivino/backend/repositories/photos.repository";
import {
  venueNameKeySchema,
  type VenueRepository,
} from "@decivino/backend/repositories/venues.repository";
import type { WineRepository } from "@decivino/backend/repositories/wines.repository";
import {
  calculateDistanceKm,
  filterWines,
  normalizeSearchText,
  searchVenueList,
} from "@decivino/common";
import type { AdminVenueQuery } from "@decivino/validators";
import { createAsyncRepository } from "./async-repository";
import { paginateRows, sortRows } from "./memory-pagination";
import type { OpenTable } from "./memory-tables";

/** The tables whose rows are deleted with their venue. */
const VENUE_OWNED_TABLES = [
  "claims",
  "events",
  "favourites",
  "importHistories",
  "invitations",
  "invitedAddresses",
  "photos",
  "ratingTombstones",
  "reports",
  "subscriptions",
  "wines",
  "withheldJobs",
] as const;

function filterByText(venues: VenueRecord[], text: string): VenueRecord[] {
  return text === "" ? venues : searchVenueList(venues, text, null);
}

function getNameKey({ name, id }: VenueRecord): [string, string] {
  return [normalizeSearchText(name), id];
}

export function createVenueRepository(openTable: OpenTable): VenueRepository {
  const venues = openTable("venues");
  const claims = openTable("claims");
  const listApproved = (): VenueRecord[] => venues.listRows({ status: "approved" });

  function filterVenues({ status, missing, q = "" }: AdminVenueQuery): VenueRecord[] {
    const rows = venues
      .listRows({ status, isPositionApproximate: missing === "position" || undefined })
      .filter((venue) => status !== "pending" || getDecidedStatus(venue) === "pending")
      .filter((venue) => !missing || venue.status !== "hidden")
      .filter(
        ({ id }) => missing !== "operator" || !openTable("operators").findRow({ venueId: id }),
      );
    return filterByText(rows, q);
  }

  return createAsyncRepository({
    findVenue: (id) => venues.findRow({ id }),
    listVenues: (ids) => venues.listRows({ id: ids }),
    lockVenues: (ids) => venues.listRows({ id: ids }),
    lockImports: () => undefined,
    listByNameOrImportKey(names, importKeys) {
      const searchNames = new Set(names.map(normalizeSearchText));
      const importedVenues = new Set(venues.listRows({ importKey: importKeys }));
      return venues
        .listRows()
        .filter(
          (venue) => importedVenues.has(venue) || searchNames.has(normalizeSearchText(venue.name)),
        );
    },
    listNearestApproved: (center, limit) =>
      sortRows(listApproved(), (venue) => [calculateDistanceKm(center, venue)]).slice(0, limit),
    searchApproved(text, center, limit) {
      const venuesByName = sortRows(listApproved(), ({ name }) => {
        const searchName = normalizeSearchText(name);
        return [searchName.startsWith(normalizeSearchText(text)) ? 0 : 1, searchName];
      });
      return searchVenueList(venuesByName, text, center).slice(0, limit);
    },
    listSimilarCandidates: () => venues.listRows({ status: ["approved", "pending"] }),
    deleteVenue(venueId) {
      for (const tableName of VENUE_OWNED_TABLES) openTable(tableName).deleteRows({ venueId });
      venues.deleteRows({ id: venueId });
    },
    listPage: ({ cursor, ...filter }) =>
      paginateRows(filterVenues(filter), {
        getSortKey: getNameKey,
        keySchema: venueNameKeySchema,
        cursor,
      }),
    listUnclaimedPendingIds: (text, limit) =>
      sortRows(filterVenues({ status: "pending", q: text }), getNameKey)
        .map(({ id }) => id)
        .filter((venueId) => !claims.findRow({ venueId, status: "pending" }))
        .slice(0, limit),
    countPending: () => filterVenues({ status: "pending" }).length,
    saveVenues: (records) => venues.replaceRows({ id: records.map(({ id }) => id) }, ...records),
  });
}

export function createWineRepository(openTable: OpenTable): WineRepository {
  const wines = openTable("wines");

  return createAsyncRepository({
    findWine: (id) => wines.findRow({ id }),
    listWines: (ids) => wines.listRows({ id: ids }),
    lockWines: (ids) => wines.listRows({ id: ids }),
    listByVenue: (venueId, filter) =>
      sortRows(wines.listRows({ venueId, isDeleted: false, ...filter }), ({ name, id }) => [
        name,
        id,
      ]),
    listInactivePage: (venueId, { q, cursor }, pageSize) =>
      paginateRows(
        filterWines(wines.listRows({ venueId, isDeleted: false, active: false }), { q }),
        {
          getSortKey: ({ editedAt, id }) => [editedAt, id],
          keySchema: chronologicalKeySchema,
          direction: "desc",
          cursor,
          pageSize,
        },
      ),
    countByVenue: (venueId) => ({
      totalCount: wines.listRows({ venueId, isDeleted: false }).length,
      activeCount: wines.listRows({ venueId, active: true }).length,
    }),
    saveWines: (records) => wines.replaceRows({ id: records.map(({ id }) => id) }, ...records),
  });
}

export function createPhotoRepository(openTable: OpenTable): PhotoRepository {
  const photos = openTable("photos");

  return createAsyncRepository({
    findPhoto: (id, size) => photos.findRow({ id, size }),
    replaceVenuePhotos(venueId, records) {
      photos.deleteRows({ venueId });
      records.forEach(photos.insertRow);
    },
  });
}
