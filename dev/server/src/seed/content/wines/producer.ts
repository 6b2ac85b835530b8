import type { WineTag } from "@decivino/validators";
import type { LocalizedText } from "../localized-text";
import type { WineStyleName } from "./styles";

export type WineCountry =
  "AT" | "CZ" | "DE" | "ES" | "FR" | "GE" | "HU" | "IT" | "PL" | "PT" | "SI";

/** A fictional producer. */
export type Producer = {
  name: string;
  country: WineCountry;
  region: string;
  tags?: WineTag[];
  /** Follows the tasting note in the description of each of its wines. */
  originNote: LocalizedText;
  /** `ageYears` is null for a non-vintage wine. */
  wines: [
    name: string,
    style: WineStyleName,
    ageYears: number | null,
    eurosPer100Ml: number,
    details?: { tags?: WineTag[]; blend?: string },
  ][];
};
