import { MILLISECONDS_PER_MINUTE } from "@decivino/common";
import { noop } from "@tanstack/react-query";
import { useEffect } from "react";
import { useConfirmedVenuesQuery } from "@/hooks/account/use-saved-venues";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { createVenueQueryOptions } from "@/hooks/venues/use-venue-query";
import { useIsOffline } from "@/stores/connectivity-store";

const MAX_DETAIL_AGE_MS = 60 * MILLISECONDS_PER_MINUTE;

/** Caches each favourite's details and wine list for offline use, one request at a time. */
export function useFavouritePrefetch(): void {
  const { backendClient, queryClient } = useAppRuntime();
  const isOffline = useIsOffline();
  const { data: favourites, dataUpdatedAt: listUpdatedAt } = useConfirmedVenuesQuery("favourites");

  useEffect(() => {
    const abortController = new AbortController();

    async function prefetchDetails(venueIds: string[]): Promise<void> {
      for (const venueId of venueIds) {
        if (abortController.signal.aborted) return;
        const options = createVenueQueryOptions(backendClient, venueId);
        // `staleTime` cannot express this: every start and every write invalidates the details.
        const detailUpdatedAt = queryClient.getQueryState(options.queryKey)?.dataUpdatedAt ?? 0;
        if (listUpdatedAt - detailUpdatedAt > MAX_DETAIL_AGE_MS)
          await queryClient.query(options).catch(noop);
      }
    }

    if (favourites && !isOffline) void prefetchDetails(favourites.items.map(({ id }) => id));
    return () => abortController.abort();
  }, [backendClient, queryClient, favourites, listUpdatedAt, isOffline]);
}
