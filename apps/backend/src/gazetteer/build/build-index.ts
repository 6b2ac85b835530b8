import { groupItems } from "../../group-items";
import { COORDINATE_SCALE, type GazetteerIndex } from "../gazetteer-index";
import { selectBestCompletions } from "../key-completions";
import { buildKeyTrie } from "../key-trie";
import { getGridCell } from "../towns";
import { buildAreas } from "./areas";
import { readGeoNamesPlaces } from "./geonames";
import { assignParentCities } from "./parent-cities";
import { listPostcodePlaces, readPostalFiles } from "./postal-files";
import { listSearchKeys } from "./search-keys";
import type { SourcePlace } from "./source-place";
import { applySupplement } from "./supplement";
import { addVillages, readPolishVillages } from "./villages";

/**
 * Reads the data packages, which are installed only with the development dependencies, and the
 * GeoNames postal files in `postalDirectory`.
 */
export function readPlaces(postalDirectory?: string): SourcePlace[] {
  const postalRows = postalDirectory ? readPostalFiles(postalDirectory) : [];
  const places = readGeoNamesPlaces();
  const landmarksAndRegions = applySupplement(places);
  addVillages(places, readPolishVillages(), "settlement");
  const postalLocalities = addVillages(places, postalRows, "locality");
  assignParentCities(places);
  return [...places, ...landmarksAndRegions, ...listPostcodePlaces(postalLocalities)];
}

function listTownIndexes(places: SourcePlace[]): Int32Array {
  const indexByPlace = new Map(places.map((place, placeIndex) => [place, placeIndex]));
  return Int32Array.from(places, (place) =>
    place.kind === "settlement" ? (indexByPlace.get(place.parentCity ?? place) ?? -1) : -1,
  );
}

export function buildGazetteerIndex(places: SourcePlace[]): GazetteerIndex {
  const { areas, areaIndexes } = buildAreas(places);
  const keys = places
    .flatMap((place, placeIndex) => listSearchKeys(place).map((key) => ({ placeIndex, ...key })))
    .sort((left, right) => {
      if (left.text === right.text) return right.weight - left.weight;
      return left.text < right.text ? -1 : 1;
    });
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
      townIndexes: listTownIndexes(places),
    },
    radiusKmByPlaceIndex: new Map(
      places.flatMap(({ radiusKm }, placeIndex) => (radiusKm ? [[placeIndex, radiusKm]] : [])),
    ),
    townGrid: groupItems(places.keys(), (placeIndex) => {
      const place = places[placeIndex];
      return place?.kind === "settlement" ? [getGridCell(place)] : [];
    }),
    keys: {
      placeIndexes: Uint32Array.from(keys, ({ placeIndex }) => placeIndex),
      weights,
    },
    trie,
    completionsByNode: selectBestCompletions(trie, weights),
  };
}
