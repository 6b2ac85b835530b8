import type { BackendClient } from "@decivino/common";
import type { VenueDetail, VenueSummary } from "@decivino/validators";
import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";
import type { QueryResult } from "@/runtime/query-cache/query-result";
import { useCachedVenueSummary } from "./use-cached-venue-summary";

type VenueQueryOptions = { queryKey: QueryKey; queryFn: () => Promise<VenueDetail> };

export function createVenueQueryOptions(
  backendClient: BackendClient,
  venueId: string,
): VenueQueryOptions {
  return {
    queryKey: [...PERSISTED_QUERIES.venue.keyPrefix, venueId],
    queryFn: () => backendClient.venues.getVenue(venueId),
  };
}

export function useVenueQuery(venueId: string): UseQueryResult<VenueDetail> {
  return useQuery(createVenueQueryOptions(useAppRuntime().backendClient, venueId));
}

/** Until the venue's detail arrives, `data` is its cached summary. */
export function useVenueSummaryQuery(venueId: string): QueryResult<VenueSummary> {
  const { data, error, refetch } = useVenueQuery(venueId);
  const cachedSummary = useCachedVenueSummary(venueId);
  return { data: data ?? cachedSummary, error, refetch };
}
