import { runDecoder } from "../../decoder/run-decoder";
import { listFilledCells, type Sheet } from "../extraction/sheet";
import { preferVisibleItems } from "../hidden-cells";
import { ImportReport } from "../import-report";
import { findHeadingStyle } from "../normalization/wine-style";
import { findWineHeader, hasPriceColumn, type WineHeader } from "./header";
import { mergeWineRows, type ListedWine } from "./merge-wine-rows";
import { parseWineSheet } from "./parse-wine-sheet";

export type WineList = { wines: ListedWine[]; report: ImportReport };

type WineTable = { sheet: Sheet; header: WineHeader };

function omitHiddenTables(tables: WineTable[], report: ImportReport): WineTable[] {
  const visibleTables = preferVisibleItems(tables, ({ header }) => header.row.hiddenBy === "sheet");
  if (visibleTables.length === tables.length) return tables;
  for (const row of tables.flatMap(({ sheet }) => sheet.rows)) {
    if (row.hiddenBy === "sheet") report.addSkippedRow(row, listFilledCells(row).join(" "));
  }
  return visibleTables;
}

/** Several sheets form one list only when each is named after a style; others may be old versions. */
function selectWineTables(sheets: Sheet[], report: ImportReport): WineTable[] {
  const allTables = sheets.flatMap((sheet) => {
    const header = findWineHeader(sheet.rows);
    return header ? { sheet, header } : [];
  });
  const pricedTables = allTables.filter(({ header }) => hasPriceColumn(header));
  const tables = omitHiddenTables(pricedTables.length > 0 ? pricedTables : allTables, report);

  const [first, second] = tables;
  if (!first) {
    report.addError(
      { sheet: null, row: 1 },
      {
        code: "header_not_found",
        message: "no row has the titles of a name column and another known column",
      },
    );
  } else if (second && !tables.every(({ sheet }) => findHeadingStyle(sheet.name))) {
    report.addError(second.header.row, {
      code: "multiple_sheets",
      value: tables.map(({ sheet }) => sheet.name).join(", "),
      message: `workbook must hold one wine list, received ${tables.length}`,
    });
    return [];
  }
  return tables;
}

export async function readWineList(bytes: Uint8Array): Promise<WineList> {
  const sheets = await runDecoder("readSpreadsheet", bytes);
  const report = new ImportReport();
  const tables = selectWineTables(sheets, report);
  const wineRows = tables.flatMap(({ sheet, header }) => parseWineSheet(sheet, header, report));

  const [firstTable] = tables;
  if (firstTable && wineRows.length === 0 && report.errorCount === 0) {
    report.addError(firstTable.header.row, {
      code: "no_data_rows",
      message: "no visible wine with a glass price follows the header",
    });
  }
  return { wines: mergeWineRows(wineRows, report), report };
}
