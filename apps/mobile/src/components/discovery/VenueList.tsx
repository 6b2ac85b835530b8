import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { CardList } from "@/components/kit/layout/CardList";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { LoadingSkeleton } from "@/components/kit/status/LoadingSkeleton";
import type { NearbyVenueResults } from "@/hooks/discovery/use-nearby-venues";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import type { SearchCenter } from "@/lib/discovery/search-area";
import { formatCenterName } from "@/lib/discovery/search-labels";
import { SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { setViewMode, useCenterRevision } from "@/stores/search-store";
import { EmptyResults } from "./EmptyResults";
import { FloatingButton } from "./FloatingButton";
import { NearbyVenueCard } from "./NearbyVenueCard";
import { ViewControls } from "./ViewControls";

type VenueListProps = { center: SearchCenter; results: NearbyVenueResults; canShowMap: boolean };

export function VenueList({ center, results, canShowMap }: VenueListProps): ReactElement {
  const { t } = useTranslation();
  const centerName = formatCenterName(center, useLanguage(), t);
  const centerRevision = useCenterRevision();
  const { venues, isLoading, refetch } = results;
  const pullToRefreshProps = usePullToRefresh(refetch);

  return (
    <View style={styles.container}>
      <CardList
        key={centerRevision}
        data={venues.map((venue) => ({ id: venue.item.id, venue }))}
        renderItem={({ item }) => <NearbyVenueCard {...item.venue} />}
        ListHeaderComponent={
          venues.length === 0 ? null : (
            <View style={styles.header}>
              <Text role="heading" variant="titleLarge" style={styles.title}>
                {centerName}
              </Text>
              <SecondaryText variant="bodySmall">
                {t("discovery.listSummary", { count: venues.length })}
              </SecondaryText>
            </View>
          )
        }
        ListEmptyComponent={
          isLoading ? (
            <LoadingSkeleton isPadded={false} />
          ) : (
            <SurfaceCard isPadded={false}>
              <EmptyResults center={center} results={results} />
            </SurfaceCard>
          )
        }
        ListFooterComponent={<View style={styles.controlsSpacer} />}
        {...pullToRefreshProps}
      />
      <View style={styles.controls}>
        <ViewControls
          viewToggle={
            canShowMap ? (
              <FloatingButton
                isPrimary
                icon="map-outline"
                label={t("discovery.showMap")}
                onPress={() => setViewMode("map")}
              />
            ) : null
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    paddingBottom: SPACING.md,
  },
  title: { flexShrink: 1 },
  controlsSpacer: { height: TOUCH_TARGET_SIZE + SPACING.lg },
  controls: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: SPACING.xl,
    pointerEvents: "box-none",
  },
});
