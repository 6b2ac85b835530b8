import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop index wines_search_idx;
    alter table wines add column "grapeMask" bigint not null default 0,
      add column "listingProperties" text;
  `.execute(database);

  const timestampFormat = sql.lit('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
  await sql`
    -- Apart from the venues, the summaries that a search reads take a quarter of the cache.
    create table "venueSummaries" (
      id uuid primary key references venues on delete cascade,
      "summaryJson" text not null
    ) with (toast_tuple_target = 8160);
    insert into "venueSummaries" select id, "summaryJson" from venues;

    -- Unlike an update, "using" rewrites each table without leaving its old rows behind.
    alter table venues rename "summaryJson" to "profileProperties";
    alter table venues alter "profileProperties" type text
      using left(substr(("profileProperties"::jsonb || jsonb_build_object(
        'photoUrl', '/photos/' || "photoId" || '/detail', 'country', country,
        'description', description, 'phone', phone, 'formattedPhone', "formattedPhone",
        'website', website,
        'wineListConfirmedAt', to_char("wineListConfirmedAt" at time zone 'UTC', ${timestampFormat}),
        'updatedAt', to_char("updatedAt" at time zone 'UTC', ${timestampFormat})
      ))::text, 2), -1);

    alter table wines alter "grapeMask" drop default, alter "listingProperties" set not null,
      alter "listingProperties" type text using left(substr(jsonb_build_object(
        'id', id, 'venueId', "venueId", 'name', name, 'producer', producer, 'vintage', vintage,
        'colour', colour, 'sparkling', sparkling, 'glassMl', "glassMl", 'priceMinor', "priceMinor",
        'currency', currency, 'extraPours', "extraPours", 'description', description,
        'active', active
      )::text, 2), -1);

    create index wines_search_idx on wines ("venueId") include (
      id, "grapeMask", "ratingScore", "priceMinor", "glassMl", sparkling, colour, currency, name,
      "searchText"
    ) where active;
    analyze venues, wines;
  `.execute(database);
}
