import { normalizeSearchText } from "@decivino/common";
import { LIMITS, type Currency } from "@decivino/validators";
import type { SheetRow } from "../extraction/sheet";
import { getCell, type ImportReport } from "../import-report";
import { CellError } from "../normalization/cell-error";
import {
  findCurrencyText,
  isBottleOnlyMarker,
  isPriceAbsent,
  parseCurrency,
  parsePriceText,
  type Price,
} from "../normalization/price";
import { convertToMl, isBottleVolume, parseVolume } from "../normalization/volume";
import { classifyCombinedSizes, classifyWineColumnTitle, type ColumnMapping } from "./column-title";
import type { WineColumn } from "./header";
import type { PourColumns, WineLayout } from "./layout";

export type ListedPour = {
  row: SheetRow;
  columns: PourColumns;
  /** `undefined` when the file has no volume for this price. */
  glassMl?: number;
  priceMinor: number;
  /** Every currency that the cell, the row or the column title states. */
  currencies: Currency[];
};

function hasPrice(row: SheetRow, column: WineColumn): boolean {
  return !isPriceAbsent(getCell(row, column));
}

function findCombinedSizes(
  row: SheetRow,
  { price, volume }: PourColumns,
): ColumnMapping[] | undefined {
  return price.sizes ?? classifyCombinedSizes(getCell(row, volume), volume?.unit);
}

/** True for the bottle's row in a list with one row per pour. */
function isBottlePrice(row: SheetRow, { price, volume }: PourColumns): boolean {
  if (!volume || volume.isGlass || price.isGlass) return false;
  const text = getCell(row, volume);
  const volumeMl = convertToMl(text, volume.unit);
  if (typeof volumeMl === "number") return isBottleVolume(volumeMl);
  return /\p{L}/u.test(text) && classifyWineColumnTitle(text)?.role === "bottle";
}

/** For a row without a glass price: true when the wine is sold out or sold only by the bottle. */
export function isNotSoldByGlass(row: SheetRow, layout: WineLayout): boolean {
  return (
    layout.bottles.some((column) => hasPrice(row, column)) ||
    layout.pours.some(
      (columns) =>
        isBottlePrice(row, columns) ||
        isBottleOnlyMarker(getCell(row, columns.price)) ||
        (hasPrice(row, columns.price) && findCombinedSizes(row, columns) !== undefined),
    )
  );
}

function requireGlassVolume(volumeMl: number, column?: WineColumn): number {
  if (column?.isGlass ? volumeMl <= LIMITS.glassMl : !isBottleVolume(volumeMl)) return volumeMl;
  throw new CellError("invalid_volume", `${volumeMl} ml is not the volume of a glass`);
}

export function parseGlassVolume(
  row: SheetRow,
  column: WineColumn | undefined,
  report: ImportReport,
): number | undefined {
  return report.parseCell(row, column, (text) => {
    if (column?.role === "quantity" && !column.unit && /^\d+$/.test(text)) {
      throw new CellError("ambiguous_volume", "a quantity without a unit can be a stock count");
    }
    // A size with words, such as `kieliszek 150 ml`, reads like the title of a price column.
    const labelledMl = /^\p{L}/u.test(text) ? classifyWineColumnTitle(text)?.volumeMl : undefined;
    return requireGlassVolume(labelledMl ?? parseVolume(text, column?.unit), column);
  });
}

/** Returns the glass prices of a cell such as `55 / 110 / 390`. */
function parseCombinedPrices(text: string, sizes: ColumnMapping[]): Price[] {
  const parts = text.split("/");
  if (parts.length !== sizes.length) {
    throw new CellError(
      "price_count_mismatch",
      `cell must have ${sizes.length} prices separated by "/", received ${parts.length}`,
    );
  }
  return sizes.flatMap(({ role, volumeMl }, index) => {
    const part = parts[index]?.trim() ?? "";
    if (role === "bottle" || isPriceAbsent(part)) return [];
    // One currency can follow all the prices: `5 / 24 €`.
    const currencyText = findCurrencyText(normalizeSearchText(`${part} ${text}`));
    const currency = currencyText ? parseCurrency(currencyText) : undefined;
    return { priceMinor: parsePriceText(part).priceMinor, currency, volumeMl };
  });
}

/** Returns the priced glasses of `row`, from left to right. */
export function parseRowPours(
  row: SheetRow,
  layout: WineLayout,
  report: ImportReport,
): ListedPour[] {
  const rowCurrency = report.parseCell(row, layout.currency, parseCurrency);

  function parseColumnPours(columns: PourColumns): ListedPour[] {
    const sizes = findCombinedSizes(row, columns);
    const columnMl =
      (sizes?.[0] ?? columns.price).volumeMl ?? parseGlassVolume(row, columns.volume, report);
    const pours = report.parseCell(row, columns.price, (text) => {
      const prices = sizes ? parseCombinedPrices(text, sizes) : [parsePriceText(text)];
      return prices.map(({ priceMinor, currency, volumeMl }) => ({
        row,
        columns,
        glassMl: volumeMl ? requireGlassVolume(volumeMl) : columnMl,
        priceMinor,
        currencies: [currency, rowCurrency, columns.currency].filter(
          (value) => value !== undefined,
        ),
      }));
    });
    return pours ?? [];
  }

  // With a column for each size, a till writes 0 for the sizes that a wine is not sold in.
  const hasColumnPerSize =
    layout.bottles.length > 0 || layout.pours.some(({ price }) => price.volumeMl);
  return layout.pours
    .filter((columns) => hasPrice(row, columns.price) && !isBottlePrice(row, columns))
    .flatMap(parseColumnPours)
    .filter(({ priceMinor }) => priceMinor > 0 || !hasColumnPerSize);
}
