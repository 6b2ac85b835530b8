import type { ColumnAssignments, DraftColumn } from "@decivino/validators";
import {
  fillMergedCells,
  getCell,
  getSingleValue,
  listFilledCells,
  type SheetRow,
} from "../../../extraction/sheet";
import { assertWithinLimit } from "../../../extraction/sheet-limits";
import { MAX_LABEL_LENGTH, normalizePhrase } from "../../../normalization/keywords";
import { isDittoMark } from "../../../normalization/text";
import type { Entry } from "../entry";
import { TOTAL_LABELS } from "../menu-words";
import { isSubheading, parseHeading, type SectionTracker } from "../sections";
import { hasVariety, isNote, isProducerText, isProse } from "../text-analysis";
import { classifyTitle } from "./column-titles";
import { isDetailField } from "./table-cells";
import { listColumns, parseTableHeader, type TableHeader } from "./table-header";
import { createRowReader } from "./table-row";

const MAX_PRICE_COUNT = 40_000;

type Table = { header: TableHeader; rows: SheetRow[] };

/** Splits `rows` at each repeated header, which can have other sizes. */
function splitTables(
  rows: SheetRow[],
  firstHeader: TableHeader,
  assignments: ColumnAssignments,
): Table[] {
  let table: Table = { header: firstHeader, rows: [] };
  const tables = [table];
  let priceCount = 0;
  for (let index = firstHeader.rowCount, row = rows[index]; row; row = rows[index]) {
    const { cells } = row;
    priceCount += listColumns(table.header, "price").filter((column) => cells[column.index]).length;
    assertWithinLimit(priceCount, MAX_PRICE_COUNT, "glass prices");
    const hasTitle = listColumns(table.header, "price").some(({ title, index: columnIndex }) => {
      const text = cells[columnIndex] ?? "";
      // A bare number is a title only beside the previous title of the name column, or a heading.
      if (/\p{L}|^0[.,]\d*[1-9]/u.test(text))
        return /\p{L}/u.test(text) ? classifyTitle(text) : text === title;
      return (
        text === title &&
        table.header.row.cells.every((cell, cellIndex) => cell === cells[cellIndex])
      );
    });
    // `Červená vína | | 0,1 l` repeats the sizes but not the other titles.
    const titles =
      hasTitle && table.header.row.cells.map((title, cellIndex) => cells[cellIndex] || title);
    const header =
      titles &&
      parseTableHeader(
        { ...row, cells: [...titles, ...cells.slice(titles.length)] },
        rows[index + 1],
        assignments,
      );
    if (header) tables.push((table = { header, rows: [] }));
    else table.rows.push(row);
    index += header ? header.rowCount : 1;
  }
  return tables;
}

function readRows({ header, rows }: Table, sections: SectionTracker): Entry[] {
  const [nameColumn] = listColumns(header, "name");
  const knownColumns = header.columns.filter(({ field }) => field && field !== "ignored");
  const detailColumns = knownColumns.filter(
    ({ field }) => isDetailField(field) || field === "category",
  );
  const detailIndexes = new Set(detailColumns.map(({ index }) => index));
  const priceColumns = [...listColumns(header, "price"), ...listColumns(header, "bottle")];
  const readRow = createRowReader(header, rows);

  /** Returns the text of a row that is not a wine. A row number can stand beside it. */
  function findLabel(row: SheetRow): string | undefined {
    const [firstCell = ""] = listFilledCells(row);
    // A total can also add up the vintages.
    const textCount = detailColumns.filter((column) => /\p{L}/u.test(getCell(row, column))).length;
    if (textCount <= 1 && TOTAL_LABELS.has(normalizePhrase(firstCell.slice(0, MAX_LABEL_LENGTH))))
      return "";
    if (row.hasMalformedQuotes || priceColumns.some((column) => /\d/.test(getCell(row, column))))
      return undefined;
    const knownCells = knownColumns.map((column) => getCell(row, column));
    const label = knownCells.some(Boolean) ? getSingleValue(knownCells) : firstCell;
    const hasMergedPrice = priceColumns.some(({ index }) => row.mergedCells?.has(index));
    if (label === undefined || isProse(label) || isNote(label) || parseHeading(label)) return label;
    return hasMergedPrice || (label === getCell(row, nameColumn) && hasVariety(label))
      ? undefined
      : label;
  }

  const labels = rows.map(findLabel);
  const canDescribeWine = (index: number): boolean => {
    const label = labels[index];
    if (!label || index === 0 || labels[index - 1] !== undefined) return false;
    return ![parseHeading, isNote, isSubheading, isProducerText].some((test) => test(label));
  };
  const wineCount = labels.filter((label) => label === undefined).length;
  const hasDescriptionRows =
    labels.filter((_, index) => canDescribeWine(index)).length > Math.max(2, 0.7 * wineCount);

  const entries: Entry[] = [];
  let previousCells: string[] = [];
  if (nameColumn && parseHeading(nameColumn.title) && !classifyTitle(nameColumn.title))
    sections.recordLabel(nameColumn.title);
  for (const [index, sheetRow] of rows.entries()) {
    const label = labels[index];
    const previous = entries.at(-1);
    if (label !== undefined) {
      const isDescription = canDescribeWine(index) && (hasDescriptionRows || isProse(label));
      if (!isDescription || !previous) sections.recordLabel(label);
      else if (!sheetRow.hiddenBy) {
        previous.details.description ||= label;
        previous.sourceText += `\n${label}`;
      }
      continue;
    }

    const row = fillMergedCells(sheetRow);
    // A row with only a size and a price is another pour of the wine above it.
    const isContinuation = detailColumns.every((column) => !getCell(sheetRow, column));
    const inheritedCells = previousCells;
    previousCells = row.cells.map((cell, cellIndex) =>
      isDittoMark(cell) || (isContinuation && detailIndexes.has(cellIndex))
        ? (inheritedCells[cellIndex] ?? "")
        : cell,
    );
    const entry = readRow({ ...row, cells: previousCells }, sections.recordItem());
    // Under a merged price, a lone text can also be the producer of the wine above it.
    const loneText = getSingleValue(sheetRow.cells);
    if (loneText && !row.hasMalformedQuotes && loneText === getCell(sheetRow, nameColumn)) {
      if (!entry.offers && priceColumns.length > 0) entry.exclusionReason ??= "no_price";
      if (!hasVariety(loneText))
        entry.questions.push({ field: "isIncluded", code: "uncertain_wine" });
    }
    if (isContinuation && !getCell(row, nameColumn) && previous?.exclusionReason !== "no_price") {
      entry.exclusionReason ??= previous?.exclusionReason;
    }
    entries.push(entry);
  }
  return entries;
}

function describeColumns({ header, rows }: Table): DraftColumn[] {
  return header.columns.flatMap((column) => {
    const row = rows.find(
      (candidate) => getCell(candidate, column) && getSingleValue(candidate.cells) === undefined,
    );
    const { key, title, field } = column;
    return row
      ? { key, title, field, example: getCell(row, column).slice(0, MAX_LABEL_LENGTH) }
      : [];
  });
}

/** `rows` start with those of `header`. */
export function readTable(
  rows: SheetRow[],
  header: TableHeader,
  sections: SectionTracker,
  assignments: ColumnAssignments,
): { entries: Entry[]; columns: DraftColumn[] } {
  const tables = splitTables(rows, header, assignments);
  return {
    entries: tables.flatMap((table) => readRows(table, sections)),
    columns: tables.flatMap(describeColumns),
  };
}
