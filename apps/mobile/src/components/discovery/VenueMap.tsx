import type { Coordinates } from "@decivino/validators";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import type { MapViewProps } from "@/device/map-view";
import { useMapInsets } from "@/hooks/discovery/use-map-insets";
import type { NearbyVenueResults } from "@/hooks/discovery/use-nearby-venues";
import { useVenueMap } from "@/hooks/discovery/use-venue-map";
import { SPACING } from "@/lib/theme";
import { setSearchCenter, setViewMode, useUserPosition } from "@/stores/search-store";
import { EmptyResults } from "./EmptyResults";
import { FloatingButton } from "./FloatingButton";
import { MapPanel } from "./MapPanel";
import { VenueStrip } from "./VenueStrip";
import { ViewControls } from "./ViewControls";

type VenueMapProps = {
  MapView: ComponentType<MapViewProps>;
  center: Coordinates;
  results: NearbyVenueResults;
};

/** The map fills the screen; its controls take the space that the siblings above leave. */
export function VenueMap({ MapView, center, results }: VenueMapProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const userPosition = useUserPosition();
  const { venues, isLoading } = results;
  const { insets, onOverlayLayout, onFooterLayout } = useMapInsets();
  const { mapProps, selectedIndex, selectVenue, pannedCenter } = useVenueMap(
    center,
    venues,
    insets,
  );

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          {...mapProps}
          userPosition={userPosition ?? undefined}
          colorScheme={dark ? "dark" : "light"}
          accessibilityLabel={t("discovery.mapLabel")}
        />
      </View>
      <View onLayout={onOverlayLayout} style={styles.overlay}>
        {(isLoading || pannedCenter) && (
          <FloatingButton
            icon="magnify"
            label={t(pannedCenter ? "discovery.searchThisArea" : "discovery.searching")}
            isPending={!pannedCenter}
            onPress={() => pannedCenter && setSearchCenter({ kind: "mapArea", ...pannedCenter })}
          />
        )}
        <View style={styles.spacer} />
        <View onLayout={onFooterLayout} style={styles.footer}>
          <ViewControls
            viewToggle={
              venues.length === 0 && !isLoading ? null : (
                <FloatingButton
                  isPrimary
                  icon="format-list-bulleted"
                  label={t("discovery.showList", { venueCount: isLoading ? "…" : venues.length })}
                  onPress={() => setViewMode("list")}
                />
              )
            }
          />
          {venues.length > 0 && (
            <VenueStrip venues={venues} selectedIndex={selectedIndex} onSelect={selectVenue} />
          )}
          {venues.length === 0 && !isLoading && !pannedCenter && (
            <MapPanel>
              <EmptyResults center={center} results={results} />
            </MapPanel>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, paddingTop: SPACING.xs, pointerEvents: "box-none" },
  footer: { flexShrink: 1, gap: SPACING.sm, paddingBottom: SPACING.md, pointerEvents: "box-none" },
  spacer: { flex: 1, pointerEvents: "none" },
});
