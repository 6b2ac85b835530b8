import { createWineSchema } from "@decivino/validators";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { applyQueryPrice } from "../wine-search/query-price";
import { filterWines } from "../wine-search/wine-filter";
import { parseWineQuery } from "../wine-search/wine-query";
import { QUALIFIER_WORDS } from "../wine-vocabulary/query-words";
import { findWineTerms, listWineTerms } from "../wine-vocabulary/wine-terms";
import { listWords } from "../wine-vocabulary/words";

const WINE = createWineSchema.parse({
  name: "Cuvée",
  vintage: 2021,
  colour: "white",
  glassMl: 100,
  priceMinor: 100,
});

function matchesWine(query: string, name: string, fields = {}) {
  return filterWines([{ ...WINE, name, ...fields }], { q: query }).length === 1;
}

const GRAPES = listWineTerms().filter(({ kind }) => kind === "grape");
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
  it("matches the vintage", () => {
    expect(matchesWine("2021 riesling", "Ryzlink rýnský")).toBe(true);
    expect(matchesWine("riesling 2019", "Ryzlink rýnský")).toBe(false);
  });

  it.each([
    ["riesling", RIESLINGS],
    ["ries", [...RIESLINGS, "Riesling Italico"]],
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
    ["sekt", ["Winzersekt"]],
    ["d'alba", ["Barbera d’Alba"]],
    ["barbera dalba", ["Barbera d’Alba"]],
    ["100%", ["100% Furmint"]],
    ["cuvee_1", ["Cuvée_1"]],
    ["rulanda", [...PINOT_NOIRS, ...PINOT_GRIS]],
    ["Cab. Sauvignon", ["Cabernet Sauvignon"]],
    ["savignon blanc", SAUVIGNON_BLANCS],
    ["reisling", RIESLINGS],
    ["pinotnoir", PINOT_NOIRS],
    ["cab sav", ["Cabernet Sauvignon"]],
    ["r_esling", []],
    ["riesling furmint", []],
  ])("selects the wines that %j names", (query, expectedNames) => {
    expect(WINE_NAMES.filter((name) => matchesWine(query, name))).toEqual(expectedNames);
  });

  it.each([
    ["dry", "Modrý Portugal", {}, false],
    ["dry", "Cuvée", { sweetness: "medium_dry" }, false],
    ["dry", "Prosecco Extra Dry", {}, false],
    ["wytrawne", "Cava", { designation: "Brut" }, true],
    ["pół wytrawne", "Cuvée", { sweetness: "medium_dry" }, true],
    ["suché", "Riesling trocken", { sweetness: "sweet" }, false],
    ["červené", "Veltlínské červené rané", {}, false],
    ["červený", "Cuvée", { producer: "Vinařství Červený" }, true],
    ["červené víno z Itálie", "Barolo", { colour: "red" }, true],
    ["Italy", "Cuvée", { country: "IT" }, true],
    ["France", "Cabernet Franc", { country: "HU" }, false],
    ["frank", "Cuvée", { country: "FR" }, false],
    ["port", "Modrý Portugal", {}, false],
    ["z Moravy", "Cuvée", { region: "Znojemská podoblast" }, true],
    ["szampan", "Cuvée", { sparkling: true }, true],
    ["nealko", "Cuvée", { tags: ["alcohol_free"] }, true],
    ["Veltlín", "Grüner Veltliner", {}, true],
    ["sauvignon blanc", "Cab. Sauvignon", { colour: "red" }, false],
    ["tempranillo", "Rioja Reserva", { colour: "red" }, true],
    ["tempranillo", "Rioja Blanco", {}, false],
    ["tempranillo", "Garnacha", { colour: "red", region: "Rioja" }, false],
    ["merlot", "Cuvée", { description: "100 % Merlot." }, true],
    ["tramín", "Pálava", { description: "Kříženec Tramínu červeného." }, false],
    ["nero davola", "Nero d'Avola", {}, true],
    ["nero d'avola", "Nero Davola", {}, true],
    ["docg", "Cuvée", { designation: "D.O.C.G." }, true],
    ["portugal", "Cuvée", { country: "PT" }, true],
    ["portugal", "Modrý Portugal", {}, true],
    ["from Portugal", "Cuvée", { country: "PT" }, true],
    ["from Portugal", "Modrý Portugal", {}, false],
    ["od Anežky Vrbasové", "Cuvée", { producer: "Anežka Vrbasová" }, true],
    ["z vinařství Dudka", "Cuvée", { producer: "Dvůr Dudek" }, true],
    ["torres", "Torrontés", {}, false],
    ["bordeux", "Pauillac", {}, true],
    ["wytrawen", "Cuvée", { sweetness: "dry" }, true],
    ["chanti", "Chianti", {}, true],
    ["gruber", "Grüner Veltliner", {}, false],
    ["piemontské", "Barolo", {}, true],
    ["wiedeńskie", "Cuvée", { region: "Wien" }, true],
    ["dobrá vinice", "Cuvée", { producer: "Dobrá vinice" }, true],
    ["dobrá vinice", "Cuvée", { producer: "Vinice Na Čediči" }, false],
    ["porto 30", "Porto 10 Anos", {}, false],
    ["riesling 0%", "Riesling", {}, false],
    ["riesling do 2019", "Riesling", {}, false],
  ])("answers whether %j finds %j with %j: %s", (query, name, fields, isFound) => {
    expect(matchesWine(query, name, fields)).toBe(isFound);
  });

  it("matches a producer typed between the words of a grape name", () => {
    expect(matchesWine("noir lodz pinot", "Rulandské modré", { producer: "Winnica Łódź" })).toBe(
      true,
    );
    expect(matchesWine("noir lodz pinot", "Rulandské modré", { producer: "Winnica Toruń" })).toBe(
      false,
    );
  });

  it("has no condition for punctuation or filler words", () => {
    expect(parseWineQuery(" %_ ' víno ")).toEqual([]);
  });

  it.each([
    ["chci lehkou frankovku ke steaku", "frankovku"],
    ["oaked chardonnay", "chardonnay"],
    ["cabernet do 150 Kč", "cabernet"],
    ["białe do ryby 29,90zł", "białe"],
    ["full-bodied red under €8", "red"],
    ["100% merlot", "merlot"],
    ["pinot near me", "pinot"],
  ])("reads %j as %j", (query, reducedQuery) => {
    expect(parseWineQuery(query)).toEqual(parseWineQuery(reducedQuery));
  });

  it.each([
    [{ q: "bílé do 150 Kč" }, ["CZK", 15_000]],
    [{ q: "champagne pod 1200kc" }, ["CZK", 120_000]],
    [{ q: "białe 29,90zł" }, ["PLN", 2990]],
    [{ q: "rioja 2019 under €8" }, ["EUR", 800]],
    [{ q: "max 90" }, [undefined, 9000]],
    [{ q: "do 150", currency: "CZK", maxPriceMinor: 10_000 }, ["CZK", 10_000]],
    [{ q: "do 150 Kč", currency: "EUR", maxPriceMinor: 500 }, ["CZK", 15_000]],
    [{ q: "Tawny 20" }, [undefined, undefined]],
    [{ q: "Rueda DO 2021" }, [undefined, undefined]],
  ])("reads the price limit of %j as %j", (filter, expectedLimit) => {
    const { currency, maxPriceMinor } = applyQueryPrice(filter);

    expect([currency, maxPriceMinor]).toEqual(expectedLimit);
  });

  it("has no qualifier that is a word of a term's name", () => {
    const names = listWineTerms().flatMap((term) => term.names);
    const nameStems = new Set(names.flatMap(listWords).map(({ stem }) => stem));

    expect(listWords(QUALIFIER_WORDS).filter(({ stem }) => nameStems.has(stem))).toEqual([]);
  });

  it("finds each name of a variety by every other name", () => {
    const unmatchedPairs = GRAPES.flatMap((grape) =>
      grape.names
        .filter((name) => findWineTerms(name)[0].term === grape)
        .flatMap((name) =>
          grape.names.filter((query) => !matchesWine(query, name)).map((query) => [query, name]),
        ),
    );

    expect(unmatchedPairs).toEqual([]);
  });

  it("keeps a wine in the results at each keystroke of its name that names no other term", () => {
    const unmatchedPrefixes = GRAPES.flatMap((grape) =>
      grape.names.flatMap((name) =>
        Array.from(name, (_character, index) => name.slice(0, index + 1)).filter(
          (prefix) =>
            !matchesWine(prefix, name) && findWineTerms(prefix).every(({ term }) => term === grape),
        ),
      ),
    );

    expect(unmatchedPrefixes).toEqual([]);
  });

  it("finds any wine by its producer followed by its name", () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: "grapheme" }));
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (name, producer) => {
        expect(matchesWine(`${producer} ${name}`, name, { producer })).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
