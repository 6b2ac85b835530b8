import { getSingleValue, type SheetRow } from "../extraction/sheet";
import { splitWords } from "../normalization/keywords";
import { hasNumericPrice, type WineLayout } from "./layout";
import { isKnownHeading } from "./section-labels";

// Below these, the lines can equally be headings or wines without a price.
const MIN_WINE_COUNT = 3;
const MIN_WORD_COUNT = 3;

function isFreeText(row: SheetRow | undefined): boolean {
  const text = getSingleValue(row?.cells);
  return text !== undefined && /\p{L}/u.test(text) && !isKnownHeading(text);
}

function isDescription(row: SheetRow | undefined): row is SheetRow {
  return isFreeText(row) && splitWords(getSingleValue(row?.cells) ?? "").length >= MIN_WORD_COUNT;
}

/**
 * Returns the rows of descriptions in a list that is laid out like a menu, with a line of text under
 * every wine. If the first wine also has one above it, the lines can be headings instead.
 */
export function findDescriptionRows(rows: SheetRow[], layout: WineLayout): Set<SheetRow> {
  const wineIndexes = rows.flatMap((row, index) => (hasNumericPrice(row, layout) ? index : []));
  const followingRows = wineIndexes.map((index) => rows[index + 1]);
  const [firstWineIndex = 0] = wineIndexes;
  if (
    layout.description ||
    wineIndexes.length < MIN_WINE_COUNT ||
    isFreeText(rows[firstWineIndex - 1])
  ) {
    return new Set();
  }
  return new Set(followingRows.every(isDescription) ? followingRows : []);
}
