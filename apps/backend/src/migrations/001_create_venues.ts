import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists cube;
    create extension if not exists pg_trgm;

    -- The straight-line distance between unit vectors increases with the great-circle distance,
    -- so one index serves radius and nearest searches, at the poles and the antimeridian too.
    create function to_unit_vector(lat float8, lng float8) returns cube
      language sql immutable parallel safe
      return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

    -- toast_tuple_target keeps "summaryJson" inline and uncompressed.
    create table venues (
      id uuid primary key,
      status text not null check (status in ('pending', 'approved', 'hidden')),
      lat float8 not null check (lat between -90 and 90),
      lng float8 not null check (lng between -180 and 180),
      "unitVector" cube not null generated always as (to_unit_vector(lat, lng)) stored,
      "summaryJson" text not null,
      "searchName" text collate "C" not null,
      name text not null,
      address text not null,
      country text not null,
      "timeZone" text not null,
      description text not null,
      phone text,
      "formattedPhone" text,
      website text,
      hours jsonb not null,
      "closedDateRanges" jsonb not null,
      "photoId" uuid,
      "ratingTotals" jsonb not null,
      "activeWineCount" integer not null,
      "wineListConfirmedAt" timestamptz(3),
      "updatedAt" timestamptz(3) not null
    ) with (toast_tuple_target = 8160);
    create index on venues using gist ("unitVector") include (id) where status = 'approved';
    -- The distinct collation stops the planner from choosing this index for equality, which is slow.
    create index on venues using gin ("searchName" collate "POSIX" gin_trgm_ops);
    create index on venues ("searchName", id);
    create index on venues (status, "searchName", id) where status <> 'approved';

    create table photos (
      id uuid,
      size text check (size in ('list', 'detail')),
      "venueId" uuid not null references venues,
      bytes bytea not null,
      primary key (id, size)
    );
    create index on photos ("venueId");

    create table wines (
      id uuid primary key,
      "venueId" uuid not null references venues,
      "ratingScore" float8 not null,
      "ratingSum" integer not null,
      "ratingCount" integer not null check ("ratingCount" >= 0),
      "glassMl" integer not null check ("glassMl" > 0),
      "priceMinor" integer not null check ("priceMinor" >= 0),
      active boolean not null,
      sparkling boolean not null,
      colour text not null check (colour in ('white', 'rosé', 'orange', 'red')),
      currency text collate "C" not null check (currency in ('CZK', 'EUR', 'PLN')),
      name text collate "C" not null,
      "searchText" text collate "C" not null,
      producer text not null,
      vintage integer,
      "ratingAvg" float8,
      "extraPours" json not null,
      description text not null
    );
    create index on wines ("venueId");
    -- Covers wine search, which would otherwise read a table page for each wine in the radius.
    create index wines_search_idx on wines ("venueId") include (
      id, "ratingScore", "priceMinor", "glassMl", sparkling, colour, currency, name, "searchText"
    ) where active;

    create table events (
      id uuid primary key,
      "venueId" uuid not null references venues,
      title text not null,
      description text not null,
      "startsAt" timestamptz(3) not null,
      "endsAt" timestamptz(3) not null check ("endsAt" > "startsAt"),
      status text not null check (status in ('scheduled', 'cancelled')),
      revision integer not null default 0
    );
    create index on events ("venueId", "endsAt");
  `.execute(database);
}
