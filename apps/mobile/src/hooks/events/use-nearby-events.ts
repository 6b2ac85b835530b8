import { calculateDistanceKm } from "@decivino/common";
import type { NearbyEvent, Page, PageQuery } from "@decivino/validators";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { SearchArea } from "@/device/map-view";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { replaceCatalogEventsInArea } from "@/runtime/query-cache/event-catalog";
import { createRadiusQuery } from "@/lib/discovery/search-area";
import { createPagedQueryOptions, type PagedQuery } from "@/runtime/query-cache/paged-query";
import { upsertCatalogVenues } from "@/runtime/query-cache/venue-catalog";
import { useCachedEvents } from "./use-cached-events";
import { useUpcomingEvents } from "./use-upcoming-events";

export type EventInArea = NearbyEvent & { distanceKm: number };

/** Until the backend answers, which offline it does not, `data` holds the area's cached events. */
export function useNearbyEvents({ center, radiusKm }: SearchArea): PagedQuery<EventInArea> {
  const { backendClient, queryClient } = useAppRuntime();
  const radiusQuery = createRadiusQuery(center, radiusKm);
  const isInArea = ({ venue }: NearbyEvent): boolean =>
    calculateDistanceKm(center, venue) <= radiusKm;

  async function fetchPage(pageQuery: PageQuery): Promise<Page<NearbyEvent>> {
    const eventQuery = { ...radiusQuery, ...pageQuery };
    const page = await backendClient.events.listNearby(eventQuery);
    upsertCatalogVenues(
      queryClient,
      page.items.map(({ venue }) => venue),
    );
    replaceCatalogEventsInArea(queryClient, eventQuery, page);
    return page;
  }

  const query = useInfiniteQuery(createPagedQueryOptions(["nearbyEvents", radiusQuery], fetchPage));
  const cachedEvents = useCachedEvents((event) => event.status === "scheduled" && isInArea(event));
  const events = useUpcomingEvents(query.data?.filter(isInArea) ?? cachedEvents).map((event) => ({
    ...event,
    distanceKm: calculateDistanceKm(center, event.venue),
  }));
  const data = query.data || events.length > 0 ? events : undefined;
  return { ...query, data } as PagedQuery<EventInArea>;
}
