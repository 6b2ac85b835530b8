import { loadCachedGazetteer } from "@decivino/dev-server/cached-gazetteer";
import { placeListSchema, type GeocodeQuery } from "@decivino/validators";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const gazetteer = loadCachedGazetteer();

function searchPlaces(query: GeocodeQuery) {
  return gazetteer.searchPlaces(query);
}

describe("place search", () => {
  it("returns a place in each query's language and with its fuzzy flag", () => {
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
    ["Gorzów", "Gorzów Wielkopolski", "Lubusz Voivodeship"],
    ["Kolín", "Kolín", "Central Bohemian Region"],
    ["okolice Tarnowa", "Tarnów", "Lesser Poland Voivodeship"],
    ["v Praze", "Prague", null],
    ["v Brně", "Brno", "South Moravian Region"],
    ["vinárna v Karlových Varech", "Karlovy Vary", "Karlovy Vary Region"],
    ["do Liberce", "Liberec", "Liberec Region"],
    ["w Krakowie", "Kraków", "Lesser Poland Voivodeship"],
    ["w Zielonej Górze", "Zielona Góra", "Lubusz Voivodeship"],
    ["Pavlov u Mikulova", "Pavlov", "South Moravian Region"],
    ["Karlův most", "Karlův most", "Prague"],
    ["na Václaváku", "Václavské náměstí", "Prague"],
    ["nám. Republiky, Plzeň", "Náměstí Republiky", "Plzeň"],
    ["Wawel", "Wawel", "Kraków"],
    ["ul. Floriańska 3, Kraków", "Floriańska", "Kraków"],
    ["Baniewice", "Baniewice", "West Pomeranian Voivodeship"],
  ])("resolves %j to %s, %s", (q, name, region) => {
    expect(searchPlaces({ q })[0]).toMatchObject({ name, region, isFuzzyMatch: false });
  });

  it.each([
    ["Katowce", "Katowice"],
    ["Pardubcie", "Pardubice"],
    ["Jihllava", "Jihlava"],
    ["Xakopane", "Zakopane"],
    ["Praze", "Prague"],
    ["Mikulv, CZ", "Mikulov"],
    ["Krakow Polnad", "Kraków"],
    ["Husova 12, Praha, Česko", "Prague"],
  ])("marks the match of %j with %s as fuzzy", (q, name) => {
    expect(searchPlaces({ q })[0]).toMatchObject({ name, isFuzzyMatch: true });
  });

  it.each(["", " , ", "%", "12345", "xyzzy", "no such place"])("finds nothing for %j", (q) => {
    expect(searchPlaces({ q })).toEqual([]);
  });

  it.each([
    ["Pálava", "Pálava", 10],
    ["na Moravě", "Moravia", 50],
  ])("gives the wine region %j its radius", (q, name, radiusKm) => {
    expect(searchPlaces({ q })[0]).toMatchObject({ name, radiusKm, isFuzzyMatch: false });
  });

  it.each([
    ["Šalina", true],
    ["Réva", true],
    ["Baniewice", true],
    ["Baniewice, Polsko", false],
    ["Benátky", true],
    ["Barolo", false],
    ["Bordeaux", false],
    ["Dworzec Główny", true],
    ["hlavní nádraží", false],
  ])("from Brno, the best match of %j has isFuzzyMatch %s", (q, isFuzzyMatch) => {
    const [place] = searchPlaces({ q, language: "cs", lat: 49.195, lng: 16.607 });

    expect(place.isFuzzyMatch).toBe(isFuzzyMatch);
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

describe("towns", () => {
  it.each([
    ["praha", { country: "CZ", lat: 50.076, lng: 14.446 }],
    ["roztoky", { country: "CZ", lat: 50.158, lng: 14.397 }],
    ["pavlov", { country: "CZ", lat: 48.875, lng: 16.673 }],
    ["krakow", { country: "PL", lat: 50.042, lng: 19.85 }],
    ["sopot", { country: "PL", lat: 54.444, lng: 18.567 }],
    ["cesky-tesin", { country: "CZ", lat: 49.749, lng: 18.627 }],
    ["lisbon", { country: "PT", lat: 38.712, lng: -9.128 }],
  ])("finds %s by a position and by its slug", (slug, position) => {
    const town = gazetteer.findTownAt(position);

    expect(town?.slug).toBe(slug);
    expect(gazetteer.findTown(position.country, slug)).toEqual(town);
  });

  it.each([
    ["Hlavní 1", "roztoky"],
    ["Hlavní 1, 165 00 Praha 6", "praha"],
    ["Hlavní 1, Prague-Suchdol", "praha"],
    ["Hlavní 1, Roztoky, Praha-západ", "roztoky"],
    ["Náves Roztoky 1, 165 00 Praha 6", "praha"],
    ["Praha 6, Hlavní 1", "praha"],
    ["Pražská 1, Kralupy nad Vltavou", "roztoky"],
  ])("assigns the address %s on the edge of Prague to %s", (address, slug) => {
    const position = { country: "CZ", lat: 50.15, lng: 14.39, address };

    expect(gazetteer.findTownAt(position)?.slug).toBe(slug);
  });

  it("gives every town a slug that finds it among its namesakes", () => {
    const offsetArbitrary = fc.noBias(fc.integer({ min: 0, max: 2000 }));
    fc.assert(
      fc.property(offsetArbitrary, offsetArbitrary, (latOffset, lngOffset) => {
        const position = { country: "PL", lat: 51 + latOffset / 1000, lng: 19 + lngOffset / 1000 };
        const town = gazetteer.findTownAt(position);

        expect(gazetteer.findTown("PL", town.slug)).toEqual(town);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it.each([
    [{ town: "Warszawa" }, { name: "Warsaw", country: "PL", isDoubtful: false }],
    [
      { town: "Praha 3", postcode: "130 00" },
      { name: "Praha 3", isDoubtful: false },
    ],
    [
      { town: "Praga", country: "PL" },
      { country: "PL", isDoubtful: false },
    ],
    [{ town: "Nowa Wieś" }, { isDoubtful: true }],
    [{ town: "Olomuoc" }, { name: "Olomouc", isDoubtful: true }],
  ])("locates the address %j", (address, expectedLocation) => {
    expect(gazetteer.locateTown(address)).toMatchObject(expectedLocation);
  });
});
