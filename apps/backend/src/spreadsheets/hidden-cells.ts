import type { SheetRow } from "./extraction/sheet";
import type { Column, ImportReport } from "./import-report";

export function isColumnHidden({ hiddenColumnIndexes }: SheetRow, { index }: Column): boolean {
  return hiddenColumnIndexes?.has(index) ?? false;
}

/** Omits the hidden items, unless all of them are hidden. */
export function preferVisibleItems<Item>(items: Item[], isHidden: (item: Item) => boolean): Item[] {
  return items.every(isHidden) ? items : items.filter((item) => !isHidden(item));
}

/** A filter can select what to import or be a temporary view, so the rows that it hides are an error. */
export function rejectFilteredRows(rows: SheetRow[], report: ImportReport): void {
  const filteredRow = rows.find(({ hiddenBy }) => hiddenBy === "filter");
  if (!filteredRow) return;
  report.addError(filteredRow, {
    code: "filtered_rows",
    message: "row is hidden in a sheet with an active filter; clear the filter",
  });
}
