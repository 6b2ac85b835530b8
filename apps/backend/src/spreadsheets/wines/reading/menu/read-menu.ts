import type { SheetRow } from "../../../extraction/sheet";
import type { Entry, Question } from "../entry";
import { OTHER_DRINK_PATTERN } from "../menu-words";
import { calculateMedian, MIN_BOTTLE_PRICE_RATIO, pairSizesWithPrices } from "../prices/offers";
import type { Size } from "../prices/volume";
import { getRowStatus } from "../row-status";
import { parseHeading, type Section, type SectionTracker } from "../sections";
import {
  analyseText,
  calculateNameScore,
  hasTerm,
  hasVariety,
  isNote,
  isProducerText,
  isProse,
} from "../text-analysis";
import { parseItemText } from "./item-text";
import { listMenuItems, type MenuItem } from "./menu-items";
import { hasPrice, type MenuLine } from "./menu-line";
import { listMenuLines } from "./menu-lines";

/** `isPriceShared` marks a name that is listed under the price of a heading. */
type SectionItem = MenuItem & { section: Section; isPriceShared?: boolean };

const MIN_CERTAIN_NAME_SCORE = -2;

/** True for `Rozlévaná vína 0,2 l 55 Kč`, whose price is that of the names under it. */
function isPricedHeading({ nameLine }: MenuItem): boolean {
  const text = nameLine?.text ?? "";
  return (
    text === "" ||
    (parseHeading(text)?.subject === "wine" && !hasVariety(text)) ||
    isProducerText(text)
  );
}

function isWineName({ text }: MenuLine): boolean {
  return hasVariety(text) && calculateNameScore(text) >= 0;
}

/** Makes an item of each name in `lines`, with the lines that follow it. */
function listUnpricedItems(lines: MenuLine[], pricedHeading: MenuItem | undefined): MenuItem[] {
  const items: MenuItem[] = [];
  for (const line of lines) {
    if (!isWineName(line)) items.at(-1)?.detailLines.push(line);
    else
      items.push({
        priceLines: [],
        headerSizes: undefined,
        ...pricedHeading,
        labelLines: [],
        nameLine: line,
        detailLines: [],
      });
  }
  return items;
}

function splitSections(lines: MenuLine[]): MenuLine[][] {
  const sections: MenuLine[][] = [[]];
  for (const line of lines) {
    if (line.heading) sections.push([line]);
    else sections.at(-1)?.push(line);
  }
  return sections;
}

function assignSections(lines: MenuLine[], sections: SectionTracker): SectionItem[] {
  const assignedItems: SectionItem[] = [];
  const hasPrices = lines.some(hasPrice);
  let sizes: Size[] = [];
  /** The median price of the first section to which `sizes` applied. */
  let usualPrice: number | undefined;
  let pricedHeading: MenuItem | undefined;

  function recordHeading({ text, heading, sizes: ownSizes }: MenuLine): void {
    const { subject, container } = heading ?? {};
    const isOtherList = (subject === "other") !== (sections.section.subject === "other");
    if (isOtherList || container || ownSizes.length > 0) {
      sizes = ownSizes.length === 0 && container ? [{ container }] : ownSizes;
      usualPrice = undefined;
    }
    sections.recordLabel(text, heading);
  }

  /** Takes lines that have no price. In a menu with prices, a single name is a subheading. */
  function recordLabels(labelLines: MenuLine[]): void {
    const items = listUnpricedItems(labelLines, pricedHeading);
    if (items.length < (pricedHeading || !hasPrices ? 1 : 2)) {
      for (const line of labelLines) {
        if (isProse(line.text) || isNote(line.text) || line.sizes.length === 0)
          sections.recordLabel(line.text);
        else recordHeading(line);
      }
      return;
    }
    for (const item of items) {
      assignedItems.push({
        ...item,
        section: sections.recordItem(),
        isPriceShared: Boolean(pricedHeading),
      });
    }
  }

  for (const sectionLines of splitSections(lines)) {
    const headingLine = sectionLines[0]?.heading && sectionLines.shift();
    if (headingLine) recordHeading(headingLine);
    const { items, remainingLines, headerSizes } = listMenuItems(sectionLines);
    const prices = items.flatMap(
      ({ priceLines }) => priceLines.flatMap((line) => line.prices)[0]?.priceMinor ?? [],
    );
    const medianPrice = calculateMedian(prices);
    // The bottles can follow the glasses under headings that do not say so.
    const minBottlePrice = MIN_BOTTLE_PRICE_RATIO * (usualPrice ?? Infinity);
    if (sizes.length === 1 && prices.length > 1 && (medianPrice ?? 0) >= minBottlePrice) sizes = [];
    usualPrice = headerSizes ? medianPrice : (usualPrice ?? medianPrice);

    let labelLines = items[0]?.labelLines ?? remainingLines;
    for (const [index, menuItem] of items.entries()) {
      recordLabels(labelLines);
      const item = { ...menuItem, headerSizes: menuItem.headerSizes ?? sizes };
      labelLines = items[index + 1]?.labelLines ?? remainingLines;
      const followingLines = [...item.detailLines.filter((line) => !hasPrice(line)), ...labelLines];
      if (isPricedHeading(item) && followingLines.filter(isWineName).length !== 1) {
        pricedHeading = item;
        if (followingLines.some(isWineName)) labelLines = followingLines;
      } else if (
        !OTHER_DRINK_PATTERN.test(analyseText(item.nameLine?.text ?? "").phrase) &&
        sections.section.subject !== "other"
      ) {
        pricedHeading = undefined;
      }
      assignedItems.push({ ...item, section: sections.recordItem() });
    }
    recordLabels(labelLines);
    sizes = headerSizes ?? sizes;
  }

  const sharedPrices = new Set(
    assignedItems.filter((item) => item.isPriceShared).map((item) => item.priceLines),
  );
  return assignedItems.filter((item) => item.isPriceShared || !sharedPrices.has(item.priceLines));
}

