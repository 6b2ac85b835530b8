import { getCodePage, type CodePage } from "../extraction/code-page";
import { readSpreadsheet } from "../extraction/read-spreadsheet";
import { HEADER_SEARCH_ROW_COUNT, type SheetRow } from "../extraction/sheet";
import { getCell, ImportReport } from "../import-report";
import { findCountry } from "../normalization/country";
import { createVenueLayout, findVenueField, type VenueLayout } from "./layout";
import { parseVenueRow, type VenueFields } from "./parse-venue-row";

const MIN_HEADER_TITLE_COUNT = 3;

export type ListedVenue = { row: SheetRow; fields: VenueFields };
export type VenueList = { venues: ListedVenue[]; layout: VenueLayout; report: ImportReport };

type VenueTable = { header: SheetRow; rows: SheetRow[] };

function isColumnTitle(text: string): boolean {
  return findVenueField(text) !== undefined;
}

async function readVenueTables(bytes: Uint8Array, codePage: CodePage): Promise<VenueTable[]> {
  const sheets = await readSpreadsheet(bytes, { codePage, isColumnTitle });
  return sheets.flatMap(({ rows }) => {
    const titleCounts = rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map(({ cells }) => cells.filter(isColumnTitle).length);
    const headerIndex = titleCounts.indexOf(Math.max(MIN_HEADER_TITLE_COUNT, ...titleCounts));
    const header = rows[headerIndex];
    return header ? { header, rows: rows.slice(headerIndex + 1) } : [];
  });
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
  const table = selectVenueTable(await readVenueTables(bytes, "windows-1250"), report);
  const layout = table ? createVenueLayout(table.header, report) : {};
  if (!table || report.errors.length > 0) return { venues: [], layout, report };

  // The code page follows the venues' country, which is known only after a first reading.
  const isCentralEuropean = table.rows.some(
    (row) => getCodePage(findCountry(getCell(row, layout.country)) ?? "") === "windows-1250",
  );
  const [{ header, rows } = table] = isCentralEuropean
    ? []
    : await readVenueTables(bytes, "windows-1252");

  const venues = rows.flatMap((row) => {
    const isRepeatedHeader = row.cells.every((cell, index) => cell === header.cells[index]);
    if (isRepeatedHeader || !report.validateRowShape(row, header)) return [];
    const fields = parseVenueRow(row, layout, report);
    return fields ? { row, fields } : [];
  });
  return { venues, layout, report };
}
