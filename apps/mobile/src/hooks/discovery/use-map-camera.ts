import { calculateDistanceKm } from "@decivino/common";
import type { Coordinates } from "@decivino/validators";
import { useState } from "react";
import type { MapRegion, SearchArea } from "@/device/map-view";
import { calculateRegionWidthKm, createMapRegion } from "@/lib/map-region";

/** As a fraction of the visible width. */
const MIN_PAN_DISTANCE = 0.15;

type Viewport = SearchArea & { camera: MapRegion; visibleRegion: MapRegion };

type MapCamera = Pick<Viewport, "camera" | "visibleRegion"> & {
  /** The user has moved the map away from the search centre. */
  isPanned: boolean;
  moveCamera: (camera: MapRegion) => void;
  setVisibleRegion: (visibleRegion: MapRegion) => void;
};

function createViewport(center: Coordinates, radiusKm: number): Viewport {
  const camera = createMapRegion(center, radiusKm);
  return { center, radiusKm, camera, visibleRegion: camera };
}

/** Fits the search area again whenever `radiusKm` or the identity of `center` changes. */
export function useMapCamera(center: Coordinates, radiusKm: number): MapCamera {
  const [viewport, setViewport] = useState(() => createViewport(center, radiusKm));
  if (viewport.center !== center || viewport.radiusKm !== radiusKm)
    setViewport(createViewport(center, radiusKm));

  const { camera, visibleRegion } = viewport;
  const minPanKm = calculateRegionWidthKm(visibleRegion) * MIN_PAN_DISTANCE;

  return {
    camera,
    visibleRegion,
    // Apple Maps does not report gestures, so a pan is a region that the app did not ask for.
    isPanned: [center, camera].every(
      (origin) => calculateDistanceKm(origin, visibleRegion) > minPanKm,
    ),
    moveCamera: (region) =>
      setViewport((current) => ({ ...current, camera: region, visibleRegion: region })),
    setVisibleRegion: (region) => setViewport((current) => ({ ...current, visibleRegion: region })),
  };
}
