import { calculateDistanceKm, filterByRadius, type WithDistance } from "@decivino/common";
import type { Coordinates, VenueSummary } from "@decivino/validators";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { MapInsets, MapMarker, MapViewProps } from "@/device/map-view";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { getOpenState } from "@/lib/discovery/open-filter";
import { listClusters, type VenueCluster } from "@/lib/discovery/venue-clusters";
import { calculateRegionWidthKm, createMapRegion, isInRegion } from "@/lib/map-region";
import { TOUCH_TARGET_SIZE } from "@/lib/theme";
import { useOpenFilter, useSearchRadius } from "@/stores/search-store";
import { useMapCamera } from "./use-map-camera";

/** Zooming cannot separate venues that are closer than this, such as two in one building. */
const MIN_EXPANDABLE_RADIUS_KM = 0.02;
const CLUSTER_MARGIN_FACTOR = 1.25;

/** The map moves to a selected venue that is outside this central fraction of it. */
const VISIBLE_FRACTION = 0.93;

type VenueMapState = {
  mapProps: Omit<MapViewProps, "colorScheme" | "accessibilityLabel">;
  /** The nearest venue's index until the user selects another. */
  selectedIndex: number;
  selectVenue: (venue: VenueSummary) => void;
  /** The map's centre once the user has panned away from the search centre. */
  pannedCenter: Coordinates | null;
};

export function useVenueMap(
  center: Coordinates,
  venues: WithDistance<VenueSummary>[],
  insets: MapInsets,
): VenueMapState {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const radiusKm = useSearchRadius();
  const openFilter = useOpenFilter();
  const currentMinute = useCurrentMinute();
  const { camera, visibleRegion, isPanned, moveCamera, setVisibleRegion } = useMapCamera(
    center,
    radiusKm,
    insets,
  );
  const [selection, setSelection] = useState<{ center: Coordinates; venueId: string }>();
  const selectedIndex = Math.max(
    0,
    venues.findIndex(({ item }) => selection?.center === center && selection.venueId === item.id),
  );
  const selectedVenue = venues[selectedIndex]?.item;
  const clusters = useMemo(() => {
    const summaries = venues.map(({ item }) => item);
    return listClusters(summaries, visibleRegion, width);
  }, [venues, visibleRegion, width]);

  function selectVenue({ id, lat, lng }: VenueSummary): void {
    setSelection({ center, venueId: id });
    if (!isInRegion({ lat, lng }, visibleRegion, VISIBLE_FRACTION))
      moveCamera({ ...visibleRegion, lat, lng });
  }

  /** Each press on venues that zooming cannot separate selects the next of them. */
  function openCluster(cluster: VenueCluster<VenueSummary> | undefined): void {
    if (!cluster) return;
    const members = cluster.venues;
    const clusterRadiusKm = Math.max(
      ...members.map((venue) => calculateDistanceKm(cluster, venue)),
    );
    const isExpandable = clusterRadiusKm >= MIN_EXPANDABLE_RADIUS_KM;
    const nextIndex = members.findIndex((venue) => venue === selectedVenue) + 1;
    const venue = members[isExpandable ? 0 : nextIndex % members.length];

    if (venue) selectVenue(venue);
    if (isExpandable) moveCamera(createMapRegion(cluster, clusterRadiusKm * CLUSTER_MARGIN_FACTOR));
  }

  function createMarker({ venues: members, ...position }: VenueCluster<VenueSummary>): MapMarker {
    const states = members.map((venue) => getOpenState(venue, openFilter, currentMinute));
    return {
      ...position,
      venueCount: members.length,
      isSelected: members.some((venue) => venue === selectedVenue),
      isClosed: !states.includes("open"),
      accessibilityLabel:
        members.length === 1
          ? `${members[0]?.name}, ${t(`vocabulary.openStatus.${states[0] ?? "unknown"}`)}`
          : t("discovery.clusterLabel", { count: members.length }),
    };
  }

  return {
    mapProps: {
      camera,
      insets,
      searchArea: { center, radiusKm },
      markers: clusters.map(createMarker),
      onMarkerPress: (markerId) => openCluster(clusters.find(({ id }) => id === markerId)),
      // Markers are smaller than a touch target, so a press beside one counts as a press on it.
      onMapPress(position) {
        const touchRadiusKm =
          (calculateRegionWidthKm(visibleRegion) / width) * (TOUCH_TARGET_SIZE / 2);
        openCluster(filterByRadius(clusters, position, touchRadiusKm)[0]?.item);
      },
      onRegionChange: setVisibleRegion,
    },
    selectedIndex,
    selectVenue,
    pannedCenter: isPanned ? { lat: visibleRegion.lat, lng: visibleRegion.lng } : null,
  };
}
