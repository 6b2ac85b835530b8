import type { VenueEvent } from "@decivino/validators";
import { sql } from "kysely";
import type { Database } from "../database/tables";
import type { VenueRecord } from "../models/records";

type RowRange = { offset: number; limit: number };

/** The values that determine the town; `null` for a venue that is not approved. */
type TownSource = { townSource: string | null };
/** `townKey` is `null` for a venue outside every town. */
export type TownAssignment = { id: string; townKey: string | null } & TownSource;

type UnassignedVenue = Pick<VenueRecord, "id" | "address" | "lat" | "lng" | "country"> & TownSource;

export type TownEvent = Pick<VenueEvent, "id" | "title" | "status" | "startsAt" | "endsAt"> & {
  venueName: string;
  timeZone: string;
};

/** Approved venues by town, for the public pages and the sitemap. */
export type DirectoryRepository = {
  /** Venues whose status, address, position or derived data version is newer than their town. */
  listUnassignedVenues: (limit: number) => Promise<UnassignedVenue[]>;
  /** Skips a locked venue, which then stays unassigned. Returns the number of venues assigned. */
  assignTowns: (assignments: TownAssignment[]) => Promise<number>;
  /** The town with the most venues comes first. */
  listTowns: (range: RowRange) => Promise<{ townKey: string; venueCount: number }[]>;
  /** Ordered by name. */
  listIdsInTown: (townKey: string, range: RowRange) => Promise<string[]>;
  /** Both bounds are inclusive. */
  listIdsInRange: (firstId: string, lastId: string) => Promise<string[]>;
  /** Counts the assigned venues of one town or, without `townKey`, all of them. */
  countVenues: (townKey?: string) => Promise<number>;
  /** Scheduled events that end after `now`, the earliest first. */
  listEvents: (townKey: string, now: Date, limit: number) => Promise<TownEvent[]>;
};

/** The row of `towns` that counts every approved venue. */
const TOTAL_KEY = "";

const TOWN_SOURCE = sql<string>`to_town_source(status, "derivedDataVersion", country, address, lat, lng)`;

export function createDirectoryRepository(database: Database): DirectoryRepository {
  const approvedIds = database.selectFrom("venues").select("id").where("status", "=", "approved");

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
        .where("townKey", "<>", TOTAL_KEY)
        .orderBy("venueCount", "desc")
        .orderBy("townKey")
        .offset(offset)
        .limit(limit)
        .execute(),

    async listIdsInTown(townKey, { offset, limit }) {
      const rows = await approvedIds
        .where("townKey", "=", townKey)
        .orderBy(sql`"searchName", id`)
        .offset(offset)
        .limit(limit)
        .execute();
      return rows.map(({ id }) => id);
    },

    async listIdsInRange(firstId, lastId) {
      const rows = await approvedIds.where("id", ">=", firstId).where("id", "<=", lastId).execute();
      return rows.map(({ id }) => id);
    },

    async countVenues(townKey = TOTAL_KEY) {
      const row = await database
        .selectFrom("towns")
        .select("venueCount")
        .where("townKey", "=", townKey)
        .executeTakeFirst();
      return row?.venueCount ?? 0;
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
