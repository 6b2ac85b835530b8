import type { EventWithVenue, List, SubscribedVenue, VenueDetail } from "@decivino/validators";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useCachedRecords } from "@/hooks/use-cached-records";
import { useSeededQuery } from "@/hooks/use-seeded-query";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";
import type { QueryResult } from "@/runtime/query-cache/query-result";
import { useCachedEvents } from "./use-cached-events";

export function useEventQuery(eventId: string): QueryResult<EventWithVenue> {
  const { backendClient } = useAppRuntime();
  const venues = useCachedRecords<VenueDetail>(PERSISTED_QUERIES.venue.keyPrefix);
  const subscribedVenues = useCachedRecords<List<SubscribedVenue>>(
    PERSISTED_QUERIES.subscriptions.keyPrefix,
  ).flatMap(({ data: { items }, updatedAt }) => items.map((data) => ({ data, updatedAt })));

  const cachedEvents = [...venues, ...subscribedVenues].flatMap(({ data: venue, updatedAt }) => {
    const event = venue.events.find(({ id }) => id === eventId);
    if (!event) return [];
    // A subscribed venue carries no phone number.
    const phone = venues.find(({ data }) => data.id === venue.id)?.data.phone ?? null;
    return { data: { ...event, venue: { ...venue, phone } }, updatedAt };
  });
  // Any other record is more complete, so this one has the earliest time that counts as data.
  const catalogEvents = useCachedEvents(({ id }) => id === eventId).map((event) => ({
    data: { ...event, venue: { ...event.venue, phone: null } },
    updatedAt: 1,
  }));

  return useSeededQuery(
    {
      queryKey: [...PERSISTED_QUERIES.event.keyPrefix, eventId],
      queryFn: () => backendClient.events.getEvent(eventId),
    },
    [...cachedEvents, ...catalogEvents],
  );
}
