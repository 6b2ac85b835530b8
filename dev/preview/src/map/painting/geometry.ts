import { EARTH_RADIUS_KM } from "@decivino/common";
import { CRS, type Map as LeafletMap, type Point } from "leaflet";

/** Maps a pair of numbers to [0, 1), so that decoration is the same at every repaint. */
export function hashToFraction(first: number, second: number): number {
  const value = Math.sin(first * 91.73 + second * 47.19) * 24_593.37;
  return value - Math.floor(value);
}

export function calculatePixelsPerKm(map: LeafletMap, lat = map.getCenter().lat): number {
  const parallelLengthKm = 2 * Math.PI * EARTH_RADIUS_KM * Math.cos((lat * Math.PI) / 180);
  return CRS.EPSG3857.scale(map.getZoom()) / parallelLengthKm;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return start.add(end.subtract(start).multiplyBy(fraction));
}

export function tracePolyline(path: Path2D, points: Point[]): void {
  points.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
}

/** Traces a curve from the first point to the last, with the others as control points. */
export function traceCurve(path: Path2D, points: Point[]): void {
  points.forEach((point, index) => {
    const end = interpolatePoint(point, points[index + 1] ?? point, 0.5);
    if (index === 0) path.moveTo(point.x, point.y);
    path.quadraticCurveTo(point.x, point.y, end.x, end.y);
  });
}
