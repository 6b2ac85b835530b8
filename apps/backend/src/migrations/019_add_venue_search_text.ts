import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop table "venueNames";
    drop function list_name_keys;

    -- The rebuild of derived data fills the column.
    alter table venues add column "searchText" text collate "C" not null default '';

    -- A search reads every match, and a page holds 40 of these rows but only 3 venues.
    create table "venueSearchEntries" (
      id uuid primary key references venues on delete cascade,
      status text not null,
      "isEquipmentApproved" boolean not null,
      "isPositionApproximate" boolean not null,
      "unitVector" cube not null,
      "searchName" text collate "C" not null,
      "searchText" text collate "C" not null
    );
    create function to_alphanumeric(name text) returns text language sql immutable parallel safe
      return regexp_replace(name, '[^a-z0-9]', '', 'g');
    create index on "venueSearchEntries" using gin ("searchText" gin_trgm_ops);
    create index on "venueSearchEntries" using gist ("unitVector") where status = 'approved';
    create index on "venueSearchEntries" ("searchName", id);
    create index on "venueSearchEntries" (status, "searchName", id) where status <> 'approved';
    create index on "venueSearchEntries" (to_alphanumeric("searchName")) where status = 'pending';

    create function save_venue_search_entry() returns trigger language plpgsql as $$
    declare
      entry "venueSearchEntries" := (new.id, new.status, new."isEquipmentApproved",
        new."isPositionApproximate", new."unitVector", new."searchName", new."searchText");
    begin
      if entry is distinct from (select stored from "venueSearchEntries" stored where id = new.id) then
        delete from "venueSearchEntries" where id = new.id;
        insert into "venueSearchEntries" select entry.*;
      end if;
      return null;
    end $$;
    create trigger save_venue_search_entry after insert or update on venues
      for each row execute function save_venue_search_entry();
  `.execute(database);
}
