const MAX_EXCERPT_LENGTH = 80;

const EMPTY_MARKER_SOURCE = "(?:[-–—/]+|[nN]/[aA])$";
const DITTO_MARK_SOURCE = String.raw`(?:[-–] ?(?:["“”„]|//|\|\||II) ?[-–]|["〃]|[dD]i?tto\.?|[jJ]\.? ?w\.)$`;
const FORMULA_ERROR_SOURCE = String.raw`#(?:[\p{Lu}/_0]+[!?]|N/A|N/D|NENÍ_K_DISPOZICI|#{3,})$`;

const DITTO_MARK_PATTERN = new RegExp(`^${DITTO_MARK_SOURCE}`);
const EMPTY_MARKER_PATTERN = new RegExp(`^${EMPTY_MARKER_SOURCE}`);
const FORMULA_ERROR_PATTERN = new RegExp(`^${FORMULA_ERROR_SOURCE}`, "u");

/**
 * Text that Excel or the importer would not take literally, which the export prefixes with an
 * apostrophe. Matching leading apostrophes too keeps that reversible.
 */
export const ESCAPED_TEXT_PATTERN = new RegExp(
  `^'*(?:[-=+@]|${EMPTY_MARKER_SOURCE}|${DITTO_MARK_SOURCE}|${FORMULA_ERROR_SOURCE})`,
  "u",
);

/** True for an empty cell and for what people type in place of one. */
export function isEmptyMarker(text: string): boolean {
  return text === "" || EMPTY_MARKER_PATTERN.test(text);
}

/** True for a mark that means "same as above", such as `-//-`, `dtto` or `j.w.`. */
export function isDittoMark(text: string): boolean {
  return DITTO_MARK_PATTERN.test(text);
}

export function unescapeText(text: string): string {
  return text.startsWith("'") && ESCAPED_TEXT_PATTERN.test(text) ? text.slice(1) : text;
}

export function createExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

export function isFormulaError(text: string): boolean {
  return FORMULA_ERROR_PATTERN.test(text);
}
