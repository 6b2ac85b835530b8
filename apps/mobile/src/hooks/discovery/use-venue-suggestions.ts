import { searchVenueList } from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";
import { keepPreviousData, useQuery, type QueryKey } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useVenueCatalog } from "@/hooks/venues/use-venue-catalog";
import { roundCoordinates } from "@/lib/discovery/search-area";
import { upsertCatalogVenues } from "@/runtime/query-cache/venue-catalog";
import { useIsOffline } from "@/stores/connectivity-store";
import { useSearchCenter } from "@/stores/search-store";

type VenueQueryOptions = { queryKey: QueryKey; queryFn: () => Promise<VenueSummary[]> };
type VenueSuggestions = { venues: VenueSummary[]; isFetching: boolean };

/** The queries prefer the venues nearest to the search centre. */
export function useVenueQueryFactory(): (text: string) => VenueQueryOptions {
  const { backendClient, queryClient } = useAppRuntime();
  const center = useSearchCenter();

  return (text) => {
    const query = { q: text.trim(), ...(center && roundCoordinates(center)) };
    return {
      queryKey: ["venueSuggestions", query],
      async queryFn() {
        const { items } = await backendClient.venues.searchByName(query);
        upsertCatalogVenues(queryClient, items);
        return items;
      },
    };
  };
}

/** Searches venues by name and address; offline, the cached ones. `text` must not be blank. */
export function useVenueSuggestions(text: string): VenueSuggestions {
  const createQueryOptions = useVenueQueryFactory();
  const center = useSearchCenter();
  const isOffline = useIsOffline();
  const { data, isFetching } = useQuery({
    ...createQueryOptions(text),
    placeholderData: keepPreviousData,
  });
  const cachedVenues = useVenueCatalog((catalog) =>
    isOffline ? searchVenueList(catalog, text, center) : null,
  );

  return { venues: cachedVenues ?? data ?? [], isFetching };
}
