import { buildWineSearchText, calculateRatingScore, listVarietyIndexes } from "@decivino/common";
import { wineSchema } from "@decivino/validators";
import type { WineRecord } from "../models/records";
import { encodeGrapeMask } from "./grape-mask";
import { truncateIndexedText } from "./indexed-text";
import { serializeProperties } from "./serialized-json";
import { DERIVED_DATA_VERSION } from "./version";

export type DerivedWineColumns = {
  derivedDataVersion: number;
  searchText: string;
  grapeMask: string;
  ratingScore: number;
  listingProperties: string;
};

export const DERIVED_WINE_COLUMNS: (keyof DerivedWineColumns)[] = [
  "derivedDataVersion",
  "searchText",
  "grapeMask",
  "ratingScore",
  "listingProperties",
];

export function deriveWineColumns(wine: WineRecord): DerivedWineColumns {
  const searchText = truncateIndexedText(buildWineSearchText(wine));
  return {
    derivedDataVersion: DERIVED_DATA_VERSION,
    searchText,
    grapeMask: encodeGrapeMask(listVarietyIndexes(searchText)),
    ratingScore: calculateRatingScore(wine),
    listingProperties: serializeProperties(wineSchema.parse(wine)),
  };
}
