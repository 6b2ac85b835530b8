import { filterByRadius, type WithDistance } from "@decivino/common";
import type { Coordinates, VenueSummary } from "@decivino/validators";
import { useQuery } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useVenueCatalog } from "@/hooks/venues/use-venue-catalog";
import { roundCoordinates } from "@/lib/discovery/search-area";
import { replaceCatalogArea } from "@/runtime/query-cache/venue-catalog";

const NEAREST_VENUE_COUNT = 3;

/** Returns the nearest cached venues at any distance, while a request adds the nearest of all. */
export function useNearestVenues(center: Coordinates): WithDistance<VenueSummary>[] {
  const { backendClient, queryClient } = useAppRuntime();
  const coordinates = roundCoordinates(center);

  useQuery({
    queryKey: ["nearestVenues", coordinates],
    async queryFn() {
      const { items } = await backendClient.venues.listNearest(coordinates);
      const query = { ...coordinates, radiusKm: Infinity };
      return replaceCatalogArea(queryClient, query, { items, truncated: true });
    },
  });

  const nearestVenues = useVenueCatalog((catalog) =>
    filterByRadius(catalog, center, Infinity).slice(0, NEAREST_VENUE_COUNT),
  );
  return nearestVenues ?? [];
}
