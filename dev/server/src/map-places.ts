import { getPlaceRecord, type GazetteerIndex } from "@decivino/backend/gazetteer/gazetteer-index";
import type { Language } from "@decivino/validators";
import { getCachedGazetteerIndex } from "./cached-gazetteer";
import type { MapPlace, MapPlacesQuery } from "./dev-client";

const MAX_PLACE_COUNT = 500;

/** Returns the most populous places within the bounds, without numbered administrative districts. */
type MapPlaceFinder = (query: MapPlacesQuery) => MapPlace[];

function listMapPlaces(index: GazetteerIndex, language: Language): MapPlace[] {
  return [...index.places.townIndexes].flatMap((townIndex, placeIndex) => {
    if (townIndex === -1) return [];
    const { name, lat, lng } = getPlaceRecord(index, placeIndex, language);
    const population = index.places.populations[placeIndex] ?? 0;
    return { name, lat, lng, population, isDistrict: townIndex !== placeIndex };
  });
}

function createMapPlaceFinder(index: GazetteerIndex): MapPlaceFinder {
  const placesByLanguage: Partial<Record<Language, MapPlace[]>> = {};
  return ({ south, west, north, east, language }) => {
    placesByLanguage[language] ??= listMapPlaces(index, language);
    return placesByLanguage[language]
      .filter(({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east)
      .filter(({ name }) => !/\d/.test(name))
      .slice(0, MAX_PLACE_COUNT);
  };
}

let mapPlaceFinder: MapPlaceFinder | undefined;

export function loadMapPlaceFinder(): MapPlaceFinder {
  mapPlaceFinder ??= createMapPlaceFinder(getCachedGazetteerIndex());
  return mapPlaceFinder;
}
