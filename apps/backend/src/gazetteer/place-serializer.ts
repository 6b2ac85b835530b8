import { memoizeFunction } from "@decivino/common";
import type { Language, Place } from "@decivino/validators";
import { SerializedJson, serializeProperties } from "../derived-data/serialized-json";
import { getPlaceRecord, type GazetteerIndex } from "./gazetteer-index";

type PlaceSerializer = (
  placeIndexes: number[],
  language: Language,
  isFuzzyMatch: boolean,
) => SerializedJson<Place[]>;

/** Ranking favours large places, so most queries return places that are already cached. */
const MAX_CACHED_PLACE_COUNT = 10_000;

export function createPlaceSerializer(index: GazetteerIndex): PlaceSerializer {
  const getProperties = memoizeFunction((placeIndex: number, language: Language): string => {
    const record = getPlaceRecord(index, placeIndex, language);
    const { name, lat, lng, region, country, countryName } = record;
    return serializeProperties({ name, lat, lng, region, country, countryName });
  }, MAX_CACHED_PLACE_COUNT);

  return (placeIndexes, language, isFuzzyMatch) => {
    const places = placeIndexes.map(
      (placeIndex) => `{${getProperties(placeIndex, language)},"isFuzzyMatch":${isFuzzyMatch}}`,
    );
    return new SerializedJson(`[${places.join()}]`);
  };
}
