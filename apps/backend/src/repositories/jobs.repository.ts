import { hash } from "node:crypto";
import type { Language } from "@decivino/validators";
import { CompiledQuery, sql } from "kysely";
import type PgBoss from "pg-boss";
import type { Database } from "../database/tables";
import { matchAnyValue } from "./conditions";

export type EventChange = "published" | "rescheduled" | "cancelled";

export type EventPushJob = {
  type: "event_push";
  eventId: string;
  change: EventChange;
  /** The event's revision after the change. Defaults to 0. */
  revision?: number;
  /** The number of weekly events that a publication announces. Defaults to 1. */
  weekCount?: number;
  afterSubscriptionId: number;
  /** Restricts the batch to the devices that an earlier job failed to notify. */
  undeliveredSubscriptionIds?: number[];
  language?: Language;
  /** The earlier job timed out, so those devices may have been notified. */
  hasTimedOut?: boolean;
};

/** A payload outlives account deletion, so it never holds a user's ID or e-mail address. */
export type Job =
  | EventPushJob
  | { type: "claim_mail"; claimId: string }
  | { type: "invitation_mail"; invitationIds: string[] }
  | { type: "notice_mail"; noticeId: string }
  | { type: "digest" }
  | { type: "purge" };

export const JOB_TYPES: Job["type"][] = [
  "event_push",
  "claim_mail",
  "invitation_mail",
  "notice_mail",
  "digest",
  "purge",
];

export type ActiveJob = { id: string; payload: Job; isLastAttempt: boolean };

export type JobOptions = {
  delaySeconds?: number;
  /** Later jobs with this key are ignored, until 12 hours after the first one has completed. */
  uniqueKey?: string;
};

export type JobRepository = {
  /** Within a transaction, the job exists only if that transaction commits. */
  enqueueJob: (payload: Job, options?: JobOptions) => Promise<void>;
  /** Marks the oldest due job as active, so that no other process receives it. */
  fetchJob: (type: Job["type"]) => Promise<ActiveJob | undefined>;
  completeJob: (job: ActiveJob) => Promise<void>;
  /** Schedules a retry, or keeps the job as failed after its last attempt. */
  failJob: (job: ActiveJob) => Promise<void>;
  /** The notification jobs that any process is running. */
  listActivePushJobs: () => Promise<EventPushJob[]>;
  /** Stores a job until `releaseWithheldJobs` enqueues it. Call both with the venue locked. */
  withholdJob: (venueId: string, payload: Job) => Promise<void>;
  releaseWithheldJobs: (venueIds: string[]) => Promise<void>;
};

// The job of a killed process runs again within 60 s: 25 s to expire, up to 10 s until
// maintenance detects that, and up to 16 s of backoff even at its third failure.
const RETRY_OPTIONS = { expireInSeconds: 25, retryLimit: 11, retryDelay: 2, retryBackoff: true };
export const JOB_MAINTENANCE_OPTIONS = { maintenanceIntervalSeconds: 5, deleteAfterDays: 30 };

export function createJobRepository(database: Database, boss: PgBoss): JobRepository {
  const db: PgBoss.Db = {
    executeSql: (text, values) => database.executeQuery(CompiledQuery.raw(text, values)),
  };

  async function enqueueJob(
    payload: Job,
    { delaySeconds, uniqueKey }: JobOptions = {},
  ): Promise<void> {
    // PostgreSQL reads 32 hexadecimal digits as a UUID.
    const id = uniqueKey && hash("sha256", uniqueKey).slice(0, 32);
    await boss.send(payload.type, payload, { ...RETRY_OPTIONS, id, startAfter: delaySeconds, db });
  }

  return {
    enqueueJob,

    async fetchJob(type) {
      const [job] = await boss.fetch<Job>(type, { includeMetadata: true, db });
      if (!job) return undefined;
      return { id: job.id, payload: job.data, isLastAttempt: job.retryCount >= job.retryLimit };
    },

    completeJob: ({ id, payload }) => boss.complete(payload.type, id, {}, { db }),

    failJob: ({ id, payload }) => boss.fail(payload.type, id, {}, { db }),

    async listActivePushJobs() {
      const { rows } = await sql<{ data: EventPushJob }>`
        select data from pgboss.job where name = 'event_push' and state = 'active'
      `.execute(database);
      return rows.map(({ data }) => data);
    },

    async withholdJob(venueId, payload) {
      await database.insertInto("withheldJobs").values({ venueId, payload }).execute();
    },

    async releaseWithheldJobs(venueIds) {
      const rows = await database
        .deleteFrom("withheldJobs")
        .where(matchAnyValue("venueId", venueIds))
        .returningAll()
        .execute();
      rows.sort((left, right) => left.id - right.id);
      for (const { payload } of rows) await enqueueJob(payload as Job);
    },
  };
}
