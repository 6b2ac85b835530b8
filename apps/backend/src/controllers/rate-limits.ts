import { RateLimiterRes } from "rate-limiter-flexible";
import type { Repositories } from "../data-store/data-store";
import type { BackendConfig } from "../dependencies";
import { RequestError } from "../errors";
import type { RateLimitRepository } from "../repositories/rate-limits.repository";
import { computeKeyedHash } from "./keyed-hash";

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Within each group, narrower limits come first. */
const RATE_LIMITS = [
  { keyPrefix: "codeRequestsPerEmailAndAddress", points: 5, duration: HOUR_SECONDS },
  { keyPrefix: "codeRequestsPerAddress", points: 1000, duration: HOUR_SECONDS },
  { keyPrefix: "codeRequestsPerEmail", points: 20, duration: HOUR_SECONDS },
  { keyPrefix: "failedVerificationsPerEmailAndAddress", points: 10, duration: DAY_SECONDS },
  { keyPrefix: "failedVerificationsPerEmail", points: 50, duration: DAY_SECONDS },
  { keyPrefix: "writesPerUser", points: 300, duration: MINUTE_SECONDS },
  { keyPrefix: "announcementsPerVenue", points: 30, duration: DAY_SECONDS },
  { keyPrefix: "invitationsPerVenueAndEmail", points: 3, duration: DAY_SECONDS },
  { keyPrefix: "invitationsPerOwner", points: 30, duration: DAY_SECONDS },
] as const;

/** For each limit that applies, the value that it counts by, such as a user ID. */
export type RateLimitSubjects = Partial<Record<(typeof RATE_LIMITS)[number]["keyPrefix"], string>>;

type Counter = {
  limit: (typeof RATE_LIMITS)[number];
  limiter: ReturnType<RateLimitRepository["getLimiter"]>;
  key: string;
};

function listCounters(
  { rateLimits }: Repositories,
  config: BackendConfig,
  subjects: RateLimitSubjects,
): Counter[] {
  return RATE_LIMITS.flatMap((limit) => {
    const subject = subjects[limit.keyPrefix];
    if (subject === undefined) return [];
    return { limit, limiter: rateLimits.getLimiter(limit), key: computeKeyedHash(config, subject) };
  });
}

/** Counts one request, and throws `rate_limited` at the first limit that is exceeded. */
export async function consumeRateLimits(
  repositories: Repositories,
  config: BackendConfig,
  subjects: RateLimitSubjects,
): Promise<void> {
  for (const { limit, limiter, key } of listCounters(repositories, config, subjects)) {
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new RequestError(
        "rate_limited",
        `${limit.keyPrefix} is limited to ${limit.points} in ${limit.duration} s`,
        { retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)) },
      );
    }
  }
}

export async function refundRateLimits(
  repositories: Repositories,
  config: BackendConfig,
  subjects: RateLimitSubjects,
): Promise<void> {
  for (const { limiter, key } of listCounters(repositories, config, subjects)) {
    await limiter.reward(key);
  }
}
