import { calculateDistanceKm } from "@decivino/common";
import type { Language, Place, VenueSummary } from "@decivino/validators";
import type { BackendDependencies } from "../dependencies";
import { NotFoundError } from "../errors";
import type { Town } from "../gazetteer/gazetteer";
import { toVenueSummary } from "../models/venue.model";
import type { TownEvent } from "../repositories/directory.repository";
import { PAGE_SIZE } from "../repositories/pagination";
import { isPublicVenue, searchVenues } from "./venues.controller";

const ASSIGNMENT_BATCH_SIZE = 200;
const TOWN_EVENT_COUNT = 12;
const SEARCH_RADIUS_KM = 25;
/** Venues beyond the radius make up this number. */
const MIN_RESULT_COUNT = 3;
type DirectoryDependencies = Pick<BackendDependencies, "clock" | "dataStore" | "gazetteer">;

export type TownList = { towns: (Town & { venueCount: number })[]; hasNextPage: boolean };

export type TownListing = {
  town: Town;
  venueCount: number;
  venues: VenueSummary[];
  events: TownEvent[];
  hasNextPage: boolean;
};

export type SearchResults = {
  places: Place[];
  selectedPlace?: Place;
  /** The town of `selectedPlace`, if it has a page. */
  town?: Town;
  nearestVenues: (VenueSummary & { distanceKm: number })[];
  matchingVenues: VenueSummary[];
};

/** Also the end of the town page's path. */
export function getTownKey({ country, slug }: Town): string {
  return `${country.toLowerCase()}/${slug}`;
}

function findTown({ gazetteer }: DirectoryDependencies, townKey: string): Town | undefined {
  const [country = "", slug = ""] = townKey.split("/");
  return gazetteer.findTown(country.toUpperCase(), slug);
}

/**
 * Derives the town of one batch of venues, and returns whether more may be waiting. Repositories
 * have no gazetteer, so each page calls this first, and the job worker clears any backlog.
 */
export async function assignTowns({
  dataStore: { directory },
  gazetteer,
}: DirectoryDependencies): Promise<boolean> {
  const venues = await directory.listUnassignedVenues(ASSIGNMENT_BATCH_SIZE);
  if (venues.length === 0) return false;
  const assignments = venues.map((venue) => {
    const town = venue.townSource !== null && gazetteer.findTownAt(venue);
    return { id: venue.id, townSource: venue.townSource, townKey: town ? getTownKey(town) : null };
  });
  return (await directory.assignTowns(assignments)) > 0;
}

export async function listTowns(
  dependencies: DirectoryDependencies,
  pageSize: number,
  pageNumber = 1,
): Promise<TownList> {
  await assignTowns(dependencies);
  const range = { offset: (pageNumber - 1) * pageSize, limit: pageSize + 1 };
  const rows = await dependencies.dataStore.directory.listTowns(range);
  if (rows.length === 0 && pageNumber > 1) throw new NotFoundError("page", String(pageNumber));

  const towns = rows.slice(0, pageSize).flatMap(({ townKey, venueCount }) => {
    const town = findTown(dependencies, townKey);
    return town ? { ...town, venueCount } : [];
  });
  return { towns, hasNextPage: rows.length > pageSize };
}

/** A town without a listed venue answers like an unknown one. */
export async function getTownListing(
  dependencies: DirectoryDependencies,
  townKey: string,
  pageNumber = 1,
): Promise<TownListing> {
  const { dataStore, clock } = dependencies;
  const offset = (pageNumber - 1) * PAGE_SIZE;
  await assignTowns(dependencies);
  const town = findTown(dependencies, townKey);
  const venueIds =
    town && (await dataStore.directory.listIdsInTown(townKey, { offset, limit: PAGE_SIZE }));
  if (!town || !venueIds?.length) throw new NotFoundError("town", townKey);

  const venues = (await dataStore.venues.listVenues(venueIds))
    .filter(isPublicVenue)
    .sort((left, right) => venueIds.indexOf(left.id) - venueIds.indexOf(right.id))
    .map(toVenueSummary);
  const venueCount = await dataStore.directory.countVenues(townKey);
  const events =
    offset === 0
      ? await dataStore.directory.listEvents(townKey, clock.now(), TOWN_EVENT_COUNT)
      : [];
  return { town, venueCount, venues, events, hasNextPage: offset + PAGE_SIZE < venueCount };
}

async function listVenuesNear(
  { dataStore }: DirectoryDependencies,
  place: Place,
): Promise<SearchResults["nearestVenues"]> {
  const venues = await dataStore.venues.listNearestApproved(place, PAGE_SIZE);
  return venues
    .map((venue) => ({ ...toVenueSummary(venue), distanceKm: calculateDistanceKm(place, venue) }))
    .filter(({ distanceKm }, index) => index < MIN_RESULT_COUNT || distanceKm <= SEARCH_RADIUS_KM);
}

/** Without `placeIndex` the best place is selected, unless it is a guess and a venue matches `q`. */
export async function searchDirectory(
  dependencies: DirectoryDependencies,
  { q, language, placeIndex }: { q: string; language: Language; placeIndex?: number },
): Promise<SearchResults> {
  await assignTowns(dependencies);
  const places = dependencies.gazetteer.searchPlaces({ q, language });
  const place = places[placeIndex ?? 0];
  const { items } = await searchVenues(dependencies, { q, lat: place?.lat, lng: place?.lng });
  if (!place || (placeIndex === undefined && place.isFuzzyMatch && items.length > 0))
    return { places, nearestVenues: [], matchingVenues: items };

  const nearestVenues = await listVenuesNear(dependencies, place);
  const matchingVenues = items.filter(({ id }) => nearestVenues.every((venue) => venue.id !== id));
  const town = dependencies.gazetteer.findTownAt(place);
  const hasPage =
    town && (await dependencies.dataStore.directory.countVenues(getTownKey(town))) > 0;
  return { places, selectedPlace: place, nearestVenues, matchingVenues, ...(hasPage && { town }) };
}
