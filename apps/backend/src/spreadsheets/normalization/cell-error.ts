import type { ImportErrorCode } from "@decivino/validators";

/** Thrown by a cell parser; `ImportReport.parseCell` adds the row, the column and the value. */
export class CellError extends Error {
  override readonly name = "CellError";
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
