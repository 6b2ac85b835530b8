import {
  LIMITS,
  type ColumnAssignments,
  type Currency,
  type DraftColumn,
} from "@decivino/validators";
import { RequestError } from "../../../errors";
import { readSource, type SourceSheet } from "../../extraction/read-source";
import { assertWithinLimit } from "../../extraction/sheet-limits";
import { addSourceKeys, type KeyedWine } from "../draft/source-key";
import type { Entry } from "./entry";
import { listWines } from "./listed-wine";
import { readMenu } from "./menu/read-menu";
import { mergeWines } from "./merge-wines";
import { applyPriceNotes } from "./prices/price-notes";
import { parseHeading, SectionTracker } from "./sections";
import { readTable } from "./table/read-table";
import { findTableHeader, listColumns } from "./table/table-header";

export type WineList = { wines: KeyedWine[]; columns: DraftColumn[] };

type SheetContent = { entries: Entry[]; columns: DraftColumn[] };

function countPricedEntries(entries: Entry[]): number {
  return entries.filter(
    ({ details, offers }) => details.name && offers?.every(({ priceMinor }) => priceMinor !== null),
  ).length;
}

function readSheet(
  { name, rows, lines }: SourceSheet,
  assignments: ColumnAssignments,
): SheetContent {
  const readLines = (): Entry[] => readMenu(lines, new SectionTracker(name));
  const header = findTableHeader(rows, assignments);
  const hasDetailTitle = header?.columns.some(
    ({ field }) => field && !["price", "bottle", "volume", "name"].includes(field),
  );
  if (!header || (lines !== rows && !(hasDetailTitle && listColumns(header, "price").length > 0)))
    return { entries: readLines(), columns: [] };

  const sections = new SectionTracker(name);
  const headerIndex = rows.findIndex(({ row }) => row === header.row.row);
  const leadingEntries = readMenu(rows.slice(0, headerIndex), sections).filter(({ offers }) =>
    offers?.some(({ isBare }) => !isBare),
  );
  const { entries, columns } = readTable(rows.slice(headerIndex), header, sections, assignments);

  // A menu can have titles above its prices without keeping its items in columns.
  const pricedCount = countPricedEntries(entries);
  const menuEntries = hasDetailTitle || pricedCount > entries.length / 2 ? [] : readLines();
  return {
    entries:
      countPricedEntries(menuEntries) > 2 * pricedCount
        ? menuEntries
        : [...leadingEntries, ...entries],
    columns,
  };
}

/** Reads the wines of any supported file. Call it through `runDecoder`. */
export async function readWineList(
  bytes: Uint8Array,
  defaultCurrency: Currency,
  assignments: ColumnAssignments,
): Promise<WineList> {
  const sheets = (await readSource(bytes)).map((sheet) => {
    const { entries, columns } = readSheet(sheet, assignments);
    applyPriceNotes(sheet.lines, entries);
    return { name: sheet.name, columns, wines: mergeWines(listWines(entries, defaultCurrency)) };
  });

  // Several sheets form one list only when each is named after a style; others may be old versions.
  const lists = sheets.filter(({ wines }) => wines.some(({ exclusionReason }) => !exclusionReason));
  if (lists.length > 1 && !lists.every(({ name }) => parseHeading(name))) {
    const value = lists.map(({ name }) => name).join(", ");
    for (const wine of lists.flatMap(({ wines }) => wines))
      wine.questions.unshift({ field: "isIncluded", code: "multiple_sheets", value });
  }

  const wines = sheets.flatMap((sheet) => sheet.wines);
  const includedCount = wines.filter(({ exclusionReason }) => !exclusionReason).length;
  if (includedCount > LIMITS.winesPerVenue) {
    throw new RequestError(
      "wine_limit_reached",
      `the file lists ${includedCount} wines; the limit is ${LIMITS.winesPerVenue}`,
    );
  }
  assertWithinLimit(wines.length, LIMITS.spreadsheetRowCount, "items");
  const columnsByKey = new Map(
    sheets.flatMap(({ columns }) => columns).map((column) => [column.key, column]),
  );
  return {
    wines: addSourceKeys(wines),
    columns: [...columnsByKey.values()].slice(0, LIMITS.importColumnCount),
  };
}
