import type { Coordinates } from "@decivino/validators";
import type { LocalizedName } from "../gazetteer-index";

/** A place while the index is being built. */
export type SourcePlace = Coordinates & {
  /** A settlement is a town, a village or a district. Postal files supply the last two kinds. */
  kind: "settlement" | "landmark" | "wineRegion" | "locality" | "postcode";
  name: LocalizedName;
  /** Short or local names from the supplement, which rank like `name`. */
  aliases: string[];
  /** GeoNames' other spellings, which carry no language tag. */
  alternateNames: string[];
  country: string;
  /** GeoNames' first-level division, such as "CZ.78". */
  regionCode: string;
  /** GeoNames' second-level division, such as "CZ.78.0644". */
  countyCode: string;
  population: number;
  /** True for GeoNames' feature code PPLX, a section of a populated place. */
  isSection: boolean;
  /** True when the supplement lists the place. */
  isFeatured: boolean;
  parentCity?: SourcePlace;
  /** The extent of a wine region. */
  radiusKm?: number;
};

type PlaceDivisions = Pick<SourcePlace, "country" | "regionCode" | "countyCode">;

export function createSourcePlace(
  kind: SourcePlace["kind"],
  { name, lat, lng }: Coordinates & { name: LocalizedName },
  { country, regionCode, countyCode }: PlaceDivisions,
): SourcePlace {
  return {
    kind,
    name,
    aliases: [],
    alternateNames: [],
    lat,
    lng,
    country,
    regionCode,
    countyCode,
    population: 0,
    isSection: false,
    isFeatured: false,
  };
}

/** About 1 km for a town of 5,000 inhabitants, and 15 km for a city of a million. */
export function estimateRadiusKm({ population }: SourcePlace): number {
  return 0.015 * Math.sqrt(population);
}

export function listSpellings(name: LocalizedName): string[] {
  return typeof name === "string" ? [name] : Object.values(name);
}

export function groupPlaces<Place, Key>(
  places: Iterable<Place>,
  getGroupKeys: (place: Place) => Key[],
): Map<Key, Place[]> {
  const placesByKey = new Map<Key, Place[]>();
  for (const place of places) {
    for (const key of getGroupKeys(place)) {
      const group = placesByKey.get(key);
      if (group) group.push(place);
      else placesByKey.set(key, [place]);
    }
  }
  return placesByKey;
}
