import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop index wines_search_idx;
    -- The rebuild of derived data replaces the defaults.
    alter table wines drop column "grapeMask",
      add column "identityHash" bigint not null default 0,
      add column "minPricePerMl" float8 not null default 0,
      add column "minPriceMinor" integer not null default 0;

    create index wines_search_idx on wines ("venueId", "identityHash") include (
      "ratingScore", "minPricePerMl", id, "minPriceMinor", "searchText", name, currency
    ) where active;
  `.execute(database);
}
