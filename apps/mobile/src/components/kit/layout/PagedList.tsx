import type { FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { LoadingSkeleton } from "@/components/kit/status/LoadingSkeleton";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { SPACING } from "@/lib/theme";
import type { PagedQuery } from "@/runtime/query-cache/paged-query";
import { CardList } from "./CardList";
import { DeferredContent } from "./DeferredContent";

type PagedListProps<Item> = Omit<FlashListProps<Item>, "data"> & {
  query: PagedQuery<Item>;
  emptyMessage: ReactElement;
};

/** Loads further pages as the user scrolls. A list header stays visible while the first page loads or fails. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyMessage,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { data, hasNextPage, isFetching, isError, fetchNextPage, refetch } = query;
  const pullToRefreshProps = usePullToRefresh(refetch);
  const skeleton = <LoadingSkeleton rowCount={3} isPadded={false} />;

  return (
    <CardList
      data={data}
      onEndReached={() => {
        if (hasNextPage && !isFetching && !isError) void fetchNextPage();
      }}
      ListEmptyComponent={
        <QueryBoundary
          query={query}
          skeleton={
            listProps.ListHeaderComponent ? <DeferredContent>{skeleton}</DeferredContent> : skeleton
          }
        >
          {() => emptyMessage}
        </QueryBoundary>
      }
      ListFooterComponent={
        hasNextPage ? (
          <ActionButton
            mode="text"
            label={t("common.showMore")}
            isPending={isFetching}
            onPress={() => void fetchNextPage()}
            style={styles.footer}
          />
        ) : null
      }
      {...pullToRefreshProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: SPACING.md } });
