import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create function to_town_source(status text, version integer, country text, lat float8, lng float8)
      returns text language sql immutable parallel safe
      return case when status = 'approved'
        then version::text || country || lat::numeric::text || ',' || lng::numeric::text end;

    -- "townSource" holds the values from which "townKey" was derived.
    alter table venues add column "townKey" text collate "C", add column "townSource" text;
    create index venues_town_idx on venues ("townKey", "searchName", id) where status = 'approved';
    create index venues_unassigned_idx on venues (id) where "townSource"
      is distinct from to_town_source(status, "derivedDataVersion", country, lat, lng);

    create table towns ("townKey" text collate "C" primary key, "venueCount" integer not null);
    create index on towns ("venueCount" desc, "townKey");

    create function count_town_venues() returns trigger language plpgsql as $$
    begin
      -- With one writer at a time, the order in which towns are locked cannot cause a deadlock.
      perform pg_advisory_xact_lock(hashtext('decivino_towns'));
      update towns set "venueCount" = "venueCount" - 1 where "townKey" = old."townKey";
      insert into towns select new."townKey", 1 where new."townKey" is not null
        on conflict ("townKey") do update set "venueCount" = towns."venueCount" + 1;
      return null;
    end $$;
    create trigger count_town_venues after update of "townKey" or delete on venues
      for each row execute function count_town_venues();
  `.execute(database);
}
