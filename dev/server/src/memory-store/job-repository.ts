import { randomUUID } from "node:crypto";
import type {
  Job,
  JobOptions,
  JobRepository,
} from "@decivino/backend/repositories/jobs.repository";
import { createAsyncRepository } from "./async-repository";
import type { OpenTable } from "./memory-tables";

/** Each job has one attempt. */
export function createJobRepository(openTable: OpenTable): JobRepository {
  const jobs = openTable("jobs");
  const withheldJobs = openTable("withheldJobs");

  function enqueueJob(payload: Job, options: JobOptions = {}): void {
    const { delaySeconds = 0, uniqueKey: id = randomUUID() } = options;
    const startTime = Date.now() + delaySeconds * 1000;
    if (!jobs.findRow({ id })) jobs.insertRow({ id, payload, startTime, state: "created" });
  }

  return createAsyncRepository({
    enqueueJob,
    fetchJob(type) {
      const job = jobs
        .listRows({ state: "created" })
        .find(({ payload, startTime }) => payload.type === type && startTime <= Date.now());
      if (job) jobs.updateRows({ id: job.id }, { state: "active" });
      return job && { id: job.id, payload: job.payload, isLastAttempt: true };
    },
    completeJob: ({ id }) => jobs.updateRows({ id }, { state: "completed" }),
    failJob: ({ id }) => jobs.updateRows({ id }, { state: "failed" }),
    listActivePushJobs: () =>
      jobs
        .listRows({ state: "active" })
        .flatMap(({ payload }) => (payload.type === "event_push" ? payload : [])),
    withholdJob: (venueId, payload) => withheldJobs.insertRow({ venueId, payload }),
    releaseWithheldJobs(venueIds) {
      for (const { payload } of withheldJobs.deleteRows({ venueId: venueIds })) enqueueJob(payload);
    },
  });
}
