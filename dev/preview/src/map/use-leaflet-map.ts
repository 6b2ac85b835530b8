import {
  latLngBounds,
  Map as LeafletMap,
  point,
  type LatLng,
  type LeafletMouseEvent,
} from "leaflet";
import { useEffect, useEffectEvent, useState } from "react";
import type { MapInsets, MapRegion, MapViewProps } from "@/device/map-view";

const CAMERA_ANIMATION_SECONDS = 0.4;
const NO_INSETS = { top: 0, bottom: 0 };

const reducedMotionQuery = window.matchMedia("(prefers-reduced-motion: reduce)");

function createMap(container: HTMLElement): LeafletMap {
  return new LeafletMap(container, {
    attributionControl: false,
    zoomControl: false,
    minZoom: 3,
    maxZoom: 19,
    zoomSnap: 0,
    // The CSS zoom animation fires no `move` events, which the basemap needs to repaint.
    zoomAnimation: false,
    inertia: !reducedMotionQuery.matches,
    trackResize: false,
    worldCopyJump: true,
  });
}

/** Returns the centre and zoom that fit `region` between the insets. */
function calculateView(
  map: LeafletMap,
  { lat, lng, latDelta, lngDelta }: MapRegion,
  { top, bottom }: MapInsets,
): [center: LatLng, zoom: number] {
  const bounds = latLngBounds(
    [lat - latDelta / 2, lng - lngDelta / 2],
    [lat + latDelta / 2, lng + lngDelta / 2],
  );
  const zoom = map.getBoundsZoom(bounds, false, point(0, top + bottom));
  return [map.unproject(map.project([lat, lng], zoom).add([0, (bottom - top) / 2]), zoom), zoom];
}

function getRegion(map: LeafletMap, { top, bottom }: MapInsets): MapRegion {
  const bounds = latLngBounds(
    map.containerPointToLatLng([0, top]),
    map.containerPointToLatLng(map.getSize().subtract([0, bottom])),
  );
  const { lat, lng } = bounds.getCenter().wrap();
  return {
    lat,
    lng,
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lngDelta: bounds.getEast() - bounds.getWest(),
  };
}

/** Returns the map, `null` until its container has a size, and the container's ref callback. */
export function useLeafletMap({
  camera,
  insets = NO_INSETS,
  onMapPress,
  onRegionChange,
}: MapViewProps): [LeafletMap | null, (container: HTMLElement | null) => void] {
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);

  const reportPress = useEffectEvent(({ latlng, originalEvent }: LeafletMouseEvent) => {
    if ((originalEvent.target as Element).closest("button")) return;
    const { lat, lng } = latlng.wrap();
    onMapPress?.({ lat, lng });
  });
  const reportRegion = useEffectEvent((movedMap: LeafletMap) =>
    onRegionChange?.(getRegion(movedMap, insets)),
  );
  const calculateCameraView = useEffectEvent((targetMap: LeafletMap) =>
    calculateView(targetMap, camera, insets),
  );

  useEffect(() => {
    if (!container) return;
    let currentMap: LeafletMap | undefined;
    const observer = new ResizeObserver(() => {
      // A covered screen has no size. The map keeps its last one, and with it its region.
      if (container.clientWidth === 0 || container.clientHeight === 0) return;
      if (currentMap) {
        currentMap.invalidateSize();
        return;
      }
      const newMap = createMap(container);
      newMap.setView(...calculateCameraView(newMap));
      newMap.on("click", (event) => reportPress(event));
      newMap.on("moveend", () => reportRegion(newMap));
      currentMap = newMap;
      setMap(newMap);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      currentMap?.remove();
      setMap(null);
    };
  }, [container]);

  useEffect(() => {
    if (!map) return;
    const [center, zoom] = calculateCameraView(map);
    const isMoved = zoom !== map.getZoom() || !map.getCenter().equals(center);
    map.flyTo(center, zoom, {
      animate:
        isMoved &&
        !reducedMotionQuery.matches &&
        map.getBounds().contains([camera.lat, camera.lng]),
      duration: CAMERA_ANIMATION_SECONDS,
    });
  }, [map, camera]);

  return [map, setContainer];
}
