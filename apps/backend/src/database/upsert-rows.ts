import { sql, type RawBuilder } from "kysely";
import type { Database, Tables } from "./tables";

type UpsertTableName = "invitations" | "ratings" | "venues" | "venueSummaries" | "wines";

type UpsertOptions<Row> = {
  rows: Row[];
  /** Written only when the row is new; includes `id`. */
  insertOnlyColumns: readonly (keyof Row & string)[];
  updatedColumns: readonly (keyof Row & string)[];
};

/**
 * Inserts or updates any number of rows with one statement and one parameter. Rows are locked in
 * `id` order, so concurrent calls cannot deadlock.
 */
export function createUpsertStatement<TableName extends UpsertTableName>(
  tableName: TableName,
  { rows, insertOnlyColumns, updatedColumns }: UpsertOptions<Tables[TableName]>,
): RawBuilder<unknown> {
  const table = sql.table(tableName);
  const columns = sql.join([...insertOnlyColumns, ...updatedColumns].map((name) => sql.id(name)));
  const assignments = updatedColumns.map((name) => sql`${sql.id(name)} = excluded.${sql.id(name)}`);
  return sql`
    insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})
    order by id
    on conflict (id) do update set ${sql.join(assignments)}
  `;
}

export async function upsertRows<TableName extends UpsertTableName>(
  database: Database,
  tableName: TableName,
  options: UpsertOptions<Tables[TableName]>,
): Promise<void> {
  if (options.rows.length > 0) await createUpsertStatement(tableName, options).execute(database);
}
