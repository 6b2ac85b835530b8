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
import { calculateSearchMask } from "./search-mask";
import { serializeProperties } from "./serialized-json";
import { DERIVED_DATA_VERSION } from "./version";

export type DerivedWineColumns = {
  derivedDataVersion: number;
  searchText: string;
  searchMask: number;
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
    searchMask: calculateSearchMask(searchText),
    identityHash: hashWineIdentity(wine),
    ratingScore: calculateRatingScore(wine),
    minPriceMinor: getMinPriceMinor(wine),
    minPricePerMl: getMinPricePerMl(wine),
    listingProperties: serializeProperties(wineSchema.parse(wine)),
  };
}
