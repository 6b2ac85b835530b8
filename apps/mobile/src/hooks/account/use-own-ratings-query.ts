import type { BackendClient } from "@decivino/common";
import type { List, RatingDetail } from "@decivino/validators";
import {
  useQuery,
  type QueryFunction,
  type QueryKey,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";

/**
 * Loads every page, so that the list can be searched, also offline. Until it has been complete
 * once, the cache receives each page as it arrives, with a `dataUpdatedAt` of 0.
 */
export function createOwnRatingsQueryOptions({ account }: BackendClient): {
  queryKey: QueryKey;
  queryFn: QueryFunction<List<RatingDetail>>;
} {
  return {
    queryKey: PERSISTED_QUERIES.ownRatings.keyPrefix,
    async queryFn({ client, queryKey, signal }) {
      let page = await account.listRatings();
      let { items } = page;
      while (page.nextCursor && !signal.aborted) {
        const { data, dataUpdatedAt } = client.getQueryState<List<RatingDetail>>(queryKey) ?? {};
        if (!dataUpdatedAt && items.length > (data?.items.length ?? 0))
          client.setQueryData(queryKey, { items }, { updatedAt: 0 });
        page = await account.listRatings({ cursor: page.nextCursor });
        items = [...items, ...page.items];
      }
      return { items };
    },
  };
}

export function useOwnRatingsQuery(): UseQueryResult<List<RatingDetail>> {
  return useQuery(createOwnRatingsQueryOptions(useAppRuntime().backendClient));
}
