export type RowErrorCode =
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

/** Thrown by a cell parser; `ImportReport.parseCell` adds the row, the column and the value. */
export class CellError extends Error {
  override readonly name = "CellError";
  readonly code: RowErrorCode;

  constructor(code: RowErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
