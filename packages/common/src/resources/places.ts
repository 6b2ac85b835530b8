import { geocodeQuerySchema, placeListSchema } from "@decivino/validators";
import type { Resource } from "../endpoint";

export const placesResource = {
  searchPlaces: {
    method: "get",
    path: "/geocode",
    summary: "Find places by name, best match first",
    access: "public",
    query: geocodeQuerySchema,
    response: placeListSchema,
  },
} as const satisfies Resource;
