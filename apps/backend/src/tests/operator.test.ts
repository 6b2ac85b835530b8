import { MILLISECONDS_PER_DAY } from "@decivino/common";
import { describe, expect } from "vitest";
import { it, STORES } from "./support/fixtures";
import { buildVenueScores, WINE_FIELDS } from "./support/record-factories";
import { listInvalidFields, listNames, repeatRequest } from "./support/results";

describe.each(STORES)("the operator console on $storeName", ({ it }) => {
  it("normalizes profile changes, derives the time zone and keeps the other fields", async ({
    backend,
  }) => {
    const { id } = await backend.createVenue({ description: "A vaulted cellar." });
    const { operator } = await backend.createOperator(id);
    const lisbon = { lat: 38.7139, lng: -9.1394 };
    const hours = [{ weekday: 5, opens: "18:00", closes: "02:00" }];

    await operator.updateVenue(id, {
      ...lisbon,
      hours,
      country: "pt",
      phone: "(21) 234-5678",
      website: "www.example.pt",
    });

    expect(await backend.guest.venues.getVenue(id)).toMatchObject({
      description: "A vaulted cellar.",
      country: "PT",
      phone: "+351212345678",
      website: "https://www.example.pt",
    });
    expect((await backend.guest.venues.listNearby({ ...lisbon, radiusKm: 1 })).items).toMatchObject(
      [{ id, hours, timeZone: "Europe/Lisbon" }],
    );
    expect(await operator.updateVenue(id, { phone: "" })).toMatchObject({
      phone: null,
      formattedPhone: null,
    });
  });

  it.for([
    [{ phone: "12" }, "phone"],
    [{ country: "UK" }, "country"],
    [{ website: "javascript:alert(1)" }, "website"],
    [
      {
        hours: [
          { weekday: 5, opens: "18:00", closes: "02:00" },
          { weekday: 6, opens: "01:00", closes: "03:00" },
        ],
      },
      "hours.1",
    ],
  ] as const)(
    "refuses the profile change %j and saves nothing",
    async ([changes, expectedField], { backend }) => {
      const { id, name } = await backend.createVenue();
      const { operator } = await backend.createOperator(id);

      expect(
        await listInvalidFields(operator.updateVenue(id, { ...changes, name: "Renamed" })),
      ).toEqual([expectedField]);
      expect(await operator.getVenue(id)).toMatchObject({ name });
    },
  );

  it("creates a wine in the venue's currency and changes only the fields that are sent", async ({
    backend,
  }) => {
    const { id } = await backend.createVenue({ country: "PL" });
    const { operator } = await backend.createOperator(id);
    const extraPours = [{ glassMl: 50, priceMinor: 1250 }];
    const wine = await operator.createWine(id, {
      ...WINE_FIELDS,
      vintage: 2021,
      sparkling: true,
      extraPours,
    });

    await operator.updateWine(wine.id, { active: false, vintage: null });

    expect(wine).toMatchObject({ currency: "PLN", active: true, extraPours });
    expect(await operator.getVenue(id)).toMatchObject({
      activeWineCount: 0,
      wines: [{ ...wine, active: false, vintage: null }],
    });
    expect(await listInvalidFields(operator.updateWine(wine.id, { glassMl: 50 }))).toEqual([
      "extraPours",
    ]);
  });

  it("confirms the wine list on each change to it and on request, but not on a profile change", async ({
    backend,
  }) => {
    const { id } = await backend.createVenue();
    const wine = await backend.createWine(id);
    const { operator } = await backend.createOperator(id);
    const agesInDays = [];

    for (const sendRequest of [
      () => operator.createWine(id, WINE_FIELDS),
      () => operator.updateWine(wine.id, { priceMinor: 100 }),
      () => operator.confirmWineList(id),
      () => operator.updateVenue(id, { name: "Renamed" }),
    ]) {
      backend.clock.advanceTime(MILLISECONDS_PER_DAY);
      await sendRequest();
      const { wineListConfirmedAt } = await backend.guest.venues.getVenue(id);
      const ageMs = backend.clock.now().getTime() - Date.parse(wineListConfirmedAt!);
      agesInDays.push(Math.round(ageMs / MILLISECONDS_PER_DAY));
    }

    expect(agesInDays).toEqual([0, 0, 0, 1]);
  });

  it("summarizes visible ratings by criterion, stars, month and wine", async ({ backend }) => {
    const { id } = await backend.createVenue();
    const wines = await backend.createWines(id, [
      { name: "Poor" },
      { name: "Fair" },
      { name: "Fine" },
    ]);
    await backend.createWine(id, { name: "Unrated" });
    const createMemberOn = (date: string) => {
      backend.clock.advanceTime(Date.parse(date) - backend.clock.now().getTime());
      return backend.createMember();
    };
    await (await createMemberOn("2025-01-31")).venues.upsertRating(id, buildVenueScores(2));
    await (
      await createMemberOn("2025-02-01")
    ).venues.upsertRating(id, { wine: 5, service: 5, ambience: 4, value: 4 });
    const member = await createMemberOn("2026-01-20");
    await member.venues.upsertRating(id, { ...buildVenueScores(5), comment: "Lovely" });
    for (const [index, wine] of wines.entries())
      await member.wines.upsertRating(wine.id, { stars: 2 * index + 1 });
    const { admin, operator, venues } = await backend.createAdmin();
    const hiddenRating = await venues.upsertRating(id, buildVenueScores(1));
    await admin.moderateRating(hiddenRating.id, { hidden: true, reason: "Spam" });

    const feedback = await operator.getFeedback(id);

    expect(feedback).toMatchObject({
      ratingCount: 3,
      ratingAvg: { wine: 4, service: 4, ambience: 11 / 3, value: 11 / 3 },
      starDistribution: [0, 1, 0, 0, 2],
      monthlyTrend: [
        { month: "2025-02", ratingAvg: 4.5, ratingCount: 1 },
        ...Array(10).fill({ ratingAvg: null, ratingCount: 0 }),
        { month: "2026-01", ratingAvg: 5, ratingCount: 1 },
      ],
      recentVenueRatings: [{ comment: "Lovely" }, { value: 4 }, { value: 2 }],
      recentWineRatings: [{ wineName: "Fine" }, { wineName: "Fair" }, { wineName: "Poor" }],
    });
    expect([feedback.bestWines, feedback.worstWines].map(listNames)).toEqual([
      ["Fine"],
      ["Poor", "Fair"],
    ]);
  });

  it("keeps one public reply per venue rating, also when the author edits the rating", async ({
    backend,
  }) => {
    const { id } = await backend.createVenue();
    const { operator } = await backend.createOperator(id);
    const { venues } = await backend.createMember();
    const rating = await venues.upsertRating(id, buildVenueScores(2));

    await operator.upsertReply(rating.id, { reply: "Sorry" });
    await operator.upsertReply(rating.id, { reply: "Sorry, come again!" });
    await venues.upsertRating(id, buildVenueScores(4));
    expect((await venues.listRatings(id)).items).toMatchObject([
      { wine: 4, operatorReply: "Sorry, come again!" },
    ]);

    await operator.deleteReply(rating.id);
    expect((await operator.listRatings(id)).items).toMatchObject([{ operatorReply: null }]);
  });
});

it("limits a venue to 2,000 wines under concurrent requests", async ({ backend }) => {
  const { id } = await backend.createVenue();
  await backend.createWines(id, Array(1999).fill({}));
  const { operator } = await backend.createOperator(id);

  expect(await repeatRequest(3, () => operator.createWine(id, WINE_FIELDS))).toEqual({
    ok: 1,
    wine_limit_reached: 2,
  });
  expect((await backend.guest.venues.getVenue(id)).wines).toHaveLength(2000);
});
