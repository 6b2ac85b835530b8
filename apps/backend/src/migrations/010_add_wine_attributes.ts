import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table wines
      add column sweetness text check (sweetness in ('dry', 'medium_dry', 'medium_sweet', 'sweet')),
      add column designation text not null default '',
      add column country text,
      add column region text not null default '',
      add column tags text[] not null default '{}',
      add column "editedAt" timestamptz(3) not null default now(),
      add column "isDeleted" boolean not null default false,
      add check (not (active and "isDeleted"));
  `.execute(database);
}
