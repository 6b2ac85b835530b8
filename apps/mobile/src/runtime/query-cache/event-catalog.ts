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

/** Replaces the area's scheduled events that start in the period which `page` lists completely. */
export function replaceCatalogEventsInArea(
  queryClient: QueryClient,
  query: NearbyEventQuery,
  { items, nextCursor }: Page<VenueEvent>,
): void {
  const venues = queryClient.getQueryData<List<VenueSummary>>(venueCatalog.keyPrefix)?.items ?? [];
  const venueIds = new Set(
    filterByRadius(venues, query, query.radiusKm).map(({ item }) => item.id),
  );
  updateCatalog(
    queryClient,
    items,
    ({ venueId, status, startsAt }) =>
      venueIds.has(venueId) &&
      status === "scheduled" &&
      (!query.cursor || items.some((item) => item.startsAt < startsAt)) &&
      (!nextCursor || items.some((item) => item.startsAt > startsAt)),
  );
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
