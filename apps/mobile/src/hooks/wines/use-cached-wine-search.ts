import {
  compareSortKeys,
  createWineSortKeyGetter,
  filterByRadius,
  filterWines,
  selectBestMatches,
} from "@decivino/common";
import type { VenueDetail } from "@decivino/validators";
import type { SearchArea } from "@/device/map-view";
import { useCachedRecords } from "@/hooks/use-cached-records";
import { useVenueCatalog } from "@/hooks/venues/use-venue-catalog";
import {
  selectResults,
  toSingleMatch,
  type WineCriteria,
  type WineResult,
} from "@/lib/wine-search/wine-results";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";
import { useOpenInstant } from "./use-open-instant";

/** Searches the cached wine lists, those of favourites and opened venues, by the backend's rules. */
export function useCachedWineSearch(area: SearchArea, criteria: WineCriteria): WineResult[] {
  const openAt = useOpenInstant();
  const details = useCachedRecords<VenueDetail>(PERSISTED_QUERIES.venue.keyPrefix);
  const winesByVenueId = new Map(details.map(({ data }) => [data.id, data.wines]));
  const venues = useVenueCatalog((catalog) => filterByRadius(catalog, area.center, area.radiusKm));
  const venueMatches = (venues ?? []).flatMap(({ item: venue }) => {
    const wines = filterWines(winesByVenueId.get(venue.id) ?? [], criteria);
    return wines.length > 0 ? { venue, wines, matchCount: wines.length } : [];
  });
  const groups = selectResults(venueMatches, area, openAt);
  if (criteria.sort === "distance")
    return groups.map((group) => ({ ...group, wines: selectBestMatches(group.wines, criteria) }));

  const matches = groups.flatMap(({ venue, distanceKm, wines }) =>
    wines.map((wine) => ({ ...wine, venue, distanceKm })),
  );
  const getSortKey = createWineSortKeyGetter(matches, criteria.sort);
  const items = matches
    .map((wine) => ({ ...toSingleMatch(wine), sortKey: getSortKey(wine) }))
    .sort((left, right) => compareSortKeys(left.sortKey, right.sortKey));
  return selectResults(items, area, openAt);
}
