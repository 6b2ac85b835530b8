import { normalizeSearchText } from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useVenueCatalog } from "@/hooks/venues/use-venue-catalog";
import { upsertCatalogVenues } from "@/runtime/query-cache/venue-catalog";
import { useIsOffline } from "@/stores/connectivity-store";

const MAX_SUGGESTION_COUNT = 10;

type VenueSuggestions = { venues: VenueSummary[]; isFetching: boolean };

/** Matches the address too, so that a town's name finds its venues while places cannot be searched. */
function filterByText(venues: VenueSummary[], text: string): VenueSummary[] {
  const words = normalizeSearchText(text).split(" ");
  return venues.filter(({ name, address }) => {
    const venueText = normalizeSearchText(`${name} ${address}`);
    return words.every((word) => venueText.includes(word));
  });
}

/** Searches venues by name; offline, it searches the cached ones. `text` must not be blank. */
export function useVenueSuggestions(text: string): VenueSuggestions {
  const { backendClient, queryClient } = useAppRuntime();
  const isOffline = useIsOffline();
  const { data, isFetching } = useQuery({
    queryKey: ["venueSuggestions", text],
    async queryFn() {
      const { items } = await backendClient.venues.searchByName({ q: text });
      upsertCatalogVenues(queryClient, items);
      return items;
    },
    placeholderData: keepPreviousData,
  });
  const cachedVenues = useVenueCatalog((catalog) =>
    isOffline ? filterByText(catalog, text) : null,
  );

  return { venues: (cachedVenues ?? data ?? []).slice(0, MAX_SUGGESTION_COUNT), isFetching };
}
