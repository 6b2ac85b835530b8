import type {
  AdminClaim,
  AdminCounts,
  AdminRating,
  AdminRatingQuery,
  AdminReport,
  AdminUser,
} from "@decivino/validators";
import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { createPagedQueryOptions, type PagedQuery } from "@/runtime/query-cache/paged-query";
import { ACCOUNT_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";

export const QUEUE_NAMES = ["claims", "reports", "ratings", "venues"] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

export const ADMIN_KEY_PREFIX = [...ACCOUNT_KEY_PREFIX, "admin"];

export function getQueueKeyPrefix(queueName: QueueName): QueryKey {
  return [...ADMIN_KEY_PREFIX, queueName];
}

/** Returns a function that refetches the open queue together with the counts, so that they agree. */
export function useQueueRefresh(): () => Promise<void> {
  const { queryClient } = useAppRuntime();
  return () => queryClient.invalidateQueries({ queryKey: ADMIN_KEY_PREFIX });
}

export function useAdminCountsQuery(): UseQueryResult<AdminCounts> {
  const { admin } = useAppRuntime().backendClient;
  return useQuery({ queryKey: [...ADMIN_KEY_PREFIX, "counts"], queryFn: admin.getCounts });
}

export function useAdminClaimsQuery(): PagedQuery<AdminClaim> {
  const { admin } = useAppRuntime().backendClient;
  return useInfiniteQuery(createPagedQueryOptions(getQueueKeyPrefix("claims"), admin.listClaims));
}

export function useAdminReportsQuery(): PagedQuery<AdminReport> {
  const { admin } = useAppRuntime().backendClient;
  return useInfiniteQuery(createPagedQueryOptions(getQueueKeyPrefix("reports"), admin.listReports));
}

export function useAdminRatingsQuery(
  filter: Omit<AdminRatingQuery, "cursor">,
): PagedQuery<AdminRating> {
  const { admin } = useAppRuntime().backendClient;
  return useInfiniteQuery(
    createPagedQueryOptions([...getQueueKeyPrefix("ratings"), filter], (pageQuery) =>
      admin.listRatings({ ...filter, ...pageQuery }),
    ),
  );
}

export function useSuspendedUsersQuery(): PagedQuery<AdminUser> {
  const { admin } = useAppRuntime().backendClient;
  return useInfiniteQuery(
    createPagedQueryOptions([...ADMIN_KEY_PREFIX, "suspendedUsers"], admin.listSuspendedUsers),
  );
}
