import { fillMergedCells, listFilledCells, type SheetRow } from "../extraction/sheet";
import { getCell, type ImportReport } from "../import-report";
import type { DataRow } from "./data-rows";

/** Skips each hidden pour and description, and every row of a wine whose name is hidden. */
export function omitHiddenRows(dataRows: DataRow[], report: ImportReport): DataRow[] {
  return dataRows.flatMap((dataRow) => {
    const { row, layout, pourRows, descriptionRow } = dataRow;
    // A merged name also shows in the rows under its first one.
    const isWineVisible =
      !row.hiddenBy ||
      pourRows.some(
        (pourRow) => !pourRow.hiddenBy && getCell(fillMergedCells(pourRow), layout.name),
      );
    const isImported = ({ hiddenBy }: SheetRow): boolean => isWineVisible && !hiddenBy;

    for (const wineRow of [...pourRows, descriptionRow]) {
      if (!wineRow || isImported(wineRow)) continue;
      report.addSkippedRow(wineRow, listFilledCells(wineRow).join(" "));
    }
    if (!isWineVisible) return [];
    return {
      ...dataRow,
      pourRows: pourRows.filter(isImported),
      descriptionRow: descriptionRow?.hiddenBy ? undefined : descriptionRow,
    };
  });
}
