import { EARTH_RADIUS_KM } from "@decivino/common";

export const OLOMOUC = { lat: 49.594, lng: 17.251 };

export function moveNorth(origin, distanceKm) {
  return { lat: origin.lat + (distanceKm / EARTH_RADIUS_KM) * (180 / Math.PI), lng: origin.lng };
}

export function createVenue(index, overrides = {}) {
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
    name: `Venue ${index}`,
    address: "Horní náměstí 1, Olomouc",
    ...OLOMOUC,
    timeZone: "Europe/Prague",
    hours: [],
    closedDateRanges: [],
    photoUrl: null,
    ratingAvg: null,
    ratingCount: 0,
    activeWineCount: 12,
    amenities: {},
    nextEvents: [],
    ...overrides,
  };
}
