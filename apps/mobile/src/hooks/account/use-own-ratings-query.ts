import type { RatingDetail } from "@decivino/validators";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { createPagedQueryOptions, type PagedQuery } from "@/runtime/query-cache/paged-query";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";

export function useOwnRatingsQuery(): PagedQuery<RatingDetail> {
  const { listRatings } = useAppRuntime().backendClient.account;
  return useInfiniteQuery(
    createPagedQueryOptions(PERSISTED_QUERIES.ownRatings.keyPrefix, listRatings),
  );
}
