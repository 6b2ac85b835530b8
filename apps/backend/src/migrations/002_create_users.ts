import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      email text not null unique,
      "displayName" text,
      "isAdmin" boolean not null,
      language text not null,
      "notificationsEnabled" boolean not null,
      suspended boolean not null,
      "createdAt" timestamptz(3) not null
    );
    create index on users ("createdAt", id) where suspended;

    create table sessions (
      "tokenHash" text primary key,
      "userId" uuid not null references users on delete cascade,
      "createdAt" timestamptz(3) not null,
      "lastUsedAt" timestamptz(3) not null
    );
    create index on sessions ("userId");
    create index on sessions ("lastUsedAt");

    create table "pushTokens" (
      token text primary key,
      platform text not null check (platform in ('ios', 'android')),
      "sessionTokenHash" text not null references sessions on delete cascade
    );
    create index on "pushTokens" ("sessionTokenHash");

    create table "signInCodes" (
      "emailHash" text primary key,
      "codeHash" text not null,
      language text not null,
      "failedAttemptCount" integer not null,
      "expiresAt" timestamptz(3) not null
    );

    -- rate-limiter-flexible defines these columns and their order.
    create table "rateLimits" (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table "idempotencyKeys" (
      "recordId" uuid primary key,
      "userId" uuid not null references users on delete cascade,
      scope text not null
    );
    create index on "idempotencyKeys" ("userId");
  `.execute(database);
}
