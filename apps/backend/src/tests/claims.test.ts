import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";
import { buildVenueRecord, VENUE_FIELDS } from "./support/record-factories";
import { collectPages, getOutcome, listIds, listNames, repeatRequest } from "./support/results";

const message = "We keep 24 bottles under argon.";

describe.each(STORES)("claims and listing on $storeName", ({ it }) => {
  it("lists a new venue and makes the claimant its operator on approval", async ({ backend }) => {
    const member = await backend.createMember({ language: "cs" });
    const { admin } = await backend.createAdmin();
    const { id, venueId } = await member.claims.createClaim({
      venue: { ...VENUE_FIELDS, phone: "777 123 456" },
      message,
    });

    expect(await getOutcome(member.operator.getVenue(venueId))).toBe("forbidden");
    expect(await admin.getCounts()).toEqual({
      pendingClaimCount: 1,
      pendingVenueCount: 1,
      openReportCount: 0,
      recentRatingCount: 0,
    });
    expect((await admin.listClaims()).items).toMatchObject([
      {
        id,
        message,
        claimant: { email: member.email },
        venue: { status: "pending", phone: "+420777123456" },
      },
    ]);

    await admin.approveClaim(id);
    await backend.runDueJobs();

    expect((await admin.listClaims()).items).toEqual([]);
    expect(await member.account.getUser()).toMatchObject({
      role: "operator",
      operatedVenueIds: [venueId],
    });
    expect((await member.operator.listVenues()).items).toMatchObject([
      { id: venueId, status: "approved" },
    ]);
    expect(backend.mailSender.messages).toMatchObject([
      { to: member.email, subject: "Podnik U Sudu už můžete spravovat v aplikaci Decivino" },
    ]);
  });

  it("tells the claimant the reason for a rejection, as text, and hides the new venue", async ({
    backend,
  }) => {
    const member = await backend.createMember();
    const { admin } = await backend.createAdmin();
    const reason = 'No <a href="https://example.com">system</a> & no photo';
    const name = "<b>Bar</b> $t(mail.footer) {{code}}";
    const claim = await member.claims.createClaim({ venue: { ...VENUE_FIELDS, name }, message });

    await admin.rejectClaim(claim.id, { reason });
    await backend.runDueJobs();

    const [mail] = backend.mailSender.messages;
    expect((await member.claims.listClaims()).items).toMatchObject([
      { status: "rejected", reason, submittedVenue: { name, address: VENUE_FIELDS.address } },
    ]);
    expect((await admin.listVenues({})).items).toMatchObject([{ status: "hidden", operators: [] }]);
    expect(mail.subject).toBe(`Your request for ${name} on Decivino`);
    expect(mail.text).toContain(reason);
    expect(mail.html).toContain("&lt;b&gt;Bar&lt;/b&gt;");
    expect(mail.html).not.toMatch(/<a |<b>/);
  });

  it("leaves an existing venue's status unchanged by either decision", async ({ backend }) => {
    const { id: venueId } = await backend.createVenue();
    const members = await backend.createMembers(2);
    const { admin } = await backend.createAdmin();
    const [first, second] = await Promise.all(
      members.map(({ claims }) => claims.createClaim({ venueId, message })),
    );

    expect(first.submittedVenue).toBeNull();

    await admin.rejectClaim(first.id, { reason: "Not the owner" });
    expect((await admin.listVenues({})).items).toMatchObject([{ status: "approved" }]);

    await admin.setVenueStatus(venueId, { status: "hidden" });
    await admin.approveClaim(second.id);
    expect((await admin.listVenues({})).items).toMatchObject([{ status: "hidden" }]);
  });

  it("refuses a duplicate claim, an operator's claim and an eleventh open claim", async ({
    backend,
  }) => {
    const { id: venueId } = await backend.createVenue();
    const operator = await backend.createOperator(venueId);
    const { claims } = await backend.createMember();

    expect(await getOutcome(operator.claims.createClaim({ venueId, message }))).toBe(
      "already_operator",
    );
    expect(await repeatRequest(2, () => claims.createClaim({ venueId, message }))).toEqual({
      ok: 1,
      claim_exists: 1,
    });
    expect(
      await repeatRequest(11, () => claims.createClaim({ venue: VENUE_FIELDS, message })),
    ).toEqual({ ok: 9, claim_limit_reached: 2 });
    expect(await backend.dataStore.venues.countPending()).toBe(9);
  });

  it("removes one operator's access at once and keeps the others'", async ({ backend }) => {
    const { id } = await backend.createVenue();
    const [removed, remaining] = await Promise.all([
      backend.createOperator(id),
      backend.createOperator(id),
    ]);
    const { admin } = await backend.createAdmin();

    await admin.removeOperator(id, removed.userId);

    expect(await getOutcome(removed.operator.getVenue(id))).toBe("forbidden");
    expect((await removed.account.getUser()).role).toBe("member");
    expect((await admin.listVenues({})).items).toMatchObject([
      { operators: [{ email: remaining.email }] },
    ]);
  });

  it("pages and filters the administrator's venue list by name and status", async ({ backend }) => {
    const pendingVenues = Array.from({ length: 35 }, (_, index) =>
      buildVenueRecord({ name: `Šenk ${index + 10}`, status: "pending" }),
    );
    await backend.dataStore.venues.saveVenues([
      ...pendingVenues,
      buildVenueRecord({ name: "Bar 44" }),
    ]);
    const { admin } = await backend.createAdmin();

    expect(
      listIds(await collectPages((cursor) => admin.listVenues({ status: "pending", cursor }))),
    ).toEqual(listIds(pendingVenues));
    expect(listNames((await admin.listVenues({ q: "44" })).items)).toEqual(["Bar 44", "Šenk 44"]);
  });

  it("approves more venues than the write limit at once, except the claimed and the since hidden", async ({
    backend,
  }) => {
    const importedVenues = Array.from({ length: 320 }, (_, index) =>
      buildVenueRecord({ name: `Šenk ${index + 100}`, status: "pending" }),
    );
    await backend.dataStore.venues.saveVenues(importedVenues);
    const { claims } = await backend.createMember();
    const { admin } = await backend.createAdmin();
    const claim = await claims.createClaim({ venue: VENUE_FIELDS, message });

    const { venueIds } = await admin.listUnclaimedVenueIds();
    expect(venueIds).toEqual(listIds(importedVenues));
    expect(await admin.listUnclaimedVenueIds({ q: "senk 101" })).toEqual({
      venueIds: [venueIds[1]],
    });

    await admin.setVenueStatus(venueIds[0], { status: "hidden" });
    const approval = { venueIds, status: "approved", previousStatus: "pending" } as const;
    const { venueIds: approvedIds } = await admin.changeVenueStatuses(approval);

    expect(new Set(approvedIds)).toEqual(new Set(venueIds.slice(1)));
    expect(await backend.guest.venues.getVenue(venueIds[319])).toMatchObject({ name: "Šenk 419" });
    expect((await admin.listVenues({ status: "pending" })).items).toMatchObject([
      { id: claim.venueId, hasPendingClaim: true },
    ]);
    expect(await admin.changeVenueStatuses(approval)).toEqual({ venueIds: [] });
  });
});
