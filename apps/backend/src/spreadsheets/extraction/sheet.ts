import { LIMITS, type RowLocation } from "@decivino/validators";

export type SheetRow = RowLocation & {
  cells: string[];
  /** By column index, the values of the merged cells that start in an earlier row. */
  mergedCells?: Map<number, string>;
  /** `row` and `sheet` mean that the user hid this row, or its whole sheet. */
  hiddenBy?: "row" | "sheet" | "filter";
  hiddenColumnIndexes?: ReadonlySet<number>;
  struckColumnIndexes?: Set<number>;
  /** The row has an unbalanced quote, so it can contain the text of later rows. */
  hasMalformedQuotes?: boolean;
};

export type Column = { index: number; title: string };

/** `rows` omits the empty ones. */
export type Sheet = { name: string; rows: SheetRow[] };

/** The header row does not count toward `LIMITS.spreadsheetRowCount`. */
export const MAX_ROW_NUMBER = LIMITS.spreadsheetRowCount + 1;

/** Both count only the cells that have a value. */
export const MAX_CELL_COUNT = 300_000;
export const MAX_CELL_COUNT_PER_ROW = 200;

/** The number of leading rows in which the header is searched for. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export function getCell({ cells }: SheetRow, column: Column | undefined): string {
  return (column && cells[column.index]) ?? "";
}

export function listFilledCells({ cells }: SheetRow): string[] {
  return cells.filter((cell) => cell !== "");
}

/** Returns `undefined` unless the values that are not empty are all equal. */
export function getSingleValue<Value>(values: Value[]): Value | undefined {
  const [first, second] = new Set(values.filter((value) => value !== "" && value !== undefined));
  return second === undefined ? first : undefined;
}

/** Call it only for a row of data: in a header or a heading, the repeated values would mislead. */
export function fillMergedCells(row: SheetRow): SheetRow {
  const { cells, mergedCells } = row;
  return mergedCells
    ? { ...row, cells: cells.map((cell, index) => mergedCells.get(index) ?? cell) }
    : row;
}
