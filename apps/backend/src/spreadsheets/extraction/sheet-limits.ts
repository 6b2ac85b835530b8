import { LIMITS } from "@decivino/validators";
import { RequestError } from "../../errors";
import {
  listFilledCells,
  MAX_CELL_COUNT,
  MAX_CELL_COUNT_PER_ROW,
  MAX_ROW_NUMBER,
  type Sheet,
  type SheetRow,
} from "./sheet";

/** A truncated cell is still too long for any field. */
const MAX_CELL_LENGTH = 4 * LIMITS.descriptionLength;

/**
 * Normalization takes quadratic time in a run of combining marks. Unicode's stream-safe format
 * interrupts a run after 30 marks with a combining grapheme joiner.
 */
function boundCellText(text: string): string {
  const cell = text.trim().slice(0, MAX_CELL_LENGTH);
  // The first test is much cheaper, and excludes all Latin text.
  return /[\u0300-\uffff]{31}/.test(cell) ? cell.replace(/\p{M}{30}(?=\p{M})/gu, "$&\u034f") : cell;
}

export function assertWithinLimit(value: number, limit: number, description: string): void {
  if (value <= limit) return;
  throw new RequestError("payload_too_large", `file must have at most ${limit} ${description}`);
}

/** Trims the cells and omits the empty rows. */
export function applySheetLimits(sheets: Sheet[]): Sheet[] {
  let totalCellCount = 0;
  // Shared strings and merged ranges repeat text without enlarging the file.
  let characterCount = 0;

  function readCell(text: string): string {
    characterCount += text.length;
    assertWithinLimit(characterCount, LIMITS.spreadsheetBytes, "characters");
    return text && boundCellText(text);
  }

  function readRow(row: SheetRow): SheetRow | [] {
    row.cells = row.cells.map(readCell);
    row.mergedCells?.forEach((text, index, cells) => cells.set(index, readCell(text)));
    const cellCount = listFilledCells(row).length;
    if (cellCount === 0) return [];
    totalCellCount += cellCount;
    assertWithinLimit(row.row, MAX_ROW_NUMBER, "rows");
    assertWithinLimit(cellCount, MAX_CELL_COUNT_PER_ROW, "values in a row");
    assertWithinLimit(totalCellCount, MAX_CELL_COUNT, "values");
    return row;
  }

  return sheets.map(({ name, rows }) => ({ name, rows: rows.flatMap(readRow) }));
}
