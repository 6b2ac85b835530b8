import type { ColumnAssignments, ColumnField } from "@decivino/validators";
import { HEADER_SEARCH_ROW_COUNT, listFilledCells, type SheetRow } from "../../../extraction/sheet";
import { MAX_LABEL_LENGTH, normalizePhrase } from "../../../normalization/keywords";
import { BOOLEAN_BY_WORD, NAME_SUBSTITUTES } from "../menu-words";
import { parsePriceText } from "../prices/price-text";
import { parseHeading } from "../sections";
import { classifyTitle, parsePourTitle, type TitleMeaning } from "./column-titles";

type TitledColumn = Partial<TitleMeaning> & {
  index: number;
  title: string;
  /** Identifies the column in `ColumnAssignments`. */
  key: string;
};

/** `field` is `null` for an unknown column. */
export type TableColumn = Omit<TitledColumn, "role"> & {
  field: ColumnField | null;
  isGrape: boolean;
};

export type TableHeader = {
  row: SheetRow;
  /** 2 when a second row holds sizes or units. */
  rowCount: number;
  columns: TableColumn[];
};

/** A table can have several columns of these. Of any other field, the first column is read. */
const REPEATABLE_FIELDS: (ColumnField | null)[] = [
  "price",
  "volume",
  "bottle",
  "category",
  "ignored",
];
const MIN_UNKNOWN_HEADER_TITLE_COUNT = 3;

function classifyColumns({ cells }: SheetRow, assignments: ColumnAssignments): TitledColumn[] {
  return cells.flatMap((cell, index) => {
    const title = cell.slice(0, MAX_LABEL_LENGTH);
    const key = normalizePhrase(title).slice(0, MAX_LABEL_LENGTH) || `column ${index + 1}`;
    const role = Object.hasOwn(assignments, key) ? assignments[key] : undefined;
    return {
      index,
      title,
      key,
      ...(role ? { ...parsePourTitle(title), role } : classifyTitle(cell)),
    };
  });
}

/** Hidden prices and descriptions are not for guests. Without a hidden vintage or currency, a wine would be misread. */
function ignoreHiddenColumns(row: SheetRow, columns: TitledColumn[]): void {
  const isHidden = ({ index }: TitledColumn): boolean =>
    row.hiddenColumnIndexes?.has(index) ?? false;
  const visibleRoles = new Set(
    columns
      .filter((column) => !isHidden(column))
      .map(({ role }) => (role === "wine" ? "name" : role)),
  );
  for (const column of columns.filter(isHidden)) {
    const { role } = column;
    if (role === "price" || role === "description" || (role !== "wine" && visibleRoles.has(role)))
      column.role = "ignored";
  }
}

function resolveFields(
  columns: TitledColumn[],
  nameColumn: TitledColumn,
  assignments: ColumnAssignments,
): TableColumn[] {
  const hasVolume = columns.some(({ role }) => role === "volume");
  const needsVolume =
    !hasVolume && columns.some(({ role, sizes }) => role === "price" && !sizes?.[0]?.volumeMl);
  const isAssigned = ({ key }: TitledColumn): boolean => Object.hasOwn(assignments, key);
  const usedFields = new Set<unknown>(columns.filter(isAssigned).map(({ role }) => role));

  function getField(column: TitledColumn): ColumnField | null {
    const { role } = column;
    if (column === nameColumn) return "name";
    // In `Glass | Price` the glass is a volume; in `Glass | Bottle` it is a price.
    if (role === "glass") return needsVolume ? "volume" : "price";
    if (role === "quantity") return needsVolume ? "volume" : null;
    if (!role || role === "name" || role === "wine" || role === "product" || role === "grape")
      return null;
    if (usedFields.has(role) && !isAssigned(column) && !REPEATABLE_FIELDS.includes(role))
      return null;
    usedFields.add(role);
    return role;
  }
  return columns.map((column) => ({
    ...column,
    field: getField(column),
    isGrape: column.role === "grape",
  }));
}

/** Joins `Cena` above `0,1 l | 0,2 l` into `Cena 0,1 l | Cena 0,2 l`. */
function joinSubtitles(row: SheetRow, nextRow: SheetRow): SheetRow {
  let groupTitle = "";
  const cells = Array.from(
    { length: Math.max(row.cells.length, nextRow.cells.length) },
    (_, index) => {
      const [title = "", subtitle] = [row.cells[index], nextRow.cells[index]];
      groupTitle = title || groupTitle;
      return subtitle ? `${groupTitle} ${subtitle}` : title;
    },
  );
  return { ...row, cells };
}

/** Returns `undefined` unless `row` has the title of a name column and another known title, or only titles. */
export function parseTableHeader(
  row: SheetRow,
  nextRow: SheetRow | undefined,
  assignments: ColumnAssignments,
): TableHeader | undefined {
  const columns = classifyColumns(row, assignments);
  const knownCount = columns.filter(({ role, title }) => role && title).length;
  ignoreHiddenColumns(row, columns);
  const [titledNameColumn] = [
    ...columns.filter(({ key }) => assignments[key] === "name"),
    ...["name", ...NAME_SUBSTITUTES].flatMap((name) => columns.filter(({ role }) => role === name)),
  ];
  // Its title can be a heading, as in `Bílá vína | 0,1 l | 0,2 l`, unknown, or empty.
  const nameColumn =
    titledNameColumn ??
    columns.find(({ role, index, title }) => {
      const text = nextRow?.cells[index] ?? "";
      const isName = /\p{L}{3}/u.test(text) && !BOOLEAN_BY_WORD.has(normalizePhrase(text));
      return isName && (!role || parseHeading(title)?.subject);
    });
  const hasPriceCell = row.cells.some((cell) => {
    const { text, prices } = parsePriceText(cell);
    return (
      text === "" &&
      prices.some(({ isBare }) => !isBare || !titledNameColumn || !classifyTitle(cell))
    );
  });
  const hasOnlyTitles =
    listFilledCells(row).length >= MIN_UNKNOWN_HEADER_TITLE_COUNT &&
    !/\d/.test(row.cells.join("")) &&
    /\d/.test(nextRow?.cells.join("") ?? "");
  const minKnownCount = !titledNameColumn && columns.some(({ role }) => role === "price") ? 1 : 2;
  if (!nameColumn || hasPriceCell || (knownCount < minKnownCount && !hasOnlyTitles))
    return undefined;

  const hasSubtitles =
    nextRow &&
    !nextRow.cells[nameColumn.index] &&
    listFilledCells(nextRow).every(
      (cell) => classifyTitle(cell)?.sizes ?? classifyTitle(cell)?.role === "bottle",
    );
  const header = hasSubtitles
    ? parseTableHeader(joinSubtitles(row, nextRow), undefined, assignments)
    : undefined;
  return header
    ? { ...header, rowCount: 2 }
    : { row, rowCount: 1, columns: resolveFields(columns, nameColumn, assignments) };
}

export function listColumns({ columns }: TableHeader, field: ColumnField): TableColumn[] {
  return columns.filter((column) => column.field === field);
}

/** Prefers a header with a price, because an instruction above it can also name columns. */
export function findTableHeader(
  rows: SheetRow[],
  assignments: ColumnAssignments,
): TableHeader | undefined {
  let firstHeader: TableHeader | undefined;
  for (const [index, row] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const header = parseTableHeader(row, rows[index + 1], assignments);
    if (header && listColumns(header, "price").length > 0) return header;
    firstHeader ??= header;
  }
  return firstHeader;
}
