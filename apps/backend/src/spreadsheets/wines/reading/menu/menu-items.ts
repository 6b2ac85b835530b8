import { calculateMedian } from "../prices/offers";
import type { Size } from "../prices/volume";
import { calculateNameScore, hasVariety, isNote, isProse } from "../text-analysis";
import { hasPrice, isPriceOnly, type MenuLine } from "./menu-line";

/** The lines of one item's prices, and the lines of text since the previous item's prices. */
type PriceBlock = {
  textLines: MenuLine[];
  priceLines: MenuLine[];
  headerSizes: Size[] | undefined;
};

export type MenuItem = Omit<PriceBlock, "textLines"> & {
  /** The lines before the name that belong to no item. */
  labelLines: MenuLine[];
  nameLine: MenuLine | undefined;
  detailLines: MenuLine[];
};

type SectionItems = {
  items: MenuItem[];
  remainingLines: MenuLine[];
  headerSizes: Size[] | undefined;
};

/** The greatest number of lines from a name to its price. */
const MAX_NAME_DISTANCE = 10;
const SAME_LAYOUT_BONUS = 1.2;
const MAX_LABEL_WORD_COUNT = 6;

function countValues(lines: MenuLine[], property: "sizes" | "prices"): number {
  return lines.reduce((count, line) => count + line[property].length, 0);
}

/** True for another size of the same wine, on a line of its own or after its description. */
function isContinuation(block: PriceBlock, textLines: MenuLine[], line: MenuLine): boolean {
  const texts = [...textLines, line].map(({ text }) => text).filter(Boolean);
  if (texts.length === 0) return !block.priceLines[0]?.isPriceDetached;
  // `0,2 l Víno dle nabídky 40,-` is a whole item.
  if (/^\d/.test(line.sourceText) && /^\p{Lu}/u.test(line.text)) return false;
  const formatSizes = ({ sizes }: MenuLine): string => JSON.stringify(sizes);
  const hasNewSize =
    line.sizes.length > 0 &&
    !block.priceLines.slice(-MAX_NAME_DISTANCE).map(formatSizes).includes(formatSizes(line));
  return hasNewSize && texts.every((text) => calculateNameScore(text) < -1);
}

/** True for `Bottles` after items that state no size, which is not the size of the last one. */
function isContainerHeading({ sizes }: MenuLine, earlierBlock: PriceBlock | undefined): boolean {
  return (
    earlierBlock !== undefined &&
    countValues(earlierBlock.priceLines, "sizes") === 0 &&
    sizes.every(({ volumeMl }) => !volumeMl)
  );
}

function splitPriceBlocks(
  lines: MenuLine[],
): Omit<SectionItems, "items"> & { blocks: PriceBlock[] } {
  const blocks: PriceBlock[] = [];
  let textLines: MenuLine[] = [];
  let headerSizes: Size[] | undefined;
  let headerIndex = -2;

  lines.forEach((line, index) => {
    const block = blocks.at(-1);
    const isSizeOnly = line.text === "" && !hasPrice(line);
    const precedesPrice = isPriceOnly(
      lines.slice(index + 1, index + 4).find((next) => next.text !== "" || hasPrice(next)),
    );
    if (
      hasPrice(line) ||
      (isSizeOnly && precedesPrice) ||
      (line.isSoldOut && hasVariety(line.text) && !precedesPrice)
    ) {
      if (block && isContinuation(block, textLines, line))
        block.priceLines.push(...textLines, line);
      else blocks.push({ textLines, priceLines: [line], headerSizes });
      textLines = [];
    } else if (!isSizeOnly) {
      textLines.push(line);
    } else if (
      block &&
      !headerSizes &&
      textLines.length < 2 &&
      !isContainerHeading(line, blocks.at(-2)) &&
      countValues([...block.priceLines, line], "sizes") <= countValues(block.priceLines, "prices")
    ) {
      block.priceLines.push(line);
    } else {
      // The titles of price columns can each be on a line of their own.
      headerSizes = [
        ...(headerIndex === index - 1 ? (headerSizes ?? []) : []),
        ...line.sizes,
      ].slice(0, MAX_NAME_DISTANCE);
      headerIndex = index;
    }
  });
  return { blocks, remainingLines: textLines, headerSizes };
}

