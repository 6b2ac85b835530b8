import type { Coordinates } from "@decivino/validators";

/** The centres of the cities in the sample data, and Ostrava, which has no venue. */
export const POSITION_PRESETS = {
  Prague: { lat: 50.0835, lng: 14.4241 },
  Brno: { lat: 49.1951, lng: 16.6068 },
  Olomouc: { lat: 49.5938, lng: 17.2509 },
  Mikulov: { lat: 48.8056, lng: 16.6378 },
  Kraków: { lat: 50.0617, lng: 19.9373 },
  Warsaw: { lat: 52.2319, lng: 21.0067 },
  Vienna: { lat: 48.2085, lng: 16.3721 },
  Lisbon: { lat: 38.7139, lng: -9.1394 },
  Ostrava: { lat: 49.8347, lng: 18.282 },
} satisfies Record<string, Coordinates>;
