import type { Currency } from "@decivino/validators";
import type { SheetRow } from "../extraction/sheet";
import { getCell, type ImportReport } from "../import-report";
import { parseCurrency } from "../normalization/price";
import { assertNotFractionDate } from "../normalization/volume";
import type { ColumnRole } from "./column-title";
import { NAME_ROLES, type WineColumn, type WineHeader } from "./header";
import { omitHiddenColumns } from "./hidden-columns";

export type PourColumns = { price: WineColumn; volume?: WineColumn; currency?: Currency };

/** The column from which each field of a wine is read. */
export type WineLayout = {
  headerRow: SheetRow;
  knownColumns: WineColumn[];
  name?: WineColumn;
  producer?: WineColumn;
  vintage?: WineColumn;
  colour?: WineColumn;
  /** Columns such as `Type`, which can hold a colour, `sparkling`, or something else, such as `dry`. */
  categories: WineColumn[];
  sparkling?: WineColumn;
  currency?: WineColumn;
  description?: WineColumn;
  active?: WineColumn;
  id?: WineColumn;
  pours: PourColumns[];
  /** The volume column of a file without prices. */
  unpricedVolume?: WineColumn;
  bottles: WineColumn[];
};

/** In `Glass | Price` the glass is a volume; in `Glass | Bottle` it is a price. */
function resolveGlassColumns(columns: WineColumn[]): WineColumn[] {
  const needsVolume =
    columns.some(({ role, volumeMl }) => role === "price" && !volumeMl) &&
    !columns.some(({ role }) => role === "volume");
  const role = needsVolume ? "volume" : "price";
  return columns.map((column) => (column.role === "glass" ? { ...column, role } : column));
}

/** Pairs the nth price column that names no volume with the nth volume column. */
function pairPourColumns(
  headerRow: SheetRow,
  prices: WineColumn[],
  volumes: WineColumn[],
  report: ImportReport,
): PourColumns[] {
  const unsizedPrices = prices.filter(({ volumeMl }) => !volumeMl);
  if (unsizedPrices.length !== volumes.length) {
    report.requireSingleColumn(headerRow, unsizedPrices);
    report.requireSingleColumn(headerRow, volumes);
  }
  const volumeByPrice = new Map(unsizedPrices.map((price, index) => [price, volumes[index]]));
  return prices.map((price) => {
    const { currencyText } = price;
    return {
      price,
      volume: volumeByPrice.get(price),
      currency: currencyText
        ? report.parseCell(headerRow, price, () => parseCurrency(currencyText))
        : undefined,
    };
  });
}

export function createWineLayout(header: WineHeader, report: ImportReport): WineLayout {
  const columns = omitHiddenColumns(header.row, resolveGlassColumns(header.columns), report);
  const listColumns = (role: ColumnRole): WineColumn[] =>
    columns.filter((column) => column.role === role);
  const getColumn = (role: ColumnRole): WineColumn | undefined =>
    report.requireSingleColumn(header.row, listColumns(role));

  const nameRole = NAME_ROLES.find((role) => listColumns(role).length > 0) ?? "name";
  const volumes = listColumns(listColumns("volume").length > 0 ? "volume" : "quantity");
  const pours = pairPourColumns(header.row, listColumns("price"), volumes, report);
  const unpricedVolume = pours.length === 0 ? listColumns("volume")[0] : undefined;
  if (pours.length === 0) {
    for (const column of columns) report.parseCell(header.row, column, assertNotFractionDate);
  }

  function isImported(column: WineColumn): boolean {
    const { role } = column;
    if (role === "volume" || role === "quantity") {
      return column === unpricedVolume || pours.some(({ volume }) => volume === column);
    }
    return role === nameRole || (role !== undefined && !NAME_ROLES.includes(role));
  }
  for (const column of columns) if (!isImported(column)) report.addIgnoredColumn(column);

  return {
    headerRow: header.row,
    knownColumns: columns.filter(isImported),
    name: getColumn(nameRole),
    producer: getColumn("producer"),
    vintage: getColumn("vintage"),
    colour: getColumn("colour"),
    categories: listColumns("category"),
    sparkling: getColumn("sparkling"),
    currency: getColumn("currency"),
    description: getColumn("description"),
    active: getColumn("active"),
    id: getColumn("id"),
    pours,
    unpricedVolume,
    bottles: listColumns("bottle"),
  };
}

export function hasNumericPrice(row: SheetRow, { pours }: WineLayout): boolean {
  return pours.some(({ price }) => /\d/.test(getCell(row, price)));
}
