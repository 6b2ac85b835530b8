import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop index "venues_searchName_idx";

    -- A page holds a hundred of these rows but only a few venues, and a name search reads every match.
    create table "venueNames" (
      id uuid primary key references venues on delete cascade,
      status text not null,
      "searchName" text collate "C" not null
    );
    insert into "venueNames" select id, status, "searchName" from venues;

    -- A search reads the entries of one key per word, where a trigram index reads one per letter.
    create function list_name_keys(name text) returns text[]
      language sql immutable parallel safe
      return array(
        select ' ' || left(word, size) from string_to_table(name, ' ') word, unnest(array[1, 2]) size
        union all
        select substr(word, generate_series(1, length(word) - size + 1), size)
        from string_to_table(name, ' ') word, unnest(array[3, 5]) size
      );
    create index on "venueNames" using gin (list_name_keys("searchName"));
    analyze "venueNames";
  `.execute(database);
}
