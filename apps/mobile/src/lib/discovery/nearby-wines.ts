import { calculateDistanceKm } from "@decivino/common";
import type { WineSortOrder, WineWithVenue } from "@decivino/validators";
import type { SearchArea } from "@/device/map-view";

export type NearbyWine = WineWithVenue & { distanceKm: number };

/** Applies the exact centre and radius to wines that the backend selected by rounded ones. */
export function listWinesInArea(
  wines: WineWithVenue[],
  { center, radiusKm }: SearchArea,
  sortOrder: WineSortOrder,
): NearbyWine[] {
  const nearbyWines = wines
    .map((wine) => ({ ...wine, distanceKm: calculateDistanceKm(center, wine.venue) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm);
  return sortOrder === "distance"
    ? nearbyWines.sort((left, right) => left.distanceKm - right.distanceKm)
    : nearbyWines;
}
