import { listPlaceRecords, readGazetteerIndex } from "@decivino/backend/gazetteer/gazetteer-index";
import type { Language } from "@decivino/validators";
import { ensureGazetteerIndex } from "./cached-gazetteer";
import type { MapPlace, MapPlacesQuery } from "./dev-client";

const MAX_PLACE_COUNT = 500;

const placesByLanguage: Partial<Record<Language, MapPlace[]>> = {};

/** Returns the most populous places within the bounds, without numbered administrative districts. */
export function listMapPlaces({ south, west, north, east, language }: MapPlacesQuery): MapPlace[] {
  placesByLanguage[language] ??= listPlaceRecords(
    readGazetteerIndex(ensureGazetteerIndex()),
    language,
  );
  return placesByLanguage[language]
    .filter(
      ({ lat, lng, name }) =>
        lat >= south && lat <= north && lng >= west && lng <= east && !/\d/.test(name),
    )
    .slice(0, MAX_PLACE_COUNT);
}
