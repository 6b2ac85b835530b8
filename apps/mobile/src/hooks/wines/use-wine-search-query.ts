import { MILLISECONDS_PER_MINUTE } from "@decivino/common";
import type { Page, PageQuery, VenueMatches } from "@decivino/validators";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import type { SearchArea } from "@/device/map-view";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { createRadiusQuery } from "@/lib/discovery/search-area";
import {
  selectResults,
  sortLoadedResults,
  toSingleMatch,
  type WineCriteria,
  type WineResult,
} from "@/lib/wine-search/wine-results";
import {
  createPagedQueryOptions,
  flattenPages,
  type PagedQuery,
} from "@/runtime/query-cache/paged-query";
import { upsertCatalogVenues } from "@/runtime/query-cache/venue-catalog";
import { useOpenFilter } from "@/stores/search-store";
import { useOpenInstant } from "./use-open-instant";

export const WINE_SEARCH_KEY_PREFIX = ["wineSearch"];

/** A venue that closes leaves the results at once; one that opens needs a request. */
const OPEN_NOW_REFETCH_INTERVAL_MS = 5 * MILLISECONDS_PER_MINUTE;

export function useWineSearchQuery(
  area: SearchArea,
  { sort, ...filter }: WineCriteria,
): PagedQuery<WineResult> {
  const { backendClient, queryClient } = useAppRuntime();
  const isOpenNow = useOpenFilter() === "now";
  const openAt = useOpenInstant();
  const query = {
    ...createRadiusQuery(area.center, area.radiusKm),
    ...filter,
    openAt: openAt?.toISOString(),
  };

  async function fetchWines(pageQuery: PageQuery): Promise<Page<VenueMatches>> {
    const page = await backendClient.wines.searchWines({ ...query, sort, ...pageQuery });
    return { ...page, items: page.items.map(toSingleMatch) };
  }

  async function fetchPage(pageQuery: PageQuery): Promise<Page<VenueMatches>> {
    const page = await (sort === "distance"
      ? backendClient.wines.searchByVenue({ ...query, ...pageQuery })
      : fetchWines(pageQuery));
    upsertCatalogVenues(
      queryClient,
      page.items.map(({ venue }) => venue),
    );
    return page;
  }

  return useInfiniteQuery({
    ...createPagedQueryOptions(
      // The loaded pages must outlast the current minute.
      [...WINE_SEARCH_KEY_PREFIX, sort, isOpenNow ? { ...query, openAt: "now" } : query],
      fetchPage,
    ),
    select(data) {
      const results = selectResults(flattenPages(data), area, openAt);
      return sort === "distance" ? sortLoadedResults(results, area, data.pages.at(-1)) : results;
    },
    placeholderData: keepPreviousData,
    refetchInterval: isOpenNow && OPEN_NOW_REFETCH_INTERVAL_MS,
  });
}
