import { getCell, type SheetRow } from "../../../extraction/sheet";
import { expandExponent } from "../../../normalization/exponent";
import { isEmptyMarker } from "../../../normalization/text";
import type { Question } from "../entry";
import { CONTAINER_BY_WORD, SOLD_OUT_PATTERN } from "../menu-words";
import { pairSizesWithPrices, type Offer } from "../prices/offers";
import { parsePriceMinor, parsePriceText, type PriceText } from "../prices/price-text";
import { convertToMl, type Size } from "../prices/volume";
import { analyseText } from "../text-analysis";
import { findCurrency } from "./column-titles";
import { listColumns, type TableColumn, type TableHeader } from "./table-header";

const PRICE_DECIMAL_COUNT = 2;
/** Captures the amount of a cell that has nothing else but a currency. */
const SINGLE_AMOUNT_PATTERN =
  /^(?:\p{Sc} ?)?(\d[\d\s.,'–-]*?) ?(?:\p{Sc}|kč|czk|zł|pln|eur)?\.?$/iu;

/** Till and database exports write `95.0000`, `4.3499999999999996` and `1.25000E+03`. */
function normalizeNumber(text: string): string {
  return expandExponent(text, PRICE_DECIMAL_COUNT).replace(
    /\b\d{1,9}[.,]\d{4,}(?![\dE])/i,
    (number) => String(Number(Number(number.replace(",", ".")).toFixed(8))),
  );
}

function parsePriceCell(cell: string): Omit<PriceText, "text"> {
  const text = normalizeNumber(cell.normalize());
  const priceMinor = parsePriceMinor(SINGLE_AMOUNT_PATTERN.exec(text)?.[1] ?? "");
  if (priceMinor !== null)
    return { prices: [{ priceMinor, currency: findCurrency(text) }], sizes: [] };

  const { phrase, words } = analyseText(text);
  const isRemark =
    SOLD_OUT_PATTERN.test(phrase) || words.some((word) => CONTAINER_BY_WORD.get(word) === "bottle");
  if (isEmptyMarker(text) || (isRemark && !/\d/.test(text))) return { prices: [], sizes: [] };
  const result = parsePriceText(text);
  const isValid =
    result.text === "" && result.prices.length > 0 && !/^[-−(]\d|\d ?[-–] ?\d/.test(text);
  return isValid ? result : { prices: [{ priceMinor: null }], sizes: result.sizes };
}

function parseVolumeCell(text: string, column: TableColumn): Size[] {
  const quantity = Number(text.replace(",", "."));
  if (Number.isNaN(quantity))
    return parsePriceText(
      /\d$/.test(text) && column.unit !== "ml"
        ? `${text} ${column.unit ?? ""}`
        : text.replace(/\d{3}$/, "$& ml"),
    ).sizes;
  // Without a unit, `Quantity` can be the number of bottles in stock.
  const volumeMl =
    column.sizes || column.unit || quantity < 1 ? convertToMl(quantity, column.unit) : undefined;
  return volumeMl ? [{ volumeMl, container: column.sizes?.[0]?.container }] : [];
}

/** Returns a function that reads the prices of a row, and adds a question for each that it cannot read. */
export function createOfferReader(
  header: TableHeader,
): (row: SheetRow, nameSizes: Size[], questions: Question[]) => Offer[] {
  const priceColumns = listColumns(header, "price");
  const volumeColumns = listColumns(header, "volume");
  const [currencyColumn] = listColumns(header, "currency");
  const unsizedColumns = priceColumns.filter(({ sizes }) => !sizes?.[0]?.volumeMl);
  const volumeColumnByPrice = new Map(
    unsizedColumns.map((column, position) => {
      // A volume whose own price is not read must not be paired with the next price.
      const precedingColumn = volumeColumns.findLast(({ index }) => index < column.index);
      return [
        column,
        volumeColumns.length > unsizedColumns.length ? precedingColumn : volumeColumns[position],
      ];
    }),
  );

  return (row, nameSizes, questions) =>
    priceColumns.flatMap((column) => {
      const value = row.struckColumnIndexes?.has(column.index) ? "" : getCell(row, column);
      const cell = { column: column.title, value };
      const { prices, sizes } = parsePriceCell(value);
      const volumeColumn = volumeColumnByPrice.get(column);
      const cellSizes = volumeColumn
        ? parseVolumeCell(getCell(row, volumeColumn), volumeColumn)
        : [];
      const headerSizes = column.sizes ?? [];
      const otherSizes = volumeColumnByPrice.has(column)
        ? [cellSizes, nameSizes].find(({ length }) => length > 0)
        : [];
      // Beside `Glass price`, a volume of 0,75 l is that of the bottle that the glass is poured from.
      const rowSizes = otherSizes?.filter(
        ({ volumeMl = 0, container }) =>
          headerSizes.length === 0 || container === "glass" || volumeMl < 375,
      );
      const rowCurrencyText = getCell(row, currencyColumn);
      const rowCurrency = isEmptyMarker(rowCurrencyText)
        ? undefined
        : (findCurrency(rowCurrencyText) ?? "unsupported");

      const offers = pairSizesWithPrices({
        prices,
        sizes: sizes.length > 0 ? sizes : (rowSizes ?? []),
        headerSizes,
      });
      if (offers.some(({ priceMinor }) => priceMinor === null)) {
        const code = /\d[.,]\d{3}\b/.test(value) ? "ambiguous_price" : "invalid_price";
        questions.push({ field: "priceMinor", code, ...cell });
      }
      if (rowCurrency && offers.some(({ currency = rowCurrency }) => currency !== rowCurrency))
        questions.push({ field: "currency", code: "conflicting_currency", ...cell });
      for (const offer of offers) offer.currency ??= rowCurrency ?? column.currency;
      // In a list with a column for each size, 0 means that the size is not sold.
      return offers.filter(({ priceMinor }) => priceMinor !== 0 || volumeColumn);
    });
}
