import {
  compareSortKeys,
  createWineSortKeyGetter,
  filterByRadius,
  filterWines,
} from "@decivino/common";
import type { VenueDetail } from "@decivino/validators";
import type { SearchArea } from "@/device/map-view";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useVenueCatalog } from "@/hooks/venues/use-venue-catalog";
import { getVenueQueryKey } from "@/hooks/venues/use-venue-query";
import type { NearbyWine } from "@/lib/discovery/nearby-wines";
import type { WineCriteria } from "./use-wine-search-query";

/** Searches the cached wine lists, those of favourites and opened venues, by the backend's rules. */
export function useCachedWineSearch(
  { center, radiusKm }: SearchArea,
  criteria: WineCriteria,
): NearbyWine[] {
  const { queryClient } = useAppRuntime();
  const venues = useVenueCatalog((catalog) => filterByRadius(catalog, center, radiusKm)) ?? [];
  const wines = venues.flatMap(({ item: venue, distanceKm }) => {
    const detail = queryClient.getQueryData<VenueDetail>(getVenueQueryKey(venue.id));
    return detail?.wines.map((wine) => ({ ...wine, venue, distanceKm })) ?? [];
  });

  const matches = filterWines(wines, criteria);
  const getSortKey = createWineSortKeyGetter(matches, criteria.sort);
  return matches.sort((left, right) => compareSortKeys(getSortKey(left), getSortKey(right)));
}
