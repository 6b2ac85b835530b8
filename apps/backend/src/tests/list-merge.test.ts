import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";
import { getOutcome } from "./support/results";

function buildInterval(weekday: number, opens = "16:00", closes = "23:00") {
  return { weekday, opens, closes, closed: false };
}

function buildRange(month: string, lastDay = "10") {
  return { startDate: `2040-${month}-01`, endDate: `2040-${month}-${lastDay}` };
}

function buildPour(glassMl: number, priceMinor = 5000) {
  return { glassMl, priceMinor };
}

describe.each(STORES)("concurrent list edits on $storeName", ({ it }) => {
  it("keeps simultaneous changes, additions and removals of different weekdays", async ({
    backend,
  }) => {
    const previousHours = [buildInterval(1), buildInterval(2), buildInterval(3)];
    const [monday, tuesday, wednesday] = previousHours;
    const mondayLunch = buildInterval(1, "11:00", "14:00");
    const lateTuesday = buildInterval(2, "18:00");
    const { id } = await backend.createVenue({ hours: previousHours });
    const { operator } = await backend.createOperator(id);

    await Promise.all(
      [
        [mondayLunch, monday, tuesday, wednesday],
        [monday, lateTuesday, wednesday],
        [monday, tuesday],
        [...previousHours, buildInterval(4)],
      ].map((hours) => operator.updateVenue(id, { hours, previousHours })),
    );

    const { hours } = await backend.guest.venues.getVenue(id);
    expect(hours.sort((left, right) => left.weekday - right.weekday)).toEqual([
      mondayLunch,
      monday,
      lateTuesday,
      buildInterval(4),
    ]);
  });

  it("keeps edits to different closed date ranges, and applies a repeated request once", async ({
    backend,
  }) => {
    const previousClosedDateRanges = [buildRange("01"), buildRange("02")];
    const { id } = await backend.createVenue({ closedDateRanges: previousClosedDateRanges });
    const { operator } = await backend.createOperator(id);
    const saveRanges = (closedDateRanges: typeof previousClosedDateRanges) =>
      operator.updateVenue(id, { closedDateRanges, previousClosedDateRanges });
    const editedRanges = [buildRange("01"), buildRange("02", "20"), buildRange("03")];

    await saveRanges([buildRange("02"), buildRange("04")]);
    await saveRanges(editedRanges);

    expect((await saveRanges(editedRanges)).closedDateRanges).toEqual([
      buildRange("02", "20"),
      buildRange("03"),
      buildRange("04"),
    ]);
  });

  it("keeps edits to different pours", async ({ backend }) => {
    const previousExtraPours = [buildPour(50), buildPour(200), buildPour(750)];
    const venue = await backend.createVenue();
    const { id } = await backend.createWine(venue.id, { extraPours: previousExtraPours });
    const { operator } = await backend.createOperator(venue.id);

    await operator.updateWine(id, {
      extraPours: [buildPour(50), buildPour(500)],
      previousExtraPours,
    });
    await operator.updateWine(id, {
      extraPours: [buildPour(50, 6000), buildPour(200), buildPour(750)],
      previousExtraPours,
    });

    expect((await backend.guest.wines.getWine(id)).extraPours).toEqual([
      buildPour(50, 6000),
      buildPour(500),
    ]);
  });

  it("treats the standard glass's volume and price as one value", async ({ backend }) => {
    const previousPour = buildPour(100, 7000);
    const venue = await backend.createVenue();
    const { id } = await backend.createWine(venue.id, previousPour);
    const { operator } = await backend.createOperator(venue.id);
    const saveChanges = (changes: object) =>
      getOutcome(operator.updateWine(id, { ...changes, previousPour }));

    expect(await saveChanges(buildPour(200, 14_000))).toBe("ok");
    expect(await saveChanges(buildPour(200, 14_000))).toBe("ok");
    expect(await saveChanges({ priceMinor: 7500 })).toBe("edit_conflict");
    expect(await saveChanges({ extraPours: [buildPour(200)], previousExtraPours: [] })).toBe(
      "edit_conflict",
    );
    expect(await saveChanges({ ...previousPour, name: "Pálava" })).toBe("ok");

    expect(await backend.guest.wines.getWine(id)).toMatchObject({
      ...buildPour(200, 14_000),
      name: "Pálava",
    });
  });

  it("replaces a list that is sent without its previous value", async ({ backend }) => {
    const { id } = await backend.createVenue({
      hours: [buildInterval(1)],
      closedDateRanges: [buildRange("01")],
    });
    const wine = await backend.createWine(id, { extraPours: [buildPour(50)] });
    const { operator } = await backend.createOperator(id);
    const changes = { hours: [buildInterval(2)], closedDateRanges: [] };

    expect(await operator.updateVenue(id, changes)).toMatchObject(changes);
    expect((await operator.updateWine(wine.id, { extraPours: [] })).extraPours).toEqual([]);
  });

  it("saves nothing when edits change the same weekday or overlap across midnight", async ({
    backend,
  }) => {
    const storedHours = [buildInterval(1, "16:00", "03:00")];
    const { id, name } = await backend.createVenue({ hours: storedHours });
    const { operator } = await backend.createOperator(id);
    const previousHours = [buildInterval(1)];

    for (const hours of [
      [buildInterval(1, "17:00")],
      [],
      [...previousHours, buildInterval(2, "02:00")],
    ]) {
      const request = operator.updateVenue(id, { name: "Renamed", hours, previousHours });
      expect(await getOutcome(request)).toBe("edit_conflict");
    }
    expect(await operator.getVenue(id)).toMatchObject({ name, hours: storedHours });
  });

  it("saves nothing when a repriced pour was removed or the merged pours exceed the limit", async ({
    backend,
  }) => {
    const storedPours = [buildPour(200), buildPour(250), buildPour(500)];
    const venue = await backend.createVenue();
    const { id } = await backend.createWine(venue.id, { extraPours: storedPours });
    const { operator } = await backend.createOperator(venue.id);

    for (const extraPours of [[buildPour(50, 6000)], [buildPour(50), buildPour(750)]]) {
      const request = operator.updateWine(id, { extraPours, previousExtraPours: [buildPour(50)] });
      expect(await getOutcome(request)).toBe("edit_conflict");
    }
    expect((await backend.guest.wines.getWine(id)).extraPours).toEqual(storedPours);
  });
});
