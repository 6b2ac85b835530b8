import { randomUUID } from "node:crypto";
import { MILLISECONDS_PER_DAY, type BackendClient } from "@decivino/common";
import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";
import { buildVenueScores, PRAGUE } from "./support/record-factories";
import { countOutcomes, getOutcome, listIds } from "./support/results";
import type { TestBackend } from "./support/test-backend";

type RecordIds = Record<"venueId" | "wineId" | "eventId" | "ratingId", string>;

function sendWineRequests({ wines, reports }: BackendClient, wineId: string) {
  return [
    wines.getWine(wineId),
    wines.listRatings(wineId),
    wines.getOwnRating(wineId),
    wines.upsertRating(wineId, { stars: 5 }),
    wines.deleteRating(wineId),
    reports.createReport({ targetType: "wine", targetId: wineId, reason: "not_available" }),
  ];
}

/** Returns each response's status and message, with IDs masked. */
function describeResponses(
  client: BackendClient,
  { venueId, wineId, eventId, ratingId }: RecordIds,
) {
  const requests = [
    ...sendWineRequests(client, wineId),
    client.venues.getVenue(venueId),
    client.venues.listRatings(venueId),
    client.venues.getOwnRating(venueId),
    client.venues.upsertRating(venueId, buildVenueScores(5)),
    client.venues.deleteRating(venueId),
    client.events.getEvent(eventId),
    client.favourites.addVenue(venueId),
    client.subscriptions.addVenue(venueId),
    client.claims.createClaim({ venueId, message: "I run it." }),
    client.reports.createReport({ targetType: "venue", targetId: venueId, reason: "wrong_hours" }),
    client.reports.createReport({ targetType: "rating", targetId: ratingId, reason: "spam" }),
  ];
  return Promise.all(
    requests.map((request) =>
      request.catch(({ status, message }) => ({
        status,
        message: message.replace(/[\da-f-]{36}/, "ID"),
      })),
    ),
  );
}

async function createRatedVenue(backend: TestBackend) {
  const { id: venueId } = await backend.createVenue();
  const { id: wineId } = await backend.createWine(venueId);
  const { id: eventId } = await backend.createEvent(venueId);
  const author = await backend.createMember();
  await author.favourites.addVenue(venueId);
  await author.subscriptions.addVenue(venueId);
  await author.wines.upsertRating(wineId, { stars: 4 });
  const { id: ratingId } = await author.venues.upsertRating(venueId, buildVenueScores(4));
  return { venueId, wineId, eventId, ratingId, author, admin: (await backend.createAdmin()).admin };
}

describe.each(STORES)("visibility on $storeName", ({ it }) => {
  it.for(["pending", "hidden"] as const)(
    "answers for a %s venue exactly as for unknown IDs",
    async (status, { backend }) => {
      const { admin, ...recordIds } = await createRatedVenue(backend);
      await admin.setVenueStatus(recordIds.venueId, { status });
      const member = await backend.createMember();
      const id = randomUUID();

      const responses = await describeResponses(member, recordIds);

      expect(responses).toMatchObject(responses.map(() => ({ status: 404 })));
      expect(responses).toEqual(
        await describeResponses(member, { venueId: id, wineId: id, eventId: id, ratingId: id }),
      );
    },
  );

  it.for(["pending", "hidden"] as const)(
    "omits a %s venue from every list until it is approved again",
    async (status, { backend }) => {
      const { venueId, author, admin } = await createRatedVenue(backend);
      const countListItems = async () => {
        const lists = await Promise.all([
          author.venues.listNearby({ ...PRAGUE, radiusKm: 5 }),
          author.venues.listNearest(PRAGUE),
          author.venues.searchByName({ q: "u sudu" }),
          author.venues.searchByName({ q: "sudu" }),
          author.wines.searchWines({ ...PRAGUE, radiusKm: 5, sort: "distance" }),
          author.wines.searchByVenue(PRAGUE),
          author.favourites.listVenues(),
          author.subscriptions.listVenues(),
        ]);
        return lists.map(({ items }) => items.length);
      };

      await admin.setVenueStatus(venueId, { status });
      expect(await countListItems()).toEqual([0, 0, 0, 0, 0, 0, 0, 0]);

      await admin.setVenueStatus(venueId, { status: "approved" });
      expect(await countListItems()).toEqual([1, 1, 1, 1, 1, 1, 1, 1]);
    },
  );

  it("lets an author see and delete their ratings of a hidden venue", async ({ backend }) => {
    const { venueId, wineId, author, admin } = await createRatedVenue(backend);
    await admin.setVenueStatus(venueId, { status: "hidden" });

    expect((await author.account.listRatings()).items).toMatchObject([
      { type: "venue", isTargetPublic: false },
      { type: "wine", isTargetPublic: false },
    ]);

    await author.venues.deleteRating(venueId);
    await author.wines.deleteRating(wineId);
    expect((await author.account.listRatings()).items).toEqual([]);
  });

  it("hides an inactive wine and restores it with its ratings", async ({ backend }) => {
    const { venueId, wineId } = await createRatedVenue(backend);
    const { operator } = await backend.createOperator(venueId);

    await operator.updateWine(wineId, { active: false });
    expect(await countOutcomes(sendWineRequests(await backend.createMember(), wineId))).toEqual({
      not_found: 6,
    });

    await operator.updateWine(wineId, { active: true });
    expect(await backend.guest.wines.getWine(wineId)).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
    });
  });

  it("hides an event from everyone but its operators once it has ended", async ({ backend }) => {
    const { venueId, eventId, author } = await createRatedVenue(backend);
    const { operator } = await backend.createOperator(venueId);
    expect((await author.subscriptions.listVenues()).items).toMatchObject([
      { events: [{ id: eventId }] },
    ]);

    backend.clock.advanceTime(8 * MILLISECONDS_PER_DAY);

    expect(await getOutcome(author.events.getEvent(eventId))).toBe("not_found");
    expect((await author.subscriptions.listVenues()).items).toMatchObject([{ events: [] }]);
    expect(listIds((await operator.getVenue(venueId)).events)).toEqual([eventId]);
  });
});
