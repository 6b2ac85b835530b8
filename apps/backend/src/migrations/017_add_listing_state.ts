import { sql, type Kysely } from "kysely";

/** Ratings and operators still prevent the deletion of their venue. */
const DEPENDENT_TABLE_NAMES = [
  "claims",
  "events",
  "favourites",
  "photos",
  "ratingTombstones",
  "reports",
  "subscriptions",
  "wines",
];

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table venues add column "isEquipmentApproved" boolean not null default true,
      add column "isPositionApproximate" boolean not null default false,
      add column "hiddenReason" text,
      add column "importKey" text,
      add constraint venues_listed_position_check
        check (not (status = 'approved' and "isPositionApproximate"));

    -- A hidden venue counts as approved only if a record shows that it was once listed.
    update venues set "isEquipmentApproved" = false
    where status = 'pending' or (status = 'hidden' and not exists (
      select from operators where "venueId" = venues.id
      union all select from ratings where "venueId" = venues.id
      union all select from events where "venueId" = venues.id
      union all select from favourites where "venueId" = venues.id
      union all select from subscriptions where "venueId" = venues.id
    ));
    create index on venues ("importKey") where "importKey" is not null;
    create index on venues ("searchName", id) where "isPositionApproximate";

    alter table claims add column "isVenueProposal" boolean, add column "updatedAt" timestamptz(3);
    update claims set "updatedAt" = "createdAt", "isVenueProposal" = "submittedVenue" is not null
      or "venueId" in (select id from venues where not "isEquipmentApproved");
    alter table claims alter "isVenueProposal" set not null, alter "updatedAt" set not null;
    drop index "claims_venueId_idx";
    create index on claims ("venueId");
  `.execute(database);

  for (const tableName of DEPENDENT_TABLE_NAMES) {
    const constraint = sql.id(`${tableName}_venueId_fkey`);
    await sql`
      alter table ${sql.table(tableName)} drop constraint ${constraint},
        add constraint ${constraint} foreign key ("venueId") references venues on delete cascade
    `.execute(database);
  }
}
