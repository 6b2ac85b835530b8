import { filterByRadius } from "@decivino/common";
import { groupItems } from "../../group-items";
import { estimateRadiusKm } from "../towns";
import type { SourcePlace } from "./source-place";

const MIN_CITY_POPULATION = 80_000;
const MAX_SECTION_DISTANCE_KM = 10;

/** Divisions that are one city: Prague, Brno, Vienna, Budapest, Hamburg, Berlin, Polish city counties. */
const CITY_DIVISION_PATTERN =
  /^(CZ\.52|CZ\.78\.0642|AT\.09|HU\.05|DE\.(04|16)|PL\.\d+\.\d\d[67]\d)/;

/** Sets `parentCity` on each district that lacks one. `places` must be sorted by descending population. */
export function assignParentCities(places: readonly SourcePlace[]): void {
  const placesByCityDivision = groupItems(
    places,
    ({ countyCode }) => CITY_DIVISION_PATTERN.exec(countyCode)?.slice(0, 1) ?? [],
  );
  for (const [city, ...districts] of placesByCityDivision.values()) {
    for (const district of districts) district.parentCity ??= city;
  }

  const unassignedPlaces = places.filter(({ parentCity }) => !parentCity);
  const citiesByRegion = groupItems(unassignedPlaces, ({ isSection, population, regionCode }) =>
    !isSection && population >= MIN_CITY_POPULATION ? [regionCode] : [],
  );
  for (const place of unassignedPlaces) {
    if (!place.isSection && place.kind !== "locality") continue;
    const cities = citiesByRegion.get(place.regionCode) ?? [];
    const [city] = filterByRadius(cities, place, MAX_SECTION_DISTANCE_KM);
    // A postal file does not tell a district from a village, so its locality must be inside the city.
    if (city && (place.isSection || city.distanceKm <= estimateRadiusKm(city.item.population))) {
      place.parentCity = city.item;
    }
  }
}
