import { MILLISECONDS_PER_MINUTE } from "@decivino/common";
import { useQuery } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { getActiveSession } from "@/stores/session-store";
import { createOwnRatingsQueryOptions } from "./use-own-ratings-query";
import { createSavedVenuesQueryOptions } from "./use-saved-venues";

const MIN_REFETCH_INTERVAL_MS = 5 * MILLISECONDS_PER_MINUTE;

const PREFETCH_OPTIONS = {
  // `staleTime` cannot express this: every start and every write invalidates the lists.
  enabled: ({ state }: { state: { dataUpdatedAt: number } }): boolean =>
    getActiveSession() !== null && Date.now() - state.dataUpdatedAt > MIN_REFETCH_INTERVAL_MS,
  notifyOnChangeProps: [],
};

/** Caches My ratings and Subscriptions for offline use, whether or not they are opened. */
export function useAccountPrefetch(): void {
  const { backendClient } = useAppRuntime();
  useQuery({ ...createOwnRatingsQueryOptions(backendClient), ...PREFETCH_OPTIONS });
  useQuery({
    ...createSavedVenuesQueryOptions(backendClient, "subscriptions"),
    ...PREFETCH_OPTIONS,
  });
}
