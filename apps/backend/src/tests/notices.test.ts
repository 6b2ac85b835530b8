import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from "@decivino/common";
import { describe, expect } from "vitest";
import { enqueueDueDigests } from "../jobs/digest.job";
import { STORES } from "./support/fixtures";
import { buildVenueScores, VENUE_FIELDS } from "./support/record-factories";
import type { TestBackend } from "./support/test-backend";

/** Runs the digest check in two processes after `delayMs`, and returns the mail since the last call. */
async function collectMail(backend: TestBackend, delayMs = 0) {
  backend.clock.advanceTime(delayMs);
  await Promise.all([
    enqueueDueDigests(backend.dependencies),
    enqueueDueDigests(backend.dependencies),
  ]);
  await backend.runDueJobs();
  return backend.mailSender.messages.splice(0);
}

async function addFeedback(backend: TestBackend, venueId: string) {
  const { venues, reports } = await backend.createMember();
  await venues.upsertRating(venueId, buildVenueScores(4));
  await reports.createReport({ targetType: "venue", targetId: venueId, reason: "wrong_hours" });
}

describe.each(STORES)("notices on $storeName", ({ it }) => {
  it("batches an administrator's waiting claims and reports, and repeats only for new ones", async ({
    backend,
  }) => {
    const administrator = await backend.createAdmin();
    await backend.createMember({ isAdmin: true, adminDigestEnabled: false });
    const { claims, account } = await backend.createMember();
    expect(await collectMail(backend)).toEqual([]);

    const claim = await claims.createClaim({ venue: VENUE_FIELDS, message: "Argon." });
    await addFeedback(backend, (await backend.createVenue()).id);
    expect(await collectMail(backend)).toMatchObject([
      { to: administrator.email, text: expect.stringContaining("Claims: 1\n\nReports: 1") },
    ]);
    expect(await account.getTaskCounts()).toEqual({
      pendingClaimCount: 1,
      guestReportCount: 0,
      adminQueueCount: 0,
    });
    expect(await administrator.account.getTaskCounts()).toMatchObject({ adminQueueCount: 2 });

    await claims.correctClaim(claim.id, { message: "Nitrogen." });
    expect(await collectMail(backend, 40 * MILLISECONDS_PER_MINUTE)).toEqual([]);
    expect(await collectMail(backend, 10 * MILLISECONDS_PER_MINUTE)).toHaveLength(1);
    expect(await collectMail(backend, MILLISECONDS_PER_DAY)).toEqual([]);
  });

  it("sends an operator at most one digest a day, for all their venues", async ({ backend }) => {
    const venue = await backend.createVenue();
    const branch = await backend.createVenue({ address: "Kozí 3, Brno" });
    const { userId, email, account } = await backend.createOperator(venue.id);
    const createdAt = backend.clock.now().toISOString();
    await backend.dataStore.operators.addLink({ userId, venueId: branch.id, createdAt });
    for (const { id } of [venue, venue, branch]) await addFeedback(backend, id);

    const [digest, ...otherMail] = await collectMail(backend);
    expect({ to: digest.to, otherMail }).toEqual({ to: email, otherMail: [] });
    expect(digest.text).toMatch(
      /Dlouhá 1.*New ratings: 2.*New guest reports: 1.*Kozí 3.*New ratings: 1/s,
    );
    expect(digest.text).toContain(
      `https://decivino.example/console/operator/${branch.id}/feedback`,
    );
    expect(await account.getTaskCounts()).toMatchObject({ guestReportCount: 2 });

    await addFeedback(backend, branch.id);
    expect(await collectMail(backend, MILLISECONDS_PER_DAY / 2)).toEqual([]);
    const [nextDigest] = await collectMail(backend, MILLISECONDS_PER_DAY / 2);
    expect(nextDigest.text).toContain("New ratings: 1");
    expect(nextDigest.text).not.toContain("Dlouhá 1");
  });

  it("does not announce the rating of a member who has since joined the team", async ({
    backend,
  }) => {
    const { id: venueId } = await backend.createVenue();
    const owner = await backend.createOperator(venueId);
    const { venues, teams, email } = await backend.createMember();
    await venues.upsertRating(venueId, buildVenueScores(5));
    await teams.acceptInvitation((await owner.teams.sendInvitation(venueId, { email })).id);

    expect(await collectMail(backend)).toEqual([]);
  });

  it("reminds an operator once each time the list goes 30 days unconfirmed", async ({
    backend,
  }) => {
    const venue = await backend.createVenue();
    await backend.createWine(venue.id);
    const { operator } = await backend.createOperator(venue.id);
    const reminder = { subject: "Is your wine list on Decivino still current?" };

    expect(await collectMail(backend, 29 * MILLISECONDS_PER_DAY)).toEqual([]);
    expect(await collectMail(backend, MILLISECONDS_PER_DAY)).toMatchObject([reminder]);
    expect(await collectMail(backend, 40 * MILLISECONDS_PER_DAY)).toEqual([]);
    await operator.confirmWineList(venue.id);
    expect(await collectMail(backend, 30 * MILLISECONDS_PER_DAY)).toMatchObject([reminder]);
  });

  it("turns one digest off with a POST request to List-Unsubscribe", async ({ backend }) => {
    const venue = await backend.createVenue();
    const { account } = await backend.createOperator(venue.id);
    await addFeedback(backend, venue.id);
    const [{ headers }] = await collectMail(backend);
    const url = headers["List-Unsubscribe"].slice(1, -1);
    const request = { method: "POST", body: new URLSearchParams(headers["List-Unsubscribe-Post"]) };
    const { sendRequest } = backend.guest;

    expect(await (await sendRequest(url)).text()).toContain('<form method="post">');
    expect((await sendRequest(url.replace("operatorDigest", "adminDigest"), request)).status).toBe(
      404,
    );
    expect(await account.getUser()).toMatchObject({ operatorDigestEnabled: true });

    expect((await sendRequest(url, request)).status).toBe(200);
    expect(await account.getUser()).toMatchObject({
      operatorDigestEnabled: false,
      adminDigestEnabled: true,
    });
    await addFeedback(backend, venue.id);
    expect(await collectMail(backend, MILLISECONDS_PER_DAY)).toEqual([]);
  });

  it("tells operators why their venue is hidden, and when it is restored", async ({ backend }) => {
    const { id } = await backend.createVenue();
    const { operator, email } = await backend.createOperator(id);
    const { admin } = await backend.createAdmin();
    const decision = { status: "hidden", reason: "Podnik natrvalo zavřel." } as const;

    await admin.changeVenueStatuses({ ...decision, venueIds: [id], previousStatus: "approved" });
    await admin.setVenueStatus(id, decision);
    expect(await collectMail(backend)).toMatchObject([
      { to: email, text: expect.stringContaining("Reason: The venue has closed for good.") },
    ]);
    expect(await operator.getVenue(id)).toMatchObject({ hiddenReason: decision.reason });

    await admin.setVenueStatus(id, { status: "approved" });
    expect(await collectMail(backend)).toMatchObject([
      { subject: "U Sudu is listed on Decivino again" },
    ]);
  });
});
