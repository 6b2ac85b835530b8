import { HEADER_SEARCH_ROW_COUNT, listFilledCells, type SheetRow } from "../extraction/sheet";
import type { Column } from "../import-report";
import { findHeadingStyle } from "../normalization/wine-style";
import { classifyWineColumnTitle, type ColumnMapping, type ColumnRole } from "./column-title";

export type WineColumn = Column & Partial<ColumnMapping>;

export type WineHeader = {
  row: SheetRow;
  /** 2 when a second row holds pour sizes or units. */
  rowCount: number;
  columns: WineColumn[];
  /** The title of the name column when it is also a section heading: `Bílá vína | 0,1 l | 0,2 l`. */
  sectionHeading?: string;
};

/** The roles that can hold the wine's name, in order of preference. */
export const NAME_ROLES: ColumnRole[] = ["name", "wine", "product", "grape"];

export function isNameColumn({ role }: WineColumn): boolean {
  return role !== undefined && NAME_ROLES.includes(role);
}

export function hasPriceColumn({ columns }: WineHeader): boolean {
  return columns.some(({ role }) => role === "price" || role === "glass");
}

function classifyColumns(titles: string[]): WineColumn[] {
  return titles.flatMap((title, index) =>
    title ? { index, title, ...classifyWineColumnTitle(title) } : [],
  );
}

/** A merged cell has its text in its first column only, so it also applies to the subtitles after it. */
function joinTitles(titles: string[], subtitles: string[]): string[] {
  let mergedTitle = "";
  return Array.from({ length: Math.max(titles.length, subtitles.length) }, (_, index) => {
    mergedTitle = titles[index] || mergedTitle;
    return subtitles[index] ? `${mergedTitle} ${subtitles[index]}` : (titles[index] ?? "");
  });
}

/** Returns `undefined` unless `row` has the title of a name column and of one other known column. */
export function parseWineHeader(
  row: SheetRow,
  nextRow: SheetRow | undefined,
): WineHeader | undefined {
  const columns = classifyColumns(row.cells);
  const nameColumn = columns.find(isNameColumn);
  if (!nameColumn) {
    const headingColumn = columns.find(({ title }) => findHeadingStyle(title));
    const header: WineHeader = {
      row,
      rowCount: 1,
      columns: columns.map((column) =>
        column === headingColumn ? { ...column, role: "name" } : column,
      ),
      sectionHeading: headingColumn?.title,
    };
    // In a data row, the wine's name precedes its colour.
    return headingColumn === columns[0] && hasPriceColumn(header) ? header : undefined;
  }
  if (!columns.some((column) => column.role && !isNameColumn(column))) return undefined;

  const hasSubtitles =
    nextRow &&
    !nextRow.cells[nameColumn.index] &&
    listFilledCells(nextRow).every(
      (cell) => classifyWineColumnTitle(cell) && !findHeadingStyle(cell),
    );
  if (!hasSubtitles) return { row, rowCount: 1, columns };
  const cells = joinTitles(row.cells, nextRow.cells);
  return { row: { ...row, cells }, rowCount: 2, columns: classifyColumns(cells) };
}

/** Prefers a header with a price, because an instruction above it can also name columns. */
export function findWineHeader(rows: SheetRow[]): WineHeader | undefined {
  const headers = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .flatMap((row, index) => parseWineHeader(row, rows[index + 1]) ?? []);
  return headers.find(hasPriceColumn) ?? headers[0];
}
