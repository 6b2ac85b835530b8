import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table "idempotencyKeys" add column "inputHash" text not null default '';
  `.execute(database);
}
