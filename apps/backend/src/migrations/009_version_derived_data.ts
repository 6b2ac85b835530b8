import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const table of [sql.table("venues"), sql.table("wines")]) {
    await sql`
      alter table ${table} add column "derivedDataVersion" integer not null default 0;
      -- Without a default, a process that records no version cannot write.
      alter table ${table} alter "derivedDataVersion" drop default;
    `.execute(database);
  }
  await sql`
    create index on venues ("derivedDataVersion");
    create index on wines ("derivedDataVersion", "venueId");
  `.execute(database);
}
