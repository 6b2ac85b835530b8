import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";
import { buildVenueScores, getPointNorthOfPrague, VENUE_FIELDS } from "./support/record-factories";
import { countOutcomes, getOutcome, listNames, repeatRequest } from "./support/results";
import type { TestBackend } from "./support/test-backend";

const message = "We keep 24 bottles under argon.";
const VINOGRAF = { ...VENUE_FIELDS, name: "Vinograf", address: "Míšeňská 8, Praha" };

async function createRequest(backend: TestBackend) {
  const member = await backend.createMember({ language: "pl" });
  const { admin } = await backend.createAdmin();
  return { ...member, admin, claim: await member.claims.createClaim({ venue: VINOGRAF, message }) };
}

describe.each(STORES)("venue requests on $storeName", ({ it }) => {
  it("shows similar listed venues to a member, and unlisted ones only to an administrator", async ({
    backend,
  }) => {
    await backend.createVenue({ name: "Vinný bar Vinograph", ...getPointNorthOfPrague(0.2) });
    await backend.createVenue({ name: "Renamed", address: "ul. Misenska 67/8, Praha 1" });
    await backend.createVenue({ name: "Vinograf", ...getPointNorthOfPrague(2) });
    await backend.createVenue({ name: "Vinograf Hidden", status: "hidden" });
    await backend.createVenue({ name: "Vinotéka U Sudu" });
    await backend.createVenue({
      name: "Vinograf Imported",
      ...getPointNorthOfPrague(8),
      status: "pending",
      isPositionApproximate: true,
    });
    const { claims, admin } = await createRequest(backend);

    expect(listNames((await claims.listSimilarVenues(VINOGRAF)).items).sort()).toEqual([
      "Renamed",
      "Vinný bar Vinograph",
    ]);
    expect(listNames((await admin.listClaims()).items[0].similarVenues).sort()).toEqual([
      "Renamed",
      "Vinný bar Vinograph",
      "Vinograf Imported",
    ]);
  });

  it("finds an imported duplicate by its spelling or its house", async ({ backend }) => {
    for (const [name, address] of [
      ["Vino-Graf", "Praha"],
      ["Bar Vinograph", "Praha"],
      ["Renamed", "ul. Misenska 67/8, Praha 1"],
      ["Reversed", "8 Míšeňská Street, Prague"],
      ["Next door", "Míšeňská 80, Praha"],
    ]) {
      await backend.createVenue({ name, address, status: "pending", isPositionApproximate: true });
    }
    const { admin } = await createRequest(backend);

    expect(listNames((await admin.listClaims()).items[0].similarVenues).sort()).toEqual([
      "Bar Vinograph",
      "Renamed",
      "Reversed",
      "Vino-Graf",
    ]);
  });

  it("turns a request into a claim on the listed venue, which is then listed once", async ({
    backend,
  }) => {
    const { id: venueId } = await backend.createVenue(VINOGRAF);
    const { admin, account, claim } = await createRequest(backend);

    expect(await repeatRequest(2, () => admin.reassignClaim(claim.id, { venueId }))).toEqual({
      ok: 2,
    });
    await admin.approveClaim(claim.id);

    expect((await admin.listVenues()).items).toMatchObject([{ id: venueId }]);
    expect(await account.getUser()).toMatchObject({ operatedVenueIds: [venueId] });
  });

  it("neither changes nor hides a pending venue that a reassigned claim did not propose", async ({
    backend,
  }) => {
    const { id: venueId } = await backend.createVenue({ status: "pending" });
    const { admin, claims, claim } = await createRequest(backend);
    await admin.reassignClaim(claim.id, { venueId });

    await claims.correctClaim(claim.id, { venue: { ...VINOGRAF, name: "Changed" }, message });
    expect((await admin.listClaims()).items).toMatchObject([
      { submittedVenue: { name: "Changed" } },
    ]);
    await admin.rejectClaim(claim.id, { reason: "Not yours." });

    expect((await admin.listVenues()).items).toMatchObject([{ name: "U Sudu", status: "pending" }]);
  });

  it("does not approve a correction that the administrator has not seen", async ({ backend }) => {
    const { admin, claims, claim } = await createRequest(backend);
    const correction = {
      venue: { ...VINOGRAF, website: "vinograf.example" },
      message: "Nitrogen.",
    };
    const otherMember = await backend.createMember();
    expect(await getOutcome(otherMember.claims.correctClaim(claim.id, correction))).toBe(
      "not_found",
    );

    const { updatedAt } = await claims.correctClaim(claim.id, correction);

    expect(await getOutcome(admin.approveClaim(claim.id, { updatedAt: claim.updatedAt }))).toBe(
      "claim_changed",
    );
    await admin.approveClaim(claim.id, { updatedAt });
    expect(await backend.guest.venues.getVenue(claim.venueId)).toMatchObject({
      website: "https://vinograf.example",
    });
    expect(
      await countOutcomes([
        claims.correctClaim(claim.id, correction),
        claims.withdrawClaim(claim.id),
      ]),
    ).toEqual({ claim_already_decided: 2 });
  });

  it("withdraws a request together with its venue", async ({ backend }) => {
    const { admin, claims, claim } = await createRequest(backend);
    await (await backend.createMember()).claims.withdrawClaim(claim.id);
    expect((await admin.listClaims()).items).toHaveLength(1);

    expect(await repeatRequest(2, () => claims.withdrawClaim(claim.id))).toEqual({ ok: 2 });

    expect((await claims.listClaims()).items).toEqual([]);
    expect((await admin.listVenues()).items).toEqual([]);
  });

  it("keeps a rejected branch apart from another of its name, and translates a ready-made reason", async ({
    backend,
  }) => {
    const { admin, claims, claim } = await createRequest(backend);
    await admin.rejectClaim(claim.id, { reason: "Tento podnik už v Decivinu je." });
    const branch = { ...VINOGRAF, address: "Radlická 1, Praha", ...getPointNorthOfPrague(2) };

    expect((await claims.createClaim({ venue: branch, message })).venueId).not.toBe(claim.venueId);
    await backend.runDueJobs();

    expect((await claims.listClaims()).items).toMatchObject([
      { venueAddress: "Radlická 1, Praha", status: "pending" },
      { venueAddress: "Míšeňská 8, Praha", reason: "Ten lokal jest już w Decivino." },
    ]);
    expect(backend.mailSender.messages[0].text).toMatch(
      /Míšeňská 8, Praha.*Ten lokal jest już w Decivino/s,
    );
  });

  it("restores a rejected request to pending, not to the listing", async ({ backend }) => {
    const { admin, claim } = await createRequest(backend);
    await admin.rejectClaim(claim.id, { reason: "No system." });
    const approveVenue = () => admin.setVenueStatus(claim.venueId, { status: "approved" });

    expect(await approveVenue()).toMatchObject({ status: "pending" });
    expect(await approveVenue()).toMatchObject({ status: "approved" });
  });

  it("adds a venue once, and lists it as having no operator", async ({ backend }) => {
    const { admin } = await backend.createAdmin();
    await backend.createOperator((await backend.createVenue({ name: "Vinograf Operated" })).id);
    await backend.createVenue({ name: "Vinograf Hidden", status: "hidden" });
    const id = randomUUID();

    await admin.createVenue({ ...VINOGRAF, id, name: "Vinogarf" });
    await admin.createVenue({ ...VINOGRAF, id, status: "approved" });

    for (const q of [undefined, "vino"]) {
      expect((await admin.listVenues({ missing: "operator", q })).items).toMatchObject([
        { id, name: "Vinograf", status: "approved" },
      ]);
    }
  });

  it("deletes a venue with a deleted wine, unless that wine has a rating", async ({ backend }) => {
    const { admin, operatorWines } = await backend.createAdmin();
    const unrated = await backend.createWine((await backend.createVenue()).id);
    const rated = await backend.createWine((await backend.createVenue()).id);
    const { wines } = await backend.createMember();
    await wines.upsertRating(rated.id, { stars: 4 });
    // Deleting a hidden rating leaves a tombstone that refers to the wine.
    const { id: ratingId } = await wines.upsertRating(unrated.id, { stars: 1 });
    await admin.moderateRating(ratingId, { hidden: true, reason: "Spam." });
    await wines.deleteRating(unrated.id);
    for (const { id } of [unrated, rated]) await operatorWines.deleteWine(id);

    expect(await getOutcome(admin.deleteVenue(unrated.venueId))).toBe("ok");
    expect(await getOutcome(admin.deleteVenue(rated.venueId))).toBe("venue_in_use");
    expect(await backend.dataStore.wines.findWine(unrated.id)).toBeUndefined();
  });

  it("deletes only a venue without wines, ratings, operators or a pending claim", async ({
    backend,
  }) => {
    const { admin, venues, reports, claim, userId } = await createRequest(backend);
    const [unused, stocked, rated, operated] = await Promise.all(
      Array.from({ length: 4 }, () => backend.createVenue()),
    );
    await backend.createWine(stocked.id, { active: false });
    await venues.upsertRating(rated.id, buildVenueScores(4));
    await backend.createOperator(operated.id);
    await backend.createEvent(unused.id);
    await backend.dataStore.favourites.addLink({
      userId,
      venueId: unused.id,
      createdAt: claim.createdAt,
    });
    await reports.createReport({ targetType: "venue", targetId: unused.id, reason: "wrong_hours" });

    expect(
      await countOutcomes(
        [stocked.id, rated.id, operated.id, claim.venueId].map((id) => admin.deleteVenue(id)),
      ),
    ).toEqual({ venue_in_use: 4 });
    expect(await repeatRequest(2, () => admin.deleteVenue(unused.id))).toEqual({ ok: 2 });
    expect(await getOutcome(venues.getVenue(unused.id))).toBe("not_found");
    expect(await admin.getCounts()).toMatchObject({ openReportCount: 0 });
  });
});
