import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop index wines_search_idx, "wines_venueId_idx";
    -- The rebuild of derived data replaces the defaults.
    alter table wines drop column "grapeMask",
      add column "searchMask" bigint not null default 0,
      add column "identityHash" bigint not null default 0,
      add column "minPricePerMl" float8 not null default 0,
      add column "minPriceMinor" integer not null default 0,
      add column "venueMask" bit(1024) not null default 0::bit(1024);
    -- Both aggregate the active wines, and let a search skip the venue without reading those.
    alter table venues add column "venueMask" bit(1024), add column "minPricePerMl" float8;

    create index venues_wine_search_idx on venues using gist ("unitVector")
      include (id, "venueMask", "minPricePerMl") where status = 'approved';
    create index on wines ("venueId", "identityHash");
    -- With no other key column, a page split keeps a venue's wines together.
    create index wines_search_idx on wines ("venueId") include (
      "searchMask", id, "ratingScore", "minPricePerMl", "minPriceMinor", currency, "searchText"
    ) where active;
    -- Most wines are unrated, and a search by rating rarely gets as far as those.
    create index wines_rated_search_idx on wines ("venueId") include (
      "searchMask", id, "ratingScore", "minPriceMinor", currency, "searchText"
    ) where active and "ratingScore" > 0;
    -- A page of results looks up 60 rows, each in one page of a hash index instead of three.
    create index on wines using hash (id);
    create index on "venueSummaries" using hash (id);

    create function aggregate_venue_wines() returns trigger language plpgsql as $$
    declare
      venue_ids uuid[];
    begin
      if tg_op = 'INSERT' then
        venue_ids := array(select distinct "venueId" from new_wines);
      else
        -- A rating changes none of these columns, so it does not lock the venue.
        venue_ids := array(select distinct "venueId" from (
          select "venueId", id, active, "venueMask", "minPricePerMl" from new_wines
          except select "venueId", id, active, "venueMask", "minPricePerMl" from old_wines
        ) changed_wines);
      end if;
      if venue_ids = '{}' then return null; end if;
      -- The update's snapshot must include the wines of the transaction that held the lock.
      perform from venues where id = any(venue_ids) order by id for no key update;
      update venues set ("venueMask", "minPricePerMl") = (
        select bit_or("venueMask"), min("minPricePerMl") from wines
        where "venueId" = venues.id and active
      ) where id = any(venue_ids);
      return null;
    end $$;
    create trigger aggregate_venue_wines_on_insert after insert on wines
      referencing new table as new_wines execute function aggregate_venue_wines();
    create trigger aggregate_venue_wines_on_update after update on wines
      referencing old table as old_wines new table as new_wines
      execute function aggregate_venue_wines();
  `.execute(database);
}
