import { MILLISECONDS_PER_MINUTE } from "@decivino/common";
import type { List } from "@decivino/validators";
import { useQuery } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { getActiveSession } from "@/stores/session-store";
import { createOwnRatingsQueryOptions } from "./use-own-ratings-query";
import { createSavedVenuesQueryOptions } from "./use-saved-venues";

const MIN_REFETCH_INTERVAL_MS = 5 * MILLISECONDS_PER_MINUTE;
/** A long list takes many requests, so it is fetched less often. */
const REFETCH_INTERVAL_PER_ITEM_MS = 10_000;

type ListState = { data?: List<unknown>; dataUpdatedAt: number };

const PREFETCH_OPTIONS = {
  // `staleTime` cannot express this: every start and every write invalidates the lists.
  enabled: ({ state: { data, dataUpdatedAt } }: { state: ListState }): boolean =>
    getActiveSession() !== null &&
    Date.now() - dataUpdatedAt >
      Math.max(MIN_REFETCH_INTERVAL_MS, (data?.items.length ?? 0) * REFETCH_INTERVAL_PER_ITEM_MS),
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
