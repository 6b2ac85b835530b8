import { getDocumentProxy } from "unpdf";
import {
  isStruck,
  listHorizontalLines,
  type HorizontalLine,
  type TextItem,
} from "./pdf-strikethrough";
import type { SheetRow } from "./sheet";
import { assertWithinLimit } from "./sheet-limits";

const MAX_PAGE_COUNT = 200;
/** In font sizes. */
const [WORD_GAP, CELL_GAP, LINE_TOLERANCE, PARAGRAPH_GAP] = [0.12, 1, 0.45, 1.9];
const COLUMN_TOLERANCE_POINTS = 3;
const MIN_COLUMN_PRICE_COUNT = 2;
const MAX_ITEM_PRICE_LINE_COUNT = 4;

const PRICE_END_PATTERN = /(?:\d|\d[.,][-–]|\d ?(?:kč|zł|\p{Sc}|czk|pln|eur))$/iu;
const YEAR_END_PATTERN = /\b(?:19|20)\d\d$/;

/** A shadow or an outline draws the same text twice. */
function omitDuplicateItems(line: TextItem[]): TextItem[] {
  return line.filter(({ text, x }, index) => {
    const previous = line[index - 1];
    return text !== previous?.text || x - previous.x >= previous.width / 2;
  });
}

function groupLines(items: TextItem[]): TextItem[][] {
  const lines: TextItem[][] = [];
  for (const item of [...items].sort((upper, lower) => upper.y - lower.y)) {
    const first = lines.at(-1)?.[0];
    if (first && item.y - first.y < LINE_TOLERANCE * Math.max(item.height, first.height))
      lines.at(-1)?.push(item);
    else lines.push([item]);
  }
  return lines.map((line) => omitDuplicateItems(line.sort((left, right) => left.x - right.x)));
}

function isPrice({ text }: TextItem): boolean {
  return PRICE_END_PATTERN.test(text) && !YEAR_END_PATTERN.test(text);
}

function isName({ text }: TextItem): boolean {
  return /\p{Lu}.*\p{L}{4}/u.test(text.slice(0, 80));
}

/** True if more lines of prices follow one another than one item has sizes. */
function hasUnnamedPrices(items: TextItem[]): boolean {
  let lineCount = 0;
  return groupLines(items).some((line) => {
    const hasWord = line.some(({ text }) => /\p{L}{3}/u.test(text));
    lineCount = hasWord ? 0 : lineCount + Number(line.some(isPrice));
    return lineCount > MAX_ITEM_PRICE_LINE_COUNT;
  });
}

function hasNamesAndPrices(items: TextItem[]): boolean {
  const priceCount = items.filter(isPrice).length;
  const nameCount = items.filter(isName).length;
  return (
    priceCount >= MIN_COLUMN_PRICE_COUNT &&
    nameCount >= Math.max(MIN_COLUMN_PRICE_COUNT, priceCount / 4)
  );
}

/** Splits a page at the first vertical gap that is followed by words and has a whole list on each side. */
function splitColumns(items: TextItem[]): TextItem[][] {
  const wordStarts = items
    .filter(({ text }) => /^(?:\d{4} )?\p{Lu}\p{L}{2}/u.test(text))
    .map(({ x }) => Math.floor(x) - COLUMN_TOLERANCE_POINTS);
  for (const gapX of [...new Set(wordStarts)].sort((left, right) => left - right)) {
    const leftItems = items.filter(({ x }) => x < gapX);
    // A title can span the columns.
    if (
      leftItems.filter(({ x, width }) => x + width > gapX).length > Math.max(1, items.length / 25)
    )
      continue;
    const rightItems = items.filter(({ x }) => x >= gapX);
    if (
      hasNamesAndPrices(leftItems) &&
      hasNamesAndPrices(rightItems) &&
      !hasUnnamedPrices(rightItems)
    )
      return [leftItems, ...splitColumns(rightItems)];
  }
  return [items];
}

/** A wide gap starts a cell, and a gap between paragraphs skips a row number. */
function appendRows(
  rows: SheetRow[],
  lines: TextItem[][],
  horizontalLines: HorizontalLine[],
): void {
  lines.forEach((line, lineIndex) => {
    const cells: string[] = [];
    const struckColumnIndexes = new Set<number>();
    line.forEach((item, index) => {
      const previous = line[index - 1];
      const gap = previous ? (item.x - previous.x - previous.width) / item.height : Infinity;
      if (gap > CELL_GAP && isStruck(item, line, horizontalLines))
        struckColumnIndexes.add(cells.length);
      if (gap > CELL_GAP) cells.push(item.text);
      else cells[cells.length - 1] += gap > WORD_GAP ? ` ${item.text}` : item.text;
    });
    const [first, above] = [line[0], lines[lineIndex - 1]?.[0]];
    const isSameParagraph = first && above && first.y - above.y < PARAGRAPH_GAP * first.height;
    const row = (rows.at(-1)?.row ?? 0) + (isSameParagraph ? 1 : 2);
    rows.push({ sheet: null, row, cells, struckColumnIndexes });
  });
}

/** Orders the text by its position, because a PDF can store a price apart from its name. */
export async function readPdfRows(bytes: Uint8Array): Promise<SheetRow[]> {
  const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0, maxImageSize: 0 });
  try {
    assertWithinLimit(document.numPages, MAX_PAGE_COUNT, "pages");
    const rows: SheetRow[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      const page = await document.getPage(pageNumber);
      const viewport = page.getViewport({ scale: 1 });
      const items = (await page.getTextContent()).items.flatMap((item) => {
        if (!("str" in item) || item.str.trim() === "") return [];
        const [x, y] = viewport.convertToViewportPoint(
          Number(item.transform[4]),
          Number(item.transform[5]),
        ) as [number, number];
        return { text: item.str, x, y, width: item.width, height: item.height || 1 };
      });
      const horizontalLines = await listHorizontalLines(page);
      for (const column of splitColumns(items))
        appendRows(rows, groupLines(column), horizontalLines);
      page.cleanup();
    }
    return rows;
  } finally {
    await document.loadingTask.destroy();
  }
}
