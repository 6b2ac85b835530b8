import type { ImportError, RowLocation } from "@decivino/validators";
import type { SheetRow } from "./extraction/sheet";
import { CellError, type RowErrorCode } from "./normalization/cell-error";

const MAX_EXCERPT_LENGTH = 80;
export const MAX_REPORTED_ERROR_COUNT = 100;

export type Column = { index: number; title: string };

type ErrorDetails = { code: RowErrorCode; message: string; column?: Column; value?: string };

export function createExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

export function getCell({ cells }: SheetRow, column: Column | undefined): string {
  return (column && cells[column.index]) ?? "";
}

export function sortByLocation<Item extends RowLocation>(items: Item[]): Item[] {
  return [...items].sort(
    (left, right) => (left.sheet ?? "").localeCompare(right.sheet ?? "") || left.row - right.row,
  );
}

/** Collects everything in a file that was rejected or left out, so that one run reports it all. */
export class ImportReport {
  /** The first errors of `errorCount`. */
  readonly errors: ImportError[] = [];
  errorCount = 0;
  readonly ignoredColumns = new Set<string>();

  addError({ sheet, row }: RowLocation, { code, message, column, value = "" }: ErrorDetails): void {
    this.errorCount += 1;
    if (this.errorCount > MAX_REPORTED_ERROR_COUNT) return;
    this.errors.push({
      sheet,
      row,
      column: column?.title ?? null,
      code,
      value: createExcerpt(value),
      message,
    });
  }

  addIgnoredColumn({ title }: Column): void {
    this.ignoredColumns.add(createExcerpt(title));
  }

  /** Returns `undefined` for an absent column, an empty cell, or a `CellError`, which it records. */
  parseCell<Value>(
    row: SheetRow,
    column: Column | undefined,
    parseText: (text: string) => Value,
  ): Value | undefined {
    const value = getCell(row, column);
    if (value === "") return undefined;
    try {
      return parseText(value);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.addError(row, { code: error.code, message: error.message, column, value });
      return undefined;
    }
  }

  /** Returns the first of `columns`, which all name one field, and records the others as errors. */
  requireSingleColumn<Item extends Column>(header: RowLocation, columns: Item[]): Item | undefined {
    const [first, second] = columns;
    if (first && second) {
      this.addError(header, {
        code: "duplicate_column",
        column: second,
        value: first.title,
        message: `column names the same field as column "${first.title}"`,
      });
    }
    return first;
  }

  /** Records an error and returns false when the cells of `row` do not align with `header`. */
  validateRowShape(row: SheetRow, header: SheetRow): boolean {
    if (row.hasMalformedQuotes) {
      this.addError(row, { code: "malformed_quotes", message: "row has an unbalanced quote" });
      return false;
    }
    // Typically an unquoted decimal comma, which would otherwise drop the decimals.
    const value = row.cells.slice(header.cells.length).find((cell) => cell !== "");
    if (value === undefined) return true;
    this.addError(row, {
      code: "unexpected_cell",
      value,
      message: `row has ${row.cells.length} cells, but the header has ${header.cells.length}`,
    });
    return false;
  }
}
