import { calculateDistanceKm } from "@decivino/common";
import type { Coordinates, Language } from "@decivino/validators";
import {
  createLocalizedName,
  getPlaceArea,
  getPlaceCoordinates,
  listSpellings,
  localizeName,
  type GazetteerIndex,
} from "./gazetteer-index";
import { findPrefixRanges } from "./key-trie";
import { createPlaceKey } from "./place-key";

export type Town = Coordinates & {
  country: string;
  /** Unique in `country`, and the same with and without postal files. */
  slug: string;
  name: Record<Language, string>;
  /** Every position that belongs to the town is within this distance of its centre. */
  radiusKm: number;
};

export type AddressedPosition = Coordinates & { country: string; address?: string };

const TOWN_RADIUS_KM = 20;
const MAX_POSITION_ERROR_KM = 5;
/** A cell is at least `TOWN_RADIUS_KM` high, and as wide up to a latitude of 63°. */
const CELL_DEGREES = { lat: 0.2, lng: 0.4 };
const CELLS_PER_ROW = 1000;
const NEIGHBOUR_CELL_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column),
);

export const MIN_ASSUMED_POPULATION = 300;
const LANGUAGE_BY_COUNTRY: Record<string, Language> = { CZ: "cs", PL: "pl" };
const POSITION_SUFFIX_PATTERN = /-\d+-\d+$/;
/** A street is often named after a neighbouring town. */
const STREET_PATTERN = /^[^,]*\d\w?\s*,/;

export function getGridCell({ lat, lng }: Coordinates): number {
  return Math.floor(lat / CELL_DEGREES.lat) * CELLS_PER_ROW + Math.floor(lng / CELL_DEGREES.lng);
}

/** About 1 km for a town of 5,000 inhabitants, and 15 km for a city of a million. */
export function estimateRadiusKm(population: number): number {
  return 0.015 * Math.sqrt(population);
}

/** True if a position at `distanceKm` from the centre of a place can belong to it. */
export function canBeInPlace(distanceKm: number, population: number): boolean {
  return distanceKm <= estimateRadiusKm(population) + MAX_POSITION_ERROR_KM;
}

/** Returns the town of the nearest place, where a place's extent grows with its population. */
export function findTownIndex(
  index: GazetteerIndex,
  position: Coordinates,
  isCandidate: (townIndex: number, distanceKm: number) => boolean = () => true,
): number | undefined {
  const { populations, townIndexes } = index.places;
  let nearestTownIndex: number | undefined;
  let minRelativeDistance = Infinity;
  for (const cellOffset of NEIGHBOUR_CELL_OFFSETS) {
    for (const placeIndex of index.townGrid.get(getGridCell(position) + cellOffset) ?? []) {
      const population = Math.max(populations[placeIndex] ?? 0, MIN_ASSUMED_POPULATION);
      const distanceKm = calculateDistanceKm(position, getPlaceCoordinates(index, placeIndex));
      const relativeDistance = distanceKm / Math.cbrt(population);
      if (relativeDistance >= minRelativeDistance) continue;

      const townIndex = townIndexes[placeIndex] ?? placeIndex;
      const townDistanceKm = calculateDistanceKm(position, getPlaceCoordinates(index, townIndex));
      if (townDistanceKm > TOWN_RADIUS_KM || !isCandidate(townIndex, townDistanceKm)) continue;
      nearestTownIndex = townIndex;
      minRelativeDistance = relativeDistance;
    }
  }
  return nearestTownIndex;
}

function getLocalNameKey(index: GazetteerIndex, townIndex: number): string {
  const language = LANGUAGE_BY_COUNTRY[getPlaceArea(index, townIndex).country] ?? "en";
  return createPlaceKey(localizeName(index.places.names[townIndex] ?? "", language));
}

/** Returns the towns of `country` whose local name has `nameKey`, best known first. */
function listTownIndexes(index: GazetteerIndex, country: string, nameKey: string): number[] {
  return findPrefixRanges(index.trie, [[nameKey]])
    .flatMap(({ start, exactEnd }) => [...index.keys.placeIndexes.subarray(start, exactEnd)])
    .filter(
      (placeIndex) =>
        index.places.townIndexes[placeIndex] === placeIndex &&
        getPlaceArea(index, placeIndex).country === country &&
        getLocalNameKey(index, placeIndex) === nameKey,
    );
}

/** Returns `undefined` for a name that has no ASCII key. */
function createTown(index: GazetteerIndex, townIndex: number): Town | undefined {
  const { country } = getPlaceArea(index, townIndex);
  const { lat, lng } = getPlaceCoordinates(index, townIndex);
  const nameKey = getLocalNameKey(index, townIndex);
  const namesakeRank = listTownIndexes(index, country, nameKey).indexOf(townIndex);
  if (namesakeRank === -1) return undefined;

  const positionSuffix = [lat, lng].map((degrees) => Math.round(Math.abs(degrees) * 100));
  const slug = [...nameKey.split(" "), ...(namesakeRank > 0 ? positionSuffix : [])].join("-");
  const name = createLocalizedName((language) =>
    localizeName(index.places.names[townIndex] ?? "", language),
  );
  return { country, slug, name, lat, lng, radiusKm: TOWN_RADIUS_KM };
}

export function findTownAt(index: GazetteerIndex, location: AddressedPosition): Town | undefined {
  const { names, populations } = index.places;
  const isInCountry = (townIndex: number): boolean =>
    getPlaceArea(index, townIndex).country === location.country;

  function findNamedTown(text: string): number | undefined {
    const textKey = ` ${createPlaceKey(text)} `;
    return findTownIndex(
      index,
      location,
      (townIndex, distanceKm) =>
        isInCountry(townIndex) &&
        canBeInPlace(distanceKm, populations[townIndex] ?? 0) &&
        listSpellings(names[townIndex] ?? "").some((name) =>
          textKey.includes(` ${createPlaceKey(name)} `),
        ),
    );
  }

  const { address = "" } = location;
  const townIndex =
    findNamedTown(address.replace(STREET_PATTERN, "")) ??
    findNamedTown(address) ??
    findTownIndex(index, location, isInCountry);
  return townIndex === undefined ? undefined : createTown(index, townIndex);
}

export function findTown(index: GazetteerIndex, country: string, slug: string): Town | undefined {
  const nameKey = slug.replace(POSITION_SUFFIX_PATTERN, "").replaceAll("-", " ");
  return listTownIndexes(index, country, nameKey)
    .map((townIndex) => createTown(index, townIndex))
    .find((town) => town?.slug === slug);
}
