import { normalizeSearchText } from "@decivino/common";
import fc from "fast-check";
import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";
import { buildVenueRecord } from "./support/record-factories";
import { collectPages, listNames } from "./support/results";

function createTextArbitrary(maxWordLength: number, maxWordCount: number) {
  const unit = fc.constantFrom("a", "Á", "a", "b", "B", "🍷", "%", '"', "\\");
  return fc
    .array(fc.string({ unit, minLength: 1, maxLength: maxWordLength }), {
      minLength: 1,
      maxLength: maxWordCount,
    })
    .map((words) => words.join(" "));
}

function matchesName(name: string, query: string) {
  const nameWords = normalizeSearchText(name).split(" ");
  return normalizeSearchText(query)
    .split(" ")
    .every((queryWord) =>
      nameWords.some((word) =>
        [...queryWord].length < 3 ? word.startsWith(queryWord) : word.includes(queryWord),
      ),
    );
}

describe.each(STORES)("venue name search on $storeName", ({ it }) => {
  it("finds the same names as a linear scan", async ({ backend }) => {
    const names = fc.sample(createTextArbitrary(10, 3), { seed: 1, numRuns: 100 });
    await backend.dataStore.venues.saveVenues(names.map((name) => buildVenueRecord({ name })));
    const { admin } = await backend.createAdmin();

    await fc.assert(
      fc.asyncProperty(createTextArbitrary(6, 2), async (q) => {
        const expectedNames = names.filter((name) => matchesName(name, q));
        const listedVenues = await collectPages((cursor) => admin.listVenues({ q, cursor }));
        const suggestedNames = listNames((await backend.guest.venues.searchByName({ q })).items);

        expect(listNames(listedVenues).sort()).toEqual(expectedNames.sort());
        expect(suggestedNames).toHaveLength(Math.min(20, expectedNames.length));
        expect(expectedNames).toEqual(expect.arrayContaining(suggestedNames));
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it("follows a change of name or status", async ({ backend }) => {
    const venue = await backend.createVenue({ name: "Old Cellar" });
    const { admin, operator } = await backend.createAdmin();
    const searchNames = async (q: string) =>
      listNames((await backend.guest.venues.searchByName({ q })).items);

    await operator.updateVenue(venue.id, { name: "New Terrace" });
    expect(await searchNames("cellar")).toEqual([]);
    expect(await searchNames("terrace")).toEqual(["New Terrace"]);

    await admin.setVenueStatus(venue.id, { status: "hidden" });
    expect(await searchNames("terrace")).toEqual([]);
    expect(listNames((await admin.listVenues({ q: "terrace", status: "hidden" })).items)).toEqual([
      "New Terrace",
    ]);
  });
});
