import type { BackendClient } from "@decivino/common";
import type { VenueDetail } from "@decivino/validators";
import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { PERSISTED_QUERIES } from "@/lib/query-cache/persisted-queries";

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
