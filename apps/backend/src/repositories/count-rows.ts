import type { SelectQueryBuilder } from "kysely";

/** `query` must select no column. */
export async function countRows<Schema, TableName extends keyof Schema>(
  query: SelectQueryBuilder<Schema, TableName, object>,
): Promise<number> {
  const { rowCount } = await query
    .select(({ fn }) => fn.countAll().as("rowCount"))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  return rowCount;
}
