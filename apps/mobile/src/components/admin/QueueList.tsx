import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { PagedList } from "@/components/kit/layout/PagedList";
import { LoadingSkeleton } from "@/components/kit/status/LoadingSkeleton";
import { useQueueRefresh } from "@/hooks/admin/use-admin-queries";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";

type QueueListProps<Item extends { id: string }> = Pick<
  ComponentProps<typeof PagedList<Item>>,
  "query" | "emptyMessage" | "ListHeaderComponent" | "ListHeaderComponentStyle"
> & {
  renderCard: (item: Item) => ReactElement;
};

export function QueueList<Item extends { id: string }>({
  query,
  emptyMessage,
  renderCard,
  ...headerProps
}: QueueListProps<Item>): ReactElement {
  const pullToRefreshProps = usePullToRefresh(useQueueRefresh());
  // Deciding every loaded item empties the list before the next items arrive.
  const isIncomplete = query.hasNextPage || query.isPlaceholderData;

  return (
    <PagedList
      {...pullToRefreshProps}
      {...headerProps}
      query={query}
      renderItem={({ item }) => <View role="article">{renderCard(item)}</View>}
      emptyMessage={isIncomplete ? <LoadingSkeleton rowCount={3} isPadded={false} /> : emptyMessage}
    />
  );
}
