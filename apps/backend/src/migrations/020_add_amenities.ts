import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`alter table venues add column amenities jsonb not null default '{}'`.execute(database);
}
