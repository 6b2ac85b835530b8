import { MILLISECONDS_PER_DAY } from "@decivino/common";
import { expect, onTestFinished, vi } from "vitest";
import { PushDeliveryError } from "../errors";
import { PUSH_BATCH_SIZE } from "../jobs/event-push.job";
import { startJobWorker } from "../jobs/job-worker";
import { it } from "./support/fixtures";
import { buildEventFields } from "./support/record-factories";
import { getOutcome } from "./support/results";
import { createSubscribedVenue, deliverPushTitles } from "./support/subscribed-venue";

const SKIP_BACKOFF_SQL =
  "update pgboss.job set start_after = now() where state < 'active' returning id";

it("notifies subscribers in batches and repeats only the batch that was not completed", async ({
  backend,
  database,
}) => {
  const { venueId, operator } = await createSubscribedVenue(backend);
  await database.executeSql(
    `with subscribers as (
      insert into users
      select gen_random_uuid(), index || '@example.com', null, false, 'en', true, false, now()
      from generate_series(1, $2) as index
      returning id
    )
    insert into subscriptions ("userId", "venueId", "createdAt") select id, $1, now() from subscribers`,
    [venueId, 2 * PUSH_BATCH_SIZE],
  );
  const { jobs } = backend.dataStore;
  const { completeJob } = jobs;
  // The second batch is sent and enqueues the third, but its own completion is lost.
  const completeSpy = vi
    .spyOn(jobs, "completeJob")
    .mockImplementationOnce(completeJob)
    .mockImplementationOnce(jobs.failJob);
  onTestFinished(() => completeSpy.mockRestore());

  await operator.createEvent(venueId, buildEventFields());
  await backend.runDueJobs();
  await database.executeSql(SKIP_BACKOFF_SQL);
  await backend.runDueJobs();

  const batches = backend.pushSender.sends.map(({ userIds }) => userIds.toSorted());
  expect(batches.map(({ length }) => length)).toEqual([
    PUSH_BATCH_SIZE,
    PUSH_BATCH_SIZE,
    1,
    PUSH_BATCH_SIZE,
  ]);
  expect(batches[3]).toEqual(batches[1]);
  expect(new Set(batches.flat()).size).toBe(2 * PUSH_BATCH_SIZE + 1);
});

it("retries a failed notification after a backoff", async ({ backend, database }) => {
  const { venueId, operator } = await createSubscribedVenue(backend);
  vi.spyOn(backend.pushSender, "send").mockRejectedValueOnce(new Error("relay is down"));
  await operator.createEvent(venueId, buildEventFields());

  expect(await deliverPushTitles(backend)).toEqual([]);
  await database.executeSql(SKIP_BACKOFF_SQL);
  expect(await deliverPushTitles(backend)).toEqual(["New event: Riesling evening"]);
});

it("logs and keeps a job that fails on every attempt", async ({ backend, database }) => {
  const { venueId, operator } = await createSubscribedVenue(backend);
  const sendSpy = vi
    .spyOn(backend.pushSender, "send")
    .mockRejectedValue(new Error("relay is down"));
  const { id: eventId } = await operator.createEvent(venueId, buildEventFields());

  do await backend.runDueJobs();
  while ((await database.executeSql(SKIP_BACKOFF_SQL)).length > 0);

  expect(sendSpy).toHaveBeenCalledTimes(13);
  expect(
    await database.executeSql("select state, data from pgboss.job order by state"),
  ).toMatchObject([{ state: "completed" }, { state: "failed", data: { eventId } }]);
  expect(backend.logLines.filter((line) => line.includes("job failed permanently"))).toEqual([
    expect.stringContaining(eventId),
  ]);
});

it("repeats a timed-out notification once, however often the relay refuses it in between", async ({
  backend,
  database,
}) => {
  const { venueId, operator, subscriber } = await createSubscribedVenue(backend);
  const timeoutError = new PushDeliveryError([], [subscriber.userId], undefined);
  const sendSpy = vi
    .spyOn(backend.pushSender, "send")
    .mockRejectedValueOnce(timeoutError)
    .mockRejectedValueOnce(new Error("relay is down"))
    .mockRejectedValue(timeoutError);
  await operator.createEvent(venueId, buildEventFields());

  do await backend.runDueJobs();
  while ((await database.executeSql(SKIP_BACKOFF_SQL)).length > 0);

  expect(sendSpy).toHaveBeenCalledTimes(3);
  expect(backend.logLines.join()).toContain("job timed out twice");
});

it("sends the notice of a change only after that of the previous change", async ({
  backend,
  database,
}) => {
  const { venueId, operator } = await createSubscribedVenue(backend);
  const { id } = await operator.createEvent(venueId, buildEventFields());
  const { send } = backend.pushSender;
  // Another process runs the cancellation's job while the first notice is on its way.
  vi.spyOn(backend.pushSender, "send").mockImplementationOnce(async (userIds, message) => {
    await operator.cancelEvent(id);
    await backend.runDueJobs();
    await send(userIds, message);
  });

  await backend.runDueJobs();
  await database.executeSql(SKIP_BACKOFF_SQL);

  expect(await deliverPushTitles(backend)).toEqual([
    "New event: Riesling evening",
    "Cancelled: Riesling evening",
  ]);
});

it("stores no event when its notification cannot be enqueued", async ({ backend, database }) => {
  const { venueId, operator } = await createSubscribedVenue(backend);
  await database.executeSql("alter table pgboss.job add constraint refuse_jobs check (false)");
  onTestFinished(() => database.executeSql("alter table pgboss.job drop constraint refuse_jobs"));

  expect(await getOutcome(operator.createEvent(venueId, buildEventFields()))).toBe(
    "internal_error",
  );
  expect((await operator.getVenue(venueId)).events).toEqual([]);
});

it("purges expired codes, sessions and rate limits when the worker starts", async ({
  backend,
  database,
}) => {
  await backend.createMember();
  await backend.guest.auth.requestCode({ email: "anna@example.com" });
  backend.clock.advanceTime(91 * MILLISECONDS_PER_DAY);
  const activeMember = await backend.createMember();

  onTestFinished(startJobWorker(backend.dependencies, 10).stop);

  await expect
    .poll(() => database.executeSql('select "userId" from sessions'), { timeout: 30_000 })
    .toEqual([{ userId: activeMember.userId }]);
  expect(
    await database.executeSql('select from "signInCodes" union all select from "rateLimits"'),
  ).toEqual([]);
});
