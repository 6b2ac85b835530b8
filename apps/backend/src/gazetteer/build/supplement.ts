import { readFileSync } from "node:fs";
import { filterByRadius } from "@decivino/common";
import { coordinatesQuerySchema, countrySchema } from "@decivino/validators";
import Papa from "papaparse";
import { z } from "zod";
import type { LocalizedName } from "../gazetteer-index";
import { groupPlaces, listSpellings, type SourcePlace } from "./source-place";

export type RegionNames = { name: LocalizedName; aliases: string[] };

const MAX_DUPLICATE_DISTANCE_KM = 4;
const MAX_NEIGHBOUR_DISTANCE_KM = 20;

const nameSchema = z.string().min(1);
const aliasesSchema = z.string().transform((text) => text.split("|").filter(Boolean));
const namesSchema = z.object({
  en: nameSchema,
  cs: nameSchema,
  pl: nameSchema,
  aliases: aliasesSchema,
});
const regionRowSchema = namesSchema.extend({ code: nameSchema });
const cityRowSchema = namesSchema.extend({ country: countrySchema });
const locationSchema = coordinatesQuerySchema.extend({
  country: countrySchema,
  name: nameSchema,
  aliases: aliasesSchema,
});
type LocationRow = z.output<typeof locationSchema>;
const districtRowSchema = locationSchema.extend({ city: nameSchema });

function readRows<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const text = readFileSync(new URL(`../supplement/${fileName}`, import.meta.url), "utf8");
  const { data } = Papa.parse(text, { header: true, comments: "#", skipEmptyLines: true });
  return z.array(rowSchema).parse(data);
}

export function readRegionNames(): Map<string, RegionNames> {
  const rows = readRows("regions.csv", regionRowSchema);
  return new Map(rows.map(({ code, aliases, ...name }) => [code, { name, aliases }]));
}

function hasName(place: SourcePlace, name: string): boolean {
  return listSpellings(place.name).includes(name) || place.alternateNames.includes(name);
}

/** Updates and extends `places`, which must be sorted by descending population. */
export function applySupplement(places: SourcePlace[]): void {
  const placesByCountry = groupPlaces(places, ({ country }) => [country]);

  function getCity(country: string, name: string): SourcePlace {
    const city = placesByCountry.get(country)?.find((place) => hasName(place, name));
    if (!city) throw new Error(`city "${name}" matches no GeoNames place in country ${country}`);
    return city;
  }

  /** A new place inherits the region and county of its nearest neighbour. */
  function upsertPlace({ country, name, lat, lng, aliases }: LocationRow): SourcePlace {
    const candidates = placesByCountry.get(country) ?? [];
    const neighbours = filterByRadius(candidates, { lat, lng }, MAX_NEIGHBOUR_DISTANCE_KM);
    if (!neighbours[0]) throw new Error(`"${name}" at ${lat},${lng} is not in country ${country}`);
    const overrides = { name, aliases, lat, lng, isFeatured: true };
    const duplicate = neighbours.find(
      ({ item, distanceKm }) =>
        distanceKm <= MAX_DUPLICATE_DISTANCE_KM &&
        [name, ...aliases].some((spelling) => item.name === spelling),
    );
    if (duplicate) return Object.assign(duplicate.item, overrides);
    const place = { ...neighbours[0].item, ...overrides, alternateNames: [], population: 0 };
    places.push(place);
    return place;
  }

  for (const { country, aliases, ...name } of readRows("cities.csv", cityRowSchema)) {
    const city = getCity(country, name.en);
    city.alternateNames.push(...listSpellings(city.name));
    Object.assign(city, { name, aliases, isFeatured: true });
  }
  for (const row of readRows("districts.csv", districtRowSchema)) {
    upsertPlace(row).parentCity = getCity(row.country, row.city);
  }
  for (const row of readRows("wine-villages.csv", locationSchema)) upsertPlace(row);
}
