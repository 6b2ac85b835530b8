import type { GeocodeQuery, Place } from "@decivino/validators";
import { readGazetteerIndex, type GazetteerIndex } from "./gazetteer-index";
import { searchPlaces } from "./place-search";
import { locateTown, type TownAddress, type TownLocation } from "./town-location";
import { findTown, findTownAt, type AddressedPosition, type Town } from "./towns";

export type { Town };

export type Gazetteer = {
  /** Returns at most 10 places, best first. Names are in English unless `language` is given. */
  searchPlaces(query: GeocodeQuery): Place[];
  /** Returns the position of the town in a postal address. */
  locateTown(address: TownAddress): TownLocation | undefined;
  /** Returns the nearby town that `address` names, or else the nearest. A district belongs to its city. */
  findTownAt(position: AddressedPosition): Town | undefined;
  findTown(country: string, slug: string): Town | undefined;
};

export function createGazetteer(getIndex: () => GazetteerIndex): Gazetteer {
  return {
    searchPlaces: (query) => searchPlaces(getIndex(), query),
    locateTown: (address) => locateTown(getIndex(), address),
    findTownAt: (position) => findTownAt(getIndex(), position),
    findTown: (country, slug) => findTown(getIndex(), country, slug),
  };
}

export function loadGazetteer(indexPath: string): Gazetteer {
  const index = readGazetteerIndex(indexPath);
  return createGazetteer(() => index);
}
