import { normalizeSearchText } from "@decivino/common";

/** Reduces a place name or a query to lower-case words without diacritics or punctuation. */
export function createPlaceKey(text: string): string {
  return normalizeSearchText(text)
    .replaceAll("'", "")
    .replace(/[^\p{L}\d]+|(?<=[a-z])(?=\d)/gu, " ")
    .trim();
}
