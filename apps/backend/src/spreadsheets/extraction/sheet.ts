import { LIMITS, type RowLocation } from "@decivino/validators";

export type SheetRow = RowLocation & {
  cells: string[];
  /** The row has an unbalanced quote, so it can contain the text of later rows. */
  hasMalformedQuotes?: boolean;
};

/** `rows` omits the empty ones. */
export type Sheet = { name: string; rows: SheetRow[] };

/** The header row does not count toward `LIMITS.spreadsheetRowCount`. */
export const MAX_ROW_NUMBER = LIMITS.spreadsheetRowCount + 1;

/** Both count only the cells that have a value. */
export const MAX_CELL_COUNT = 300_000;
export const MAX_CELL_COUNT_PER_ROW = 200;

/** The number of leading rows in which the header is searched for. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export function listFilledCells({ cells }: SheetRow): string[] {
  return cells.filter((cell) => cell !== "");
}
