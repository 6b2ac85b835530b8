import type { SortKey } from "@decivino/common";
import type { NearbyEventQuery, Page } from "@decivino/validators";
import { CompiledQuery, sql } from "kysely";
import type { Database } from "../database/tables";
import type { EventRecord } from "../models/records";
import { SELECT_NEARBY_VENUE_IDS } from "./catalog.statements";
import { matchAnyValue } from "./conditions";
import { chronologicalKeySchema, createPage, decodeCursor, PAGE_SIZE } from "./pagination";

export type EventRepository = {
  findEvent: (eventId: string) => Promise<EventRecord | undefined>;
  /** Ordered by `startsAt`. */
  listByVenues: (venueIds: string[], endsAfter: Date) => Promise<EventRecord[]>;
  /** The scheduled events of approved venues that end after `now`, ordered by `startsAt`. */
  listNearbyPage: (query: NearbyEventQuery, now: Date) => Promise<Page<EventRecord>>;
  /** The events that have ended by `now`, latest first. */
  listPastPage: (venueId: string, now: Date, cursor?: string) => Promise<Page<EventRecord>>;
  /** The venues whose `nextEvents` have expired by `now`. */
  listOutdatedVenueIds: (now: Date, limit: number) => Promise<string[]>;
  saveEvent: (event: EventRecord) => Promise<void>;
};

/** $4 is the current time. $5 and $6 are the cursor's sort key, or null. */
const NEARBY_EVENTS_SQL = `
  select * from events where id = any(array(
    select events.id from (${SELECT_NEARBY_VENUE_IDS}) nearby
    join events on "venueId" = nearby.id
    where status = 'scheduled' and "endsAt" > $4
      and coalesce(("startsAt", events.id) > ($5, $6), true)
    order by "startsAt", events.id
    limit ${PAGE_SIZE + 1}
  ))
  order by "startsAt", id`;

export function getStartKey({ startsAt, id }: EventRecord): SortKey {
  return [startsAt, id];
}

export function getEndKey({ endsAt, id }: EventRecord): SortKey {
  return [endsAt, id];
}

export function createEventRepository(database: Database): EventRepository {
  const events = database.selectFrom("events").selectAll();

  return {
    findEvent: (eventId) => events.where("id", "=", eventId).executeTakeFirst(),

    listByVenues: (venueIds, endsAfter) =>
      events
        .where(matchAnyValue("venueId", venueIds))
        .where("endsAt", ">", endsAfter.toISOString())
        .orderBy("startsAt")
        .orderBy("id")
        .execute(),

    async listNearbyPage({ lat, lng, radiusKm, cursor }, now) {
      const sortKey = cursor ? decodeCursor(cursor, chronologicalKeySchema) : [null, null];
      const { rows } = await database.executeQuery<EventRecord>(
        CompiledQuery.raw(NEARBY_EVENTS_SQL, [lat, lng, radiusKm, now.toISOString(), ...sortKey]),
      );
      return createPage(rows, getStartKey);
    },

    async listPastPage(venueId, now, cursor) {
      let query = events.where("venueId", "=", venueId).where("endsAt", "<=", now.toISOString());
      if (cursor) {
        const sortKey = sql.join(decodeCursor(cursor, chronologicalKeySchema));
        query = query.where(sql<boolean>`("endsAt", id) < (${sortKey})`);
      }
      const rows = await query
        .orderBy("endsAt", "desc")
        .orderBy("id", "desc")
        .limit(PAGE_SIZE + 1)
        .execute();
      return createPage(rows, getEndKey);
    },

    async listOutdatedVenueIds(now, limit) {
      const rows = await database
        .selectFrom("venues")
        .select("id")
        .where("nextEventsExpireAt", "<=", now.toISOString())
        .orderBy("nextEventsExpireAt")
        .limit(limit)
        .execute();
      return rows.map(({ id }) => id);
    },

    async saveEvent({ id, ...fields }) {
      await database
        .insertInto("events")
        .values({ id, ...fields })
        .onConflict((conflict) => conflict.column("id").doUpdateSet(fields))
        .execute();
    },
  };
}
