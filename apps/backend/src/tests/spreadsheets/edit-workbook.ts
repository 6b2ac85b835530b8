import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

/** Replaces `search` in the archive entry at `path`. An absent entry is empty. */
export type WorkbookEdit = { path: string; search: string; replacement: string };

const FIRST_SHEET_PATH = "xl/worksheets/sheet0.xml";

export function editWorkbook(workbook: Uint8Array, edits: WorkbookEdit[]) {
  const entries = unzipSync(workbook);
  for (const { path, search, replacement } of edits) {
    entries[path] = strToU8(
      strFromU8(entries[path] ?? new Uint8Array()).replace(search, replacement),
    );
  }
  return Buffer.from(zipSync(entries));
}

export function hideRow(rowNumber: number, value = "1"): WorkbookEdit {
  const search = `<row r="${rowNumber}"`;
  return { path: FIRST_SHEET_PATH, search, replacement: `${search} hidden="${value}"` };
}

export function hideColumns(min: number, max = min): WorkbookEdit {
  const replacement = `<cols><col min="${min}" max="${max}" hidden="1"/></cols><sheetData>`;
  return { path: FIRST_SHEET_PATH, search: "<sheetData>", replacement };
}

export function hideSheet(name: string): WorkbookEdit {
  const search = `name="${name}"`;
  return { path: "xl/workbook.xml", search, replacement: `${search} state="hidden"` };
}

export function appendSheetXml(xml: string): WorkbookEdit {
  return { path: FIRST_SHEET_PATH, search: "</sheetData>", replacement: `</sheetData>${xml}` };
}

export const ACTIVE_FILTER_XML =
  '<autoFilter ref="A1:C9"><filterColumn colId="1"><filters><filter val="x"/></filters></filterColumn></autoFilter>';
