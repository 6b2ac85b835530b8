import { calculateDistanceKm } from "@decivino/common";
import type { Coordinates } from "@decivino/validators";
import { useState } from "react";
import type { MapInsets, MapRegion, SearchArea } from "@/device/map-view";
import { calculateRegionWidthKm, createMapRegion } from "@/lib/map-region";

/** As a fraction of the visible width. */
const MIN_PAN_DISTANCE = 0.15;
/** As a fraction of the requested span. */
const MIN_ZOOM_CHANGE = 0.25;

type Viewport = SearchArea & { insets: MapInsets; camera: MapRegion; visibleRegion: MapRegion };

type MapCamera = Pick<Viewport, "camera" | "visibleRegion"> & {
  /** The user has moved the map away from the search centre. */
  isPanned: boolean;
  moveCamera: (camera: MapRegion) => void;
  setVisibleRegion: (visibleRegion: MapRegion) => void;
};

function createViewport(center: Coordinates, radiusKm: number, insets: MapInsets): Viewport {
  const camera = createMapRegion(center, radiusKm);
  return { center, radiusKm, insets, camera, visibleRegion: camera };
}

// Apple Maps does not report gestures, so a pan or zoom is a region that the app did not ask for.
function isPanned({ center, camera, visibleRegion }: Viewport): boolean {
  const minPanKm = calculateRegionWidthKm(visibleRegion) * MIN_PAN_DISTANCE;
  return [center, camera].every((origin) => calculateDistanceKm(origin, visibleRegion) > minPanKm);
}

function isZoomed({ camera, visibleRegion: { latDelta, lngDelta } }: Viewport): boolean {
  const scale = Math.min(latDelta / camera.latDelta, lngDelta / camera.lngDelta);
  return Math.abs(scale - 1) > MIN_ZOOM_CHANGE;
}

/** Fits the camera's region between the new insets, unless the user has left that region. */
function applyInsets(viewport: Viewport, insets: MapInsets): Viewport {
  if (isPanned(viewport) || isZoomed(viewport)) return { ...viewport, insets };
  return { ...viewport, insets, camera: { ...viewport.camera } };
}

/** Fits the search area again whenever `radiusKm` or the identity of `center` changes. */
export function useMapCamera(center: Coordinates, radiusKm: number, insets: MapInsets): MapCamera {
  const [viewport, setViewport] = useState(() => createViewport(center, radiusKm, insets));
  if (viewport.center !== center || viewport.radiusKm !== radiusKm)
    setViewport(createViewport(center, radiusKm, insets));
  else if (viewport.insets !== insets) setViewport(applyInsets(viewport, insets));

  return {
    camera: viewport.camera,
    visibleRegion: viewport.visibleRegion,
    isPanned: isPanned(viewport),
    moveCamera: (region) =>
      setViewport((current) => ({ ...current, camera: region, visibleRegion: region })),
    setVisibleRegion: (region) => setViewport((current) => ({ ...current, visibleRegion: region })),
  };
}
