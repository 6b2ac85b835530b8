import { readFileSync } from "node:fs";
import { filterByRadius } from "@decivino/common";
import { coordinatesQuerySchema, countrySchema, type Coordinates } from "@decivino/validators";
import Papa from "papaparse";
import { z } from "zod";
import { groupItems } from "../../group-items";
import { listSpellings, type LocalizedName } from "../gazetteer-index";
import { createSourcePlace, type SourcePlace } from "./source-place";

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
const cityLocationSchema = locationSchema.extend({ city: nameSchema });
const wineRegionRowSchema = cityRowSchema.extend({
  ...coordinatesQuerySchema.shape,
  radiusKm: z.coerce.number().positive(),
});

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

/**
 * Updates and extends the settlements in `places`, which must be sorted by descending population,
 * and returns the landmarks and wine regions.
 */
export function applySupplement(places: SourcePlace[]): SourcePlace[] {
  const placesByCountry = groupItems(places, ({ country }) => [country]);

  function getCity(country: string, name: string): SourcePlace {
    const city = placesByCountry.get(country)?.find((place) => hasName(place, name));
    if (!city) throw new Error(`city "${name}" matches no GeoNames place in country ${country}`);
    return city;
  }

  function getNearestPlace(country: string, { lat, lng }: Coordinates): SourcePlace {
    const candidates = placesByCountry.get(country) ?? [];
    const [nearest] = filterByRadius(candidates, { lat, lng }, MAX_NEIGHBOUR_DISTANCE_KM);
    if (!nearest) throw new Error(`position ${lat},${lng} is not in country ${country}`);
    return nearest.item;
  }

  /** A new place inherits the region and county of its nearest neighbour. */
  function upsertPlace(row: LocationRow): SourcePlace {
    const { country, name, lat, lng, aliases } = row;
    const spellings = new Set<LocalizedName>([name, ...aliases]);
    const namesakes = placesByCountry.get(country)?.filter((place) => spellings.has(place.name));
    let place = filterByRadius(namesakes ?? [], row, MAX_DUPLICATE_DISTANCE_KM)[0]?.item;
    if (!place) {
      place = createSourcePlace("settlement", row, getNearestPlace(country, row));
      places.push(place);
    }
    return Object.assign(place, { name, aliases, lat, lng, isFeatured: true });
  }

  for (const { country, aliases, ...name } of readRows("cities.csv", cityRowSchema)) {
    const city = getCity(country, name.en);
    city.alternateNames.push(...listSpellings(city.name));
    Object.assign(city, { name, aliases, isFeatured: true });
  }
  for (const row of readRows("districts.csv", cityLocationSchema)) {
    upsertPlace(row).parentCity = getCity(row.country, row.city);
  }
  for (const row of readRows("wine-villages.csv", locationSchema)) upsertPlace(row);

  const landmarks = readRows("landmarks.csv", cityLocationSchema).map((row) => {
    const parentCity = getCity(row.country, row.city);
    const place = createSourcePlace("landmark", row, parentCity);
    return { ...place, aliases: row.aliases, isFeatured: true, parentCity };
  });
  const wineRegions = readRows("wine-regions.csv", wineRegionRowSchema).map((row) => {
    const { country, lat, lng, radiusKm, aliases, ...name } = row;
    const neighbour = getNearestPlace(country, row);
    const place = createSourcePlace("wineRegion", { name, lat, lng }, neighbour);
    return { ...place, aliases, isFeatured: true, radiusKm };
  });
  return [...landmarks, ...wineRegions];
}
