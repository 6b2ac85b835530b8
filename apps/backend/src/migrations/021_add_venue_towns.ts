import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create function to_town_source(
      status text, version integer, country text, address text, lat float8, lng float8
    ) returns text language sql immutable parallel safe
      return case when status = 'approved' then
        version::text || country || lat::numeric::text || ',' || lng::numeric::text || ' ' || address
      end;

    -- "townSource" holds the values from which "townKey" was derived.
    alter table venues add column "townKey" text collate "C", add column "townSource" text;
    create index venues_town_idx on venues ("townKey", "searchName", id) where status = 'approved';
    create index venues_sitemap_idx on venues (id) where status = 'approved';
    create index venues_unassigned_idx on venues (id) where "townSource"
      is distinct from to_town_source(status, "derivedDataVersion", country, address, lat, lng);

    -- The row with the key '' counts every approved venue, also those outside any town.
    create table towns ("townKey" text collate "C" primary key, "venueCount" integer not null);
    create index on towns ("venueCount" desc, "townKey");

    create function count_town_venues() returns trigger language plpgsql as $$
    begin
      -- With one writer at a time, the order in which towns are locked cannot cause a deadlock.
      perform pg_advisory_xact_lock(hashtext('decivino_towns'));
      update towns set "venueCount" = "venueCount" - 1
      where "townKey" in ('', old."townKey") and old."townSource" is not null;
      insert into towns select key, 1 from unnest(array['', new."townKey"]) key
      where key is not null and new."townSource" is not null
      on conflict ("townKey") do update set "venueCount" = towns."venueCount" + 1;
      return null;
    end $$;
    create trigger count_town_venues after update of "townKey" or delete on venues
      for each row execute function count_town_venues();
  `.execute(database);
}
