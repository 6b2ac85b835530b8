import { setTimeout } from "node:timers/promises";
import { MILLISECONDS_PER_MINUTE } from "@decivino/common";
import { assignTowns } from "../controllers/directory.controller";
import { refreshNextEvents } from "../controllers/next-events";
import type { BackendDependencies } from "../dependencies";
import { RequestError } from "../errors";
import { waitUntilSettled } from "../promise-timeout";
import { JOB_TYPES, type ActiveJob, type Job } from "../repositories/jobs.repository";
import { sendClaimDecisionMail } from "./claim-mail.job";
import { DIGEST_CHECK_INTERVAL_MS, enqueueDueDigests } from "./digest.job";
import { sendEventPushBatch } from "./event-push.job";
import { sendInvitationMail } from "./invitation-mail.job";
import { sendNoticeMail } from "./notice-mail.job";
import { purgeExpiredRecords } from "./purge.job";

const DEFAULT_POLL_INTERVAL_MS = 500;
const TOWN_ASSIGNMENT_INTERVAL_MS = 10_000;
const PURGE_INTERVAL_MS = 60 * MILLISECONDS_PER_MINUTE;
/** A notification job that takes longer continues beside the next. Its timeout bounds their number. */
const SLOW_PUSH_JOB_MS = 3000;

export type JobWorker = {
  /** Resolves once the jobs in progress have finished. */
  stop: () => Promise<void>;
};

function executeJob(dependencies: BackendDependencies, job: Job): Promise<void> {
  switch (job.type) {
    case "event_push":
      return sendEventPushBatch(dependencies, job);
    case "claim_mail":
      return sendClaimDecisionMail(dependencies, job.claimId);
    case "invitation_mail":
      return sendInvitationMail(dependencies, job.invitationIds);
    case "notice_mail":
      return sendNoticeMail(dependencies, job.noticeId);
    case "digest":
      return enqueueDueDigests(dependencies);
    case "purge":
      return purgeExpiredRecords(dependencies);
  }
}

/** Never rejects: a job whose outcome cannot be stored expires and runs again. */
async function processJob(dependencies: BackendDependencies, job: ActiveJob): Promise<void> {
  const { dataStore, logger } = dependencies;
  try {
    await executeJob(dependencies, job.payload).catch((error: unknown) => {
      if (!(error instanceof RequestError && error.code === "email_undeliverable")) throw error;
      logger.warn({ error, job }, "job has no deliverable recipient");
    });
    await dataStore.jobs.completeJob(job);
  } catch (error) {
    if (job.isLastAttempt) logger.error({ error, job }, "job failed permanently");
    else logger.warn({ error, job }, "job failed and will be retried");
    await dataStore.jobs.failJob(job).catch(() => undefined);
  }
}

/**
 * Runs the due jobs of one type until none is left or `signal` aborts. Mail jobs run one at a time,
 * which leaves the other SMTP connections to sign-in codes.
 */
export async function processDueJobs(
  dependencies: BackendDependencies,
  jobType: Job["type"],
  signal?: AbortSignal,
): Promise<void> {
  const runningJobs = new Set<Promise<void>>();
  try {
    while (!signal?.aborted) {
      const isIdle = runningJobs.size === 0;
      const job = await dependencies.dataStore.jobs.fetchJob(jobType);
      if (job) {
        const run = processJob(dependencies, job).finally(() => runningJobs.delete(run));
        runningJobs.add(run);
        await (jobType === "event_push" ? waitUntilSettled(run, SLOW_PUSH_JOB_MS) : run);
      } else if (isIdle) return;
      else await waitUntilSettled(Promise.all(runningJobs), DEFAULT_POLL_INTERVAL_MS);
    }
  } finally {
    await Promise.all(runningJobs);
  }
}

/**
 * Polls each queue separately, so that a slow mail server does not delay notifications. pg-boss's
 * own worker is not used: it pauses between jobs, and leaves a rejection unhandled when the
 * database fails as a job completes.
 */
export function startJobWorker(
  dependencies: BackendDependencies,
  pollIntervalMs = DEFAULT_POLL_INTERVAL_MS,
): JobWorker {
  const { dataStore, logger } = dependencies;
  const abortController = new AbortController();
  const { signal } = abortController;

  async function repeatTask(runTask: () => Promise<void>, intervalMs: number): Promise<void> {
    while (!signal.aborted) {
      await runTask().catch((error: unknown) => logger.warn({ error }, "periodic task failed"));
      // The timer rejects only when the signal aborts.
      await setTimeout(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const tasks = [
    repeatTask(async () => {
      while (!signal.aborted && (await assignTowns(dependencies)));
    }, TOWN_ASSIGNMENT_INTERVAL_MS),
    repeatTask(() => dataStore.jobs.enqueueJob({ type: "purge" }), PURGE_INTERVAL_MS),
    repeatTask(() => dataStore.jobs.enqueueJob({ type: "digest" }), DIGEST_CHECK_INTERVAL_MS),
    repeatTask(() => refreshNextEvents(dependencies), MILLISECONDS_PER_MINUTE),
    ...JOB_TYPES.map((jobType) =>
      repeatTask(() => processDueJobs(dependencies, jobType, signal), pollIntervalMs),
    ),
  ];

  return {
    async stop() {
      abortController.abort();
      await Promise.all(tasks);
    },
  };
}
