import {
  coordinatesSchema,
  type Coordinates,
  type Place,
  type RadiusQuery,
} from "@decivino/validators";
import { z } from "zod";

export const RADIUS_OPTIONS_KM = [1, 5, 10, 25] as const;
export type RadiusKm = (typeof RADIUS_OPTIONS_KM)[number];

/** Rounding to three decimals moves a point by at most 79 m. */
const ROUNDING_MARGIN_KM = 0.1;

export const searchCenterSchema = z.discriminatedUnion("kind", [
  coordinatesSchema.extend({ kind: z.literal(["position", "mapArea"]) }),
  coordinatesSchema.extend({
    kind: z.literal("place"),
    name: z.string(),
    /** The app chose this place because it may not read the position. */
    isFallback: z.boolean().optional(),
  }),
  coordinatesSchema.extend({ kind: z.literal("capital"), country: z.string() }),
]);
export type SearchCenter = z.output<typeof searchCenterSchema>;

export function createPlaceCenter({ name, lat, lng }: Place): SearchCenter & { kind: "place" } {
  return { kind: "place", name, lat, lng };
}

export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

/** Returns a query that covers the circle without revealing its exact centre. */
export function createRadiusQuery(center: Coordinates, radiusKm: number): RadiusQuery {
  return { ...roundCoordinates(center), radiusKm: radiusKm + ROUNDING_MARGIN_KM };
}

/** Returns the smallest option that covers `radiusKm`, or else the widest. */
export function findCoveringRadius(radiusKm: number): RadiusKm {
  return RADIUS_OPTIONS_KM.reduce((best, option) => (best < radiusKm ? option : best));
}

/** Returns the smallest wider option that reaches `nearestDistanceKm`, or the widest when that is unknown. */
export function findWiderRadius(
  radiusKm: RadiusKm,
  nearestDistanceKm?: number,
): RadiusKm | undefined {
  const widerOptions = RADIUS_OPTIONS_KM.filter((option) => option > radiusKm);
  if (nearestDistanceKm === undefined) return widerOptions.at(-1);
  return widerOptions.find((option) => option >= nearestDistanceKm);
}
