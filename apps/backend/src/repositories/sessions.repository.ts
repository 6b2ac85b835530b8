import type { User } from "@decivino/validators";
import { sql } from "kysely";
import type { Database } from "../database/tables";
import type { SessionRecord } from "../models/records";
import { toUser } from "../models/user.model";

export type SessionRepository = {
  findSession: (tokenHash: string) => Promise<{ user: User; lastUsedAt: string } | undefined>;
  listByUser: (userId: string) => Promise<SessionRecord[]>;
  insertSession: (session: SessionRecord) => Promise<void>;
  markUsed: (tokenHash: string, now: Date) => Promise<void>;
  /** Also deletes the session's push token. */
  deleteSession: (tokenHash: string) => Promise<void>;
  deleteUnusedSince: (cutoff: Date) => Promise<void>;
};

const OPERATED_VENUE_IDS = sql<string[]>`
  array(select "venueId" from operators where "userId" = users.id order by operators.id)`;

export function createSessionRepository(database: Database): SessionRepository {
  return {
    async findSession(tokenHash) {
      const row = await database
        .selectFrom("sessions")
        .innerJoin("users", "users.id", "sessions.userId")
        .selectAll("users")
        .select(["lastUsedAt", OPERATED_VENUE_IDS.as("operatedVenueIds")])
        .where("tokenHash", "=", tokenHash)
        .executeTakeFirst();
      if (!row) return undefined;
      const { lastUsedAt, operatedVenueIds, ...user } = row;
      return { user: toUser(user, operatedVenueIds), lastUsedAt };
    },

    listByUser: (userId) =>
      database.selectFrom("sessions").selectAll().where("userId", "=", userId).execute(),

    async insertSession(session) {
      await database.insertInto("sessions").values(session).execute();
    },

    async markUsed(tokenHash, now) {
      await database
        .updateTable("sessions")
        .set({ lastUsedAt: now.toISOString() })
        .where("tokenHash", "=", tokenHash)
        .execute();
    },

    async deleteSession(tokenHash) {
      await database.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
    },

    async deleteUnusedSince(cutoff) {
      await database
        .deleteFrom("sessions")
        .where("lastUsedAt", "<=", cutoff.toISOString())
        .execute();
    },
  };
}
