import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from "@decivino/common";
import { describe, expect } from "vitest";
import { purgeExpiredRecords } from "../jobs/purge.job";
import { it as postgresTest, STORES } from "./support/fixtures";
import { countOutcomes, getOutcome, repeatRequest } from "./support/results";
import type { TestBackend } from "./support/test-backend";

const email = "jana@example.com";

async function createOwnedVenue(backend: TestBackend) {
  const { id: venueId } = await backend.createVenue();
  return { venueId, owner: await backend.createOperator(venueId) };
}

async function createTeam(backend: TestBackend) {
  const { venueId, owner } = await createOwnedVenue(backend);
  const invitation = await owner.teams.sendInvitation(venueId, { email });
  const staff = await backend.createMember({ email, language: "pl" });
  await staff.teams.acceptInvitation(invitation.id);
  return { venueId, owner, staff, invitation };
}

describe.each(STORES)("teams on $storeName", ({ it }) => {
  it("mails an invitation in the venue's language, whether or not the address has an account", async ({
    backend,
  }) => {
    const { venueId, owner } = await createOwnedVenue(backend);
    await backend.createMember({ email, language: "pl", displayName: "Jana" });

    await owner.teams.sendInvitation(venueId, { email: " Jana@Example.com", message: "Buy now" });
    await owner.teams.sendInvitation(venueId, { email: "nobody@example.com" });
    await backend.runDueJobs();

    const [first, second] = backend.mailSender.messages.map(({ to, subject, text }) => ({
      subject,
      text: text.replace(to, "ADDRESS"),
    }));
    expect(first).toEqual(second);
    expect(first.subject).toBe("Pozvánka ke správě podniku U Sudu v aplikaci Decivino");
    expect(first.text).toContain("Dlouhá 1, Praha");
    expect(first.text).toContain("https://decivino.example/console/invitations");
  });

  it("lets only the invited address accept, any number of times", async ({ backend }) => {
    const { venueId, owner } = await createOwnedVenue(backend);
    const { id } = await owner.teams.sendInvitation(venueId, { email });
    const invitee = await backend.createMember({ email });
    const otherMember = await backend.createMember();

    await otherMember.teams.declineInvitation(id);
    expect(await getOutcome(otherMember.teams.acceptInvitation(id))).toBe("not_found");
    expect((await otherMember.teams.listInvitations()).items).toEqual([]);
    expect((await invitee.teams.listInvitations()).items).toMatchObject([
      { id, role: "staff", venueName: "U Sudu", venueAddress: "Dlouhá 1, Praha" },
    ]);

    expect(await repeatRequest(2, () => invitee.teams.acceptInvitation(id))).toEqual({ ok: 2 });
    expect(await invitee.teams.getTeam(venueId)).toMatchObject({
      members: [
        { email: owner.email, role: "owner" },
        { email, role: "staff" },
      ],
      invitations: [],
    });
    expect(await getOutcome(owner.teams.revokeInvitation(venueId, id))).toBe("already_team_member");
    expect(await getOutcome(owner.teams.sendInvitation(venueId, { email }))).toBe(
      "already_team_member",
    );
  });

  it("ends an invitation that is declined, revoked or expired, and renews one that is sent again", async ({
    backend,
  }) => {
    const { venueId, owner } = await createOwnedVenue(backend);
    const { teams } = await backend.createMember({ email });
    const lateInvitee = await backend.createMember();

    const declined = await owner.teams.sendInvitation(venueId, { email });
    await teams.declineInvitation(declined.id);
    const revoked = await owner.teams.sendInvitation(venueId, { email });
    await owner.teams.revokeInvitation(venueId, revoked.id);
    expect(
      await countOutcomes([declined, revoked].map(({ id }) => teams.acceptInvitation(id))),
    ).toEqual({ not_found: 2 });

    const { id } = await owner.teams.sendInvitation(venueId, { email: lateInvitee.email });
    backend.clock.advanceTime(30 * MILLISECONDS_PER_DAY);
    await backend.runDueJobs();
    expect(backend.mailSender.messages).toEqual([]);
    expect((await lateInvitee.teams.listInvitations()).items).toEqual([]);
    expect(await getOutcome(lateInvitee.teams.acceptInvitation(id))).toBe("not_found");

    await owner.teams.sendInvitation(venueId, { email: lateInvitee.email });
    expect(await lateInvitee.teams.acceptInvitation(id)).toMatchObject({
      role: "operator",
      operatedVenueIds: [venueId],
    });
  });

  it("makes an owner of whoever an administrator invites", async ({ backend }) => {
    const { venueId, owner, staff } = await createTeam(backend);
    const { teams } = await backend.createAdmin();

    await staff.teams.acceptInvitation((await teams.sendInvitation(venueId, { email })).id);
    await owner.teams.sendInvitation(venueId, { email: "partner@example.com" });
    await teams.sendInvitation(venueId, { email: "partner@example.com" });
    backend.clock.advanceTime(MILLISECONDS_PER_DAY);
    await owner.teams.sendInvitation(venueId, { email: "partner@example.com" });

    expect(await teams.getTeam(venueId)).toMatchObject({
      members: [{ role: "owner" }, { email, role: "owner" }],
      invitations: [{ email: "partner@example.com", role: "owner" }],
    });
  });

  it("invites no higher than maxRole, and an owner no higher than staff", async ({ backend }) => {
    const { venueId, owner } = await createOwnedVenue(backend);
    const { teams } = await backend.createAdmin();

    const sent = await owner.teams.sendInvitation(venueId, { email, maxRole: "owner" });
    backend.clock.advanceTime(MILLISECONDS_PER_DAY);
    const renewed = await teams.sendInvitation(venueId, { email, maxRole: "staff" });

    expect([sent.role, renewed.role]).toEqual(["staff", "staff"]);
    expect(Date.parse(renewed.expiresAt) - Date.parse(sent.expiresAt)).toBeGreaterThanOrEqual(
      MILLISECONDS_PER_DAY,
    );
  });

  it("mails a repeated invitation again only after 5 minutes", async ({ backend }) => {
    const { venueId, owner } = await createOwnedVenue(backend);
    const sendInvitation = () => owner.teams.sendInvitation(venueId, { email });

    expect(await repeatRequest(4, sendInvitation)).toEqual({ ok: 4 });
    await backend.runDueJobs();
    expect(backend.mailSender.messages).toHaveLength(1);

    backend.clock.advanceTime(5 * MILLISECONDS_PER_MINUTE);
    await sendInvitation();
    await backend.runDueJobs();
    expect(backend.mailSender.messages).toHaveLength(2);
  });

  it("limits invitations to 3 a day per address and 30 per owner", async ({ backend }) => {
    const { venueId, owner } = await createOwnedVenue(backend);
    const sendInvitation = (address: string) =>
      owner.teams.sendInvitation(venueId, { email: address });

    for (const expectedOutcome of ["ok", "ok", "ok", "rate_limited"]) {
      backend.clock.advanceTime(5 * MILLISECONDS_PER_MINUTE);
      expect(await getOutcome(sendInvitation(email))).toBe(expectedOutcome);
    }
    expect(await repeatRequest(28, (index) => sendInvitation(`${index}@example.com`))).toEqual({
      ok: 27,
      rate_limited: 1,
    });
  });

  it("tells a removed operator the reason once, in their language", async ({ backend }) => {
    const { venueId, owner, staff, invitation } = await createTeam(backend);
    const reason = "You no longer work at this venue.";

    await repeatRequest(2, () => owner.teams.removeMember(venueId, staff.userId, { reason }));
    await backend.runDueJobs();

    expect(backend.mailSender.messages).toMatchObject([
      { to: email, text: expect.stringContaining("Powód: Nie pracujesz już w tym lokalu.") },
    ]);
    expect(await getOutcome(staff.teams.acceptInvitation(invitation.id))).toBe("not_found");
    expect(await getOutcome(staff.operator.getVenue(venueId))).toBe("forbidden");
  });

  it("ends the invitations of an owner who leaves", async ({ backend }) => {
    const { venueId, owner, staff } = await createTeam(backend);
    await owner.teams.sendInvitation(venueId, { email: "second-address@example.com" });

    expect(await owner.teams.leaveTeam(venueId)).toMatchObject({
      role: "member",
      operatedVenueIds: [],
    });
    expect(await staff.teams.getTeam(venueId)).toMatchObject({
      members: [{ email }],
      invitations: [],
    });
  });

  it("keeps one of two owners who remove each other", async ({ backend }) => {
    const { venueId, owner } = await createOwnedVenue(backend);
    const partner = await backend.createOperator(venueId);

    expect(
      await countOutcomes([
        owner.teams.removeMember(venueId, partner.userId),
        partner.teams.removeMember(venueId, owner.userId),
      ]),
    ).toEqual({ ok: 1, forbidden: 1 });
  });

  it("counts favourites, subscribers and those whom a notification can reach", async ({
    backend,
  }) => {
    const { venueId, owner } = await createOwnedVenue(backend);
    const members = await backend.createMembers(3);
    for (const { userId } of members) {
      await backend.dataStore.subscriptions.addLink({
        userId,
        venueId,
        createdAt: new Date().toISOString(),
      });
    }
    await backend.dataStore.favourites.addLink({
      userId: owner.userId,
      venueId,
      createdAt: new Date().toISOString(),
    });
    for (const { account, userId } of members.slice(1)) {
      await account.registerPushToken({ token: userId, platform: "ios" });
    }
    await members[1].account.updateUser({ notificationsEnabled: false });

    expect(await owner.operator.getAudience(venueId)).toEqual({
      favouriteCount: 1,
      subscriberCount: 3,
      notifiedSubscriberCount: 1,
    });
  });
});

