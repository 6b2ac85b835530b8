import type { z } from "zod";
import { CellError } from "./cell-error";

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

export function parseWithSchema<Value>(value: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const isTooLong = issue?.code === "too_big" && issue.origin === "string";
  throw new CellError(
    isTooLong ? "text_too_long" : "invalid_value",
    issue?.message ?? result.error.message,
  );
}

export function parseText(text: string, schema: z.ZodType<string>): string {
  if (isFormulaError(text)) {
    throw new CellError("invalid_value", "cell holds a formula error instead of text");
  }
  const isEscaped = text.startsWith("'") && ESCAPED_TEXT_PATTERN.test(text);
  return parseWithSchema(isEscaped ? text.slice(1) : text, schema);
}

export function isFormulaError(text: string): boolean {
  return FORMULA_ERROR_PATTERN.test(text);
}
