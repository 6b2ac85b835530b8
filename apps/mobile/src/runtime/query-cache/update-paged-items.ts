import type { Page } from "@decivino/validators";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

/** Applies `updateItem` to every cached item of the paged queries under `keyPrefix`; `null` removes the item. */
export function updatePagedItems<Item extends object>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  updateItem: (item: Item) => Item | null,
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey: keyPrefix },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map(updateItem).filter((item) => item !== null),
        })),
      },
  );
  // `setQueriesData` marks a query as fresh, however old its other items are.
  void queryClient.invalidateQueries({ queryKey: keyPrefix, refetchType: "none" });
}
