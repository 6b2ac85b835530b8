import { LIMITS } from "@decivino/validators";
import { RequestError } from "../../errors";
import type { SheetRow } from "../extraction/sheet";
import { isDittoMark } from "../normalization/text";

/** Replaces each ditto mark with the last value above it. */
export function resolveDittoMarks(rows: SheetRow[]): SheetRow[] {
  if (!rows.some(({ cells }) => cells.some(isDittoMark))) return rows;
  const lastValues: string[] = [];
  let copiedLength = 0;

  function resolveCell(cell: string, columnIndex: number): string {
    if (!isDittoMark(cell)) {
      if (cell !== "") lastValues[columnIndex] = cell;
      return cell;
    }
    const value = lastValues[columnIndex] ?? "";
    copiedLength += value.length;
    if (copiedLength <= LIMITS.spreadsheetBytes) return value;
    throw new RequestError(
      "payload_too_large",
      `ditto marks must repeat at most ${LIMITS.spreadsheetBytes} characters`,
    );
  }

  return rows.map((row) => ({ ...row, cells: row.cells.map(resolveCell) }));
}
