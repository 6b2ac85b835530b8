import type { Sheet } from "../extraction/sheet";
import { rejectFilteredRows } from "../hidden-cells";
import { getCell, type ImportReport } from "../import-report";
import { listDataRows, type DataRow } from "./data-rows";
import { resolveDittoMarks } from "./ditto-marks";
import type { WineHeader } from "./header";
import { omitHiddenRows } from "./hidden-rows";
import { hasMergedPrice } from "./merged-prices";
import { extractNameVolumes } from "./name-volumes";
import { applyPriceDefaults, findPriceDefaults } from "./price-notes";
import { parseRowFields, type ListedFields } from "./row-fields";
import { isNotSoldByGlass, parseRowPours, type ListedPour } from "./row-pours";

export type ParsedWineRow = Pick<DataRow, "row" | "layout" | "nameWithVolume"> & {
  fields: ListedFields;
  pours: ListedPour[];
};

function reportMissingPrice({ row, layout }: DataRow, report: ImportReport): void {
  const column = layout.pours[0]?.price;
  if (!hasMergedPrice(row, layout)) {
    report.addError(row, { code: "missing_price", column, message: "a glass price is required" });
    return;
  }
  report.addError(row, {
    code: "ambiguous_merged_price",
    column,
    value: getCell(row, layout.name),
    message: "row under a merged price can be a wine or text about the wine above",
  });
}

/** Returns the rows that have no error and are sold by the glass. */
export function parseWineSheet(
  sheet: Sheet,
  header: WineHeader,
  report: ImportReport,
): ParsedWineRow[] {
  const rows = resolveDittoMarks(sheet.rows);
  const priceDefaults = findPriceDefaults(rows, report);
  const wineRows: ParsedWineRow[] = [];
  const unpricedRows: DataRow[] = [];
  // Hidden rows are omitted last, because their headings and merged cells apply to visible ones.
  const dataRows = omitHiddenRows(listDataRows({ ...sheet, rows }, header, report), report);
  rejectFilteredRows(rows, report);

  for (const dataRow of extractNameVolumes(dataRows, priceDefaults.glassMl !== undefined)) {
    const { row, layout, nameWithVolume, pourRows } = dataRow;
    const previousErrorCount = report.errorCount;
    const pours = pourRows
      .flatMap((pourRow) => parseRowPours(pourRow, layout, report))
      .map((pour) => applyPriceDefaults(pour, priceDefaults));

    if (layout.pours.length > 0 && pours.length === 0 && report.errorCount === previousErrorCount) {
      if (pourRows.some((pourRow) => isNotSoldByGlass(pourRow, layout))) {
        unpricedRows.push(dataRow);
        continue;
      }
      reportMissingPrice(dataRow, report);
    }
    const fields = parseRowFields(dataRow, report);
    if (report.errorCount === previousErrorCount) {
      wineRows.push({ row, layout, nameWithVolume, fields, pours });
    }
  }

  // With one row per pour, the bottle's row of an imported wine is not an omission.
  const importedNames = new Set(wineRows.map(({ row, layout }) => getCell(row, layout.name)));
  for (const { row, layout } of unpricedRows) {
    const name = getCell(row, layout.name);
    if (layout.bottles.length > 0 || !importedNames.has(name)) report.addSkippedRow(row, name);
  }
  return wineRows;
}
