import type { ImportErrorCode } from "@decivino/validators";

export type RowErrorCode = ImportErrorCode | "unknown_town" | "ambiguous_town" | "outside_country";

/** Thrown by a cell parser; `ImportReport.parseCell` adds the row, the column and the value. */
export class CellError extends Error {
  override readonly name = "CellError";
  readonly code: RowErrorCode;

  constructor(code: RowErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
