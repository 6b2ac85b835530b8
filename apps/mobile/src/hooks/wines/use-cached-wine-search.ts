import {
  compareSortKeys,
  createWineSortKeyGetter,
  filterByRadius,
  filterWines,
} from "@decivino/common";
import type { VenueDetail } from "@decivino/validators";
import type { SearchArea } from "@/device/map-view";
import { useCachedRecords } from "@/hooks/use-cached-records";
import { useVenueCatalog } from "@/hooks/venues/use-venue-catalog";
import type { NearbyWine } from "@/lib/discovery/nearby-wines";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";
import type { WineCriteria } from "./use-wine-search-query";

/** Searches the cached wine lists, those of favourites and opened venues, by the backend's rules. */
export function useCachedWineSearch(
  { center, radiusKm }: SearchArea,
  criteria: WineCriteria,
): NearbyWine[] {
  const details = useCachedRecords<VenueDetail>(PERSISTED_QUERIES.venue.keyPrefix);
  const winesByVenueId = new Map(details.map(({ data }) => [data.id, data.wines]));
  const venues = useVenueCatalog((catalog) => filterByRadius(catalog, center, radiusKm)) ?? [];
  const wines = venues.flatMap(
    ({ item: venue, distanceKm }) =>
      winesByVenueId.get(venue.id)?.map((wine) => ({ ...wine, venue, distanceKm })) ?? [],
  );

  const matches = filterWines(wines, criteria);
  const getSortKey = createWineSortKeyGetter(matches, criteria.sort);
  return matches.sort((left, right) => compareSortKeys(getSortKey(left), getSortKey(right)));
}
