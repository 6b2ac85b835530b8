import { sql } from "kysely";
import type { Database } from "../database/tables";
import type { VenueLinkRecord } from "../models/records";
import { matchAnyValue } from "./conditions";

export type VenueLinkTableName = "favourites" | "subscriptions";

export type VenueLinkRepository = {
  /** Newest first. */
  listByUser: (userId: string) => Promise<VenueLinkRecord[]>;
  /** Oldest first. */
  listByVenues: (venueIds: string[]) => Promise<VenueLinkRecord[]>;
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
  const links = database.selectFrom(tableName).selectAll();

  async function countLinks(venueId: string, condition = sql<boolean>`true`): Promise<number> {
    const { count } = await database
      .selectFrom(tableName)
      .select(database.fn.countAll<number>().as("count"))
      .where("venueId", "=", venueId)
      .where(condition)
      .executeTakeFirstOrThrow();
    return count;
  }

  return {
    countByVenue: (venueId) => countLinks(venueId),

    countNotifiable: (venueId) => countLinks(venueId, IS_NOTIFIABLE),

    listByUser: (userId) => links.where("userId", "=", userId).orderBy("id", "desc").execute(),

    listByVenues: (venueIds) =>
      links.where(matchAnyValue("venueId", venueIds)).orderBy("id").execute(),

    listBatch: (venueId, afterId, limit) =>
      links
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
