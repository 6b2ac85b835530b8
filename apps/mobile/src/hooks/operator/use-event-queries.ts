import type { Page, VenueEvent } from "@decivino/validators";
import { useInfiniteQuery, useQuery, type InfiniteData } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useCachedRecords } from "@/hooks/use-cached-records";
import {
  createPagedQueryOptions,
  flattenPages,
  type PagedQuery,
} from "@/runtime/query-cache/paged-query";
import type { QueryResult } from "@/runtime/query-cache/query-result";
import { OPERATOR_KEY_PREFIX, useOperatorVenueQuery } from "./use-operator-venue";

const PAST_EVENTS_KEY_PREFIX = [...OPERATOR_KEY_PREFIX, "pastEvents"];

/** Shows `latestEvents`, which came with the venue, until the first page arrives. */
export function usePastEventsQuery(
  venueId: string,
  latestEvents: VenueEvent[],
): PagedQuery<VenueEvent> {
  const { backendClient } = useAppRuntime();
  return useInfiniteQuery({
    ...createPagedQueryOptions([...PAST_EVENTS_KEY_PREFIX, venueId], (pageQuery) =>
      backendClient.operator.listPastEvents(venueId, pageQuery),
    ),
    initialData: { pages: [{ items: latestEvents, nextCursor: null }], pageParams: [null] },
    initialDataUpdatedAt: 0,
  });
}

/** Sends a request only for an event that neither the venue nor a loaded page holds. */
export function useOperatorEventQuery(venueId: string, eventId: string): QueryResult<VenueEvent> {
  const { backendClient } = useAppRuntime();
  const { data: venue } = useOperatorVenueQuery(venueId);
  const pastEvents = useCachedRecords<InfiniteData<Page<VenueEvent>>>(
    PAST_EVENTS_KEY_PREFIX,
  ).flatMap(({ data }) => flattenPages(data));
  const loadedEvent = venue?.events.concat(pastEvents).find(({ id }) => id === eventId);
  const { data, error, refetch } = useQuery({
    queryKey: [...OPERATOR_KEY_PREFIX, "event", eventId],
    queryFn: () => backendClient.operator.getEvent(eventId),
    enabled: venue !== undefined && !loadedEvent,
  });
  return { data: loadedEvent ?? data, error, refetch };
}
