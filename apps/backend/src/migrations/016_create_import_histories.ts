import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table "importHistories" (
      "venueId" uuid primary key references venues on delete cascade,
      history json not null
    );
  `.execute(database);
}
