import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  for (const tableName of ["favourites", "subscriptions", "operators"]) {
    await sql`
      create table ${sql.table(tableName)} (
        id bigint generated always as identity,
        "userId" uuid references users on delete cascade,
        "venueId" uuid references venues,
        "createdAt" timestamptz(3) not null,
        primary key ("userId", "venueId")
      );
      create index on ${sql.table(tableName)} ("venueId", id);
    `.execute(database);
  }
}
