import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain score as smallint check (value between 1 and 5);

    create table ratings (
      id uuid primary key,
      type text not null,
      "userId" uuid not null references users on delete cascade,
      "venueId" uuid not null references venues,
      "wineId" uuid references wines,
      stars score,
      note text,
      wine score,
      service score,
      ambience score,
      value score,
      comment text,
      "operatorReply" text,
      "replyAuthorId" uuid references users on delete set null,
      hidden boolean not null,
      "hiddenReason" text,
      "createdAt" timestamptz(3) not null,
      "updatedAt" timestamptz(3) not null,
      unique nulls not distinct ("userId", "venueId", "wineId"),
      check (
        (type = 'wine' and num_nulls("wineId", stars) = 0)
        or (type = 'venue' and "wineId" is null and num_nulls(wine, service, ambience, value) = 0)
      )
    );
    create index on ratings ("wineId", "createdAt", id) where "wineId" is not null;
    create index on ratings ("venueId", type, "createdAt", id);
    create index on ratings ("createdAt", id);
    create index on ratings ("createdAt", id) where hidden;
    create index on ratings ("replyAuthorId") where "replyAuthorId" is not null;

    create table "ratingTombstones" (
      "userId" uuid not null references users on delete cascade,
      "venueId" uuid not null references venues,
      "wineId" uuid references wines,
      "hiddenReason" text,
      unique nulls not distinct ("userId", "venueId", "wineId")
    );
  `.execute(database);
}
