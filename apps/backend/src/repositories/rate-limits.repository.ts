import { CompiledQuery } from "kysely";
import { RateLimiterPostgres, type RateLimiterAbstract } from "rate-limiter-flexible";
import type { Database } from "../database/tables";

/** At most `points` requests in `duration` seconds, counted from the first one. */
type RateLimiterOptions = { keyPrefix: string; points: number; duration: number };

export type RateLimitRepository = {
  getLimiter: (options: RateLimiterOptions) => Pick<RateLimiterAbstract, "consume" | "reward">;
  deleteExpired: (now: Date) => Promise<void>;
};

export function createRateLimitRepository(database: Database): RateLimitRepository {
  return {
    getLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        // Querying through `database` makes a rolled-back transaction consume nothing.
        storeClient: {
          query: ({ text, values }: { text: string; values: unknown[] }) =>
            database.executeQuery(CompiledQuery.raw(text, values)),
        },
        storeType: "client",
        tableName: "rateLimits",
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),

    async deleteExpired(now) {
      await database.deleteFrom("rateLimits").where("expire", "<=", now.getTime()).execute();
    },
  };
}
