import { normalizeSearchText } from "@decivino/common";
import fc from "fast-check";
import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";
import { buildVenueRecord } from "./support/record-factories";
import { collectPages, listNames } from "./support/results";

function createTextArbitrary(maxWordLength: number, maxWordCount: number) {
  const unit = fc.constantFrom("e", "É", "e", "b", "B", "🍷", "%", '"', "\\");
  return fc
    .array(fc.string({ unit, minLength: 1, maxLength: maxWordLength }), {
      minLength: 1,
      maxLength: maxWordCount,
    })
    .map((words) => words.join(" "));
}

function splitWords(text: string) {
  return normalizeSearchText(text)
    .split(/[ "\\]/)
    .filter(Boolean);
}

function matchesName(name: string, query: string) {
  const queryWords = splitWords(query);
  const hasWord = (queryWord: string) =>
    splitWords(name).some((word) =>
      [...queryWord].length < 3 ? word.startsWith(queryWord) : word.includes(queryWord),
    );
  return queryWords.length > 0 && queryWords.every(hasWord);
}

describe.each(STORES)("venue search on $storeName", ({ it }) => {
  it("finds the same names as a linear scan", async ({ backend }) => {
    const names = fc.sample(createTextArbitrary(10, 3), { seed: 1, numRuns: 100 });
    await backend.dataStore.venues.saveVenues(
      names.map((name) => buildVenueRecord({ name, address: "x" })),
    );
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

  it("ignores punctuation and conjunctions, and searches the address", async ({ backend }) => {
    await backend.createVenue({ name: "Pepa's Wine Bar", address: "Vodičkova 30, 110 00 Praha 1" });
    await backend.createVenue({ name: "Víno & Sýr", address: "ul. Józefa 130, 31-056 Kraków" });
    const queriesByName = {
      "Pepa's Wine Bar": [
        "pepas",
        "Pepa’s",
        "ul. Vodičkova 30",
        "30",
        "110 00",
        "11000",
        "bar praha",
      ],
      "Víno & Sýr": ["vino a syr", "vino i syr", "vino and syr", "vino&syr", "31-056", "krakow"],
    };

    for (const [name, queries] of Object.entries(queriesByName)) {
      for (const q of queries) {
        const { items } = await backend.guest.venues.searchByName({ q });
        expect(listNames(items), q).toEqual([name]);
      }
    }
  });

  it("lists matches of the name before those of the address, each nearest first", async ({
    backend,
  }) => {
    await backend.createVenue({ name: "Réva", lat: 50.5, lng: 14 });
    await backend.createVenue({ name: "Zlatá réva", lat: 50.2, lng: 14 });
    await backend.createVenue({ name: "U Sudu", address: "Révařská 1", lat: 50, lng: 14 });

    const { items } = await backend.guest.venues.searchByName({ q: "reva", lat: 50, lng: 14 });

    expect(listNames(items)).toEqual(["Zlatá réva", "Réva", "U Sudu"]);
  });

  it("finds the nearest matches of a common word and of one that only distant venues have", async ({
    backend,
  }) => {
    const names = Array.from(
      { length: 330 },
      (_, index) => `${index < 295 ? "Bar" : "Cellar"} ${index}`,
    );
    await backend.dataStore.venues.saveVenues(
      names.map((name, index) => buildVenueRecord({ name, lat: 50 + index / 1000, lng: 14 })),
    );
    const searchNames = async (q: string) =>
      listNames((await backend.guest.venues.searchByName({ q, lat: 50, lng: 14 })).items);

    expect(await searchNames("bar")).toEqual(names.slice(0, 20));
    expect(await searchNames("cellar")).toEqual(names.slice(295, 315));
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
