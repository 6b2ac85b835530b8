import type { Database } from "../database/tables";
import type { BlockRecord } from "../models/records";

export type BlockRepository = {
  /** Newest first. */
  listByUser: (userId: string) => Promise<BlockRecord[]>;
  /** Keeps an existing block. Returns false when `blockedUserId` matches no user. */
  addBlock: (block: BlockRecord) => Promise<boolean>;
  removeBlock: (userId: string, blockedUserId: string) => Promise<void>;
};

export function createBlockRepository(database: Database): BlockRepository {
  return {
    listByUser: (userId) =>
      database
        .selectFrom("blocks")
        .selectAll()
        .where("userId", "=", userId)
        .orderBy("createdAt", "desc")
        .execute(),

    async addBlock(block) {
      // A key-share lock defers the user's deletion, and cannot deadlock when two users block each other.
      const blockedUser = await database
        .selectFrom("users")
        .select("id")
        .where("id", "=", block.blockedUserId)
        .forKeyShare()
        .executeTakeFirst();
      if (!blockedUser) return false;
      await database
        .insertInto("blocks")
        .values(block)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return true;
    },

    async removeBlock(userId, blockedUserId) {
      await database
        .deleteFrom("blocks")
        .where("userId", "=", userId)
        .where("blockedUserId", "=", blockedUserId)
        .execute();
    },
  };
}
