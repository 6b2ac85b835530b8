import type { Page, VenueDetail, WineWithVenue } from "@decivino/validators";
import type { InfiniteData } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useCachedRecords } from "@/hooks/use-cached-records";
import { useSeededQuery } from "@/hooks/use-seeded-query";
import { flattenPages } from "@/runtime/query-cache/paged-query";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";
import type { QueryResult } from "@/runtime/query-cache/query-result";
import { WINE_SEARCH_KEY_PREFIX } from "./use-wine-search-query";

export function useWineQuery(wineId: string): QueryResult<WineWithVenue> {
  const { backendClient } = useAppRuntime();
  const venues = useCachedRecords<VenueDetail>(PERSISTED_QUERIES.venue.keyPrefix);
  const searches = useCachedRecords<InfiniteData<Page<WineWithVenue>>>(WINE_SEARCH_KEY_PREFIX);

  const listedWines = venues.flatMap(({ data: venue, updatedAt }) => {
    const wine = venue.wines.find(({ id }) => id === wineId);
    return wine ? { data: { ...wine, venue }, updatedAt } : [];
  });
  const searchedWines = searches.flatMap(({ data, updatedAt }) => {
    const wine = flattenPages(data).find(({ id }) => id === wineId);
    return wine ? { data: wine, updatedAt } : [];
  });

  return useSeededQuery(
    {
      queryKey: [...PERSISTED_QUERIES.wine.keyPrefix, wineId],
      queryFn: () => backendClient.wines.getWine(wineId),
    },
    [...listedWines, ...searchedWines],
  );
}
