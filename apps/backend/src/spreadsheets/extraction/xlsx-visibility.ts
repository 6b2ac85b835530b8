import type { SheetRow } from "./sheet";
import { getAttribute, type SheetPart } from "./xlsx-parts";

const ROW_TAG_PATTERN = /<(?:\w+:)?row\b[^<>]*/g;
const COLUMN_TAG_PATTERN = /<(?:\w+:)?col\s[^<>]*/g;
const HIDDEN_ATTRIBUTE_PATTERN = /\shidden=["'](?:1|true)/;
/** Matches a filter's criteria; its buttons alone hide nothing. */
const FILTER_PATTERN =
  /[<:](?:filters|customFilters|top10|(?:dynamic|color|icon)Filter)[\s>]|\sfilterMode=["'](?:1|true)/;
const SAVED_VIEWS_TAG_PATTERN = /<\/?(?:\w+:)?customSheetViews>/;

function hasActiveFilter(xml: Buffer): boolean {
  // The filters of saved views are not applied.
  const [prefix = "", , suffix = ""] = xml.toString("latin1").split(SAVED_VIEWS_TAG_PATTERN, 3);
  return FILTER_PATTERN.test(prefix) || FILTER_PATTERN.test(suffix);
}

function listHiddenRows(sheetXml: string, rows: SheetRow[]): SheetRow[] {
  const hiddenRows: SheetRow[] = [];
  let rowNumber = 0;
  for (const [tag] of sheetXml.matchAll(ROW_TAG_PATTERN)) {
    rowNumber = Number(getAttribute(tag, "r")) || rowNumber + 1;
    const row = rows[rowNumber - 1];
    if (row && HIDDEN_ATTRIBUTE_PATTERN.test(tag)) hiddenRows.push(row);
  }
  return hiddenRows;
}

function findHiddenColumnIndexes(sheetXml: string, columnCount: number): Set<number> {
  const flags = new Uint8Array(columnCount);
  for (const [tag] of sheetXml.matchAll(COLUMN_TAG_PATTERN)) {
    if (!HIDDEN_ATTRIBUTE_PATTERN.test(tag)) continue;
    flags.fill(1, Number(getAttribute(tag, "min")) - 1, Number(getAttribute(tag, "max")));
  }
  return new Set([...flags.keys()].filter((index) => flags[index]));
}

/** `rows` are all the rows of the sheet, including the empty ones. */
export function markHiddenCells(
  rows: SheetRow[],
  { xml, isHidden, relatedParts }: SheetPart,
): void {
  if (isHidden) {
    for (const row of rows) row.hiddenBy = "sheet";
    return;
  }
  const sheetXml = xml.toString("latin1");
  if (!HIDDEN_ATTRIBUTE_PATTERN.test(sheetXml)) return;

  // XLSX does not record which of the hidden rows a filter excludes.
  const hiddenBy = [xml, ...relatedParts].some(hasActiveFilter) ? "filter" : "row";
  for (const row of listHiddenRows(sheetXml, rows)) row.hiddenBy = hiddenBy;

  const hiddenColumnIndexes = findHiddenColumnIndexes(sheetXml, rows[0]?.cells.length ?? 0);
  for (const row of rows) row.hiddenColumnIndexes = hiddenColumnIndexes;
}
