import { posix } from "node:path";
import { parseColumnNumber } from "./xlsx-limits";

/** The first column of a merged range. Row numbers are one-based and inclusive. */
export type MergedRange = { columnIndex: number; firstRow: number; lastRow: number };

const RANGE_PATTERN = /mergeCell ref="([A-Z]{1,3})(\d{1,7}):[A-Z]{1,3}(\d{1,7})"/g;
const SHEET_TAG_PATTERN = /<(?:\w+:)?sheet\s[^<>]*/g;
const RELATIONSHIP_TAG_PATTERN = /<Relationship\s[^<>]*/g;

function getAttribute(tag: string, name: string): string {
  return new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1] ?? "";
}

/** Returns the archive path of each sheet, in the order of the workbook's tabs. */
function listSheetPaths(entries: Map<string, Buffer>): string[] {
  const listTags = (path: string, pattern: RegExp): string[] =>
    entries.get(path)?.toString().match(pattern) ?? [];
  const targetsById = new Map(
    listTags("xl/_rels/workbook.xml.rels", RELATIONSHIP_TAG_PATTERN).map((tag) => [
      getAttribute(tag, "Id"),
      getAttribute(tag, "Target"),
    ]),
  );
  return listTags("xl/workbook.xml", SHEET_TAG_PATTERN)
    .map((tag) => targetsById.get(getAttribute(tag, "id")) ?? "")
    .map((target) => posix.resolve("/xl", target).slice(1));
}

function* generateMergedRanges(sheetXml: Buffer | undefined): Generator<MergedRange> {
  const text = sheetXml?.toString("latin1") ?? "";
  for (const [, letters = "", firstRow, lastRow] of text.matchAll(RANGE_PATTERN)) {
    const columnIndex = parseColumnNumber(letters) - 1;
    yield { columnIndex, firstRow: Number(firstRow), lastRow: Number(lastRow) };
  }
}

/** Returns the merged ranges of each sheet, which read-excel-file does not report. */
export function listMergedRanges(entries: Map<string, Buffer>): Iterable<MergedRange>[] {
  return listSheetPaths(entries).map((path) => generateMergedRanges(entries.get(path)));
}
