import type { Page, VenueDetail, VenueMatches, WineWithVenue } from "@decivino/validators";
import type { InfiniteData } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useCachedRecords } from "@/hooks/use-cached-records";
import { useSeededQuery } from "@/hooks/use-seeded-query";
import { toSingleMatch } from "@/lib/wine-search/wine-results";
import { flattenPages } from "@/runtime/query-cache/paged-query";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";
import type { QueryResult } from "@/runtime/query-cache/query-result";
import { OTHER_OFFERS_KEY_PREFIX } from "./use-other-offers-query";
import { WINE_SEARCH_KEY_PREFIX } from "./use-wine-search-query";

export function useWineQuery(wineId: string): QueryResult<WineWithVenue> {
  const { backendClient } = useAppRuntime();
  const venues = useCachedRecords<VenueDetail>(PERSISTED_QUERIES.venue.keyPrefix);
  const searches = useCachedRecords<InfiniteData<Page<VenueMatches>>>(WINE_SEARCH_KEY_PREFIX);
  const offers = useCachedRecords<WineWithVenue[]>(OTHER_OFFERS_KEY_PREFIX);

  const cachedWines = [
    ...venues.map(({ data, updatedAt }) => ({ venue: data, wines: data.wines, updatedAt })),
    ...searches.flatMap(({ data, updatedAt }) =>
      flattenPages(data).map((item) => ({ ...item, updatedAt })),
    ),
    ...offers.flatMap(({ data, updatedAt }) =>
      data.map((item) => ({ ...toSingleMatch(item), updatedAt })),
    ),
  ].flatMap(({ venue, wines, updatedAt }) => {
    const wine = wines.find(({ id }) => id === wineId);
    return wine ? { data: { ...wine, venue }, updatedAt } : [];
  });

  return useSeededQuery(
    {
      queryKey: [...PERSISTED_QUERIES.wine.keyPrefix, wineId],
      queryFn: () => backendClient.wines.getWine(wineId),
    },
    cachedWines,
  );
}
