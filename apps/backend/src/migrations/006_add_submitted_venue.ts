import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table claims add column "submittedVenue" jsonb;
    create index on claims ("venueId") where status = 'pending';
  `.execute(database);
}
