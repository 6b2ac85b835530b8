import type { VenueEvent } from "@decivino/validators";
import { sql } from "kysely";
import type { Database } from "../database/tables";
import type { VenueRecord } from "../models/records";

type RowRange = { offset: number; limit: number };

/** `townKey` is `null` for a venue outside every town. */
type DirectoryEntry = { id: string; townKey?: string | null };
/** The values that determine the town; `null` for a venue that is not approved. */
type TownSource = { townSource: string | null };
export type TownAssignment = DirectoryEntry & TownSource;

type UnassignedVenue = Pick<VenueRecord, "id" | "address" | "lat" | "lng" | "country"> & TownSource;

export type TownEvent = Pick<VenueEvent, "id" | "title" | "status" | "startsAt" | "endsAt"> & {
  venueName: string;
  timeZone: string;
};

/** Approved venues by town, for the public pages and the sitemap. */
export type DirectoryRepository = {
  /** Venues whose status, position or derived data version has changed since their assignment. */
  listUnassignedVenues: (limit: number) => Promise<UnassignedVenue[]>;
  /** Skips a locked venue, which then stays unassigned. Returns the number of venues assigned. */
  assignTowns: (assignments: TownAssignment[]) => Promise<number>;
  /** The town with the most venues comes first. */
  listTowns: (range: RowRange) => Promise<{ townKey: string; venueCount: number }[]>;
  /** Ordered by town, then by name. */
  listEntries: (range: RowRange, townKey?: string) => Promise<DirectoryEntry[]>;
  countVenues: (townKey?: string) => Promise<number>;
  /** Scheduled events that end after `now`, the earliest first. */
  listEvents: (townKey: string, now: Date, limit: number) => Promise<TownEvent[]>;
};

const TOWN_SOURCE = sql<string>`to_town_source(status, "derivedDataVersion", country, lat, lng)`;

export function createDirectoryRepository(database: Database): DirectoryRepository {
  const approvedVenues = database.selectFrom("venues").where("status", "=", "approved");
  const selectVenues = (townKey?: string): typeof approvedVenues =>
    townKey === undefined ? approvedVenues : approvedVenues.where("townKey", "=", townKey);

  return {
    listUnassignedVenues: (limit) =>
      database
        .selectFrom("venues")
        .select(["id", "address", "lat", "lng", "country", TOWN_SOURCE.as("townSource")])
        .where("townSource", "is distinct from", TOWN_SOURCE)
        // Selects the partial index, although the planner expects every row to match.
        .orderBy("id")
        .limit(limit)
        .execute(),

    async assignTowns(assignments) {
      const { numAffectedRows } = await sql`
        with assignments as (
          select input.*
          from json_to_recordset(${JSON.stringify(assignments)})
            as input(id uuid, "townKey" text, "townSource" text)
          join venues using (id)
          for no key update of venues skip locked
        )
        update venues set "townKey" = assignments."townKey", "townSource" = assignments."townSource"
        from assignments where venues.id = assignments.id`.execute(database);
      return Number(numAffectedRows);
    },

    listTowns: ({ offset, limit }) =>
      database
        .selectFrom("towns")
        .selectAll()
        .where("venueCount", ">", 0)
        .orderBy("venueCount", "desc")
        .orderBy("townKey")
        .offset(offset)
        .limit(limit)
        .execute(),

    listEntries: ({ offset, limit }, townKey) =>
      selectVenues(townKey)
        .select(["id", "townKey"])
        .orderBy(sql`"townKey", "searchName", id`)
        .offset(offset)
        .limit(limit)
        .execute(),

    async countVenues(townKey) {
      const { venueCount } = await selectVenues(townKey)
        .select(database.fn.countAll<number>().as("venueCount"))
        .executeTakeFirstOrThrow();
      return venueCount;
    },

    async listEvents(townKey, now, limit) {
      // The inner limit keeps the planner from scanning the events of every town.
      const { rows } = await sql<TownEvent>`
        select upcoming.*, venues.name as "venueName", "timeZone"
        from (
          select events.* from venues, lateral (
            select id, "venueId", title, status, "startsAt", "endsAt" from events
            where "venueId" = venues.id and status = 'scheduled' and "endsAt" > ${now.toISOString()}
            order by "startsAt", id limit ${limit}
          ) events
          where venues.status = 'approved' and "townKey" = ${townKey}
          order by "startsAt", events.id limit ${limit}
        ) upcoming
        join venues on venues.id = "venueId"
        order by "startsAt", upcoming.id`.execute(database);
      return rows;
    },
  };
}
