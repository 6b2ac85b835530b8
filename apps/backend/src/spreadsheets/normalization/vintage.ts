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

const SHORT_YEAR_PATTERN = /^'(\d\d)$/;
/** `'49` is 2049 and `'50` is 1950. */
const CENTURY_PIVOT = 50;

function parseYear(normalizedText: string): number {
  const shortYear = Number(SHORT_YEAR_PATTERN.exec(normalizedText)?.[1]);
  if (!Number.isNaN(shortYear)) return shortYear + (shortYear < CENTURY_PIVOT ? 2000 : 1900);
  return Number(YEAR_PATTERN.exec(normalizedText)?.slice(1).join(""));
}

/** Returns `null` for a non-vintage wine. */
export function parseVintageText(text: string): number | null {
  if (isEmptyMarker(text) || NON_VINTAGE_KEYWORDS.has(splitWords(text).join(""))) return null;
  const year = parseYear(normalizeSearchText(text));
  if (year >= MIN_VINTAGE && year <= MAX_VINTAGE) return year;
  throw new CellError(
    "invalid_vintage",
    `vintage must be NV or a year in [${MIN_VINTAGE}, ${MAX_VINTAGE}]`,
  );
}
