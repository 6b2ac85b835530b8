import { COORDINATE_SCALE, type GazetteerIndex } from "../gazetteer-index";
import { selectBestCompletions } from "../key-completions";
import { buildKeyTrie } from "../key-trie";
import { buildAreas } from "./areas";
import { readGeoNamesPlaces } from "./geonames";
import { assignParentCities } from "./parent-cities";
import { listSearchKeys } from "./search-keys";
import { applySupplement } from "./supplement";

/** Reads the GeoNames packages, which are installed only with the development dependencies. */
export function buildGazetteerIndex(): GazetteerIndex {
  const places = readGeoNamesPlaces();
  assignParentCities(places);
  applySupplement(places);

  const { areas, areaIndexes } = buildAreas(places);
  const keys = places
    .flatMap((place, placeIndex) => listSearchKeys(place).map((key) => ({ placeIndex, ...key })))
    .sort((left, right) => (left.text < right.text ? -1 : Number(left.text > right.text)));
  const weights = Float32Array.from(keys, ({ weight }) => weight);
  const trie = buildKeyTrie(keys.map(({ text }) => text));

  return {
    areas,
    places: {
      names: places.map(({ name }) => name),
      latitudes: Int32Array.from(places, ({ lat }) => Math.round(lat * COORDINATE_SCALE)),
      longitudes: Int32Array.from(places, ({ lng }) => Math.round(lng * COORDINATE_SCALE)),
      populations: Uint32Array.from(places, ({ population }) => population),
      areaIndexes,
    },
    keys: {
      placeIndexes: Uint32Array.from(keys, ({ placeIndex }) => placeIndex),
      weights,
      partialFlags: Uint8Array.from(keys, ({ isPartial }) => Number(isPartial)),
    },
    trie,
    completionsByNode: selectBestCompletions(trie, weights),
  };
}
