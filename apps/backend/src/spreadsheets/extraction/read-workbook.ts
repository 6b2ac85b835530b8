import { read, type CellObject, type Range, type WorkBook, type WorkSheet } from "@e965/xlsx";
import { packArchive, unpackArchive } from "./archive";
import { findBinaryFormat, throwUnreadableFile } from "./file-format";
import { MAX_CELL_COUNT, MAX_ROW_NUMBER, type Sheet, type SheetRow } from "./sheet";
import { assertWithinLimit } from "./sheet-limits";
import { createRowMarker, type RowMarker } from "./workbook-formatting";
import { createXlsMarker } from "./xls-formatting";

/** Excel's own precision; further digits are binary rounding noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;
/** Counts the empty cells before the last value of each row too. */
const MAX_ADDRESSED_CELL_COUNT = 4_000_000;
const MAX_SHEET_NAME_LENGTH = 80;

const READ_OPTIONS = {
  dense: true,
  cellDates: true,
  cellFormula: false,
  cellHTML: false,
  // Required for hidden rows and columns.
  cellStyles: true,
};

/** Returns the exact number, with the currency or the unit that its number format shows. */
function formatNumber(value: number, { w: shownText = "", z: format }: CellObject): string {
  // The library has no text for a format that it cannot apply.
  const text = `${shownText} ${/(?:"|\[\$)([^"\]-]+)/.exec(String(format))?.[1] ?? ""}`;
  const unit = /[\p{L}\p{Sc}%]+/u.exec(text.replace(/E[-+]\d+/, ""))?.[0];
  if (unit === "%") return shownText;
  const number = String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return unit ? `${number} ${unit}` : number;
}

function formatCell(cell: CellObject | undefined): string {
  if (!cell || cell.t === "z") return "";
  if (cell.t === "e") return cell.w ?? "#N/A";
  if (cell.v instanceof Date) return String(cell.v.toJSON()).slice(0, 10);
  return typeof cell.v === "number" ? formatNumber(cell.v, cell) : String(cell.v ?? "");
}

/** Unlike the array methods, takes no time for the holes, of which a file can declare billions. */
function listSparseEntries<Item>(items: Item[] = []): [number, Item][] {
  return Object.entries(items).map(([key, item]) => [Number(key), item]);
}

function convertWorkbook(workbook: WorkBook, markRows: RowMarker): Sheet[] {
  let addressedCellCount = 0;
  let mergedCellCount = 0;

  function readRows(worksheet: WorkSheet, isHidden: boolean): Map<number, SheetRow> {
    const hiddenColumnIndexes = new Set(
      listSparseEntries(worksheet["!cols"]).flatMap(([index, { hidden }]) => (hidden ? index : [])),
    );
    const rowsByIndex = new Map<number, SheetRow>();
    for (const [rowIndex, values] of listSparseEntries(worksheet["!data"])) {
      const lastEntry = listSparseEntries(values).findLast(([, cell]) => formatCell(cell));
      if (!lastEntry) continue;
      const length = lastEntry[0] + 1;
      addressedCellCount += length;
      assertWithinLimit(addressedCellCount, MAX_ADDRESSED_CELL_COUNT, "cells");
      const cells = Array.from({ length }, (_, index) => formatCell(values[index]));
      const row: SheetRow = { sheet: null, row: rowIndex + 1, cells, hiddenColumnIndexes };
      if (worksheet["!rows"]?.[rowIndex]?.hidden) row.hiddenBy = "row";
      if (isHidden) row.hiddenBy = "sheet";
      rowsByIndex.set(rowIndex, row);
    }
    return rowsByIndex;
  }

  function applyMergedRange(rowsByIndex: Map<number, SheetRow>, { s: start, e: end }: Range): void {
    const value = rowsByIndex.get(start.r)?.cells[start.c];
    if (!value) return;
    for (let rowIndex = start.r + 1; rowIndex <= Math.min(end.r, MAX_ROW_NUMBER); rowIndex++) {
      mergedCellCount += 1;
      const row = rowsByIndex.get(rowIndex);
      if (row) (row.mergedCells ??= new Map()).set(start.c, value);
    }
    assertWithinLimit(mergedCellCount, MAX_CELL_COUNT, "merged cells");
  }

  /** A row that is longer than its header means a misplaced delimiter, which a workbook cannot have. */
  function padRows(rows: SheetRow[]): void {
    const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
    for (const { cells } of rows) {
      addressedCellCount += columnCount - cells.length;
      assertWithinLimit(addressedCellCount, MAX_ADDRESSED_CELL_COUNT, "cells");
      while (cells.length < columnCount) cells.push("");
    }
  }

  const sheets = workbook.SheetNames.flatMap((name, sheetIndex) => {
    const worksheet = workbook.Sheets[name];
    // The library omits a sheet that it fails to parse.
    if (!Object.hasOwn(workbook.Sheets, name)) throw new Error(`sheet ${sheetIndex} is unreadable`);
    if (!worksheet || worksheet["!type"] === "chart") return [];
    const rowsByIndex = readRows(
      worksheet,
      Boolean(workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden),
    );
    for (const range of worksheet["!merges"] ?? []) applyMergedRange(rowsByIndex, range);
    markRows(rowsByIndex, sheetIndex);
    const rows = [...rowsByIndex.values()];
    padRows(rows);
    return rows.length > 0 ? { name: name.slice(0, MAX_SHEET_NAME_LENGTH), rows } : [];
  });
  if (sheets.length > 1)
    for (const { name, rows } of sheets) for (const row of rows) row.sheet = name;
  return sheets;
}

/** Reads XLSX, XLS or ODS. */
export function readWorkbook(bytes: Uint8Array): Sheet[] {
  try {
    if (findBinaryFormat(bytes) !== "zip")
      return convertWorkbook(read(Buffer.from(bytes), READ_OPTIONS), createXlsMarker(bytes));
    const entries = unpackArchive(bytes);
    const workbook = read(packArchive(entries), READ_OPTIONS);
    return convertWorkbook(workbook, createRowMarker(entries));
  } catch (error) {
    return throwUnreadableFile(error);
  }
}
