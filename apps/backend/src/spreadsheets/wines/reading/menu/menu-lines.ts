import { groupItems } from "../../../../group-items";
import type { SheetRow } from "../../../extraction/sheet";
import { SOLD_OUT_PATTERN } from "../menu-words";
import { parsePriceTexts } from "../prices/price-text";
import { analyseText } from "../text-analysis";
import { dropFalseHeadings, dropNavigation, markHeadings } from "./line-headings";
import { attachDetachedPrices, dropFalsePrices, movePricesAfterNames } from "./line-prices";
import { hasPrice, type MenuLine } from "./menu-line";

const TRAILING_NUMBERS_PATTERN = /[ *]{1,4}\d\d?(?:,\d\d?)*$/;
const MIN_FOOTNOTE_NAME_COUNT = 3;

/** Places the nth lines of the row's cells side by side, as they are displayed. */
function splitRow({ cells }: SheetRow): string[] {
  const lines: string[][] = [];
  for (const cell of cells.filter(Boolean)) {
    cell.split(/\s*\n/).forEach((text, index) => (lines[index] ??= []).push(text));
  }
  return lines.map((texts) => texts.join("\t"));
}

function parseRow(row: SheetRow, previousRow: SheetRow | undefined): MenuLine[] {
  return splitRow(row).flatMap((sourceText, index) =>
    parsePriceTexts(sourceText.normalize()).map(({ text, sizes, prices }) => ({
      text,
      sizes,
      prices,
      row,
      sourceText,
      isAfterBlankLine: index === 0 && row.row > (previousRow?.row ?? 0) + 1,
      isSoldOut: SOLD_OUT_PATTERN.test(analyseText(text).phrase),
    })),
  );
}

/** A number that ends several different names refers to an additive, unlike that of `Bin 65`. */
function dropFootnoteNumbers(lines: MenuLine[]): void {
  const groups = groupItems(
    lines,
    ({ text }) => TRAILING_NUMBERS_PATTERN.exec(text)?.[0].match(/\d+/g) ?? [],
  );
  for (const group of groups.values()) {
    if (new Set(group.map(({ text }) => text)).size < MIN_FOOTNOTE_NAME_COUNT) continue;
    for (const line of group) line.text = line.text.replace(TRAILING_NUMBERS_PATTERN, "");
  }
}

export function listMenuLines(rows: SheetRow[]): MenuLine[] {
  const lines = rows.flatMap((row, index) => parseRow(row, rows[index - 1]));
  dropFalsePrices(lines);
  dropFootnoteNumbers(lines);
  for (const line of lines) {
    // An item's number, or a mark such as `V` for vegan.
    if (!/\p{L}.*\p{L}|\d{4}/u.test(line.text)) line.text = "";
  }
  const hasContent = (line: MenuLine): boolean =>
    line.text !== "" || line.sizes.length > 0 || hasPrice(line);
  const contentLines = lines.filter(hasContent);
  markHeadings(contentLines);
  dropNavigation(contentLines);
  attachDetachedPrices(contentLines);
  const menuLines = contentLines.filter(hasContent);
  movePricesAfterNames(menuLines);
  dropFalseHeadings(menuLines);
  return menuLines;
}
