import { describe, expect, it } from "vitest";
import { formatEventPeriod, formatWeekday } from "../date-format";
import { formatDistance, formatRating } from "../number-format";
import { normalizeSearchText } from "../search-text";
import { formatWineTitle } from "../wine-labels";

describe("number formats", () => {
  it.each([
    [0.244, "240\u00a0m"],
    [0.994, "990\u00a0m"],
    [0.996, "1,0\u00a0km"],
    [9.94, "9,9\u00a0km"],
    [9.96, "10\u00a0km"],
  ])("formats a distance of %d km as %s", (distanceKm, expectedText) => {
    expect(formatDistance(distanceKm, "cs")).toBe(expectedText);
  });

  it("formats a rating with one decimal and the language's separator", () => {
    expect([formatRating(4, "en"), formatRating(4.26, "pl")]).toEqual(["4.0", "4,3"]);
  });
});

describe("date formats", () => {
  it("counts weekdays from Sunday", () => {
    expect(formatWeekday(0, "weekdayLong", "cs")).toBe("neděle");
    expect(formatWeekday(3, "weekdayLong", "pl")).toBe("środa");
  });

  it.each([
    ["Europe/Lisbon", "5 Jun, 18:00–23:30"],
    ["Europe/Prague", "5 Jun, 19:00 – 6 Jun, 00:30"],
  ])("repeats an event's date only when it changes in %s", (timeZone, expectedText) => {
    const event = { startsAt: "2026-06-05T17:00:00Z", endsAt: "2026-06-05T22:30:00Z" };

    expect(formatEventPeriod(event, timeZone, "dayMonth", "en")).toBe(expectedText);
  });
});

describe("normalizeSearchText", () => {
  it.each([
    ["ŁÓDŹ", "lodz"],
    ["Žižkov".normalize("NFD"), "zizkov"],
    ["Weißburgunder", "weissburgunder"],
    [" Nero\u00a0 d´Avola ", "nero d'avola"],
    ["„Müller–Thurgau“", '"muller-thurgau"'],
    ["Velt\u00adlín", "veltlin"],
    ["100%_", "100%_"],
  ])("folds %j to %j", (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});

it.each([
  ["Pálava", 2022, "Pálava 2022"],
  ["Pálava 2022, kabinet", null, "Pálava 2022, kabinet"],
  ["Brut NV", null, "Brut NV"],
  ["Cuvée 1811", null, "Cuvée 1811 NV"],
])("titles the wine %j of vintage %s as %j", (name, vintage, expectedTitle) => {
  expect(formatWineTitle({ name, vintage }, () => "NV")).toBe(expectedTitle);
});
