import { LIMITS } from "@decivino/validators";
import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";
import { WINE_FIELDS } from "./support/record-factories";
import { collectPages, countOutcomes, getOutcome, listIds } from "./support/results";

describe.each(STORES)("an operator's wines on $storeName", ({ it }) => {
  it("stores the optional attributes, and keeps them through an edit of other fields", async ({
    backend,
  }) => {
    const venue = await backend.createVenue();
    const { operator } = await backend.createOperator(venue.id);
    const attributes = { sweetness: "dry", designation: "DAC", region: "Wachau" } as const;

    const { id } = await operator.createWine(venue.id, {
      ...WINE_FIELDS,
      ...attributes,
      country: "at",
      tags: ["organic", "natural", "organic"],
    });
    await operator.updateWine(id, { priceMinor: 100 });

    expect((await backend.guest.venues.getVenue(venue.id)).wines).toMatchObject([
      { ...attributes, country: "AT", tags: ["natural", "organic"], priceMinor: 100 },
    ]);
  });

  it("limits the active wines, not the inactive ones", async ({ backend }) => {
    const { id } = await backend.createVenue();
    const [activeWine] = await backend.createWines(id, Array(LIMITS.winesPerVenue).fill({}));
    const { operator } = await backend.createOperator(id);

    const wine = await operator.createWine(id, { ...WINE_FIELDS, active: false });
    const restoreWine = () => getOutcome(operator.updateWine(wine.id, { active: true }));

    expect(await restoreWine()).toBe("wine_limit_reached");
    await operator.updateWine(activeWine.id, { active: false });
    expect(await restoreWine()).toBe("ok");
  });

  it("returns the latest inactive wines with the venue, and pages and searches the rest", async ({
    backend,
  }) => {
    const { id } = await backend.createVenue();
    const switchedWine = await backend.createWine(id);
    const oldestWine = await backend.createWine(id, { name: "Frankovka", active: false });
    const otherWines = await backend.createWines(id, [{}, ...Array(135).fill({ active: false })]);
    const { operator, operatorWines } = await backend.createOperator(id);
    await operator.updateWine(switchedWine.id, { active: false });

    const { wines, olderWinesCursor } = await operator.getVenue(id);
    const listOlderWines = (q?: string) =>
      collectPages((cursor = olderWinesCursor!) => operatorWines.listInactive(id, { q, cursor }));

    expect(wines).toHaveLength(101);
    expect(listIds(wines)).toContain(switchedWine.id);
    expect(listIds([...wines, ...(await listOlderWines())]).sort()).toEqual(
      listIds([switchedWine, oldestWine, ...otherWines]).sort(),
    );
    expect(listIds(await listOlderWines("lemberger"))).toEqual([oldestWine.id]);
  });

  it("deletes a wine everywhere except in its ratings' authors' own lists", async ({ backend }) => {
    const venue = await backend.createVenue();
    const { id, name } = await backend.createWine(venue.id);
    const member = await backend.createMember();
    const { operator, operatorWines } = await backend.createOperator(venue.id);
    await member.wines.upsertRating(id, { stars: 4 });
    await member.reports.createReport({
      targetType: "wine",
      targetId: id,
      reason: "not_available",
    });

    await Promise.all([id, id].map((wineId) => operatorWines.deleteWine(wineId)));

    expect(await operator.getVenue(venue.id)).toMatchObject({ wines: [], activeWineCount: 0 });
    expect((await operator.listReports(venue.id)).items).toEqual([]);
    expect(
      await countOutcomes([
        member.wines.getWine(id),
        operatorWines.getWine(id),
        operator.updateWine(id, { active: true }),
      ]),
    ).toEqual({ not_found: 3 });
    expect((await member.account.listRatings()).items).toMatchObject([
      { wineName: name, stars: 4, isTargetPublic: false },
    ]);
  });
});
