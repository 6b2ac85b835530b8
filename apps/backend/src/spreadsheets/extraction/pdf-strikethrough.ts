import { getResolvedPDFJS } from "unpdf";
import type { PDFPageProxy } from "unpdf/pdfjs";

/** Coordinates are in points from the top left corner; `y` is the baseline. */
export type TextItem = { text: string; x: number; y: number; width: number; height: number };

export type HorizontalLine = { left: number; right: number; y: number };

const MAX_LINE_THICKNESS_POINTS = 2;
/** In font sizes above the baseline. */
const [MIN_STRIKE_HEIGHT, MAX_STRIKE_HEIGHT] = [0.15, 0.5];

// Node 20 lacks this method, with which pdf.js shortens the buffer of each font in an operator list.
(ArrayBuffer.prototype as { transferToFixedLength?: unknown }).transferToFixedLength ??= function (
  this: ArrayBuffer,
  byteLength: number,
): ArrayBuffer {
  return this.slice(0, byteLength);
};

/** A PDF has no strikethrough attribute: it draws a line or a thin rectangle over the text. */
export async function listHorizontalLines(page: PDFPageProxy): Promise<HorizontalLine[]> {
  const { OPS, Util } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  const savedMatrices: number[][] = [];
  let matrix = page.getViewport({ scale: 1 }).transform;

  return fnArray.flatMap((operator, index) => {
    const operands = argsArray[index] as (number[] | null)[];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) savedMatrices.push(matrix);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd)
      matrix = savedMatrices.pop() ?? matrix;
    if (operator === OPS.transform) matrix = Util.transform(matrix, operands) as number[];
    if (operator === OPS.paintFormXObjectBegin && operands[0])
      matrix = Util.transform(matrix, operands[0]) as number[];
    if (operator !== OPS.constructPath || !operands[2]) return [];

    const box = [Infinity, Infinity, -Infinity, -Infinity] as const;
    Util.axialAlignedBoundingBox(operands[2], matrix, box);
    const [left, top, right, bottom] = box;
    return bottom - top <= MAX_LINE_THICKNESS_POINTS ? { left, right, y: (top + bottom) / 2 } : [];
  });
}

/** Unlike a rule behind a heading, a strike starts at one of `rowItems`, which include the item. */
export function isStruck(
  { x, y, width, height }: TextItem,
  rowItems: TextItem[],
  lines: HorizontalLine[],
): boolean {
  return lines.some(
    (line) =>
      y - line.y >= MIN_STRIKE_HEIGHT * height &&
      y - line.y <= MAX_STRIKE_HEIGHT * height &&
      line.right >= x + 0.8 * width &&
      rowItems.some((item) => item.x <= x && Math.abs(item.x - line.left) < height),
  );
}
