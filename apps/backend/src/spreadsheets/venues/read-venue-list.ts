import type { ImportError } from "@decivino/validators";
import { runDecoder } from "../../decoder/run-decoder";
import type { Gazetteer } from "../../gazetteer/gazetteer";
import { getGridCell } from "../../gazetteer/towns";
import { groupItems } from "../../group-items";
import {
  fillMergedCells,
  getCell,
  HEADER_SEARCH_ROW_COUNT,
  type SheetRow,
} from "../extraction/sheet";
import { listTownCandidates } from "./address";
import { flatMapInBatches } from "./batches";
import { addError } from "./import-error";
import { createVenueLayout, isColumnTitle } from "./layout";
import { createTownLocator } from "./locate-town";
import { parseVenueRow, type ListedVenue, type RowContext } from "./parse-venue-row";

const MIN_HEADER_TITLE_COUNT = 2;
const TOWN_SAMPLE_SIZE = 100;

export type VenueList = {
  /** With any of these, no row is read. */
  fileErrors: ImportError[];
  ignoredColumns: string[];
  rows: RowContext[];
  /** The visible rows without an error. */
  venues: ListedVenue[];
};

type VenueTable = { header: SheetRow; rows: SheetRow[] };

/** Omits the hidden sheets, unless no other sheet has a table. */
async function readVenueTables(bytes: Uint8Array): Promise<VenueTable[]> {
  const tables = (await runDecoder("readSpreadsheet", bytes)).flatMap(({ rows }) => {
    const titleCounts = rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map(({ cells }) => cells.filter(isColumnTitle).length);
    const headerIndex = titleCounts.indexOf(Math.max(MIN_HEADER_TITLE_COUNT, ...titleCounts));
    const header = rows[headerIndex];
    return header ? { header, rows: rows.slice(headerIndex + 1) } : [];
  });
  const visibleTables = tables.filter(({ header }) => header.hiddenBy !== "sheet");
  return visibleTables.length > 0 ? visibleTables : tables;
}

function listTableErrors([table, otherTable]: VenueTable[], maxRowCount: number): ImportError[] {
  const errors: ImportError[] = [];
  const context = { row: (otherTable ?? table)?.header ?? { sheet: null, row: 1 }, errors };
  // A filter can select what to import or be a temporary view.
  const filteredRow = table?.rows.find(({ hiddenBy }) => hiddenBy === "filter");
  if (!table) {
    const message = "no row has column titles such as name, street, town and email";
    addError(context, { code: "header_not_found", message });
  } else if (otherTable) {
    addError(context, { code: "multiple_sheets", message: "workbook must hold one venue list" });
  } else if (table.rows.length === 0) {
    addError(context, { code: "no_data_rows", message: "no venue follows the header" });
  } else if (table.rows.length > maxRowCount) {
    const message = `the file must have at most ${maxRowCount} rows, received ${table.rows.length}`;
    addError(context, { code: "too_many_rows", message });
  } else if (filteredRow) {
    const message = "row is hidden in a sheet with an active filter; clear the filter";
    addError({ row: filteredRow, errors }, { code: "filtered_rows", message });
  }
  return errors;
}

/** Records an error and returns false when the row's cells do not align with `header`. */
function validateRowShape(context: RowContext, header: SheetRow): boolean {
  const { cells, hasMalformedQuotes } = context.row;
  // Typically an unquoted decimal comma, which would otherwise drop the decimals.
  const value = cells.slice(header.cells.length).find(Boolean);
  if (hasMalformedQuotes) {
    addError(context, { code: "malformed_quotes", message: "row has an unbalanced quote" });
  } else if (value) {
    const message = `row has ${cells.length} cells, but the header has ${header.cells.length}`;
    addError(context, { code: "unexpected_cell", value, message });
  }
  return context.errors.length === 0;
}

/** The rows of one batch share the time zone boundaries that it reads, so neighbours go together. */
function orderByArea(rows: RowContext[]): RowContext[] {
  const groups = groupItems(rows, ({ row, layout }) => {
    const [lat = 0, lng = 0] = [layout.lat, layout.lng].map((column) =>
      parseFloat(getCell(row, column).replace(",", ".")),
    );
    return getGridCell({ lat, lng });
  });
  return [...groups.values()].flat();
}

/** Does the slow work of an import, which would otherwise leave its transaction idle for too long. */
export async function readVenueList(
  bytes: Uint8Array,
  gazetteer: Gazetteer,
  maxRowCount: number,
  now: Date,
): Promise<VenueList> {
  const tables = await readVenueTables(bytes);
  const [table] = tables;
  const fileErrors = listTableErrors(tables, maxRowCount);
  if (!table) return { fileErrors, ignoredColumns: [], rows: [], venues: [] };
  const { header } = table;
  const { layout, ignoredColumns } = createVenueLayout(header, table.rows, fileErrors);
  if (fileErrors.length > 0) return { fileErrors, ignoredColumns, rows: [], venues: [] };

  const rows = table.rows
    .filter((row) => row.cells.some((cell, index) => cell !== header.cells[index]))
    .map((row): RowContext => ({ row: fillMergedCells(row), layout, errors: [] }));
  const sampleTowns = table.rows
    .slice(0, TOWN_SAMPLE_SIZE)
    .flatMap((row) => listTownCandidates(getCell(row, layout.town ?? layout.address)).slice(0, 1));
  const locateTown = createTownLocator(gazetteer, sampleTowns);
  const venues = await flatMapInBatches(
    orderByArea(
      rows.filter((context) => !context.row.hiddenBy && validateRowShape(context, header)),
    ),
    (context) => parseVenueRow(context, locateTown, now) ?? [],
  );
  venues.sort((left, right) => left.row.row - right.row.row);
  return { fileErrors, ignoredColumns, rows, venues };
}
