import { getSingleValue, type SheetRow } from "../extraction/sheet";
import { getCell } from "../import-report";
import type { WineLayout } from "./layout";
import { findProducerName, hasTasteWord, isKnownHeading, isNote } from "./section-labels";

/** One or two words and an optional year; longer text can equally be a description. */
const SHORT_NAME_PATTERN = /^\p{Lu}[\p{L}'’-]+(?: [\p{L}'’-]+)?(?: \d{4})?$/u;

export function hasMergedPrice({ mergedCells }: SheetRow, { pours }: WineLayout): boolean {
  return pours.some(({ price }) => mergedCells?.has(price.index));
}

/** Returns the rows that each merged price spans. */
function listPriceGroups(rows: SheetRow[], layout: WineLayout): SheetRow[][] {
  const groups: SheetRow[][] = [];
  for (const row of rows) {
    if (hasMergedPrice(row, layout)) groups.at(-1)?.push(row);
    else groups.push([row]);
  }
  return groups.filter((group) => group.length > 1);
}

/** Under a merged name, only another vintage or colour makes another wine. */
function hasOwnDetails(row: SheetRow, layout: WineLayout): boolean {
  if (!getCell(row, layout.name)) {
    return [layout.vintage, layout.colour].some((column) => getCell(row, column));
  }
  return getSingleValue(layout.knownColumns.map((column) => getCell(row, column))) === undefined;
}

function isLikelyName(text: string): boolean {
  const isOtherText = [hasTasteWord, isKnownHeading, isNote, findProducerName].some((test) =>
    test(text),
  );
  return !isOtherText && SHORT_NAME_PATTERN.test(text.normalize());
}

/**
 * Returns the wines whose price is in a merged cell of an earlier row. A price can also span a wine
 * and its producer or description, which is likely when all merged prices span equally many rows.
 */
export function findWinesWithMergedPrice(rows: SheetRow[], layout: WineLayout): Set<SheetRow> {
  const groups = listPriceGroups(rows, layout);
  const isMenuLayout = groups.length > 1 && new Set(groups.map(({ length }) => length)).size === 1;
  const detailColumns = [layout.producer, layout.vintage, layout.colour];

  return new Set(
    groups.flatMap((group) => {
      const hasOnlyNames = !group.some((row) =>
        detailColumns.some((column) => getCell(row, column)),
      );
      return group
        .slice(1)
        .filter(
          (row) =>
            hasOwnDetails(row, layout) ||
            (hasOnlyNames && !isMenuLayout && isLikelyName(getCell(row, layout.name))),
        );
    }),
  );
}
