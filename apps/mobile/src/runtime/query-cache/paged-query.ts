import type { Page, PageQuery } from "@decivino/validators";
import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseInfiniteQueryResult,
} from "@tanstack/react-query";

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Returns the `useInfiniteQuery` options for a route that pages by cursor. */
export function createPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: (pageQuery: PageQuery) => Promise<Page<Item>>,
): UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, string | null> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  };
}
