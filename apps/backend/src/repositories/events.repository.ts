import type { Database } from "../database/tables";
import type { EventRecord } from "../models/records";
import { matchAnyValue } from "./conditions";

export type EventRepository = {
  findEvent: (eventId: string) => Promise<EventRecord | undefined>;
  /** Ordered by `startsAt`. */
  listByVenues: (venueIds: string[], endsAfter?: Date) => Promise<EventRecord[]>;
  saveEvent: (event: EventRecord) => Promise<void>;
};

export function createEventRepository(database: Database): EventRepository {
  return {
    findEvent: (eventId) =>
      database.selectFrom("events").selectAll().where("id", "=", eventId).executeTakeFirst(),

    listByVenues(venueIds, endsAfter) {
      let query = database.selectFrom("events").where(matchAnyValue("venueId", venueIds));
      if (endsAfter) query = query.where("endsAt", ">", endsAfter.toISOString());
      return query.selectAll().orderBy("startsAt").orderBy("id").execute();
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
