import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table "pushTokens" add language text;
    alter table events add "scheduleRevision" integer not null default 0;

    create table "withheldJobs" (
      id bigint primary key generated always as identity,
      "venueId" uuid not null references venues on delete cascade,
      payload jsonb not null
    );
    create index on "withheldJobs" ("venueId");
  `.execute(database);
}
