import { createHash } from "node:crypto";
import { CompiledQuery } from "kysely";
import type PgBoss from "pg-boss";
import type { Database } from "../database/tables";

export type EventChange = "published" | "rescheduled" | "cancelled";

export type EventPushJob = {
  type: "event_push";
  eventId: string;
  change: EventChange;
  afterSubscriptionId: number;
  /** Restricts the batch to the subscriptions that an earlier job failed to notify. */
  undeliveredSubscriptionIds?: number[];
};

/** A payload outlives account deletion, so it never holds a user's ID or e-mail address. */
export type Job = EventPushJob | { type: "claim_mail"; claimId: string } | { type: "purge" };

export const JOB_TYPES: Job["type"][] = ["event_push", "claim_mail", "purge"];

export type ActiveJob = { id: string; payload: Job; isLastAttempt: boolean };

export type JobRepository = {
  /** Within a transaction, the job exists only if that transaction commits. */
  enqueueJob: (payload: Job) => Promise<void>;
  /** Marks the oldest due job as active, so that no other process receives it. */
  fetchJob: (type: Job["type"]) => Promise<ActiveJob | undefined>;
  /** Enqueues `continuation` once, however often the job has run. */
  completeJob: (job: ActiveJob, continuation: Job | undefined) => Promise<void>;
  /** Schedules a retry, or keeps the job as failed after its last attempt. */
  failJob: (job: ActiveJob) => Promise<void>;
};

// The job of a killed process runs again within 60 s: 25 s to expire, up to 10 s until
// maintenance detects that, and up to 16 s of backoff even at its third failure.
const RETRY_OPTIONS = { expireInSeconds: 25, retryLimit: 11, retryDelay: 2, retryBackoff: true };
export const JOB_MAINTENANCE_OPTIONS = { maintenanceIntervalSeconds: 5, deleteAfterDays: 30 };

/** PostgreSQL reads 32 hexadecimal digits as a UUID. */
function deriveContinuationId(jobId: string): string {
  return createHash("sha256").update(jobId).digest("hex").slice(0, 32);
}

export function createJobRepository(database: Database, boss: PgBoss): JobRepository {
  const db: PgBoss.Db = {
    executeSql: (text, values) => database.executeQuery(CompiledQuery.raw(text, values)),
  };

  return {
    async enqueueJob(payload) {
      await boss.send(payload.type, payload, { ...RETRY_OPTIONS, db });
    },

    async fetchJob(type) {
      const [job] = await boss.fetch<Job>(type, { includeMetadata: true, db });
      if (!job) return undefined;
      return { id: job.id, payload: job.data, isLastAttempt: job.retryCount >= job.retryLimit };
    },

    async completeJob({ id, payload }, continuation) {
      if (continuation) {
        const options = { ...RETRY_OPTIONS, id: deriveContinuationId(id), db };
        await boss.send(continuation.type, continuation, options);
      }
      await boss.complete(payload.type, id, {}, { db });
    },

    failJob: ({ id, payload }) => boss.fail(payload.type, id, {}, { db }),
  };
}
