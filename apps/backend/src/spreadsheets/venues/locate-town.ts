import { memoizeFunction } from "@decivino/common";
import { LIMITS } from "@decivino/validators";
import type { Gazetteer } from "../../gazetteer/gazetteer";
import type { TownLocation } from "../../gazetteer/town-location";
import { groupItems } from "../../group-items";
import { CellError } from "./import-error";

/** An unknown part is empty. */
type TownQuery = Record<"town" | "postcode" | "region" | "country", string>;

/** Throws a `CellError` when the town is unknown, or when even its country is in doubt. */
export type TownLocator = (query: TownQuery) => TownLocation;

/** A doubtful town without a country is looked for in the country of most of `sampleTowns`. */
export function createTownLocator(gazetteer: Gazetteer, sampleTowns: string[]): TownLocator {
  const findLocation = memoizeFunction(
    (town: string, postcode: string, country: string) =>
      gazetteer.locateTown({ town: town.slice(0, LIMITS.searchQueryLength), postcode, country }),
    LIMITS.spreadsheetRowCount,
  );

  function findMainCountry(): string | undefined {
    const locations = sampleTowns
      .flatMap((town) => findLocation(town, "", "") ?? [])
      .filter(({ isDoubtful }) => !isDoubtful);
    const groups = [...groupItems(locations, ({ country }) => country)];
    return groups.find(([, group]) => group.length > locations.length / 2)?.[0];
  }

  return function locateTown(query): TownLocation {
    const { town, postcode, region, country } = query;
    // The last text drops a district that the gazetteer lacks, as in "Praha 9 - Klánovice".
    for (const text of [`${town}, ${region}`, town, town.replace(/( [IVX]+)? ?[-–].*/, "")]) {
      const location = findLocation(text, postcode, country);
      if (location && !location.isDoubtful) return location;
    }

    const location = findLocation(town, postcode, country);
    if (!location) {
      throw new CellError(
        "unknown_town",
        "town was not found; correct it, or give lat, lng and country",
      );
    }
    if (country) return location;
    const mainCountry = findMainCountry();
    if (mainCountry) return { ...locateTown({ ...query, country: mainCountry }), isDoubtful: true };
    throw new CellError("ambiguous_town", "town can be several places; give its country");
  };
}
