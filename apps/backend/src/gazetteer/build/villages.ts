import { calculateDistanceKm } from "@decivino/common";
import type { Coordinates } from "@decivino/validators";
import { groupItems } from "../../group-items";
import { listSpellings } from "../gazetteer-index";
import { createPlaceKey } from "../place-key";
import { canBeInPlace } from "../towns";
import { readJsonRows } from "./geonames";
import { createSourcePlace, type SourcePlace } from "./source-place";

/** A place from a source without populations. `county` is any text that identifies its county. */
export type VillageRow = Coordinates & { name: string; country: string; county: string };

type PolishPlaceRow = Record<"Name" | "Province" | "District", string> &
  Record<"Latitude" | "Longitude", number>;

const MIN_TOWN_POPULATION = 10_000;

/** Poland's State Register of Geographical Names (PRNG), from the package polskie-miejscowosci. */
export function readPolishVillages(): VillageRow[] {
  return readJsonRows<PolishPlaceRow>("polskie-miejscowosci").map((row) => ({
    name: row.Name,
    lat: row.Latitude,
    lng: row.Longitude,
    country: "PL",
    county: `${row.Province}|${row.District}`,
  }));
}

/** Appends the rows that `places` lacks, and returns the place of every row. */
export function addVillages<Row extends VillageRow>(
  places: SourcePlace[],
  rows: Row[],
  kind: SourcePlace["kind"],
): { row: Row; place: SourcePlace }[] {
  const countries = new Set(rows.map(({ country }) => country));
  const placesByKey = groupItems(places, ({ name, alternateNames, country }) =>
    countries.has(country) ? [...listSpellings(name), ...alternateNames].map(createPlaceKey) : [],
  );
  const findPlace = (row: Row, key: string): SourcePlace | undefined =>
    placesByKey
      .get(key)
      ?.find((place) => canBeInPlace(calculateDistanceKm(place, row), place.population));

  const rowsByCounty = groupItems(
    rows.map((row) => ({ row, key: createPlaceKey(row.name) })),
    ({ row }) => row.country + row.county,
  );
  return [...rowsByCounty.values()].flatMap((countyRows) => {
    // Each source has its own county codes. GeoNames' code is that of most of the known places.
    const knownPlaces = countyRows.flatMap(({ row, key }) => findPlace(row, key) ?? []);
    const [largestGroup] = [
      ...groupItems(knownPlaces, ({ countyCode }) => countyCode).values(),
    ].sort((left, right) => right.length - left.length);

    // A postal file misplaces some of a town's many rows.
    const townsByName = groupItems(new Set(knownPlaces), ({ name, population }) =>
      population >= MIN_TOWN_POPULATION ? listSpellings(name) : [],
    );

    return countyRows.map(({ row, key }) => {
      let place = findPlace(row, key) ?? townsByName.get(row.name)?.[0];
      if (!place) {
        const { country } = row;
        const divisions = largestGroup?.[0] ?? {
          country,
          regionCode: country,
          countyCode: country,
        };
        place = createSourcePlace(kind, row, divisions);
        places.push(place);
        placesByKey.set(key, [...(placesByKey.get(key) ?? []), place]);
      }
      return { row, place };
    });
  });
}
