import type { SheetRow } from "../extraction/sheet";
import { isColumnHidden } from "../hidden-cells";
import type { ImportReport } from "../import-report";
import type { ColumnRole } from "./column-title";
import { isNameColumn, type WineColumn } from "./header";

function getField(column: WineColumn): ColumnRole | undefined {
  return isNameColumn(column) && column.role !== "grape" ? "name" : column.role;
}

/**
 * Omits hidden prices with their volumes, hidden descriptions, and hidden copies of visible columns.
 * Other hidden columns remain: without its vintage, currency or availability, a wine would be misread.
 */
export function omitHiddenColumns(
  headerRow: SheetRow,
  columns: WineColumn[],
  report: ImportReport,
): WineColumn[] {
  const isHidden = (column: WineColumn): boolean => isColumnHidden(headerRow, column);
  const visibleFields = new Set(columns.filter((column) => !isHidden(column)).map(getField));
  const prices = columns.filter(({ role }) => role === "price");
  if (prices.length > 0 && !visibleFields.has("price")) {
    const message = "every column of glass prices is hidden";
    report.addError(headerRow, { code: "hidden_column", column: prices[0], message });
    return columns;
  }
  const unsizedPrices = prices.filter(({ volumeMl }) => !volumeMl);
  const volumes = columns.filter(({ role }) => role === "volume");
  const pairedPrices = unsizedPrices.length === volumes.length ? unsizedPrices : [];

  function isOmitted(column: WineColumn): boolean {
    const pairedPrice = pairedPrices[volumes.indexOf(column)];
    if (pairedPrice) return isHidden(pairedPrice);
    if (!isHidden(column) || column.role === "category") return false;
    return column.role === "description" || visibleFields.has(getField(column));
  }

  for (const column of columns.filter(isOmitted)) report.addIgnoredColumn(column);
  return columns.filter((column) => !isOmitted(column));
}
