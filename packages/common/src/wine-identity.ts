import type { Wine } from "@decivino/validators";
import { normalizeSearchText } from "./search-text";

export const WINE_IDENTITY_FIELDS = [
  "name",
  "designation",
  "producer",
  "vintage",
  "colour",
  "sparkling",
] as const;
export type WineIdentityField = (typeof WINE_IDENTITY_FIELDS)[number];

/**
 * Equal for wines whose `fields` differ only in case, diacritics, spacing and punctuation, or in
 * whether the designation is written as the end of the name.
 */
export function createWineIdentityKey(
  wine: Partial<Pick<Wine, WineIdentityField>>,
  fields: readonly WineIdentityField[] = WINE_IDENTITY_FIELDS,
): string {
  const values = fields.map((field) => `${field === "designation" ? "" : "|"}${wine[field] ?? ""}`);
  return normalizeSearchText(values.join("")).replace(/[ .,'"()-]/g, "");
}
