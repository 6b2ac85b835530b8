import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Covers the search for nearby events, which reads the table only for the rows of its page.
    create index events_search_idx on events ("venueId", "endsAt") include ("startsAt", id)
      where status = 'scheduled';

    alter table venues
      add "nextEvents" jsonb not null default '[]',
      add "nextEventsExpireAt" timestamptz(3);
    -- The backend fills each expired list when it starts.
    update venues set "nextEventsExpireAt" = 'epoch'
      where id in (select "venueId" from events where "endsAt" > now());
    create index on venues ("nextEventsExpireAt") where "nextEventsExpireAt" is not null;
  `.execute(database);
}
