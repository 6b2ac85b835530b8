import { PUSH_BATCH_SIZE } from "@decivino/backend/jobs/event-push.job";
import { buildEventFields } from "@decivino/backend/tests/support/record-factories";
import { getOutcome, repeatRequest } from "@decivino/backend/tests/support/results";
import { expect } from "vitest";
import { it } from "./support/fixtures";
import { openTestData } from "./support/test-data";

it("shares sessions, sign-in limits and jobs between two processes started on an empty database", async ({
  deployment,
}) => {
  const backends = await Promise.all([deployment.startBackend(), deployment.startBackend()]);
  const guests = backends.map((backend) => backend.createClient());
  const email = "anna@example.com";

  await guests[0].auth.requestCode({ email });
  const code = deployment.mailServer.getSignInCode(email);
  const { token } = await guests[1].auth.verifyCode({ email, code });
  const members = backends.map((backend) => backend.createClient(token));
  expect(await members[0].account.getUser()).toMatchObject({ email });
  await members[1].auth.signOut();
  expect(await getOutcome(members[0].account.getUser())).toBe("unauthenticated");

  expect(await repeatRequest(8, (index) => guests[index % 2].auth.requestCode({ email }))).toEqual({
    ok: 4,
    rate_limited: 4,
  });

  // Opened only now, because it migrates the database.
  const data = await openTestData(deployment.databaseUrl);
  try {
    const { venueId, pushTokens } = await data.createSubscribedVenue(2 * PUSH_BATCH_SIZE + 1);
    const admin = await data.createUser({ isAdmin: true });
    const events = await Promise.all(
      [...backends, ...backends].map((backend) =>
        backend.createClient(admin.token).operator.createEvent(venueId, buildEventFields()),
      ),
    );
    await expect.poll(data.listUnfinishedJobs).toEqual([]);
    for (const { id } of events)
      expect(deployment.relay.listNotifiedTokens(id)).toEqual(pushTokens);
  } finally {
    await data.close();
  }
});
