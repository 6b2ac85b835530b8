import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop index wines_search_idx, "wines_venueId_idx";
    -- The rebuild of derived data replaces the defaults.
    alter table wines drop column "grapeMask",
      add column "searchMask" bigint not null default 0,
      add column "identityHash" bigint not null default 0,
      add column "minPricePerMl" float8 not null default 0,
      add column "minPriceMinor" integer not null default 0;

    create index on wines ("venueId", "identityHash");
    create index wines_search_idx on wines ("venueId", "minPricePerMl") include (
      id, "ratingScore", "searchMask", "minPriceMinor", currency, "searchText"
    ) where active;
    -- Most wines are unrated, and a search by rating rarely gets as far as those.
    create index wines_rated_search_idx on wines ("venueId") include (
      id, "ratingScore", "searchMask", "minPriceMinor", currency, "searchText"
    ) where active and "ratingScore" > 0;
    -- A page of results looks up 60 rows, each in one page of a hash index instead of three.
    create index on wines using hash (id);
    create index on "venueSummaries" using hash (id);
  `.execute(database);
}
