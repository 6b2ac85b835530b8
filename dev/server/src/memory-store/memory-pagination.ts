import {
  chronologicalKeySchema,
  createPage,
  decodeCursor,
  getChronologicalKey,
  type ChronologicalRow,
  type SortDirection,
} from "@decivino/backend/repositories/pagination";
import { compareSortKeys, type SortKey } from "@decivino/common";
import type { Page } from "@decivino/validators";
import type { z } from "zod";

type PageOptions<Row> = {
  getSortKey: (row: Row) => SortKey;
  keySchema: z.ZodType<SortKey>;
  cursor: string | undefined;
  direction?: SortDirection;
  pageSize?: number;
};

function compareInDirection(left: SortKey, right: SortKey, direction: SortDirection): number {
  return direction === "asc" ? compareSortKeys(left, right) : compareSortKeys(right, left);
}

export function sortRows<Row>(
  rows: Row[],
  getSortKey: (row: Row) => SortKey,
  direction: SortDirection = "asc",
): Row[] {
  return rows.toSorted((left, right) =>
    compareInDirection(getSortKey(left), getSortKey(right), direction),
  );
}

export function paginateRows<Row>(
  rows: Row[],
  { getSortKey, keySchema, cursor, direction = "asc", pageSize }: PageOptions<Row>,
): Page<Row> {
  const afterKey = cursor === undefined ? undefined : decodeCursor(cursor, keySchema);
  const remainingRows = rows.filter(
    (row) => !afterKey || compareInDirection(getSortKey(row), afterKey, direction) > 0,
  );
  return createPage(sortRows(remainingRows, getSortKey, direction), getSortKey, pageSize);
}

export function paginateChronologically<Row extends ChronologicalRow>(
  rows: Row[],
  direction: SortDirection,
  cursor: string | undefined,
  pageSize?: number,
): Page<Row> {
  return paginateRows<Row>(rows, {
    getSortKey: getChronologicalKey,
    keySchema: chronologicalKeySchema,
    cursor,
    direction,
    pageSize,
  });
}
