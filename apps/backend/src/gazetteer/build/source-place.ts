import type { Coordinates } from "@decivino/validators";
import type { LocalizedName } from "../gazetteer-index";

/** A place while the index is being built. */
export type SourcePlace = Coordinates & {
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
};

export function listSpellings(name: LocalizedName): string[] {
  return typeof name === "string" ? [name] : Object.values(name);
}

export function groupPlaces(
  places: readonly SourcePlace[],
  getGroupKeys: (place: SourcePlace) => string[],
): Map<string, SourcePlace[]> {
  const placesByKey = new Map<string, SourcePlace[]>();
  for (const place of places) {
    for (const key of getGroupKeys(place)) {
      const group = placesByKey.get(key);
      if (group) group.push(place);
      else placesByKey.set(key, [place]);
    }
  }
  return placesByKey;
}
