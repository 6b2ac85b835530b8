import { EARTH_RADIUS_KM } from "@decivino/common";
import type { Coordinates } from "@decivino/validators";
import type { MapRegion } from "@/device/map-view";

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
const MARGIN_FACTOR = 1.08;

function calculateKmPerLongitudeDegree(lat: number): number {
  return KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Returns the region that shows the whole circle of `radiusKm` around the centre. */
export function createMapRegion({ lat, lng }: Coordinates, radiusKm: number): MapRegion {
  const spanKm = 2 * radiusKm * MARGIN_FACTOR;
  return {
    lat,
    lng,
    latDelta: spanKm / KM_PER_DEGREE,
    lngDelta: Math.min(360, spanKm / calculateKmPerLongitudeDegree(lat)),
  };
}

export function calculateRegionWidthKm({ lat, lngDelta }: MapRegion): number {
  return lngDelta * calculateKmPerLongitudeDegree(lat);
}

/** True when `position` is within the central `fraction` of both spans of `region`. */
export function isInRegion(position: Coordinates, region: MapRegion, fraction: number): boolean {
  return (
    Math.abs(position.lat - region.lat) * 2 <= region.latDelta * fraction &&
    Math.abs(position.lng - region.lng) * 2 <= region.lngDelta * fraction
  );
}
