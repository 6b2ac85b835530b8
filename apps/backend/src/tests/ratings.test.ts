import { describe, expect, vi } from "vitest";
import { STORES } from "./support/fixtures";
import { buildVenueScores, PRAGUE } from "./support/record-factories";
import { collectPages, countOutcomes, listIds, listInvalidFields } from "./support/results";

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
});
