import { filterByRadius, type WithDistance } from "@decivino/common";
import type { Coordinates, VenueSummary } from "@decivino/validators";
import { useQuery } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { useVenueCatalog } from "@/hooks/venues/use-venue-catalog";
import { createRadiusQuery } from "@/lib/discovery/search-area";
import { applyVenueFilters, type FilteredVenues } from "@/lib/discovery/venue-filters";
import { replaceCatalogArea } from "@/runtime/query-cache/venue-catalog";
import { useOpenFilter, useSearchRadius, useSearchStore } from "@/stores/search-store";

const NO_VENUES: WithDistance<VenueSummary>[] = [];

/** `venues` are nearest first. */
export type NearbyVenueResults = FilteredVenues & {
  /** The number of venues that only the open filter hides. */
  closedCount: number;
  /** The radius holds more venues than the backend returns. */
  isTruncated: boolean;
  /** No response for this area has arrived yet, and no venue in it is cached. */
  isLoading: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/** Reads venues from the catalog, online and offline alike, while a request refreshes that area of it. */
export function useNearbyVenues(center: Coordinates): NearbyVenueResults {
  const { backendClient, queryClient } = useAppRuntime();
  const radiusKm = useSearchRadius();
  const widestRadiusKm = useSearchStore((state) => state.widestRadiusKm);
  const openFilter = useOpenFilter();
  const featureFilters = useSearchStore((state) => state.featureFilters);
  const currentMinute = useCurrentMinute();
  const query = createRadiusQuery(center, Math.max(radiusKm, widestRadiusKm));

  const {
    data: coveredRadiusKm,
    isPending,
    error,
    refetch,
  } = useQuery({
    queryKey: ["nearbyVenues", query],
    queryFn: async () =>
      replaceCatalogArea(queryClient, query, await backendClient.venues.listNearby(query)),
    // The catalog may evict this area's venues once the user has left it.
    gcTime: 0,
  });
  const venuesInRadius =
    useVenueCatalog((catalog) => filterByRadius(catalog, center, radiusKm)) ?? NO_VENUES;
  const filters = openFilter ? [openFilter, ...featureFilters] : featureFilters;
  const { venues, blockingFilters } = applyVenueFilters(venuesInRadius, filters, currentMinute);
  const venuesAtAnyTime = applyVenueFilters(venuesInRadius, featureFilters, currentMinute).venues;

  return {
    venues,
    blockingFilters,
    closedCount: venuesAtAnyTime.length - venues.length,
    isTruncated: coveredRadiusKm !== undefined && coveredRadiusKm < radiusKm,
    isLoading: isPending && venuesInRadius.length === 0,
    error,
    refetch,
  };
}