/**
 * Returns, for each block, the index in `textLines` of the item's name; their count means the first
 * price line. This is the Viterbi algorithm: it prefers lines that look like names, and the same
 * position as in the previous item, counted from either end.
 */
function findNameIndexes(blocks: PriceBlock[], remainingLineCount: number): number[] {
  type Path = { index: number; distance: number; score: number; previous?: Path };
  const selectBest = (paths: Path[]): Path | undefined =>
    paths.sort((left, right) => right.score - left.score)[0];

  let paths: Path[] = [];
  for (const { textLines, priceLines } of blocks) {
    const candidates = [...[...textLines, ...priceLines.slice(0, 1)].entries()].slice(
      -MAX_NAME_DISTANCE,
    );
    const nameScores = candidates.map(([, { text }]) => calculateNameScore(text));
    paths = candidates.map(([index, line], position) => {
      const distance = textLines.length - index;
      const nameScore = nameScores[position] ?? 0;
      // A better name between this line and the price counts against it.
      const score =
        2 * nameScore -
        Math.max(...nameScores.slice(position)) +
        (distance === 0 ? 1.5 : 0) +
        (line.isAfterBlankLine ? 0.7 : 0) -
        0.1 * Math.min(index, 3);
      const extendedPaths = paths.map((previous) => {
        const matchCount =
          Number(previous.distance === distance) +
          Number(previous.distance === 0 ? distance === 0 : previous.index === index);
        return {
          index,
          distance,
          previous,
          score: previous.score + score + SAME_LAYOUT_BONUS * matchCount,
        };
      });
      // A section more often starts with a name than with an introduction.
      return (
        selectBest(extendedPaths) ?? {
          index,
          distance,
          score: score + (index === 0 ? SAME_LAYOUT_BONUS : 0),
        }
      );
    });
  }
  for (const path of paths)
    if (path.previous && path.index === remainingLineCount) path.score += SAME_LAYOUT_BONUS;

  const indexes: number[] = [];
  for (let path = selectBest(paths); path; path = path.previous) indexes.push(path.index);
  return indexes.reverse();
}

/** Returns how many of the lines after an item's price describe it; a label or a footer can follow. */
function countDetailLines(lines: MenuLine[], usualCount: number, maxCount: number): number {
  const index = lines.findIndex(({ text }, lineIndex) => {
    const isLabel =
      !isProse(text) &&
      /^\p{Lu}[^,]*$/u.test(text) &&
      text.split(" ").length <= MAX_LABEL_WORD_COUNT;
    return lineIndex >= maxCount || (lineIndex >= usualCount && (isLabel || isNote(text)));
  });
  return index < 0 ? lines.length : index;
}

/** Divides the lines between two headings into items. */
export function listMenuItems(lines: MenuLine[]): SectionItems {
  const { blocks, remainingLines, headerSizes } = splitPriceBlocks(lines);
  const nameIndexes = findNameIndexes(blocks, remainingLines.length);
  const gaps = [
    ...blocks.map(({ textLines }, index) => textLines.slice(0, nameIndexes[index])),
    remainingLines,
  ];
  const gapLengths = gaps.slice(1).map(({ length }) => length);
  const usualCount = Math.min(
    calculateMedian(gapLengths) ?? 0,
    // The last gap can include the page's footer.
    calculateMedian(gapLengths.slice(0, -1)) ?? Infinity,
    blocks.length > 1 ? MAX_NAME_DISTANCE : 1,
  );
  const detailCounts = gaps.map((gap, index) => {
    const isLast = index === blocks.length;
    return index === 0
      ? 0
      : countDetailLines(gap, usualCount, isLast && usualCount === 0 ? 0 : usualCount + 3);
  });

  const items = blocks.map(({ textLines, priceLines, ...block }, index) => {
    const followingLines = gaps[index + 1]?.slice(0, detailCounts[index + 1]) ?? [];
    const [nameLine, ...detailLines] = [
      ...textLines.slice(nameIndexes[index]),
      ...priceLines,
      ...followingLines,
    ];
    return {
      ...block,
      priceLines,
      labelLines: gaps[index]?.slice(detailCounts[index]) ?? [],
      nameLine,
      detailLines,
    };
  });
  return { items, remainingLines: remainingLines.slice(detailCounts.at(-1)), headerSizes };
}
