import type { List, SubscribedVenue, VenueSummary } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { indexById } from "./index-by-id";
import type { VenueLinkRecord, VenueRecord } from "../models/records";
import { toVenueSummary } from "../models/venue.model";
import { runUserTransaction } from "./user-transaction";
import { getPublicVenue, isPublicVenue } from "./venues.controller";

export type VenueListName = "favourites" | "subscriptions";

export async function indexPublicVenues(
  repositories: Repositories,
  links: Pick<VenueLinkRecord, "venueId">[],
): Promise<Map<string, VenueRecord>> {
  const venues = await repositories.venues.listVenues(links.map((link) => link.venueId));
  return indexById(venues.filter(isPublicVenue));
}

/** Newest first. The link to a hidden venue is kept, so the venue returns when it is restored. */
export async function listLinkedVenues(
  { dataStore }: StoreDependencies,
  listName: VenueListName,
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
  listName: VenueListName,
  userId: string,
  venueId: string,
): Promise<void> {
  return runUserTransaction(dataStore, userId, async (transaction) => {
    await getPublicVenue(transaction, venueId);
    await transaction[listName].addLink({ userId, venueId, createdAt: clock.now().toISOString() });
  });
}
