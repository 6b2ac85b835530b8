import { createHash } from "node:crypto";
import {
  getWineSearchText,
  calculateRatingScore,
  createWineIdentityKey,
  getMinPriceMinor,
  getMinPricePerMl,
} from "@decivino/common";
import { wineSchema, type Wine } from "@decivino/validators";
import type { WineRecord } from "../models/records";
import { calculateSearchMasks, type SearchMasks } from "./search-masks";
import { serializeProperties } from "./serialized-json";
import { DERIVED_DATA_VERSION } from "./version";

export type DerivedWineColumns = SearchMasks & {
  derivedDataVersion: number;
  searchText: string;
  identityHash: number;
  ratingScore: number;
  minPriceMinor: number;
  minPricePerMl: number;
  listingProperties: string;
};

export const DERIVED_WINE_COLUMNS: (keyof DerivedWineColumns)[] = [
  "derivedDataVersion",
  "searchText",
  "searchMask",
  "venueMask",
  "identityHash",
  "ratingScore",
  "minPriceMinor",
  "minPricePerMl",
  "listingProperties",
];

const IDENTITY_HASH_BYTES = 6;

export function hashWineIdentity(wine: Wine): number {
  const digest = createHash("sha256").update(createWineIdentityKey(wine)).digest();
  return digest.readUIntBE(0, IDENTITY_HASH_BYTES);
}

export function deriveWineColumns(wine: WineRecord): DerivedWineColumns {
  const searchText = getWineSearchText(wine);
  return {
    derivedDataVersion: DERIVED_DATA_VERSION,
    searchText,
    ...calculateSearchMasks(searchText),
    identityHash: hashWineIdentity(wine),
    ratingScore: calculateRatingScore(wine),
    minPriceMinor: getMinPriceMinor(wine),
    minPricePerMl: getMinPricePerMl(wine),
    listingProperties: serializeProperties(wineSchema.parse(wine)),
  };
}
