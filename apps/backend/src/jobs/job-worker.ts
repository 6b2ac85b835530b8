import { setTimeout } from "node:timers/promises";
import { MILLISECONDS_PER_MINUTE } from "@decivino/common";
import type { BackendDependencies } from "../dependencies";
import { JOB_TYPES, type Job } from "../repositories/jobs.repository";
import { sendClaimDecisionMail } from "./claim-mail.job";
import { sendEventPushBatch } from "./event-push.job";
import { purgeExpiredRecords } from "./purge.job";

const DEFAULT_POLL_INTERVAL_MS = 500;
const PURGE_INTERVAL_MS = 60 * MILLISECONDS_PER_MINUTE;

export type JobWorker = {
  /** Resolves once the jobs in progress have finished. */
  stop: () => Promise<void>;
};

/** Returns the job that continues the work, if any. */
async function executeJob(dependencies: BackendDependencies, job: Job): Promise<Job | undefined> {
  switch (job.type) {
    case "event_push":
      return sendEventPushBatch(dependencies, job);
    case "claim_mail":
      await sendClaimDecisionMail(dependencies, job.claimId);
      return undefined;
    case "purge":
      await purgeExpiredRecords(dependencies);
      return undefined;
  }
}

/** Runs the due jobs of one type until none is left or `signal` aborts. */
export async function processDueJobs(
  dependencies: BackendDependencies,
  jobType: Job["type"],
  signal?: AbortSignal,
): Promise<void> {
  const { dataStore, logger } = dependencies;
  while (!signal?.aborted) {
    const job = await dataStore.jobs.fetchJob(jobType);
    if (!job) return;
    try {
      await dataStore.jobs.completeJob(job, await executeJob(dependencies, job.payload));
    } catch (error) {
      if (job.isLastAttempt) logger.error({ error, job }, "job failed permanently");
      else logger.warn({ error, job }, "job failed and will be retried");
      await dataStore.jobs.failJob(job);
    }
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
      await runTask().catch((error: unknown) => logger.warn({ error }, "job queue is unavailable"));
      // The timer rejects only when the signal aborts.
      await setTimeout(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const tasks = [
    repeatTask(() => dataStore.jobs.enqueueJob({ type: "purge" }), PURGE_INTERVAL_MS),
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
