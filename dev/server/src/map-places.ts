import {
  listPlaceRecords,
  readGazetteerIndex,
  type GazetteerIndex,
} from "@decivino/backend/gazetteer/gazetteer-index";
import type { Language } from "@decivino/validators";
import { ensureGazetteerIndex } from "./cached-gazetteer";
import type { MapPlace, MapPlacesQuery } from "./dev-client";

const MAX_PLACE_COUNT = 500;

/** Returns the most populous places within the bounds, without numbered administrative districts. */
type MapPlaceFinder = (query: MapPlacesQuery) => MapPlace[];

function createMapPlaceFinder(index: GazetteerIndex): MapPlaceFinder {
  const placesByLanguage: Partial<Record<Language, MapPlace[]>> = {};
  return ({ south, west, north, east, language }) => {
    placesByLanguage[language] ??= listPlaceRecords(index, language);
    return placesByLanguage[language]
      .filter(({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east)
      .filter(({ name }) => !/\d/.test(name))
      .slice(0, MAX_PLACE_COUNT);
  };
}

let mapPlaceFinder: MapPlaceFinder | undefined;

export function loadMapPlaceFinder(): MapPlaceFinder {
  mapPlaceFinder ??= createMapPlaceFinder(readGazetteerIndex(ensureGazetteerIndex()));
  return mapPlaceFinder;
}
