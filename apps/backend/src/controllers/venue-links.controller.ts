import type { List, SubscribedVenue, VenueSummary } from "@decivino/validators";
import type { StoreDependencies } from "../dependencies";
import { toVenueSummary } from "../models/venue.model";
import type { VenueLinkTableName } from "../repositories/venue-links.repository";
import { indexById } from "./index-by-id";
import { runUserTransaction } from "./user-transaction";
import { getPublicVenue, indexPublicVenues } from "./venues.controller";

/** Newest first. The link to a hidden venue is kept, so the venue returns when it is restored. */
export async function listLinkedVenues(
  { dataStore }: StoreDependencies,
  listName: VenueLinkTableName,
  userId: string,
): Promise<List<VenueSummary>> {
  const links = await dataStore[listName].listByUser(userId);
  const venuesById = await indexPublicVenues(dataStore, links);
  return { items: links.flatMap((link) => venuesById.get(link.venueId) ?? []).map(toVenueSummary) };
}

export async function listSubscribedVenues(
  dependencies: StoreDependencies,
  userId: string,
): Promise<List<SubscribedVenue>> {
  const { dataStore, clock } = dependencies;
  const { items } = await listLinkedVenues(dependencies, "subscriptions", userId);
  const venuesById = indexById<SubscribedVenue>(items.map((venue) => ({ ...venue, events: [] })));
  for (const event of await dataStore.events.listByVenues([...venuesById.keys()], clock.now())) {
    venuesById.get(event.venueId)?.events.push(event);
  }
  return { items: [...venuesById.values()] };
}

export function addVenueLink(
  { dataStore, clock }: StoreDependencies,
  listName: VenueLinkTableName,
  userId: string,
  venueId: string,
): Promise<void> {
  return runUserTransaction(dataStore, userId, async (transaction) => {
    await getPublicVenue(transaction, venueId);
    await transaction[listName].addLink({ userId, venueId, createdAt: clock.now().toISOString() });
  });
}
