import type { ImportError, RowLocation } from "@decivino/validators";
import type { Column } from "../extraction/sheet";
import { createExcerpt } from "../normalization/text";

type RowErrorCode =
  | "header_not_found"
  | "multiple_sheets"
  | "duplicate_column"
  | "missing_column"
  | "no_data_rows"
  | "too_many_rows"
  | "filtered_rows"
  | "hidden_column"
  | "malformed_quotes"
  | "unexpected_cell"
  | "missing_value"
  | "invalid_value"
  | "text_too_long"
  | "conflicting_rows"
  | "multiple_matches"
  | "unknown_town"
  | "ambiguous_town"
  | "outside_country";

/** Thrown by a cell parser; its caller adds the row, the column and the value. */
export class CellError extends Error {
  override readonly name = "CellError";
  readonly code: RowErrorCode;

  constructor(code: RowErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

type ErrorDetails = { code: RowErrorCode; message: string; column?: Column; value?: string };

export function addError(
  { row, errors }: { row: RowLocation; errors: ImportError[] },
  { column, value = "", ...details }: ErrorDetails,
): void {
  const location = { sheet: row.sheet, row: row.row, column: column?.title ?? null };
  errors.push({ ...location, ...details, value: createExcerpt(value) });
}
