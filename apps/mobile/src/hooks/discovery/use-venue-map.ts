import { calculateDistanceKm, type WithDistance } from "@decivino/common";
import type { Coordinates, VenueSummary } from "@decivino/validators";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { MapViewProps } from "@/device/map-view";
import { listClusters, type VenueCluster } from "@/lib/discovery/venue-clusters";
import { createMapRegion } from "@/lib/map-region";
import { useSearchRadius } from "@/stores/search-store";
import { useMapCamera } from "./use-map-camera";

/** Zooming cannot separate venues that are closer than this, such as two in one building. */
const MIN_EXPANDABLE_RADIUS_KM = 0.02;
const CLUSTER_MARGIN_FACTOR = 1.25;

/** The card covers pins that are further below the centre than this fraction of the map's height. */
const CARD_TOP_OFFSET = 0.1;

type VenueMapState = {
  mapProps: Omit<MapViewProps, "colorScheme" | "accessibilityLabel">;
  selectedVenues: WithDistance<VenueSummary>[];
  /** The map's centre once the user has panned away from the search centre. */
  pannedCenter: Coordinates | null;
};

export function useVenueMap(
  center: Coordinates,
  venues: WithDistance<VenueSummary>[],
): VenueMapState {
  const { t } = useTranslation();
  const radiusKm = useSearchRadius();
  const { camera, visibleRegion, isPanned, moveCamera, setVisibleRegion } = useMapCamera(
    center,
    radiusKm,
  );
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const clusters = useMemo(() => {
    const summaries = venues.map(({ item }) => item);
    return listClusters(summaries, visibleRegion);
  }, [venues, visibleRegion]);

  function openCluster(cluster: VenueCluster<VenueSummary>): void {
    const clusterRadiusKm = Math.max(
      ...cluster.venues.map((venue) => calculateDistanceKm(cluster, venue)),
    );
    const isExpandable = clusterRadiusKm >= MIN_EXPANDABLE_RADIUS_KM;
    setSelectedIds(isExpandable ? [] : cluster.venues.map(({ id }) => id));

    if (isExpandable) moveCamera(createMapRegion(cluster, clusterRadiusKm * CLUSTER_MARGIN_FACTOR));
    else if (visibleRegion.lat - cluster.lat > visibleRegion.latDelta * CARD_TOP_OFFSET)
      moveCamera({ ...visibleRegion, lat: cluster.lat });
  }

  return {
    mapProps: {
      camera,
      searchArea: { center, radiusKm },
      markers: clusters.map(({ venues: members, ...marker }) => ({
        ...marker,
        venueCount: members.length,
        isSelected: members.some(({ id }) => selectedIds.includes(id)),
        accessibilityLabel:
          members.length === 1 && members[0]
            ? members[0].name
            : t("discovery.clusterLabel", { count: members.length }),
      })),
      onMarkerPress: (markerId) => {
        const cluster = clusters.find(({ id }) => id === markerId);
        if (cluster) openCluster(cluster);
      },
      onMapPress: () => setSelectedIds([]),
      onRegionChange: setVisibleRegion,
    },
    selectedVenues: venues.filter(({ item }) => selectedIds.includes(item.id)),
    pannedCenter: isPanned ? { lat: visibleRegion.lat, lng: visibleRegion.lng } : null,
  };
}
