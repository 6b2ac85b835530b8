import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { it, STORES } from "./support/fixtures";
import {
  buildEventFields,
  buildVenueScores,
  VENUE_FIELDS,
  WINE_FIELDS,
} from "./support/record-factories";
import { getOutcome, listIds } from "./support/results";
import type { TestBackend } from "./support/test-backend";

/** Gives one member every kind of record that refers to a user. */
async function createActiveMember(backend: TestBackend) {
  const [member, otherMember] = await backend.createMembers(2);
  const { admin } = await backend.createAdmin();
  const venue = await backend.createVenue();
  const [wine, secondWine] = await backend.createWines(venue.id, [{}, {}]);

  await member.auth.requestCode({ email: member.email });
  await member.account.registerPushToken({ token: "phone", platform: "ios" });
  await member.favourites.addVenue(venue.id);
  await member.subscriptions.addVenue(venue.id);
  await member.blocks.blockUser(otherMember.userId);
  await otherMember.blocks.blockUser(member.userId);
  await member.reports.createReport({
    targetType: "venue",
    targetId: venue.id,
    reason: "wrong_hours",
  });

  await otherMember.wines.upsertRating(wine.id, { stars: 5 });
  await member.wines.upsertRating(wine.id, { stars: 1, note: "Corked" });
  const venueRating = await member.venues.upsertRating(venue.id, buildVenueScores(2));
  await otherMember.reports.createReport({
    targetType: "rating",
    targetId: venueRating.id,
    reason: "spam",
  });
  const hiddenRating = await member.wines.upsertRating(secondWine.id, { stars: 1 });
  await admin.moderateRating(hiddenRating.id, { hidden: true, reason: "Spam" });
  await member.wines.deleteRating(secondWine.id);

  const claim = await member.claims.createClaim({ venue: VENUE_FIELDS, message: "We use argon." });
  const ownVenueId = (await admin.approveClaim(claim.id)).venueId;
  await member.operator.createWine(ownVenueId, { ...WINE_FIELDS, id: randomUUID() });
  await member.operator.createEvent(ownVenueId, buildEventFields());
  const receivedRating = await otherMember.venues.upsertRating(ownVenueId, buildVenueScores(4));
  await member.operator.upsertReply(receivedRating.id, { reply: "Thank you!" });
  return { member, otherMember, admin, wine, venueRating, ownVenueId };
}

describe.each(STORES)("accounts on $storeName", ({ it }) => {
  it("changes only the profile fields that are sent", async ({ backend }) => {
    const { account } = await backend.createMember();

    await account.updateUser({ displayName: "  Anna  N. ", language: "pl" });
    await account.updateUser({ notificationsEnabled: false });
    const user = await account.updateUser({});

    expect(user).toMatchObject({
      displayName: "Anna N.",
      language: "pl",
      notificationsEnabled: false,
    });
    expect(await account.getUser()).toEqual(user);
  });

  it.for(["favourites", "subscriptions"] as const)(
    "keeps each member's %s newest first, with idempotent writes",
    async (listName, { backend }) => {
      const [member, otherMember] = await backend.createMembers(2);
      const [first, second, third] = await Promise.all([{}, {}, {}].map(backend.createVenue));

      for (const { id } of [first, second, third, first]) await member[listName].addVenue(id);
      await member[listName].removeVenue(second.id);
      await member[listName].removeVenue(second.id);
      await otherMember[listName].removeVenue(first.id);

      expect(listIds((await member[listName].listVenues()).items)).toEqual([third.id, first.id]);
      expect((await otherMember[listName].listVenues()).items).toEqual([]);
    },
  );

  it("exports the member's data and no other user's e-mail address", async ({ backend }) => {
    const { member, otherMember, wine, venueRating } = await createActiveMember(backend);
    const { operator } = await backend.createOperator(wine.venueId);
    await operator.upsertReply(venueRating.id, { reply: "Sorry!" });

    const accountExport = await member.account.exportData();

    expect(accountExport).toMatchObject({
      favourites: [{ venueId: wine.venueId, venueName: VENUE_FIELDS.name }],
      subscriptions: [{ venueId: wine.venueId }],
      ratings: [
        { service: 2, operatorReply: "Sorry!" },
        { stars: 1, note: "Corked" },
      ],
      replies: [{ reply: "Thank you!" }],
      claims: [{ message: "We use argon.", status: "approved" }],
      reports: [{ reason: "wrong_hours" }],
      blocks: [{ userId: otherMember.userId }],
    });
    expect(JSON.stringify(accountExport).match(/[\w-]+@example\.com/g)).toEqual([member.email]);
  });

  it("hides the venue that a deleted account proposed, but not one that it claimed", async ({
    backend,
  }) => {
    const { claims, account } = await backend.createMember();
    const { admin } = await backend.createAdmin();
    const { id: venueId } = await backend.createVenue({ name: "Claimed" });
    await claims.createClaim({ venueId, message: "We use argon." });
    await claims.createClaim({
      venue: { ...VENUE_FIELDS, name: "Proposed" },
      message: "We use argon.",
    });

    await account.deleteAccount();

    expect((await admin.listVenues({})).items).toMatchObject([
      { name: "Claimed", status: "approved" },
      { name: "Proposed", status: "hidden" },
    ]);
  });

  it("revokes a deleted account's sessions and removes its ratings, but keeps its venue", async ({
    backend,
  }) => {
    const { member, otherMember, admin, wine, ownVenueId } = await createActiveMember(backend);
    const secondDevice = await backend.createMember({ email: member.email });

    await member.account.deleteAccount();

    expect(await getOutcome(secondDevice.account.getUser())).toBe("unauthenticated");
    expect(await backend.guest.wines.getWine(wine.id)).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
      venue: { ratingCount: 0 },
    });
    expect(await backend.guest.venues.getVenue(ownVenueId)).toMatchObject({
      wines: [WINE_FIELDS],
      events: [{ status: "scheduled" }],
    });
    expect((await admin.listReports()).items).toEqual([]);
    expect((await otherMember.blocks.listUsers()).items).toEqual([]);
  });
});

it("leaves a deleted user's ID and e-mail address in no table", async ({ backend, database }) => {
  const { member } = await createActiveMember(backend);
  const identifiers = [member.userId, member.email];
  const listStoredIdentifiers = async () => {
    const contents = await database.dumpRows();
    return identifiers.filter((identifier) => contents.includes(identifier));
  };
  expect(await listStoredIdentifiers()).toEqual(identifiers);

  await member.account.deleteAccount();

  expect(await listStoredIdentifiers()).toEqual([]);
});
