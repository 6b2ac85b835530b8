import type { Coordinates } from "@decivino/validators";

/** The IUGG mean radius. */
export const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const haversine =
    Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(origin.lat * RADIANS_PER_DEGREE) *
      Math.cos(destination.lat * RADIANS_PER_DEGREE) *
      Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export type WithDistance<Item> = { item: Item; distanceKm: number };

/** Returns the items within `radiusKm` of `center`, nearest first. */
export function filterByRadius<Item extends Coordinates>(
  items: readonly Item[],
  center: Coordinates,
  radiusKm: number,
): WithDistance<Item>[] {
  return items
    .map((item) => ({ item, distanceKm: calculateDistanceKm(center, item) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((left, right) => left.distanceKm - right.distanceKm);
}
