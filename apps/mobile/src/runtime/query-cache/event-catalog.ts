import { compareSortKeys, filterByRadius } from "@decivino/common";
import {
  venueEventSchema,
  type List,
  type NearbyEventQuery,
  type Page,
  type SubscribedVenue,
  type VenueEvent,
  type VenueSummary,
} from "@decivino/validators";
import {
  partialMatchKey,
  replaceEqualDeep,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import { hasEventEnded } from "@/lib/time/venue-time";
import { PERSISTED_QUERIES } from "./persisted-queries";

// Like the venue catalog, this holds the latest state of each event instead of the searches.

/** Fits one storage row, also with long descriptions. */
const MAX_EVENT_COUNT = 300;

const { eventCatalog, venueCatalog, venue, event, subscriptions } = PERSISTED_QUERIES;

/** The backend's order. */
export function compareEventStarts(left: VenueEvent, right: VenueEvent): number {
  return compareSortKeys([left.startsAt, left.id], [right.startsAt, right.id]);
}

function updateCatalog(
  queryClient: QueryClient,
  newEvents: VenueEvent[],
  isObsolete?: (cachedEvent: VenueEvent) => boolean,
): void {
  const cachedEvents =
    queryClient.getQueryData<List<VenueEvent>>(eventCatalog.keyPrefix)?.items ?? [];
  const newIds = new Set(newEvents.map(({ id }) => id));
  const items = newEvents
    .map((item) => venueEventSchema.parse(item))
    .concat(cachedEvents.filter((item) => !newIds.has(item.id) && !isObsolete?.(item)))
    .filter((item) => !hasEventEnded(item, new Date()))
    .slice(0, MAX_EVENT_COUNT)
    .sort(compareEventStarts);
  if (replaceEqualDeep(cachedEvents, items) === cachedEvents) return;
  queryClient.setQueryData(eventCatalog.keyPrefix, { items });
}

/**
 * Replaces the area's scheduled events that start in the period which `page` lists completely. An
 * event that `page` omits also leaves its venue's `nextEvents`.
 */
export function replaceCatalogEventsInArea(
  queryClient: QueryClient,
  query: NearbyEventQuery,
  { items, nextCursor }: Page<VenueEvent>,
): void {
  const venues = queryClient.getQueryData<List<VenueSummary>>(venueCatalog.keyPrefix)?.items ?? [];
  const venueIds = new Set(
    filterByRadius(venues, query, query.radiusKm).map(({ item }) => item.id),
  );

  function isOmitted(
    { id, startsAt }: Pick<VenueEvent, "id" | "startsAt">,
    venueId: string,
  ): boolean {
    return (
      venueIds.has(venueId) &&
      !items.some((item) => item.id === id) &&
      (!query.cursor || items.some((item) => item.startsAt < startsAt)) &&
      (!nextCursor || items.some((item) => item.startsAt > startsAt))
    );
  }

  updateCatalog(
    queryClient,
    items,
    (cachedEvent) =>
      cachedEvent.status === "scheduled" && isOmitted(cachedEvent, cachedEvent.venueId),
  );
  const updatedVenues = venues.map((summary) => {
    const nextEvents = summary.nextEvents.filter((nextEvent) => !isOmitted(nextEvent, summary.id));
    return nextEvents.length < summary.nextEvents.length ? { ...summary, nextEvents } : summary;
  });
  if (updatedVenues.some((summary, index) => summary !== venues[index]))
    queryClient.setQueryData(venueCatalog.keyPrefix, { items: updatedVenues });
}

/** Applies the events that the query with `queryKey` has received from the backend. */
export function syncEventCatalog(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: unknown,
): void {
  function replaceVenueEvents(venues: SubscribedVenue[]): void {
    const events = venues.flatMap((item) => item.events);
    updateCatalog(queryClient, events, ({ venueId }) => venues.some(({ id }) => id === venueId));
  }

  if (partialMatchKey(queryKey, event.keyPrefix)) updateCatalog(queryClient, [data as VenueEvent]);
  if (partialMatchKey(queryKey, venue.keyPrefix)) replaceVenueEvents([data as SubscribedVenue]);
  if (partialMatchKey(queryKey, subscriptions.keyPrefix))
    replaceVenueEvents((data as List<SubscribedVenue>).items);
}
