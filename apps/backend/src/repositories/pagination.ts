import type { SortKey } from "@decivino/common";
import { idSchema, timestampInputSchema, type Page } from "@decivino/validators";
import { sql, type SelectQueryBuilder } from "kysely";
import { z } from "zod";
import { InvalidFieldError } from "../errors";

export const PAGE_SIZE = 30;

export type SortDirection = "asc" | "desc";

/** A cursor encodes the sort key of a page's last row. */
export function encodeCursor(sortKey: SortKey): string {
  return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

export function decodeCursor<Key extends SortKey>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new InvalidFieldError("cursor", "must be a nextCursor value returned by this route");
  }
}

/** `rows` holds more than `pageSize` rows exactly when another page follows. */
export function createPage<Row>(
  rows: Row[],
  getSortKey: (row: Row) => SortKey,
  pageSize = PAGE_SIZE,
): Page<Row> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize),
    nextCursor: lastRow ? encodeCursor(getSortKey(lastRow)) : null,
  };
}

export type ChronologicalRow = { id: string; createdAt: string };

export const chronologicalKeySchema = z.tuple([timestampInputSchema, idSchema]);

export function getChronologicalKey({ createdAt, id }: ChronologicalRow): SortKey {
  return [createdAt, id];
}

export async function selectChronologicalPage<
  Schema,
  TableName extends keyof Schema,
  Row extends ChronologicalRow,
>(
  query: SelectQueryBuilder<Schema, TableName, Row>,
  direction: SortDirection,
  cursor: string | undefined,
  pageSize = PAGE_SIZE,
): Promise<Page<Row>> {
  let pageQuery = query.orderBy(sql`"createdAt"`, direction).orderBy(sql`id`, direction);
  if (cursor !== undefined) {
    const key = sql.join(decodeCursor(cursor, chronologicalKeySchema));
    const operator = direction === "asc" ? ">" : "<";
    pageQuery = pageQuery.where(sql`("createdAt", id)`, operator, sql`(${key})`);
  }
  const rows = await pageQuery.limit(pageSize + 1).execute();
  return createPage<Row>(rows, getChronologicalKey, pageSize);
}
