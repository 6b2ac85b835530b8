import type { Database } from "../database/tables";
import type { IdempotencyKeyRecord } from "../models/records";

export type IdempotencyKeyRepository = {
  /**
   * Stores `key` and returns `undefined`, or returns the earlier key with the same `recordId`.
   * Waits for a concurrent transaction that has stored that `recordId`.
   */
  reserveKey: (key: IdempotencyKeyRecord) => Promise<IdempotencyKeyRecord | undefined>;
  updateInputHash: (recordId: string, inputHash: string) => Promise<void>;
};

export function createIdempotencyKeyRepository(database: Database): IdempotencyKeyRepository {
  return {
    async reserveKey(key) {
      const insertedKey = await database
        .insertInto("idempotencyKeys")
        .values(key)
        .onConflict((conflict) => conflict.doNothing())
        .returning("recordId")
        .executeTakeFirst();
      if (insertedKey) return undefined;
      return database
        .selectFrom("idempotencyKeys")
        .selectAll()
        .where("recordId", "=", key.recordId)
        .executeTakeFirst();
    },

    async updateInputHash(recordId, inputHash) {
      await database
        .updateTable("idempotencyKeys")
        .set({ inputHash })
        .where("recordId", "=", recordId)
        .execute();
    },
  };
}
