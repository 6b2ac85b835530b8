import type { OperatorVenue, OperatorVenueSummary } from "@decivino/validators";
import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { ACCOUNT_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";

export const OPERATOR_KEY_PREFIX = [...ACCOUNT_KEY_PREFIX, "operator"] as const;

export function getOperatorVenueQueryKey(venueId: string): QueryKey {
  return [...OPERATOR_KEY_PREFIX, "venue", venueId];
}

export function useOperatedVenuesQuery(): UseQueryResult<OperatorVenueSummary[]> {
  const { backendClient } = useAppRuntime();
  return useQuery({
    queryKey: [...OPERATOR_KEY_PREFIX, "venues"],
    queryFn: async () => (await backendClient.operator.listVenues()).items,
  });
}

export function useOperatorVenueQuery(venueId: string): UseQueryResult<OperatorVenue> {
  const { backendClient } = useAppRuntime();
  return useQuery({
    queryKey: getOperatorVenueQueryKey(venueId),
    queryFn: () => backendClient.operator.getVenue(venueId),
  });
}

/** Shows the result of a write without waiting for the venue to be fetched again. */
export function updateCachedVenue(
  queryClient: QueryClient,
  venueId: string,
  getChanges: (venue: OperatorVenue) => Partial<OperatorVenue>,
): void {
  queryClient.setQueryData<OperatorVenue>(
    getOperatorVenueQueryKey(venueId),
    (venue) => venue && { ...venue, ...getChanges(venue) },
  );
}
