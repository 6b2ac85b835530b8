import type {
  EventWithVenue,
  List,
  SubscribedVenue,
  VenueDetail,
  WineWithVenue,
} from "@decivino/validators";
import type { QueryClient } from "@tanstack/react-query";
import { PERSISTED_QUERIES } from "./persisted-queries";

/** A record from the data of another query, with the time at which that query received it. */
export type CachedRecord<Data> = { data: Data; updatedAt: number };

function listCachedVenues(queryClient: QueryClient): CachedRecord<VenueDetail>[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: PERSISTED_QUERIES.venue.keyPrefix })
    .flatMap(({ state }) =>
      state.data ? { data: state.data as VenueDetail, updatedAt: state.dataUpdatedAt } : [],
    );
}

function listSubscribedVenues(queryClient: QueryClient): CachedRecord<SubscribedVenue>[] {
  const state = queryClient.getQueryState<List<SubscribedVenue>>(
    PERSISTED_QUERIES.subscriptions.keyPrefix,
  );
  return state?.data?.items.map((data) => ({ data, updatedAt: state.dataUpdatedAt })) ?? [];
}

export function findWineInVenues(
  queryClient: QueryClient,
  wineId: string,
): CachedRecord<WineWithVenue>[] {
  return listCachedVenues(queryClient).flatMap(({ data: venue, updatedAt }) => {
    const wine = venue.wines.find(({ id }) => id === wineId);
    return wine ? { data: { ...wine, venue }, updatedAt } : [];
  });
}

export function findEventInVenues(
  queryClient: QueryClient,
  eventId: string,
): CachedRecord<EventWithVenue>[] {
  const cachedVenues = listCachedVenues(queryClient);

  return [...cachedVenues, ...listSubscribedVenues(queryClient)].flatMap(
    ({ data: venue, updatedAt }) => {
      const event = venue.events.find(({ id }) => id === eventId);
      if (!event) return [];
      // A subscribed venue carries no phone number.
      const phone = cachedVenues.find(({ data }) => data.id === venue.id)?.data.phone ?? null;
      return { data: { ...event, venue: { ...venue, phone } }, updatedAt };
    },
  );
}
