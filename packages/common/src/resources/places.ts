import { placeListSchema, type GeocodeQuery, type Place } from "@decivino/validators";
import type { Transport } from "../transport";

export type PlacesResource = {
  searchPlaces: (query: GeocodeQuery) => Promise<Place[]>;
};

export function createPlacesResource(sendRequest: Transport): PlacesResource {
  return {
    searchPlaces: (query) =>
      sendRequest({ method: "GET", path: "/geocode", query, schema: placeListSchema }),
  };
}
