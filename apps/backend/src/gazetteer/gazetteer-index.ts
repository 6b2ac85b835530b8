import { randomUUID } from "node:crypto";
import { mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { Deserializer, Serializer } from "node:v8";
import type { Coordinates, Language, Place } from "@decivino/validators";
import type { CompletionsByNode } from "./key-completions";
import type { KeyTrie } from "./key-trie";

export const GAZETTEER_FILE_NAME = "gazetteer.bin";

/** Coordinates are stored as integers, in units of about one metre. */
export const COORDINATE_SCALE = 100_000;

/** A plain string applies to every language. */
export type LocalizedName = string | Record<Language, string>;

/** The data shared by the places of one county or city. */
export type Area = {
  country: string;
  countryName: LocalizedName;
  regionName: LocalizedName | null;
  /** Each word that may qualify a place name, with a space before and after it. */
  qualifierText: string;
};

/** Parallel arrays take a fraction of the memory and load time of one object per record. */
export type GazetteerIndex = {
  areas: Area[];
  places: {
    names: LocalizedName[];
    latitudes: Int32Array;
    longitudes: Int32Array;
    /** 0 where it is unknown. */
    populations: Uint32Array;
    areaIndexes: Uint32Array;
    /** A town's own index, the index of a district's city, and -1 for any other place. */
    townIndexes: Int32Array;
  };
  /** The extent of each wine region. */
  radiusKmByPlaceIndex: Map<number, number>;
  /** The indexes of the towns and districts in each cell of `getGridCell`. */
  townGrid: Map<number, number[]>;
  /** One element per key, in the order of `trie`; equal keys by descending weight. */
  keys: { placeIndexes: Uint32Array; weights: Float32Array };
  trie: KeyTrie;
  completionsByNode: CompletionsByNode;
};

export function readGazetteerIndex(indexPath: string): GazetteerIndex {
  // Unlike `v8.deserialize`, this class returns no views of the file's buffer, which is then freed.
  const deserializer = new Deserializer(readFileSync(indexPath));
  deserializer.readHeader();
  return deserializer.readValue() as GazetteerIndex;
}

/** Replaces `indexPath` atomically, so that a concurrent reader never sees a partial file. */
export function writeGazetteerIndex(indexPath: string, index: GazetteerIndex): void {
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeValue(index);

  const temporaryPath = `${indexPath}.${randomUUID()}.tmp`;
  mkdirSync(dirname(indexPath), { recursive: true });
  writeFileSync(temporaryPath, serializer.releaseBuffer());
  renameSync(temporaryPath, indexPath);
}

export function createLocalizedName(
  formatName: (language: Language) => string,
): Record<Language, string> {
  return { cs: formatName("cs"), pl: formatName("pl"), en: formatName("en") };
}

export function localizeName(name: LocalizedName, language: Language): string {
  return typeof name === "string" ? name : name[language];
}

export function listSpellings(name: LocalizedName): string[] {
  return typeof name === "string" ? [name] : Object.values(name);
}

export function getPlaceArea({ areas, places }: GazetteerIndex, placeIndex: number): Area {
  const area = areas[places.areaIndexes[placeIndex] ?? -1];
  if (!area) {
    throw new RangeError(
      `placeIndex must be in [0, ${places.names.length}), received ${placeIndex}`,
    );
  }
  return area;
}

export function getPlaceCoordinates({ places }: GazetteerIndex, placeIndex: number): Coordinates {
  return {
    lat: (places.latitudes[placeIndex] ?? NaN) / COORDINATE_SCALE,
    lng: (places.longitudes[placeIndex] ?? NaN) / COORDINATE_SCALE,
  };
}

export function getPlaceRecord(
  index: GazetteerIndex,
  placeIndex: number,
  language: Language,
): Omit<Place, "isFuzzyMatch"> {
  const { country, countryName, regionName } = getPlaceArea(index, placeIndex);
  const { lat, lng } = getPlaceCoordinates(index, placeIndex);
  const name = index.places.names[placeIndex] ?? "";
  const hasDistinctRegion =
    regionName !== null && localizeName(regionName, "en") !== localizeName(name, "en");
  return {
    name: localizeName(name, language),
    lat,
    lng,
    region: hasDistinctRegion ? localizeName(regionName, language) : null,
    country,
    countryName: localizeName(countryName, language),
    radiusKm: index.radiusKmByPlaceIndex.get(placeIndex),
  };
}
