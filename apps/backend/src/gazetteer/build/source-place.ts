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
