import { calculateNameScore, isNote, isProse } from "../text-analysis";
import { hasPrice, isPriceOnly, type MenuLine } from "./menu-line";

/** The number of lines after a name in which its price is looked for. */
const PRICE_SEARCH_LINE_COUNT = 4;
const MIN_DETACHED_PRICE_COUNT = 3;

/** Drops an item's number, the `2,16` of `Silvaner 2,16 ⏎ 5,30 €`, and the number with which a note ends. */
export function dropFalsePrices(lines: MenuLine[]): void {
  const isBare = ({ prices, sizes }: MenuLine): boolean =>
    prices.length === 1 && sizes.length === 0 && Boolean(prices[0]?.isBare);
  const hasMarkedPrices =
    lines.filter(({ prices }) => prices.some((price) => !price.isBare)).length >
    2 * lines.filter(isBare).length;
  // In reverse order, because one item can have several such numbers before its price.
  for (const [index, line] of [...lines.entries()].reverse()) {
    const [price, otherPrice] = line.prices;
    if (!price || otherPrice || price.currency || line.sizes.length > 0) continue;
    if (!price.isBare && line.text === "") continue;
    const next = lines.slice(index + 1, index + 1 + PRICE_SEARCH_LINE_COUNT).find(hasPrice);
    const hasLaterPrice = isPriceOnly(next) && next?.prices.some(({ currency }) => currency);
    if (
      hasLaterPrice ||
      (price.isBare && hasMarkedPrices && (isNote(line.text) || isProse(line.text)))
    )
      line.prices = [];
  }
}

/** Text that is copied from a page with right-floated prices has each price before its name. */
export function movePricesAfterNames(lines: MenuLine[]): void {
  const isHeading = (index: number): boolean => Boolean(lines[index]?.heading ?? !lines[index]);
  const priceIndexes = lines.flatMap((line, index) => (isPriceOnly(line) ? index : []));
  const leadingCount = priceIndexes.filter(
    (index) => isHeading(index - 1) && !isHeading(index + 1),
  ).length;
  const sectionCount = lines.filter((_, index) => isHeading(index - 1) && !isHeading(index)).length;
  const hasLeadingWinePrice = priceIndexes.some(
    (index) => index === 0 || lines[index - 1]?.heading?.subject === "wine",
  );
  if (
    !hasLeadingWinePrice ||
    leadingCount <= sectionCount / 2 ||
    priceIndexes.length < 2 * leadingCount
  )
    return;
  for (const index of priceIndexes.reverse()) {
    const [price, name] = [lines[index], lines[index + 1]];
    if (price && name && !hasPrice(name)) lines.splice(index, 2, name, price);
  }
}

/** Returns the `count` unpriced names next to `startIndex`, if a heading or a price bounds them. */
function findAdjacentNames(
  lines: MenuLine[],
  startIndex: number,
  step: 1 | -1,
  count: number,
): MenuLine[] | undefined {
  const names: MenuLine[] = [];
  for (
    let index = startIndex, line = lines[index];
    line && !hasPrice(line);
    index += step, line = lines[index]
  ) {
    if (line.heading && names.length >= count) break;
    if (!line.heading && calculateNameScore(line.text) > -2) names.push(line);
  }
  if (step < 0) names.reverse();
  return names.length === count ? names : undefined;
}

/** Text that is copied from a PDF can have a column of names, then the column of their prices. */
export function attachDetachedPrices(lines: MenuLine[]): void {
  const isLonePrice = (line: MenuLine | undefined): boolean =>
    isPriceOnly(line) && line?.sizes.length === 0;
  for (let start = 0, end = 0; start < lines.length; start = end = Math.max(end, start + 1)) {
    while (isLonePrice(lines[end]) && (end === start || !lines[end]?.isAfterBlankLine)) end += 1;
    const column = lines.slice(start, end);
    const amounts = column.flatMap(({ prices }) => prices[0]?.priceMinor ?? []);
    // The prices of one wine's sizes are few and sorted.
    const isSorted = [1, -1].some((sign) =>
      amounts.slice(1).every((amount, index) => sign * (amount - (amounts[index] ?? 0)) > 0),
    );
    if (
      column.length < MIN_DETACHED_PRICE_COUNT ||
      (isSorted && column.length <= 2 * MIN_DETACHED_PRICE_COUNT)
    )
      continue;
    const names =
      findAdjacentNames(lines, start - 1, -1, column.length) ??
      findAdjacentNames(lines, end, 1, column.length);
    for (const [index, name] of names?.entries() ?? []) {
      const { sourceText, prices = [] } = column[index] ?? {};
      Object.assign(name, {
        prices: prices.splice(0),
        sourceText: `${name.sourceText}\t${sourceText}`,
        isPriceDetached: true,
      });
    }
  }
}
