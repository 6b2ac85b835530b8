import { LIMITS, type Currency } from "@decivino/validators";
import type { SheetRow } from "../extraction/sheet";
import { getCell, type ImportReport } from "../import-report";
import { CellError } from "../normalization/cell-error";
import { parseCurrency, parsePrice } from "../normalization/price";
import { isEmptyMarker } from "../normalization/text";
import { convertToMl, isBottleVolume, parseVolume } from "../normalization/volume";
import { classifyWineColumnTitle } from "./column-title";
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
  const text = getCell(row, column);
  return !isEmptyMarker(text) && !/^[x×]$/i.test(text);
}

/** True for the bottle's row in a list with one row per pour. */
function isBottlePrice(row: SheetRow, { price, volume }: PourColumns): boolean {
  if (!volume || volume.isGlass || price.isGlass) return false;
  const text = getCell(row, volume);
  const volumeMl = convertToMl(text, volume.unit);
  if (typeof volumeMl === "number") return isBottleVolume(volumeMl);
  return /\p{L}/u.test(text) && classifyWineColumnTitle(text)?.role === "bottle";
}

export function hasBottlePrice(row: SheetRow, layout: WineLayout): boolean {
  return (
    layout.bottles.some((column) => hasPrice(row, column)) ||
    layout.pours.some((columns) => isBottlePrice(row, columns))
  );
}

function requireGlassVolume(volumeMl: number, column: WineColumn | undefined): number {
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
    return requireGlassVolume(parseVolume(text, column?.unit), column);
  });
}

/** Returns the priced glasses of `row`, from left to right. */
export function parseRowPours(
  row: SheetRow,
  layout: WineLayout,
  report: ImportReport,
): ListedPour[] {
  const rowCurrency = report.parseCell(row, layout.currency, parseCurrency);

  return layout.pours
    .filter((columns) => hasPrice(row, columns.price) && !isBottlePrice(row, columns))
    .flatMap((columns) => {
      const columnMl = columns.price.volumeMl ?? parseGlassVolume(row, columns.volume, report);
      const pour = report.parseCell(row, columns.price, (text): ListedPour => {
        const { priceMinor, currency, volumeMl } = parsePrice(text);
        return {
          row,
          columns,
          glassMl: volumeMl ? requireGlassVolume(volumeMl, undefined) : columnMl,
          priceMinor,
          currencies: [currency, rowCurrency, columns.currency].filter(
            (value) => value !== undefined,
          ),
        };
      });
      return pour ?? [];
    });
}
