import { setTimeout } from "node:timers/promises";
import { PUSH_BATCH_SIZE } from "@decivino/backend/jobs/event-push.job";
import { buildEventFields } from "@decivino/backend/tests/support/record-factories";
import { getOutcome, repeatRequest } from "@decivino/backend/tests/support/results";
import { describe } from "vitest";
import { it, type Deployment } from "./support/fixtures";
import type { ProxyMode } from "./support/tcp-proxy";

const RETRY_MESSAGE = "job failed and will be retried";

async function setSenderMode(deployment: Deployment, mode: ProxyMode | "answer errors") {
  const isFailing = mode === "answer errors";
  deployment.mailServer.interceptMessage = async () =>
    isFailing ? new Error("mailbox is unavailable") : undefined;
  deployment.relay.interceptNotification = async () => (isFailing ? { status: 500 } : undefined);
  await deployment.mailProxy.setMode(isFailing ? "forward" : mode);
  await deployment.relayProxy.setMode(isFailing ? "forward" : mode);
}

describe.concurrent("the mail server and the push relay", () => {
  it.for(["hang", "refuse", "answer errors"] as const)(
    "%s: sign-in says so, other requests succeed, and jobs are retried",
    async (mode, { deployment, data, backend, expect }) => {
      const { venueId, pushTokens } = await data.createSubscribedVenue(3);
      const claimant = await data.createUser();
      const { claims, auth } = backend.createClient(claimant.token);
      const { admin, operator } = backend.createClient(
        (await data.createUser({ isAdmin: true })).token,
      );
      await setSenderMode(deployment, mode);

      const signInOutcome = getOutcome(auth.requestCode({ email: "guest0@example.com" }));
      const event = await operator.createEvent(venueId, buildEventFields());
      // As many as the pool has connections: none may hold one while it waits for SMTP.
      const furtherSignInOutcomes = repeatRequest(10, (index) =>
        auth.requestCode({ email: `guest${index + 1}@example.com` }),
      );
      const claim = await claims.createClaim({ venueId, message: "I own this bar." });
      await admin.approveClaim(claim.id);

      expect(await signInOutcome).toBe("mail_unavailable");
      expect(await furtherSignInOutcomes).not.toHaveProperty("ok");
      for (const recordId of [event.id, claim.id]) {
        await expect
          .poll(() => JSON.stringify(backend.listLogEntries(RETRY_MESSAGE)))
          .toContain(recordId);
      }

      await setSenderMode(deployment, "forward");
      await expect.poll(data.skipRetryDelays).toEqual([]);
      await auth.requestCode({ email: "guest0@example.com" });
      expect(deployment.relay.listNotifiedTokens(event.id)).toEqual(pushTokens);
      expect(deployment.mailServer.listRecipients()).toEqual([
        claimant.email,
        "guest0@example.com",
      ]);
    },
  );

  it("answers mail after 7 s: each code counts towards the limit, and the last one works", async ({
    deployment: { mailServer },
    backend,
    expect,
  }) => {
    const { auth } = backend.createClient();
    const email = "anna@example.com";
    const delayAnswer = (error?: Error) => () => setTimeout(7000, error);
    mailServer.interceptMessage = delayAnswer(new Error("mailbox is unavailable"));
    await auth.requestCode({ email });
    await expect
      .poll(() => backend.listLogEntries("delivery failed after the response"))
      .toHaveLength(1);

    mailServer.interceptMessage = delayAnswer();
    expect(await repeatRequest(4, () => auth.requestCode({ email }))).toEqual({ ok: 4 });
    await auth.requestCode({ email });
    await expect.poll(mailServer.listRecipients).toHaveLength(5);

    expect(await getOutcome(auth.requestCode({ email }))).toBe("rate_limited");
    const code = mailServer.getSignInCode(email);
    expect((await auth.verifyCode({ email, code })).user.email).toBe(email);
  });

  it("answers notifications after 16 s: no batch waits for another, and each repeats once", async ({
    deployment: { relay },
    data,
    backend,
    expect,
  }) => {
    const { venueId, pushTokens } = await data.createSubscribedVenue(PUSH_BATCH_SIZE + 1);
    const { operator } = backend.createClient((await data.createUser({ isAdmin: true })).token);
    await data.executeSql("update users set language = 'cs'");
    const receivedTokens: string[] = [];
    relay.interceptNotification = ({ tokens }) => {
      receivedTokens.push(...tokens);
      return setTimeout(16_000);
    };

    await operator.createEvent(venueId, buildEventFields());
    await expect.poll(() => receivedTokens.length).toBe(pushTokens.length);
    expect(backend.listLogEntries(RETRY_MESSAGE)).toEqual([]);

    await expect.poll(data.skipRetryDelays).toEqual([]);
    expect(receivedTokens.sort()).toEqual([...pushTokens, ...pushTokens].sort());
  });

  it("fails for one token: only its subscriber is retried", async ({
    deployment: { relay },
    data,
    backend,
    expect,
  }) => {
    const { venueId, pushTokens } = await data.createSubscribedVenue(6);
    const { operator } = backend.createClient((await data.createUser({ isAdmin: true })).token);
    relay.interceptNotification = async () => ({
      errorsByToken: { [pushTokens[0]]: "ServiceUnavailable" },
    });

    const event = await operator.createEvent(venueId, buildEventFields());
    await expect.poll(() => backend.listLogEntries(RETRY_MESSAGE)).not.toEqual([]);
    expect(relay.listNotifiedTokens(event.id)).toEqual(pushTokens.slice(1));

    relay.interceptNotification = async () => undefined;
    await expect.poll(data.listUnfinishedJobs).toEqual([]);
    expect(relay.listNotifiedTokens(event.id)).toEqual(pushTokens);
  });

  it("never recovers: the job is logged and kept", async ({
    deployment,
    data,
    backend,
    expect,
  }) => {
    const { venueId } = await data.createSubscribedVenue(1);
    const { operator } = backend.createClient((await data.createUser({ isAdmin: true })).token);
    await setSenderMode(deployment, "refuse");

    const { id: eventId } = await operator.createEvent(venueId, buildEventFields());
    await expect.poll(data.skipRetryDelays).toEqual([]);

    expect(
      await data.executeSql("select data from pgboss.job where state = 'failed'"),
    ).toMatchObject([{ data: { eventId } }]);
    await expect
      .poll(() => backend.listLogEntries("job failed permanently"))
      .toMatchObject([{ job: { payload: { eventId } } }]);
  });
});
