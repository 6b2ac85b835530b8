import { WINE_SORT_ORDERS, type WineSearchQuery } from "@decivino/validators";
import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";
import { getPointNorthOfPrague, PRAGUE } from "./support/record-factories";
import { collectPages, getOutcome, listIds, listNames } from "./support/results";
import type { TestBackend } from "./support/test-backend";

function searchWines({ guest }: TestBackend, query: Partial<WineSearchQuery>) {
  return collectPages((cursor) =>
    guest.wines.searchWines({ ...PRAGUE, radiusKm: 5, sort: "distance", ...query, cursor }),
  );
}

describe.each(STORES)("wine search on $storeName", ({ it }) => {
  it.for([
    [{ q: "riesling" }, ["Riesling Sekt", "Ryzlink rýnský"]],
    [{ q: "VOLARIK ryzlink" }, ["Ryzlink rýnský"]],
    [{ q: "blaufränkisch" }, ["Frankovka 100% (barrique)"]],
    [{ q: "ryzlink ry rynsky vinarstvi volarik" }, ["Ryzlink rýnský"]],
    [{ q: "100 %" }, ["Frankovka 100% (barrique)"]],
    [{ q: "r_zlink" }, []],
    [{ q: "r.*q [ \\" }, []],
    [{ q: "suché bílé Morava" }, ["Ryzlink rýnský"]],
    [{ colour: ["red"] }, ["Frankovka 100% (barrique)"]],
    [{ colour: ["rosé", "white"] }, ["Riesling Sekt", "Ryzlink rýnský"]],
    [{ sweetness: ["dry"] }, ["Ryzlink rýnský"]],
    [{ sweetness: ["dry", "medium_dry"] }, ["Riesling Sekt", "Ryzlink rýnský"]],
    [{ tags: ["organic", "natural"] }, ["Riesling Sekt"]],
    [{ maxPriceMinor: 5000, currency: "CZK" }, ["Frankovka 100% (barrique)"]],
    [{ maxPriceMinor: 4999, currency: "CZK" }, []],
    [{ maxPriceMinor: 5000, currency: "PLN" }, []],
    [{ q: "do 50" }, ["Frankovka 100% (barrique)"]],
    [{ q: "červené do 49,90 Kč" }, []],
    [{ q: "bílé do 50" }, []],
    [{ q: "czerwone do 50 zł" }, []],
    [{ sparkling: true }, ["Riesling Sekt"]],
    [{ q: "riesling", sparkling: false }, ["Ryzlink rýnský"]],
  ] as const)(
    "filters the active wines within the radius by %j",
    async ([query, expectedNames], { backend }) => {
      const venue = await backend.createVenue();
      const distantVenue = await backend.createVenue(getPointNorthOfPrague(8));
      await backend.createWine(distantVenue.id, { name: "Riesling out of range" });
      await backend.createWines(venue.id, [
        {
          name: "Ryzlink rýnský",
          producer: "Vinařství Volařík",
          sweetness: "dry",
          region: "Mikulovsko",
          tags: ["organic"],
        },
        {
          name: "Riesling Sekt",
          sparkling: true,
          sweetness: "medium_dry",
          tags: ["natural", "organic"],
        },
        { name: "Riesling sold out", active: false },
        {
          name: "Frankovka 100% (barrique)",
          colour: "red",
          extraPours: [{ glassMl: 50, priceMinor: 5000 }],
        },
      ]);

      expect(listNames(await searchWines(backend, query))).toEqual(expectedNames);
    },
  );

  it("finds a wine whose normalized text exceeds the size of an index entry", async ({
    backend,
  }) => {
    const venue = await backend.createVenue();
    // Hangul syllables and squared katakana words normalize to several letters of three bytes.
    const indexes = [...Array(120).keys()];
    const name = String.fromCodePoint(...indexes.map((index) => 0xac01 + 89 * index));
    const producer = String.fromCodePoint(...indexes.map((index) => 0x3300 + (index % 88)));
    await backend.createWine(venue.id, { name, producer });

    expect(listNames(await searchWines(backend, { q: name.slice(0, 5) }))).toEqual([name]);
  });

  it("ranks forty ratings that average 4.8 above one of 5, and unrated wines last", async ({
    backend,
  }) => {
    const venue = await backend.createVenue();
    await backend.createWines(venue.id, [
      { name: "unrated" },
      { name: "one of 5", ratingSum: 5, ratingCount: 1, ratingAvg: 5 },
      { name: "two of 2", ratingSum: 4, ratingCount: 2, ratingAvg: 2 },
      { name: "forty of 4.8", ratingSum: 192, ratingCount: 40, ratingAvg: 4.8 },
    ]);

    expect(listNames(await searchWines(backend, { sort: "rating" }))).toEqual([
      "forty of 4.8",
      "one of 5",
      "two of 2",
      "unrated",
    ]);
  });

  it("pages from the rated wines into the unrated ones", async ({ backend }) => {
    const unratedWines = await backend.createWines(
      (await backend.createVenue()).id,
      Array(45).fill({}),
    );
    const distantVenue = await backend.createVenue(getPointNorthOfPrague(2));
    const ratedWines = await backend.createWines(
      distantVenue.id,
      Array(20).fill({ ratingSum: 1, ratingCount: 1, ratingAvg: 1 }),
    );

    expect(listIds(await searchWines(backend, { sort: "rating" }))).toEqual([
      ...listIds(ratedWines).sort(),
      ...listIds(unratedWines).sort(),
    ]);
  });

  it("sorts by any pour's price per volume within each currency, starting with the nearest venue's", async ({
    backend,
  }) => {
    const polishVenue = await backend.createVenue({ country: "PL" });
    const czechVenue = await backend.createVenue(getPointNorthOfPrague(2));
    await backend.createWines(polishVenue.id, [
      { name: "PLN 30", priceMinor: 1500, glassMl: 50 },
      { name: "PLN 20", priceMinor: 3500, extraPours: [{ priceMinor: 4000, glassMl: 200 }] },
    ]);
    await backend.createWine(czechVenue.id, { name: "CZK 25", priceMinor: 2500 });

    const nearPolishVenue = await searchWines(backend, { sort: "price" });
    const nearCzechVenue = await searchWines(backend, {
      sort: "price",
      ...getPointNorthOfPrague(3),
    });

    expect(listNames(nearPolishVenue)).toEqual(["PLN 20", "PLN 30", "CZK 25"]);
    expect(listNames(nearCzechVenue)).toEqual(["CZK 25", "PLN 20", "PLN 30"]);
  });

  it.for([5, 25])(
    "pages by price through three currencies within %i km, in the order of their nearest matches",
    async (radiusKm, { backend }) => {
      const expectedIds = [];
      const distantVenue = await backend.createVenue(getPointNorthOfPrague(radiusKm - 1));
      for (const [distanceKm, currency] of (["PLN", "CZK", "EUR"] as const).entries()) {
        const venue = await backend.createVenue(getPointNorthOfPrague(distanceKm));
        await backend.createWine(venue.id, { currency: "EUR", colour: "red" });
        const cheapestWine = await backend.createWine(distantVenue.id, { currency, priceMinor: 1 });
        const wines = await backend.createWines(
          venue.id,
          Array.from({ length: 65 }, (_, index) => ({ currency, priceMinor: 100 + index })),
        );
        expectedIds.push(cheapestWine.id, ...listIds(wines));
      }

      expect(
        listIds(await searchWines(backend, { sort: "price", colour: ["white"], radiusKm })),
      ).toEqual(expectedIds);
    },
  );

  it("returns a wine as edited and rated, under its new grape variety", async ({ backend }) => {
    const venue = await backend.createVenue();
    const { id } = await backend.createWine(venue.id, { name: "Ryzlink rýnský" });
    const { operator } = await backend.createOperator(venue.id);
    const [firstMember, secondMember] = await backend.createMembers(2);

    await firstMember.wines.upsertRating(id, { stars: 4 });
    await operator.updateWine(id, { name: "Trolínské", description: '„Třešně“ 🍒 \\ "}' });
    await secondMember.wines.upsertRating(id, { stars: 5 });

    const { venue: summary, ...wine } = await backend.guest.wines.getWine(id);
    expect(wine).toMatchObject({ name: "Trolínské", ratingAvg: 4.5, ratingCount: 2 });
    expect((await backend.guest.venues.getVenue(venue.id)).wines).toEqual([wine]);
    expect(await searchWines(backend, { q: "schiava" })).toEqual([{ ...wine, venue: summary }]);
    expect(await searchWines(backend, { q: "riesling" })).toEqual([]);
  });

  it("refuses a price limit without a currency, and an unknown list value", async ({ backend }) => {
    for (const query of [{ maxPriceMinor: 100 }, { colour: ["white", "blue"] }, { openAt: "now" }])
      expect(await getOutcome(searchWines(backend, query))).toBe("validation_failed");
  });

  it("excludes closed venues before paging", async ({ backend }) => {
    const hours = [{ weekday: 5, opens: "17:00", closes: "02:00", closed: false }];
    const closedDateRanges = [{ startDate: "2030-01-01", endDate: "2030-01-14" }];
    const openVenue = await backend.createVenue({ ...getPointNorthOfPrague(1), hours });
    const wine = await backend.createWine(openVenue.id, { priceMinor: 99_900 });
    for (const schedule of [{ hours, closedDateRanges }, { hours: [] }])
      await backend.createWines((await backend.createVenue(schedule)).id, Array(31).fill({}));
    const query = { ...PRAGUE, openAt: "2030-01-05T01:59:00+01:00" };

    for (const sort of WINE_SORT_ORDERS) {
      expect(await backend.guest.wines.searchWines({ ...query, sort })).toMatchObject({
        items: [{ id: wine.id }],
        nextCursor: null,
      });
    }
    expect((await backend.guest.wines.searchByVenue(query)).items).toMatchObject([
      { matchCount: 1 },
    ]);
    expect(await searchWines(backend, { openAt: "2030-01-05T01:00:00Z" })).toEqual([]);
  });

  it.for([30, 31, 61])(
    "pages past the %i wines of the nearest open venue in a wide search",
    async (wineCount, { backend }) => {
      const hours = [{ weekday: 5, opens: "17:00", closes: "23:00", closed: false }];
      const nearVenue = await backend.createVenue({ hours });
      const distantVenue = await backend.createVenue({ ...getPointNorthOfPrague(40), hours });
      await backend.createWines(nearVenue.id, Array(wineCount).fill({}));
      await backend.createWine(distantVenue.id);

      const wines = await searchWines(backend, { radiusKm: 50, openAt: "2030-01-04T19:00:00Z" });

      expect(wines.map(({ venueId }) => venueId)).toEqual([
        ...Array(wineCount).fill(nearVenue.id),
        distantVenue.id,
      ]);
    },
  );

  it.for([
    [{}, 5, ["White 5", "Red", "White 4"]],
    [{ sweetness: ["dry", "sweet"] }, 4, ["White 5", "Sweet", "White 4"]],
    [{ q: "red" }, 1, ["Red"]],
  ])("shows the best match of each taste in %j", async ([filter, count, names], { backend }) => {
    await backend.createVenue();
    await backend.createWines((await backend.createVenue()).id, [
      ...[3, 5, 4].map((stars) => ({
        name: `White ${stars}`,
        sweetness: "dry",
        ratingSum: stars,
        ratingCount: 1,
        ratingAvg: stars,
      })),
      { name: "Sweet", sweetness: "sweet" },
      { name: "Red", colour: "red" },
      { name: "Sold out", colour: "red", active: false },
    ]);

    const { items } = await backend.guest.wines.searchByVenue({ ...PRAGUE, ...filter });

    expect(items.map(({ matchCount, wines }) => [matchCount, listNames(wines)])).toEqual([
      [count, names],
    ]);
  });

  it("pages through the venues that have a match, nearest first", async ({ backend }) => {
    const expectedIds = [];
    for (const distanceKm of [0.7, 1.3]) {
      const venues = await Promise.all(
        Array.from({ length: 17 }, () => backend.createVenue(getPointNorthOfPrague(distanceKm))),
      );
      for (const { id } of venues) await backend.createWine(id);
      expectedIds.push(...listIds(venues).sort());
    }

    const groups = await collectPages((cursor) =>
      backend.guest.wines.searchByVenue({ ...PRAGUE, cursor }),
    );

    expect(groups.map(({ venue }) => venue.id)).toEqual(expectedIds);
  });

  it("lists the same wine at other listed venues nearby", async ({ backend }) => {
    const identity = { name: "Pálava", designation: "pozdní sběr", producer: "Lis", vintage: 2022 };
    async function createOffer(distanceKm: number, changes = {}, status = "approved") {
      const venue = await backend.createVenue({ ...getPointNorthOfPrague(distanceKm), status });
      return backend.createWine(venue.id, { ...identity, ...changes });
    }
    const wine = await createOffer(0);
    const distantOffer = await createOffer(20);
    const nearOffer = await createOffer(2, { name: "PALAVA, pozdni sber", designation: "" });
    await backend.createWine(nearOffer.venueId, { ...identity, priceMinor: 99_900 });
    const hiddenOffer = await createOffer(1, {}, "hidden");
    await createOffer(30);
    for (const changes of [
      { vintage: 2021 },
      { designation: "" },
      { producer: "" },
      { active: false },
    ])
      await createOffer(1, changes);

    const { listOtherOffers } = backend.guest.wines;
    expect(listIds((await listOtherOffers(wine.id)).items)).toEqual([
      nearOffer.id,
      distantOffer.id,
    ]);
    expect(await getOutcome(listOtherOffers(hiddenOffer.id))).toBe("not_found");
  });

  it.for(WINE_SORT_ORDERS)(
    "pages through wines that tie on %s, nearest first and each once",
    async (sort, { backend }) => {
      const expectedIds = [];
      for (const distanceKm of [0.7, 1.3]) {
        const venue = await backend.createVenue(getPointNorthOfPrague(distanceKm));
        const wines = await backend.createWines(
          venue.id,
          Array(35).fill({ glassMl: 150, ratingSum: 13, ratingCount: 4 }),
        );
        expectedIds.push(...listIds(wines).sort());
      }

      expect(listIds(await searchWines(backend, { sort }))).toEqual(expectedIds);
    },
  );
});
