import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain team_role as text check (value in ('owner', 'staff'));
    alter table operators add column role team_role not null default 'owner';

    create table invitations (
      id uuid primary key,
      "venueId" uuid not null references venues on delete cascade,
      email text not null,
      role team_role not null,
      "inviterId" uuid references users on delete cascade,
      "isAccepted" boolean not null,
      "expiresAt" timestamptz(3) not null,
      unique ("venueId", email)
    );
    create index on invitations (email);
    create index on invitations ("inviterId") where "inviterId" is not null;

    create table "invitedAddresses" (
      "addressHash" text primary key,
      "venueId" uuid not null references venues on delete cascade
    );
    create index on "invitedAddresses" ("venueId");

    create table notices (
      id uuid primary key,
      "userId" uuid not null references users on delete cascade,
      content jsonb not null,
      "createdAt" timestamptz(3) not null
    );
    create index on notices ("userId");

    alter table users add column "operatorDigestEnabled" boolean not null default true,
      add column "adminDigestEnabled" boolean not null default true;
    create index on users (id) where "isAdmin";

    create table digests (
      "userId" uuid references users on delete cascade,
      kind text check (kind in ('adminDigest', 'operatorDigest')),
      "sentAt" timestamptz(3) not null,
      primary key ("userId", kind)
    );
  `.execute(database);
}
