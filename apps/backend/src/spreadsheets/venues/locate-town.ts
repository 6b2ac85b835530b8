import { memoizeFunction } from "@decivino/common";
import { LIMITS } from "@decivino/validators";
import type { Gazetteer } from "../../gazetteer/gazetteer";
import type { TownLocation } from "../../gazetteer/town-location";
import { CellError } from "../normalization/cell-error";

/** An unknown part is empty. */
type TownQuery = Record<"town" | "postcode" | "region" | "country", string>;

/** Throws a `CellError` unless the query identifies one place. */
export type TownLocator = (query: TownQuery) => TownLocation;

export function formatPlace({ name, country }: TownLocation): string {
  return `${name}, ${country}`;
}

export function createTownLocator(gazetteer: Gazetteer): TownLocator {
  const findLocation = memoizeFunction(
    (town: string, postcode: string, country: string) =>
      gazetteer.locateTown({ town, postcode, country }),
    LIMITS.spreadsheetRowCount,
  );

  return ({ town, postcode, region, country }) => {
    const location = findLocation(town, postcode, country);
    if (!location) {
      throw new CellError(
        "unknown_town",
        "town was not found; correct it, or give lat, lng and country",
      );
    }
    const qualifiedLocation = region
      ? findLocation(`${town}, ${region}`, postcode, country)
      : undefined;
    const certainLocation = [qualifiedLocation, location].find(
      (place) => place?.isDoubtful === false,
    );
    if (certainLocation) return certainLocation;
    throw new CellError(
      "ambiguous_town",
      `town can be ${formatPlace(location)} or another place; add its district after a comma, or give lat, lng and country`,
    );
  };
}