postgresTest(
  "exports teams and invitations, and deletes them with the account",
  async ({ backend, database }) => {
    const { venueId, owner, staff } = await createTeam(backend);
    const administrator = await backend.createAdmin();
    await administrator.teams.sendInvitation((await backend.createVenue()).id, { email });
    await administrator.admin.setVenueStatus(venueId, { status: "hidden" });

    expect(await owner.account.exportData()).toMatchObject({ sentInvitations: [{ email }] });
    expect(await staff.account.exportData()).toMatchObject({
      user: { operatorDigestEnabled: true },
      teams: [{ venueId, role: "staff" }],
      receivedInvitations: [{ role: "staff" }, { role: "owner" }],
    });

    await staff.account.deleteAccount();
    expect(await database.dumpRows()).not.toMatch(new RegExp(`${email}|${staff.userId}`));
    await backend.runDueJobs();
    expect(backend.mailSender.messages).toMatchObject([{ to: owner.email }]);
  },
);

postgresTest(
  "deletes an unanswered invitation's address 30 days after it expires",
  async ({ backend, database }) => {
    const { venueId, owner } = await createOwnedVenue(backend);
    await owner.teams.sendInvitation(venueId, { email });

    backend.clock.advanceTime(59 * MILLISECONDS_PER_DAY);
    await purgeExpiredRecords(backend.dependencies);
    expect((await owner.teams.getTeam(venueId)).invitations).toMatchObject([{ email }]);

    backend.clock.advanceTime(MILLISECONDS_PER_DAY);
    await purgeExpiredRecords(backend.dependencies);
    expect(await database.dumpRows()).not.toContain(email);
  },
);
