import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { calculateDistanceKm } from "@decivino/common";
import { coordinatesQuerySchema, countrySchema } from "@decivino/validators";
import { z } from "zod";
import { groupItems } from "../../group-items";
import { estimateRadiusKm } from "../towns";
import { createSourcePlace, type SourcePlace } from "./source-place";
import type { VillageRow } from "./villages";

type PostalRow = VillageRow & { postcode: string };
type PostalLocality = { row: PostalRow; place: SourcePlace };

const DISTRICT_NUMBER_PATTERN = / [\dIVX]+$/;

const postalRowSchema = coordinatesQuerySchema.extend({
  country: countrySchema,
  postcode: z.string().min(1),
  name: z.string(),
  county: z.string(),
});

function readPostalFile(path: string): PostalRow[] {
  return readFileSync(path, "utf8")
    .split(/\r?\n/)
    .flatMap((line, lineIndex) => {
      const [country, postcode, name, region, , county, , , , lat, lng] = line.split("\t");
      // GeoNames leaves the coordinates of a few postcodes empty.
      if (line === "" || lat === "") return [];
      const row = { country, postcode, name, county: `${region}|${county}`, lat, lng };
      const { data } = postalRowSchema.safeParse(row);
      if (!data) throw new Error(`${path}:${lineIndex + 1} is not a row of a GeoNames postal file`);
      return data;
    });
}

/** Reads GeoNames' postal files, such as CZ.txt, and not the readme.txt that comes with each. */
export function readPostalFiles(directory: string): PostalRow[] {
  const fileNames = readdirSync(directory).filter((name) => /^(?!readme).+\.txt$/i.test(name));
  if (fileNames.length === 0) {
    throw new Error(`GEONAMES_POSTAL_DIRECTORY ${directory} has no unpacked file such as CZ.txt`);
  }
  const rows = fileNames.sort().flatMap((fileName) => readPostalFile(join(directory, fileName)));
  const localities = new Set(rows.map(({ postcode, name }) => postcode + name));
  // The Czech file names a city only with a district: "Plzeň 3-Valcha", "Perštýn-Liberec IV", or
  // "Brno-Ponava" beside "Ponava". Such a row stands for the city.
  return rows.map((row) => {
    const parts = row.name.split(/ ?- ?/);
    const cityPart =
      parts.find((part) => DISTRICT_NUMBER_PATTERN.test(part)) ??
      (localities.has(row.postcode + parts[1]) ? parts[0] : undefined);
    return cityPart ? { ...row, name: cityPart.replace(DISTRICT_NUMBER_PATTERN, "") } : row;
  });
}

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

function getTown({ place }: PostalLocality): SourcePlace {
  return place.parentCity ?? place;
}

/** Places each postcode in the largest town that uses it. */
export function listPostcodePlaces(localities: PostalLocality[]): SourcePlace[] {
  const localitiesByPostcode = groupItems(localities, ({ row }) => row.country + row.postcode);
  return [...localitiesByPostcode.values()].map((members) => {
    const mainLocality = members.reduce((largest, member) =>
      getTown(member).population > getTown(largest).population ? member : largest,
    );
    const town = getTown(mainLocality);
    // Some rows have the coordinates of their postcode's whole area, far outside the town.
    const townRows = members
      .map(({ row }) => row)
      .filter((row) => calculateDistanceKm(town, row) <= estimateRadiusKm(town.population));
    const positions = townRows.length > 0 ? townRows : [town];
    const name = mainLocality.row.postcode;
    const lat = calculateMean(positions.map((position) => position.lat));
    const lng = calculateMean(positions.map((position) => position.lng));
    return {
      ...createSourcePlace("postcode", { name, lat, lng }, town),
      aliases: [name.replace(/[ -]/g, "")],
      parentCity: town,
    };
  });
}