function listDetailTexts({ detailLines }: MenuItem): string[] {
  return detailLines.map(({ text }) => text).filter(Boolean);
}

/** True if some first line repeats above different grapes, so that it names the producer. */
function hasIncompleteNames(items: MenuItem[]): boolean {
  const grapesByName = new Map<string, unknown>();
  return items.some((item) => {
    const name = item.nameLine?.text ?? "";
    const { firstTerm } = analyseText(listDetailTexts(item)[0] ?? "");
    if (firstTerm?.kind !== "grape" || hasVariety(name)) return false;
    const previousGrape = grapesByName.get(name) ?? firstTerm;
    grapesByName.set(name, firstTerm);
    return previousGrape !== firstTerm;
  });
}

/** Reads rows that have no column titles. */
export function readMenu(rows: SheetRow[], sections: SectionTracker): Entry[] {
  const lines = listMenuLines(rows);
  const items = assignSections(lines, sections);
  const hasPrices = lines.some(hasPrice);
  const areNamesIncomplete = hasIncompleteNames(items);

  return items.flatMap((item) => {
    const { nameLine, detailLines, priceLines, headerSizes = [], section, isPriceShared } = item;
    if (!nameLine) return [];
    const itemLines = [...new Set([nameLine, ...detailLines, ...priceLines])];
    const texts = listDetailTexts(item);
    const sizeLines = priceLines.some(({ sizes }) => sizes.length > 0)
      ? [...new Set([nameLine, ...priceLines])]
      : itemLines;
    const offers = pairSizesWithPrices({
      prices: priceLines.flatMap(({ prices }) => prices),
      sizes: sizeLines.flatMap(({ sizes }) => sizes),
      headerSizes,
    });
    const isNameIncomplete =
      areNamesIncomplete && !hasTerm(nameLine.text, "grape") && !isProse(texts[0] ?? "");
    const details = parseItemText(nameLine.text, texts, isNameIncomplete);

    const status = getRowStatus(
      nameLine.row,
      nameLine.row.cells.findIndex((cell) => /\p{L}{3}/u.test(cell)),
    );
    const questions: Question[] = status.questions;
    if (calculateNameScore(details.name ?? "") < MIN_CERTAIN_NAME_SCORE)
      questions.push({ field: "name", code: "uncertain_name" });
    if (isPriceShared || nameLine.isPriceDetached)
      questions.push({ field: "priceMinor", code: "detached_price" });
    let { exclusionReason } = status;
    if (itemLines.some(({ isSoldOut }) => isSoldOut)) exclusionReason ??= "unavailable";
    if (hasPrices && offers.length === 0) exclusionReason ??= "no_price";
    return {
      sheet: nameLine.row.sheet,
      row: nameLine.row.row,
      sourceText: [...new Set(itemLines.map(({ sourceText }) => sourceText))].join("\n"),
      details,
      hints: [nameLine.text, ...texts],
      offers: hasPrices ? offers : undefined,
      section,
      isTableRow: false,
      exclusionReason,
      questions,
    };
  });
}
