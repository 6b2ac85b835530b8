import { runDecoder } from "../../decoder/run-decoder";
import type { Gazetteer } from "../../gazetteer/gazetteer";
import { fillMergedCells, HEADER_SEARCH_ROW_COUNT, type SheetRow } from "../extraction/sheet";
import { preferVisibleItems, rejectFilteredRows } from "../hidden-cells";
import { getCell, ImportReport } from "../import-report";
import { listTownCandidates } from "./address";
import { flatMapInBatches } from "./batches";
import { createVenueLayout, isColumnTitle } from "./layout";
import { createTownLocator } from "./locate-town";
import { parseVenueRow, type ListedVenue, type RowContext } from "./parse-venue-row";

const MIN_HEADER_TITLE_COUNT = 2;
const TOWN_SAMPLE_SIZE = 100;

export type VenueList = {
  /** Its errors concern the whole file, of which no row is then read. */
  fileReport: ImportReport;
  rows: RowContext[];
  /** The visible rows without an error. */
  venues: ListedVenue[];
};

type VenueTable = { header: SheetRow; rows: SheetRow[] };

async function readVenueTables(bytes: Uint8Array): Promise<VenueTable[]> {
  const tables = (await runDecoder("readSpreadsheet", bytes)).flatMap(({ rows }) => {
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
  maxRowCount: number,
  report: ImportReport,
): VenueTable | undefined {
  if (!table) {
    const message = "no row has column titles such as name, street, town and email";
    report.addError({ sheet: null, row: 1 }, { code: "header_not_found", message });
  } else if (otherTable) {
    report.addError(otherTable.header, {
      code: "multiple_sheets",
      message: "workbook must hold one venue list",
    });
  } else if (table.rows.length === 0) {
    report.addError(table.header, { code: "no_data_rows", message: "no venue follows the header" });
  } else if (table.rows.length > maxRowCount) {
    const message = `the file must have at most ${maxRowCount} rows, received ${table.rows.length}`;
    report.addError(table.header, { code: "too_many_rows", message });
  }
  return table;
}

export async function readVenueList(
  bytes: Uint8Array,
  gazetteer: Gazetteer,
  maxRowCount: number,
): Promise<VenueList> {
  const fileReport = new ImportReport();
  const table = selectVenueTable(await readVenueTables(bytes), maxRowCount, fileReport);
  if (!table) return { fileReport, rows: [], venues: [] };
  const { header } = table;
  const layout = createVenueLayout(header, table.rows, fileReport);
  rejectFilteredRows(table.rows, fileReport);
  if (fileReport.errors.length > 0) return { fileReport, rows: [], venues: [] };

  const rows = table.rows
    .filter((row) => row.cells.some((cell, index) => cell !== header.cells[index]))
    .map((row) => ({ row: fillMergedCells(row), layout, report: new ImportReport() }));
  const sampleTowns = table.rows
    .slice(0, TOWN_SAMPLE_SIZE)
    .flatMap((row) => listTownCandidates(getCell(row, layout.town ?? layout.address)).slice(0, 1));
  const locateTown = createTownLocator(gazetteer, sampleTowns);
  const venues = await flatMapInBatches(
    rows.filter(({ row, report }) => !row.hiddenBy && report.validateRowShape(row, header)),
    (context) => parseVenueRow(context, locateTown) ?? [],
  );
  return { fileReport, rows, venues };
}
