import type { EventWithVenue, NearbyEvent, NearbyEventQuery, Page } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { NotFoundError } from "../errors";
import type { EventRecord } from "../models/records";
import { toVenueSummary } from "../models/venue.model";
import { getParentVenue, indexPublicVenues } from "./venues.controller";

export async function getEvent(repositories: Repositories, eventId: string): Promise<EventRecord> {
  const event = await repositories.events.findEvent(eventId);
  if (!event) throw new NotFoundError("event", eventId);
  return event;
}

export function hasEventEnded(event: EventRecord, now: Date): boolean {
  return event.endsAt <= now.toISOString();
}

/** An event is not found once it has ended, or while its venue is not public. */
export async function getPublicEvent(
  { dataStore, clock }: StoreDependencies,
  eventId: string,
): Promise<EventRecord & EventWithVenue> {
  const event = await getEvent(dataStore, eventId);
  if (hasEventEnded(event, clock.now())) throw new NotFoundError("event", eventId);
  return { ...event, venue: await getParentVenue(dataStore, "event", event) };
}

export async function listNearbyEvents(
  { dataStore, clock }: StoreDependencies,
  query: NearbyEventQuery,
): Promise<Page<NearbyEvent>> {
  const page = await dataStore.events.listNearbyPage(query, clock.now());
  const venuesById = await indexPublicVenues(dataStore, page.items);
  const items = page.items.flatMap((event) => {
    const venue = venuesById.get(event.venueId);
    return venue ? { ...event, venue: toVenueSummary(venue) } : [];
  });
  return { ...page, items };
}

/** The first page of past events, oldest first, followed by all the others. */
export async function listRecentEvents(
  { events }: Repositories,
  venueId: string,
  now: Date,
): Promise<EventRecord[]> {
  const pastPage = await events.listPastPage(venueId, now);
  return [...pastPage.items.reverse(), ...(await events.listByVenues([venueId], now))];
}
