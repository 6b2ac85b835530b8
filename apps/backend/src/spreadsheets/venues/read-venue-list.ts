import { runDecoder } from "../../decoder/run-decoder";
import { fillMergedCells, HEADER_SEARCH_ROW_COUNT, type SheetRow } from "../extraction/sheet";
import { preferVisibleItems, rejectFilteredRows } from "../hidden-cells";
import { ImportReport } from "../import-report";
import { createVenueLayout, findVenueField, type VenueLayout } from "./layout";
import { parseVenueRow, type VenueFields } from "./parse-venue-row";

const MIN_HEADER_TITLE_COUNT = 3;

export type ListedVenue = { row: SheetRow; fields: VenueFields };
export type VenueList = {
  venues: ListedVenue[];
  hiddenRows: SheetRow[];
  layout: VenueLayout;
  report: ImportReport;
};

type VenueTable = { header: SheetRow; rows: SheetRow[] };

function isColumnTitle(text: string): boolean {
  return findVenueField(text) !== undefined;
}

async function readVenueTables(bytes: Uint8Array): Promise<VenueTable[]> {
  const sheets = await runDecoder("readSpreadsheet", bytes);
  const tables = sheets.flatMap(({ rows }) => {
    const titleCounts = rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map(({ cells }) => cells.filter(isColumnTitle).length);
    const headerIndex = titleCounts.indexOf(Math.max(MIN_HEADER_TITLE_COUNT, ...titleCounts));
    const header = rows[headerIndex];
    return header ? { header, rows: rows.slice(headerIndex + 1) } : [];
  });
  return preferVisibleItems(tables, ({ header }) => header.hiddenBy === "sheet");
}

function selectVenueTable(
  [table, otherTable]: VenueTable[],
  report: ImportReport,
): VenueTable | undefined {
  if (!table) {
    const message = "no row has the column titles name, address, lat, lng and country";
    report.addError({ sheet: null, row: 1 }, { code: "header_not_found", message });
  } else if (otherTable) {
    report.addError(otherTable.header, {
      code: "multiple_sheets",
      message: "workbook must hold one venue list",
    });
  } else if (table.rows.length === 0) {
    report.addError(table.header, { code: "no_data_rows", message: "no venue follows the header" });
  }
  return table;
}

export async function readVenueList(bytes: Uint8Array): Promise<VenueList> {
  const report = new ImportReport();
  const table = selectVenueTable(await readVenueTables(bytes), report);
  const layout = table ? createVenueLayout(table.header, report) : {};
  if (!table || report.errors.length > 0) return { venues: [], hiddenRows: [], layout, report };

  const { header, rows } = table;
  rejectFilteredRows(rows, report);
  const venues = rows.flatMap((row) => {
    const isRepeatedHeader = row.cells.every((cell, index) => cell === header.cells[index]);
    if (row.hiddenBy || isRepeatedHeader || !report.validateRowShape(row, header)) return [];
    const fields = parseVenueRow(fillMergedCells(row), layout, report);
    return fields ? { row, fields } : [];
  });
  return { venues, hiddenRows: rows.filter(({ hiddenBy }) => hiddenBy), layout, report };
}
