import { isUtf8 } from "node:buffer";
import { getCodePage } from "../extraction/code-page";
import { isZipArchive, readSpreadsheet } from "../extraction/read-spreadsheet";
import { fillMergedCells, HEADER_SEARCH_ROW_COUNT, type SheetRow } from "../extraction/sheet";
import { preferVisibleItems, rejectFilteredRows } from "../hidden-cells";
import { getCell, ImportReport } from "../import-report";
import { findCountry } from "../normalization/country";
import { createVenueLayout, findVenueField, type VenueLayout } from "./layout";
import { parseVenueRow, type VenueFields } from "./parse-venue-row";

const MIN_HEADER_TITLE_COUNT = 3;
/** The code page of Czech and Polish column titles and country names. */
const TITLE_CODE_PAGE = "windows-1250";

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

async function readVenueTables(bytes: Uint8Array, codePage: string): Promise<VenueTable[]> {
  const sheets = await readSpreadsheet(bytes, { codePage, isColumnTitle });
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

/**
 * Reads `table` again in the code page of its venues' countries. When they have several, the file
 * can be in any of them, so a cell that they decode differently is an error.
 */
async function decodeByCountry(
  bytes: Uint8Array,
  table: VenueTable,
  layout: VenueLayout,
  report: ImportReport,
): Promise<VenueTable | undefined> {
  const countries = table.rows.flatMap((row) => findCountry(getCell(row, layout.country)) ?? []);
  const codePages = [...new Set(countries.map(getCodePage))];
  const tables: VenueTable[] = [];
  for (const codePage of codePages)
    tables.push((await readVenueTables(bytes, codePage))[0] ?? table);
  const [decodedTable = table, ...otherTables] = tables;

  for (const [rowIndex, row] of decodedTable.rows.entries()) {
    const column = Object.values(layout).find(({ index }) =>
      otherTables.some(({ rows }) => rows[rowIndex]?.cells[index] !== row.cells[index]),
    );
    if (!column) continue;
    const message = `text can be ${codePages.join(" or ")}; save the file as UTF-8 or XLSX`;
    report.addError(row, { code: "invalid_value", column, message });
    return undefined;
  }
  return decodedTable;
}

export async function readVenueList(bytes: Uint8Array): Promise<VenueList> {
  const report = new ImportReport();
  let table = selectVenueTable(await readVenueTables(bytes, TITLE_CODE_PAGE), report);
  const layout = table ? createVenueLayout(table.header, report) : {};
  if (table && !isUtf8(bytes) && !isZipArchive(bytes)) {
    table = await decodeByCountry(bytes, table, layout, report);
  }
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
