import { describe, expect, vi } from "vitest";
import { STORES } from "./support/fixtures";
import { buildVenueScores, PRAGUE } from "./support/record-factories";
import {
  collectPages,
  countOutcomes,
  getOutcome,
  listIds,
  listInvalidFields,
} from "./support/results";

describe.each(STORES)("ratings on $storeName", ({ it }) => {
  it("replaces a member's wine rating when they rate again, and removes it from the average on deletion", async ({
    backend,
  }) => {
    const wine = await backend.createWine((await backend.createVenue()).id);
    const { wines } = await backend.createMember({ displayName: "Anna" });

    const { id, createdAt } = await wines.upsertRating(wine.id, { stars: 4, note: "Crisp" });
    const rating = await wines.upsertRating(wine.id, { stars: 2 });

    expect(rating).toMatchObject({ id, createdAt, stars: 2, note: null, wineName: wine.name });
    expect(await wines.getOwnRating(wine.id)).toEqual({ rating });
    expect(await wines.getWine(wine.id)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
    expect((await backend.guest.wines.listRatings(wine.id)).items).toMatchObject([
      { id, stars: 2, authorName: "Anna" },
    ]);

    await wines.deleteRating(wine.id);
    await wines.deleteRating(wine.id);
    expect(await wines.getOwnRating(wine.id)).toEqual({ rating: null });
    expect(await wines.getWine(wine.id)).toMatchObject({ ratingAvg: null, ratingCount: 0 });
  });

  it("withholds a venue's averages below three ratings", async ({ backend }) => {
    const { id } = await backend.createVenue();
    const [first, second, third] = await backend.createMembers(3);
    const readSummaryAndDetail = async () => [
      ...(await backend.guest.venues.listNearby({ ...PRAGUE, radiusKm: 1 })).items,
      await backend.guest.venues.getVenue(id),
    ];
    const withheld = { ratingAvg: null, ratingCount: 2 };
    const published = {
      ratingAvg: { wine: 13 / 3, service: 4, ambience: 3, value: 2 },
      ratingCount: 3,
    };

    await first.venues.upsertRating(id, buildVenueScores(1));
    await first.venues.upsertRating(id, { wine: 5, service: 4, ambience: 3, value: 2 });
    await second.venues.upsertRating(id, { wine: 5, service: 5, ambience: 3, value: 1 });
    expect(await readSummaryAndDetail()).toMatchObject([withheld, withheld]);

    const rating = await third.venues.upsertRating(id, buildVenueScores(3));
    expect(await third.venues.getOwnRating(id)).toEqual({ rating });
    expect(await readSummaryAndDetail()).toMatchObject([published, published]);

    await third.venues.deleteRating(id);
    expect(await readSummaryAndDetail()).toMatchObject([withheld, withheld]);
  });

  it("refuses an operator's ratings of their own venue and its wines only", async ({ backend }) => {
    const wine = await backend.createWine((await backend.createVenue()).id);
    const otherVenue = await backend.createVenue();
    const { venues, wines } = await backend.createOperator(wine.venueId);

    const outcomes = await countOutcomes([
      wines.upsertRating(wine.id, { stars: 5 }),
      venues.upsertRating(wine.venueId, buildVenueScores(5)),
      venues.upsertRating(otherVenue.id, buildVenueScores(5)),
    ]);

    expect(outcomes).toEqual({ own_venue_rating: 2, ok: 1 });
  });

  it("excludes a member's ratings of a venue and its wines while they operate it", async ({
    backend,
  }) => {
    const { id: wineId, venueId } = await backend.createWine((await backend.createVenue()).id);
    const otherVenue = await backend.createVenue();
    const member = await backend.createMember();
    const { admin } = await backend.createAdmin();
    const { venues, wines } = backend.guest;
    const readCounts = async () => [
      (await venues.getVenue(venueId)).ratingCount,
      (await venues.listRatings(venueId)).items.length,
      (await wines.getWine(wineId)).ratingCount,
      (await wines.listRatings(wineId)).items.length,
      (await venues.getVenue(otherVenue.id)).ratingCount,
    ];
    await member.venues.upsertRating(otherVenue.id, buildVenueScores(5));
    await member.venues.upsertRating(venueId, buildVenueScores(5));
    await member.wines.upsertRating(wineId, { stars: 5 });

    await admin.approveClaim((await member.claims.createClaim({ venueId, message: "Mine." })).id);
    expect(await readCounts()).toEqual([0, 0, 0, 0, 1]);
    expect((await member.account.listRatings()).items).toMatchObject(
      [true, true, false].map((isByOperator) => ({ isByOperator })),
    );

    await member.wines.deleteRating(wineId);
    await admin.removeOperator(venueId, member.userId);
    await admin.removeOperator(venueId, member.userId);
    expect(await readCounts()).toEqual([1, 1, 0, 0, 1]);
  });

  it("marks a changed rating as edited and its reply as outdated, but not a repeated one", async ({
    backend,
  }) => {
    const { id } = await backend.createVenue();
    const { operator } = await backend.createOperator(id);
    const { venues } = await backend.createMember();
    const { id: ratingId, createdAt } = await venues.upsertRating(id, buildVenueScores(2));
    await operator.upsertReply(ratingId, { reply: "Sorry." });

    const repeatedRating = await venues.upsertRating(id, buildVenueScores(2));
    await venues.upsertRating(id, buildVenueScores(5));

    expect(repeatedRating).toMatchObject({ updatedAt: createdAt, isReplyOutdated: false });
    const [editedRating] = (await backend.guest.venues.listRatings(id)).items;
    expect(editedRating).toMatchObject({ createdAt, isReplyOutdated: true });
    expect(Date.parse(editedRating.updatedAt)).toBeGreaterThan(Date.parse(createdAt));
    expect(await operator.upsertReply(ratingId, { reply: "Thanks." })).toMatchObject({
      isReplyOutdated: false,
    });
  });

  it("lets only an earlier author rate a sold-out wine or a hidden venue", async ({ backend }) => {
    const { id, venueId } = await backend.createWine((await backend.createVenue()).id, {
      producer: "Sonberk",
      vintage: 2021,
    });
    const [author, otherMember] = await backend.createMembers(2);
    const { admin, operator } = await backend.createAdmin();
    await author.wines.upsertRating(id, { stars: 3 });
    await author.venues.upsertRating(venueId, buildVenueScores(3));

    await operator.updateWine(id, { active: false });
    expect(await author.wines.upsertRating(id, { stars: 5 })).toMatchObject({
      stars: 5,
      isTargetPublic: false,
      wineSummary: { producer: "Sonberk", vintage: 2021 },
    });
    expect(await getOutcome(otherMember.wines.upsertRating(id, { stars: 1 }))).toBe("not_found");

    await admin.setVenueStatus(venueId, { status: "hidden" });
    const outcomes = [author, otherMember].map(({ venues }) =>
      getOutcome(venues.upsertRating(venueId, buildVenueScores(4))),
    );
    expect(await Promise.all(outcomes)).toEqual(["ok", "not_found"]);
  });

  it("keeps the words of a comment but bounds its line breaks", async ({ backend }) => {
    const { id } = await backend.createVenue();
    const { venues } = await backend.createMember();
    const saveComment = async (comment: string) =>
      (await venues.upsertRating(id, { ...buildVenueScores(3), comment })).comment;

    expect(await saveComment("One\nTwo\n\nThree")).toBe("One\nTwo\n\nThree");
    expect(await saveComment(`Good${"\n \n".repeat(300)}bar`)).toBe("Good\n \nbar");
    expect(await saveComment("a\n".repeat(450))).toBe(`${"a\n".repeat(25)}${"a ".repeat(424)}a`);
  });

  it("pages a venue's wine ratings for its operator, and ranks no top score as low", async ({
    backend,
  }) => {
    const { id } = await backend.createVenue();
    const vintages = Array.from({ length: 31 }, (_, index) => 1990 + index);
    const wines = await backend.createWines(
      id,
      vintages.map((vintage) => ({ vintage })),
    );
    const member = await backend.createMember();
    const { operator } = await backend.createOperator(id);
    for (const wine of wines) await member.wines.upsertRating(wine.id, { stars: 5 });

    const ratings = await collectPages((cursor) => operator.listWineRatings(id, { cursor }));

    expect(ratings.map(({ wineSummary }) => wineSummary.vintage)).toEqual(vintages.reverse());
    expect((await operator.getFeedback(id)).worstWines).toEqual([]);
  });

  it("limits a note to 500 characters, not UTF-16 code units", async ({ backend }) => {
    const wine = await backend.createWine((await backend.createVenue()).id);
    const { wines } = await backend.createMember();
    const note = "🍷".repeat(500);

    expect(await wines.upsertRating(wine.id, { stars: 5, note })).toMatchObject({ note });
    expect(
      await listInvalidFields(wines.upsertRating(wine.id, { stars: 6, note: `${note}!` })),
    ).toEqual(["stars", "note"]);
  });

  it("pages ratings newest first, each once when their timestamps are equal", async ({
    backend,
  }) => {
    const wine = await backend.createWine((await backend.createVenue()).id);
    const [lastMember, ...members] = await backend.createMembers(35);
    const clockSpy = vi.spyOn(backend.clock, "now").mockReturnValue(new Date());
    const ratings = await Promise.all(
      members.map(({ wines }) => wines.upsertRating(wine.id, { stars: 3 })),
    );
    clockSpy.mockRestore();
    const newestRating = await lastMember.wines.upsertRating(wine.id, { stars: 3 });

    const listedRatings = await collectPages((cursor) =>
      backend.guest.wines.listRatings(wine.id, { cursor }),
    );

    expect(listIds(listedRatings)).toEqual([newestRating.id, ...listIds(ratings).sort().reverse()]);
  });

  it("lists a member's own ratings 200 to a page", async ({ backend }) => {
    const wines = await backend.createWines((await backend.createVenue()).id, Array(201).fill({}));
    const member = await backend.createMember();
    await member.wines.upsertRating(wines[0].id, { stars: 3 });
    const [rating] = await backend.dataStore.ratings.listByUser(member.userId);
    await backend.dataStore.ratings.saveRatings(
      wines.slice(1).map(({ id }) => ({ ...rating, id, wineId: id })),
    );

    const firstPage = await member.account.listRatings();
    const lastPage = await member.account.listRatings({ cursor: firstPage.nextCursor });

    expect([firstPage.items.length, lastPage.items.length]).toEqual([200, 1]);
  });
});
