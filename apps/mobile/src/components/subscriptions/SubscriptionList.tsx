import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CardList } from "@/components/kit/layout/CardList";
import { EmptyCollectionMessage } from "@/components/kit/status/EmptyCollectionMessage";
import { Notice } from "@/components/kit/status/Notice";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { useSavedVenuesQuery } from "@/hooks/account/use-saved-venues";
import { useVenueRemoval } from "@/hooks/account/use-venue-removal";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { SPACING } from "@/lib/theme";
import { useCurrentUser } from "@/stores/session-store";
import { PushPermissionNotice } from "./PushPermissionNotice";
import { SubscriptionCard } from "./SubscriptionCard";

export function SubscriptionList(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useSavedVenuesQuery("subscriptions");
  const removeVenue = useVenueRemoval("subscriptions");
  const pullToRefreshProps = usePullToRefresh(query.refetch);

  const notice = user?.notificationsEnabled ? (
    <PushPermissionNotice />
  ) : (
    <Notice icon="bell-off-outline" message={t("notifications.disabled")} />
  );
  const emptyMessage = (
    <EmptyCollectionMessage
      icon="calendar-heart"
      title={t("subscriptions.empty")}
      message={t("subscriptions.emptyHint")}
      searchTarget="venues"
    />
  );

  return (
    <QueryBoundary query={query}>
      {(venues) => (
        <CardList
          data={venues}
          renderItem={({ item }) => <SubscriptionCard venue={item} onRemove={removeVenue} />}
          ListHeaderComponent={venues.length > 0 ? notice : null}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={emptyMessage}
          {...pullToRefreshProps}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
