import { EventEmitter, once } from "node:events";
import { buildEventFields } from "@decivino/backend/tests/support/record-factories";
import { getOutcome } from "@decivino/backend/tests/support/results";
import { expect } from "vitest";
import { it } from "./support/fixtures";

it("finishes the request and the job in flight on SIGTERM, then exits with 0", async ({
  deployment: { mailServer, relay },
  data,
  backend,
}) => {
  const { venueId, pushTokens } = await data.createSubscribedVenue(1);
  const { operator, auth } = backend.createClient((await data.createUser({ isAdmin: true })).token);
  await expect.poll(data.listUnfinishedJobs).toEqual([]);
  const barrier = new EventEmitter();
  const waitForRelease = async () => void (await once(barrier, "release"));
  mailServer.interceptMessage = waitForRelease;
  relay.interceptNotification = waitForRelease;
  const event = await operator.createEvent(venueId, buildEventFields());
  const signInOutcome = getOutcome(auth.requestCode({ email: "anna@example.com" }));
  await expect.poll(() => barrier.listenerCount("release")).toBe(2);

  const exitStatus = backend.sendSignal("SIGTERM");
  await expect.poll(() => backend.listLogEntries("shutting down")).toHaveLength(1);
  await expect(fetch(`${backend.getUrl()}/health/live`)).rejects.toThrow("fetch failed");
  barrier.emit("release");

  expect([await signInOutcome, await exitStatus]).toEqual(["ok", 0]);
  expect(await data.executeSql('select from "signInCodes"')).toHaveLength(1);
  expect(await data.listUnfinishedJobs()).toEqual([]);
  expect(relay.listNotifiedTokens(event.id)).toEqual(pushTokens);
});
