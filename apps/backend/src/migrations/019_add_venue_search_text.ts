import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop table "venueNames";
    drop function list_name_keys;

    -- The rebuild of derived data fills the column.
    alter table venues add column "searchText" text collate "C" not null default '';
    create index on venues using gin ("searchText" gin_trgm_ops);
  `.execute(database);
}
