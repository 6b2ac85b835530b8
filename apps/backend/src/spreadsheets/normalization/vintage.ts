import { normalizeSearchText } from "@decivino/common";
import { MAX_VINTAGE, MIN_VINTAGE } from "@decivino/validators";
import { CellError } from "./cell-error";
import { createKeywordSet, splitWords } from "./keywords";
import { isEmptyMarker } from "./text";

const NON_VINTAGE_KEYWORDS = createKeywordSet(`
  nv, nonvintage, novintage, mv, multivintage, none, sa, br, bezrocniku, nerocnikove, nerocnikovy,
  bezrocznika, nierocznikowe, nierocznikowy, brak`);

/** Also accepts a year in a cell with a number format: `2 022`, `2022,00`. */
const YEAR_PATTERN = /^(?:(?:r|roc|rocnik|rocznik)\.? ?)?(\d)[ ,.]?(\d{3})(?:[.,]0+| ?r\.?)?$/;

/** Returns `null` for a non-vintage wine. */
export function parseVintage(text: string): number | null {
  if (isEmptyMarker(text) || NON_VINTAGE_KEYWORDS.has(splitWords(text).join(""))) return null;
  const year = Number(YEAR_PATTERN.exec(normalizeSearchText(text))?.slice(1).join(""));
  if (year >= MIN_VINTAGE && year <= MAX_VINTAGE) return year;
  throw new CellError(
    "invalid_vintage",
    `vintage must be NV or a year in [${MIN_VINTAGE}, ${MAX_VINTAGE}]`,
  );
}
