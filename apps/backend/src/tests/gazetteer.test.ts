import { loadCachedGazetteer } from "@decivino/dev-server/cached-gazetteer";
import { placeListSchema, type GeocodeQuery } from "@decivino/validators";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const gazetteer = loadCachedGazetteer();

function searchPlaces(query: GeocodeQuery) {
  return gazetteer.searchPlaces(query).parseValue();
}

describe("place search", () => {
  it("returns a cached place in each query's language and with its fuzzy flag", () => {
    const queries: GeocodeQuery[] = [
      { q: "Warszawa", language: "cs" },
      { q: "Warszxwa", language: "cs" },
      { q: "Warszawa", language: "pl" },
    ];

    expect(queries.map((query) => searchPlaces(query)[0])).toMatchObject([
      { name: "Varšava", isFuzzyMatch: false },
      { name: "Varšava", isFuzzyMatch: true },
      { name: "Warszawa", isFuzzyMatch: false },
    ]);
  });

  it.each([
    ["TORUN", "Toruń", "Kuyavian-Pomeranian Voivodeship"],
    ["wloclawek", "Włocławek", "Kuyavian-Pomeranian Voivodeship"],
    ["Norymberga", "Nuremberg", "Bavaria"],
    ["Breslau", "Wrocław", "Lower Silesian Voivodeship"],
    ["pardub", "Pardubice", "Pardubice Region"],
    ["Klentnice", "Klentnice", "South Moravian Region"],
    ["vysehrad", "Vyšehrad", "Prague"],
    ["praha7", "Praha 7", "Prague"],
    ["Praha 5 - Smíchov", "Smíchov", "Prague"],
    ["Brno-střed", "Brno-střed", "Brno"],
    ["Vinohrady Brno", "Vinohrady", "Brno"],
    ["Kraków Kazim", "Kazimierz", "Kraków"],
    ["Stare Miasto w Krakowie", "Stare Miasto", "Kraków"],
    ["W-wa Ursynów", "Ursynów", "Warsaw"],
    ["Pavlov okres Šumperk", "Pavlov", "Olomouc Region"],
    ["Vrbice u Břeclavi", "Vrbice", "South Moravian Region"],
    ["Brno Czech Rep", "Brno", "South Moravian Region"],
    ["602 00 Brno", "Brno", "South Moravian Region"],
    ["Uh. Hradiště", "Uherské Hradiště", "Zlín Region"],
    ["Rožnov p. R.", "Rožnov pod Radhoštěm", "Zlín Region"],
    ["Gorzów Wlkp.", "Gorzów Wielkopolski", "Lubusz Voivodeship"],
  ])("resolves %j to %s, %s", (q, name, region) => {
    expect(searchPlaces({ q })[0]).toMatchObject({ name, region, isFuzzyMatch: false });
  });

  it.each([
    ["Katowce", "Katowice"],
    ["Pardubcie", "Pardubice"],
    ["Jihllava", "Jihlava"],
    ["Xakopane", "Zakopane"],
    ["Mikulv, CZ", "Mikulov"],
    ["Krakow Polnad", "Kraków"],
    ["Dlouhá 12, Praha, Česko", "Prague"],
  ])("marks the match of %j with %s as fuzzy", (q, name) => {
    expect(searchPlaces({ q })[0]).toMatchObject({ name, isFuzzyMatch: true });
  });

  it.each(["", " , ", "%", "12345", "xyzzy", "no such place"])("finds nothing for %j", (q) => {
    expect(searchPlaces({ q })).toEqual([]);
  });

  it("ranks an exact name above a more populous place with a longer name", () => {
    const names = searchPlaces({ q: "Buk" }).map(({ name }) => name);

    expect(names[0]).toBe("Buk");
    expect(names).toContain("Bucharest");
  });

  it("ranks the namesake near the given position first", () => {
    const q = "Stare Miasto";

    expect(searchPlaces({ q })[0].region).toBe("Warsaw");
    expect(searchPlaces({ q, lat: 51.1, lng: 17 })[0].region).toBe("Wrocław");
  });

  it.each([
    ["cs", "Krakov", "Malopolské vojvodství", "Polsko"],
    ["pl", "Kraków", "województwo małopolskie", "Polska"],
    ["en", "Kraków", "Lesser Poland Voivodeship", "Poland"],
  ] as const)(
    "names the place with its region and country in %s",
    (language, name, region, countryName) => {
      expect(searchPlaces({ q: "Cracow", language })[0]).toEqual({
        name,
        region,
        country: "PL",
        countryName,
        lat: expect.closeTo(50.06),
        lng: expect.closeTo(19.94),
        isFuzzyMatch: false,
      });
    },
  );

  it("adds the county to namesakes within one region", () => {
    const places = searchPlaces({ q: "Moravany", language: "cs" });

    expect(places.map(({ region }) => region)).toContain("Okres Hodonín, Jihomoravský kraj");
  });

  it("returns at most 10 valid places for any text", () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: "grapheme" })), (q) => {
        expect(placeListSchema.parse(searchPlaces({ q })).length).toBeLessThanOrEqual(10);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
