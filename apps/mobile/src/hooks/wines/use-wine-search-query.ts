import type { Page, PageQuery, WineSearchQuery, WineWithVenue } from "@decivino/validators";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import type { SearchArea } from "@/device/map-view";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { listWinesInArea, type NearbyWine } from "@/lib/discovery/nearby-wines";
import { createRadiusQuery } from "@/lib/discovery/search-area";
import { createPagedQueryOptions, type PagedQuery } from "@/runtime/query-cache/paged-query";
import { upsertCatalogVenues } from "@/runtime/query-cache/venue-catalog";

export const WINE_SEARCH_KEY_PREFIX = ["wineSearch"];

export type WineCriteria = Pick<WineSearchQuery, "q" | "colour" | "sparkling" | "sort">;

export function useWineSearchQuery(
  area: SearchArea,
  criteria: WineCriteria,
): PagedQuery<NearbyWine> {
  const { backendClient, queryClient } = useAppRuntime();
  const query = { ...createRadiusQuery(area.center, area.radiusKm), ...criteria };

  async function fetchPage(pageQuery: PageQuery): Promise<Page<WineWithVenue>> {
    const page = await backendClient.wines.searchWines({ ...query, ...pageQuery });
    upsertCatalogVenues(
      queryClient,
      page.items.map(({ venue }) => venue),
    );
    return page;
  }

  return useInfiniteQuery({
    ...createPagedQueryOptions([...WINE_SEARCH_KEY_PREFIX, query], fetchPage),
    // Sorting each page alone keeps a new page from inserting rows above the scroll position.
    select: ({ pages }) =>
      pages.flatMap(({ items }) => listWinesInArea(items, area, criteria.sort)),
    placeholderData: keepPreviousData,
  });
}
