import type {
  AdminVenue,
  AdminVenueQuery,
  Page,
  VenueIdList,
  VenueStatus,
  VenueStatusChange,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { indexById } from "./index-by-id";
import type { UserRecord, VenueRecord } from "../models/records";
import { lockVenue } from "./venues.controller";

type VenueOperator = UserRecord & { venueId: string };

async function listOperators(
  { operators, users }: Repositories,
  venues: VenueRecord[],
): Promise<VenueOperator[]> {
  const links = await operators.listByVenues(venues.map(({ id }) => id));
  const usersById = indexById(await users.listUsers(links.map(({ userId }) => userId)));
  return links.flatMap(({ userId, venueId }) => {
    const user = usersById.get(userId);
    return user ? { ...user, venueId } : [];
  });
}

export async function loadAdminVenues(
  repositories: Repositories,
  venues: VenueRecord[],
): Promise<AdminVenue[]> {
  const operators = await listOperators(repositories, venues);
  const claimedVenueIds = await repositories.claims.listClaimedVenueIds(venues.map(({ id }) => id));
  return venues.map((venue) => ({
    ...venue,
    operators: operators.filter(({ venueId }) => venueId === venue.id),
    hasPendingClaim: claimedVenueIds.includes(venue.id),
  }));
}

export async function listAdminVenues(
  { dataStore }: StoreDependencies,
  query: AdminVenueQuery,
): Promise<Page<AdminVenue>> {
  const page = await dataStore.venues.listPage(query);
  return { ...page, items: await loadAdminVenues(dataStore, page.items) };
}

export function setVenueStatus(
  { dataStore, clock }: StoreDependencies,
  venueId: string,
  status: VenueStatus,
): Promise<AdminVenue> {
  return dataStore.runTransaction(async (transaction) => {
    const updatedAt = clock.now().toISOString();
    const venue = { ...(await lockVenue(transaction, venueId)), status, updatedAt };
    await transaction.venues.saveVenues([venue]);
    return {
      ...venue,
      operators: await listOperators(transaction, [venue]),
      hasPendingClaim: (await transaction.claims.listClaimedVenueIds([venueId])).length > 0,
    };
  });
}

/** Skips a venue whose status has changed since it was listed, so that no newer decision is overwritten. */
export function changeVenueStatuses(
  { dataStore, clock }: StoreDependencies,
  { venueIds, status, previousStatus }: VenueStatusChange,
): Promise<VenueIdList> {
  return dataStore.runTransaction(async (transaction) => {
    const updatedAt = clock.now().toISOString();
    const changedVenues = (await transaction.venues.lockVenues(venueIds))
      .filter((venue) => venue.status === previousStatus)
      .map((venue) => ({ ...venue, status, updatedAt }));
    await transaction.venues.saveVenues(changedVenues);
    return { venueIds: changedVenues.map(({ id }) => id) };
  });
}
