import { MILLISECONDS_PER_MINUTE } from "@decivino/common";
import type { VenueDetail, VenueSummary } from "@decivino/validators";
import { noop } from "@tanstack/react-query";
import { useEffect } from "react";
import { useConfirmedVenuesQuery } from "@/hooks/account/use-saved-venues";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useVenueCatalog } from "@/hooks/venues/use-venue-catalog";
import { createVenueQueryOptions } from "@/hooks/venues/use-venue-query";
import { useIsOffline } from "@/stores/connectivity-store";

const MAX_DETAIL_AGE_MS = 60 * MILLISECONDS_PER_MINUTE;

/** What both a venue's card and its screen show. */
const SHARED_FIELDS = [
  "name",
  "address",
  "hours",
  "closedDateRanges",
  "ratingCount",
  "activeWineCount",
] as const;

function matchesSummary(detail: VenueDetail | undefined, summary: VenueSummary): boolean {
  return SHARED_FIELDS.every(
    (field) => JSON.stringify(detail?.[field]) === JSON.stringify(summary[field]),
  );
}

/**
 * Caches each favourite's details and wine list for offline use, one request at a time. They are
 * fetched again when they are old, or when any response shows that the venue has changed.
 */
export function useFavouritePrefetch(): void {
  const { backendClient, queryClient } = useAppRuntime();
  const isOffline = useIsOffline();
  const { data: favourites, dataUpdatedAt: listUpdatedAt } = useConfirmedVenuesQuery("favourites");
  const favouriteIds = new Set(favourites?.items.map(({ id }) => id));
  const summaries = useVenueCatalog((catalog) => catalog.filter(({ id }) => favouriteIds.has(id)));

  useEffect(() => {
    const abortController = new AbortController();

    async function prefetchDetails(venues: VenueSummary[]): Promise<void> {
      for (const summary of venues) {
        if (abortController.signal.aborted) return;
        const options = createVenueQueryOptions(backendClient, summary.id);
        const { data, dataUpdatedAt = 0 } =
          queryClient.getQueryState<VenueDetail>(options.queryKey) ?? {};
        if (listUpdatedAt - dataUpdatedAt > MAX_DETAIL_AGE_MS || !matchesSummary(data, summary))
          await queryClient.query({ ...options, staleTime: 0 }).catch(noop);
      }
    }

    if (summaries && !isOffline) void prefetchDetails(summaries);
    return () => abortController.abort();
  }, [backendClient, queryClient, summaries, listUpdatedAt, isOffline]);
}
