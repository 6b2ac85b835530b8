import type { SheetRow } from "../../../extraction/sheet";
import type { PriceText } from "../prices/price-text";
import type { Heading } from "../sections";

export type MenuLine = PriceText & {
  row: SheetRow;
  sourceText: string;
  isAfterBlankLine: boolean;
  isSoldOut: boolean;
  heading?: Heading;
  /** The price was matched with this line by its position in a separate column. */
  isPriceDetached?: boolean;
};

export function hasPrice(line: MenuLine | undefined): boolean {
  return line !== undefined && line.prices.length > 0;
}

export function isPriceOnly(line: MenuLine | undefined): boolean {
  return hasPrice(line) && line?.text === "";
}
