import type { BackendClient } from "@decivino/common";
import type { List, RatingDetail } from "@decivino/validators";
import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";

/** Loads every page, so that the list can be searched, also offline. */
export function createOwnRatingsQueryOptions({ account }: BackendClient): {
  queryKey: QueryKey;
  queryFn: () => Promise<List<RatingDetail>>;
} {
  return {
    queryKey: PERSISTED_QUERIES.ownRatings.keyPrefix,
    async queryFn() {
      let page = await account.listRatings();
      const { items } = page;
      while (page.nextCursor) {
        page = await account.listRatings({ cursor: page.nextCursor });
        items.push(...page.items);
      }
      return { items };
    },
  };
}

export function useOwnRatingsQuery(): UseQueryResult<List<RatingDetail>> {
  return useQuery(createOwnRatingsQueryOptions(useAppRuntime().backendClient));
}
