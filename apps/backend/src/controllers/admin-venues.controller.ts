import type { AdminVenue, AdminVenueQuery, Page, VenueStatus } from "@decivino/validators";
import type { Repositories } from "../database/data-store";
import type { StoreDependencies } from "../dependencies";
import { indexById } from "../models/index-by-id";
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
  return venues.map((venue) => ({
    ...venue,
    operators: operators.filter(({ venueId }) => venueId === venue.id),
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
    return { ...venue, operators: await listOperators(transaction, [venue]) };
  });
}
