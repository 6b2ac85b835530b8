import { parseColumnNumber } from "./xlsx-limits";
import type { SheetPart } from "./xlsx-parts";

/** The first column of a merged range. Row numbers are one-based and inclusive. */
export type MergedRange = { columnIndex: number; firstRow: number; lastRow: number };

const RANGE_PATTERN = /mergeCell ref="([A-Z]{1,3})(\d{1,7}):[A-Z]{1,3}(\d{1,7})"/g;

export function* generateMergedRanges({ xml }: SheetPart): Generator<MergedRange> {
  const text = xml.toString("latin1");
  for (const [, letters = "", firstRow, lastRow] of text.matchAll(RANGE_PATTERN)) {
    const columnIndex = parseColumnNumber(letters) - 1;
    yield { columnIndex, firstRow: Number(firstRow), lastRow: Number(lastRow) };
  }
}
