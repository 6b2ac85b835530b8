import type { SheetRow } from "../../extraction/sheet";
import type { Entry } from "./entry";

/** Returns what the formatting of `row` says about the wine in the cell at `nameIndex`. */
export function getRowStatus(
  row: SheetRow,
  nameIndex: number,
): Pick<Entry, "exclusionReason" | "questions"> {
  if (row.struckColumnIndexes?.has(nameIndex))
    return { exclusionReason: "unavailable", questions: [] };
  // A filter can select what to import or be a temporary view.
  if (row.hiddenBy === "filter")
    return { questions: [{ field: "isIncluded", code: "filtered_rows" }] };
  return { exclusionReason: row.hiddenBy && "hidden", questions: [] };
}
