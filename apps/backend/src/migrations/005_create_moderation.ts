import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table claims (
      id uuid primary key,
      "userId" uuid not null references users on delete cascade,
      "venueId" uuid not null references venues,
      message text not null,
      status text not null check (status in ('pending', 'approved', 'rejected')),
      reason text,
      "createdAt" timestamptz(3) not null
    );
    create index on claims ("userId");
    create index on claims ("createdAt", id) where status = 'pending';

    create table reports (
      id uuid primary key,
      "userId" uuid not null references users on delete cascade,
      "venueId" uuid not null references venues,
      "targetType" text not null check ("targetType" in ('rating', 'reply', 'wine', 'venue')),
      "targetId" uuid not null,
      "ratingId" uuid references ratings on delete cascade
        generated always as (case when "targetType" in ('rating', 'reply') then "targetId" end) stored,
      reason text not null,
      resolved boolean not null,
      "createdAt" timestamptz(3) not null
    );
    create index on reports ("userId", "targetId");
    create index on reports ("ratingId") where "ratingId" is not null;
    create index on reports ("targetId", reason, "createdAt", id) where not resolved;
    create index on reports ("venueId") where not resolved;
    create index on reports ("createdAt", id) where not resolved;

    create table blocks (
      "userId" uuid references users on delete cascade,
      "blockedUserId" uuid references users on delete cascade,
      "createdAt" timestamptz(3) not null,
      primary key ("userId", "blockedUserId")
    );
    create index on blocks ("blockedUserId");
  `.execute(database);
}
