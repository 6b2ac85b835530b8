import type { IdempotencyKeyRepository } from "@decivino/backend/repositories/idempotency-keys.repository";
import type { RateLimitRepository } from "@decivino/backend/repositories/rate-limits.repository";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { createAsyncRepository } from "./async-repository";
import type { OpenTable } from "./memory-tables";

export function createIdempotencyKeyRepository(openTable: OpenTable): IdempotencyKeyRepository {
  const keys = openTable("idempotencyKeys");

  return createAsyncRepository({
    reserveKey(key) {
      const earlierKey = keys.findRow({ recordId: key.recordId });
      if (!earlierKey) keys.insertRow(key);
      return earlierKey;
    },
    updateInputHash: (recordId, inputHash) => keys.updateRows({ recordId }, { inputHash }),
  });
}

/** Its counters expire by themselves and are not rolled back with a transaction. */
export function createRateLimitRepository(): RateLimitRepository {
  const limitersByPrefix = new Map<string, RateLimiterMemory>();

  return {
    getLimiter(options) {
      const limiter = limitersByPrefix.get(options.keyPrefix) ?? new RateLimiterMemory(options);
      limitersByPrefix.set(options.keyPrefix, limiter);
      return limiter;
    },
    deleteExpired: () => Promise.resolve(),
  };
}
