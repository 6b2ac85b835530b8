import { createHash } from "node:crypto";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { GRAPE_VARIETIES } from "../wine-search/grape-varieties";
import { parseWineQuery } from "../wine-search/wine-query";
import { filterWines } from "../wine-search/wine-results";

function matchesWine(query: string, name: string, producer = "") {
  return filterWines([{ name, producer, vintage: 2021 }], { q: query }).length === 1;
}

const RIESLINGS = ["Riesling Smaragd", "Ryzlink rýnský, pozdní sběr", "„Rheinriesling“"];
const WELSCHRIESLINGS = ["Welschriesling", "Ryzlink vlašský", "Riesling Italico", "Olaszrizling"];
const PINOT_NOIRS = ["Pinot Noir", "Rulandské modré", "Spätburgunder"];
const PINOT_GRIS = ["Pinot Grigio", "Rulandské šedé", "Grauburgunder"];
const SAUVIGNON_BLANCS = ["Sauvignon", "Sauvignon Blanc"];
const WINE_NAMES = [
  ...RIESLINGS,
  ...WELSCHRIESLINGS,
  ...PINOT_NOIRS,
  ...PINOT_GRIS,
  ...SAUVIGNON_BLANCS,
  "Cabernet Sauvignon",
  "Barbera d’Alba",
  "Winzersekt",
  "100% Furmint",
  "Cuvée_1",
];

describe("wine query", () => {
  it("has the varieties from which the stored 63-bit grape masks were calculated", () => {
    expect(GRAPE_VARIETIES.length).toBeLessThanOrEqual(63);
    expect(
      createHash("md5").update(JSON.stringify(GRAPE_VARIETIES)).digest("hex"),
      "GRAPE_VARIETIES changed; add a migration that calls updateGrapeMasks, then update this hash",
    ).toBe("2923c536a9181c93bdd18be7a7007876");
  });

  it("matches the vintage", () => {
    expect(matchesWine("2021 riesling", "Ryzlink rýnský")).toBe(true);
    expect(matchesWine("riesling 2019", "Ryzlink rýnský")).toBe(false);
  });

  it.each([
    ["riesling", RIESLINGS],
    ["ries", RIESLINGS],
    ["RYNSKY ryzlink", RIESLINGS],
    ["ryzlink", [...RIESLINGS, ...WELSCHRIESLINGS]],
    ["ryzlink vl", WELSCHRIESLINGS],
    ["riesling włoski", WELSCHRIESLINGS],
    ["noir pinot", PINOT_NOIRS],
    ["pinot n", PINOT_NOIRS],
    ["Pinot Gris", PINOT_GRIS],
    ["ruland", [...PINOT_NOIRS, ...PINOT_GRIS]],
    ["sauvignon blanc", SAUVIGNON_BLANCS],
    ["sauvignon", [...SAUVIGNON_BLANCS, "Cabernet Sauvignon"]],
    ["sauv cab", ["Cabernet Sauvignon"]],
    ["blanc", ["Sauvignon Blanc"]],
    ["sekt", ["Winzersekt"]],
    ["d'alba", ["Barbera d’Alba"]],
    ["'", ["Barbera d’Alba"]],
    ['"', ["„Rheinriesling“"]],
    ["%", ["100% Furmint"]],
    ["_", ["Cuvée_1"]],
    ["r_esling", []],
    ["riesling furmint", []],
  ])("selects the wines that %j names", (query, expectedNames) => {
    expect(WINE_NAMES.filter((name) => matchesWine(query, name))).toEqual(expectedNames);
  });

  it("matches a producer typed between the words of a grape name", () => {
    expect(matchesWine("noir lodz pinot", "Rulandské modré", "Winnica Łódź")).toBe(true);
    expect(matchesWine("noir lodz pinot", "Rulandské modré", "Winnica Toruń")).toBe(false);
  });

  it("has no terms for a blank query", () => {
    expect(parseWineQuery("  ")).toEqual([]);
  });

  it("finds each name of a variety by every other name", () => {
    const unmatchedPairs = GRAPE_VARIETIES.map((variety) => variety.split(", ")).flatMap((names) =>
      names.flatMap((query) =>
        names.filter((name) => !matchesWine(query, name)).map((name) => [query, name]),
      ),
    );

    expect(unmatchedPairs).toEqual([]);
  });

  it("keeps a wine in the results at each keystroke of its name", () => {
    const names = GRAPE_VARIETIES.flatMap((variety) => variety.split(", "));
    const unmatchedPrefixes = names.flatMap((name) =>
      Array.from(name, (_character, index) => name.slice(0, index + 1)).filter(
        (prefix) => !matchesWine(prefix, name),
      ),
    );

    expect(unmatchedPrefixes).toEqual([]);
  });

  it("finds any wine by its producer followed by its name", () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: "grapheme" }));
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (name, producer) => {
        expect(matchesWine(`${producer} ${name}`, name, producer)).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
