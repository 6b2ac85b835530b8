import { sql } from "kysely";
import type { Database } from "../database/tables";
import type { VenueLinkRecord } from "../models/records";
import { countRows } from "./count-rows";

export type VenueLinkTableName = "favourites" | "subscriptions";

export type VenueLinkRepository = {
  /** Newest first. */
  listByUser: (userId: string) => Promise<VenueLinkRecord[]>;
  /** The venue's first `limit` links with an `id` above `afterId`, oldest first. */
  listBatch: (venueId: string, afterId: number, limit: number) => Promise<VenueLinkRecord[]>;
  countByVenue: (venueId: string) => Promise<number>;
  /** Counts only the users who have notifications enabled and a push token. */
  countNotifiable: (venueId: string) => Promise<number>;
  /** Keeps an existing link between the user and the venue. */
  addLink: (link: Omit<VenueLinkRecord, "id">) => Promise<void>;
  removeLink: (userId: string, venueId: string) => Promise<void>;
};

const IS_NOTIFIABLE = sql<boolean>`"userId" in (
  select users.id from users
  join sessions on sessions."userId" = users.id
  join "pushTokens" on "sessionTokenHash" = sessions."tokenHash"
  where "notificationsEnabled"
)`;

export function createVenueLinkRepository(
  database: Database,
  tableName: VenueLinkTableName,
): VenueLinkRepository {
  const links = database.selectFrom(tableName);

  return {
    countByVenue: (venueId) => countRows(links.where("venueId", "=", venueId)),

    countNotifiable: (venueId) =>
      countRows(links.where("venueId", "=", venueId).where(IS_NOTIFIABLE)),

    listByUser: (userId) =>
      links.selectAll().where("userId", "=", userId).orderBy("id", "desc").execute(),

    listBatch: (venueId, afterId, limit) =>
      links
        .selectAll()
        .where("venueId", "=", venueId)
        .where("id", ">", afterId)
        .orderBy("id")
        .limit(limit)
        .execute(),

    async addLink(link) {
      await database
        .insertInto(tableName)
        .values(link)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    async removeLink(userId, venueId) {
      await database
        .deleteFrom(tableName)
        .where("userId", "=", userId)
        .where("venueId", "=", venueId)
        .execute();
    },
  };
}
