import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";
import { buildVenueScores, VENUE_FIELDS } from "./support/record-factories";
import { getOutcome, repeatRequest } from "./support/results";
import type { TestBackend } from "./support/test-backend";

const message = "We keep 24 bottles under argon.";
const CORRECTED_VENUE = { ...VENUE_FIELDS, name: "U Lisu", address: "Dlouhá 2, Praha" };

const SETUPS_BY_VENUE_USE: Record<
  string,
  (backend: TestBackend, venueId: string) => Promise<unknown>
> = {
  "an operator": (backend, venueId) => backend.createOperator(venueId),
  "a wine": (backend, venueId) => backend.createWine(venueId),
  "a rating": async (backend, venueId) =>
    (await backend.createMember()).venues.upsertRating(venueId, buildVenueScores(4)),
  "another claim": async (backend, venueId) =>
    (await backend.createMember()).claims.createClaim({ venueId, message }),
};

async function createRejectedClaim(backend: TestBackend) {
  const { claims } = await backend.createMember();
  const { admin, operator } = await backend.createAdmin();
  const { id, venueId } = await claims.createClaim({
    venue: { ...VENUE_FIELDS, phone: "777 123 456" },
    message,
  });
  await admin.rejectClaim(id, { reason: "Wrong address" });
  const resubmission = { venue: CORRECTED_VENUE, message, rejectedClaimId: id };
  return { claims, admin, operator, venueId, resubmission };
}

describe.each(STORES)("resubmitting a rejected venue on $storeName", ({ it }) => {
  it("corrects the same venue once and keeps it private until approval", async ({ backend }) => {
    const { claims, admin, venueId, resubmission } = await createRejectedClaim(backend);

    expect(await repeatRequest(2, () => claims.createClaim(resubmission))).toEqual({
      ok: 1,
      claim_exists: 1,
    });
    await backend.runDueJobs();

    expect((await admin.listVenues({})).items).toMatchObject([
      { id: venueId, status: "pending", name: "U Lisu", address: "Dlouhá 2, Praha", phone: null },
    ]);
    const { items } = await claims.listClaims();
    expect(items.map(({ status, venueName }) => `${status}: ${venueName}`).sort()).toEqual([
      "pending: U Lisu",
      "rejected: U Sudu",
    ]);
    expect(backend.mailSender.messages).toMatchObject([
      { subject: "Your request for U Sudu on Decivino" },
    ]);
    expect(await getOutcome(backend.guest.venues.getVenue(venueId))).toBe("not_found");

    await admin.approveClaim((await admin.listClaims()).items[0].id);
    expect(await backend.guest.venues.getVenue(venueId)).toMatchObject(CORRECTED_VENUE);
  });

  it("matches the name without rejectedClaimId, until that venue is in use", async ({
    backend,
  }) => {
    const { claims, venueId } = await createRejectedClaim(backend);
    const proposeVenue = async (name: string) =>
      (await claims.createClaim({ venue: { ...VENUE_FIELDS, name }, message })).venueId;

    expect(await proposeVenue("U Lisu")).not.toBe(venueId);
    expect(await proposeVenue("u sudu")).toBe(venueId);
    expect(await proposeVenue("U Sudu")).not.toBe(venueId);
  });

  it("neither reveals nor changes the hidden venue for another member", async ({ backend }) => {
    const { admin, venueId, resubmission } = await createRejectedClaim(backend);
    const { claims } = await backend.createMember();

    for (const rejectedClaimId of [resubmission.rejectedClaimId, randomUUID()]) {
      const request = claims.createClaim({ ...resubmission, rejectedClaimId });
      expect(await getOutcome(request)).toBe("not_found");
    }
    expect((await claims.createClaim({ venue: VENUE_FIELDS, message })).venueId).not.toBe(venueId);
    expect((await admin.listVenues({ status: "hidden" })).items).toMatchObject([
      { id: venueId, name: "U Sudu" },
    ]);
  });

  it("claims the venue unchanged when an administrator has since listed it", async ({
    backend,
  }) => {
    const { claims, admin, venueId, resubmission } = await createRejectedClaim(backend);
    await admin.setVenueStatus(venueId, { status: "pending" });
    await admin.setVenueStatus(venueId, { status: "approved" });

    expect(await claims.createClaim(resubmission)).toMatchObject({ venueId, status: "pending" });
    expect((await admin.listVenues({})).items).toMatchObject([
      { name: "U Sudu", status: "approved" },
    ]);
  });

  for (const [venueUse, setUpVenue] of Object.entries(SETUPS_BY_VENUE_USE)) {
    it(`neither reveals nor changes a hidden venue that has ${venueUse}`, async ({ backend }) => {
      const { claims, admin, operator, venueId, resubmission } = await createRejectedClaim(backend);
      await admin.setVenueStatus(venueId, { status: "pending" });
      await admin.setVenueStatus(venueId, { status: "approved" });
      await setUpVenue(backend, venueId);
      await admin.setVenueStatus(venueId, { status: "hidden" });
      await operator.updateVenue(venueId, { name: "Private name" });

      expect(await claims.createClaim(resubmission)).toMatchObject({
        venueId,
        venueName: "U Lisu",
        submittedVenue: CORRECTED_VENUE,
      });
      expect((await admin.listVenues({})).items).toMatchObject([
        { name: "Private name", status: "hidden" },
      ]);
    });
  }
});
