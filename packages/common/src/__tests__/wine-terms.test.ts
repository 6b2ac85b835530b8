import { expect, it } from "vitest";
import { createWineIdentityKey } from "../wine-identity";
import { formatWineName, formatWineOrigin } from "../wine-labels";
import { findWineTerms, listWineTerms } from "../wine-vocabulary/wine-terms";

it("finds the longest phrases, with their offsets and traits", () => {
  const text = "TRAMÍN  červený (pozdní sběr), polosladké – z Moravy; Cave de Chablis Brut Nature";

  expect(
    findWineTerms(text).map(({ term, start, end }) => [text.slice(start, end), term]),
  ).toMatchObject([
    ["TRAMÍN  červený", { kind: "grape", colour: "white" }],
    ["pozdní sběr", { kind: "designation" }],
    ["polosladké", { sweetness: "medium_sweet" }],
    ["Moravy", { region: "Morava", country: "CZ" }],
    ["Chablis", { kind: "appellation", region: "Bourgogne", country: "FR", colour: "white" }],
    ["Brut Nature", { sparkling: true, sweetness: "dry" }],
  ]);
  expect(findWineTerms("Rioja")[0].term.colour).toBeUndefined();
});

it("gives each term its own key, and each name one term unless it is ambiguous", () => {
  const terms = listWineTerms();
  const ambiguousNames = terms.flatMap((term) =>
    term.names.filter((name) => findWineTerms(name)[0]?.term !== term),
  );

  expect(new Set(terms.map(({ key }) => key)).size).toBe(terms.length);
  expect([...new Set(ambiguousNames)]).toEqual([
    "Ryzlink",
    "Veltliner",
    "Veltlínské",
    "Veltlín",
    "Muškát",
    "Muscat",
    "Portugal",
    "Sauvignon",
    "Cabernet",
  ]);
});

it("identifies a wine whether or not its name includes the designation", () => {
  const wine = { name: "Pálava", designation: "pozdní sběr", producer: "Lis", vintage: 2022 };
  const key = createWineIdentityKey(wine);

  expect(createWineIdentityKey({ ...wine, name: "PALAVA, pozdni sber", designation: "" })).toBe(
    key,
  );
  expect(createWineIdentityKey({ ...wine, designation: "kabinet" })).not.toBe(key);
  expect(createWineIdentityKey({ ...wine, vintage: null })).not.toBe(key);
});

it("labels a designation once, and a country in the reader's language", () => {
  expect(formatWineName({ name: "Cava", designation: "Brut" })).toBe("Cava Brut");
  expect(formatWineName({ name: "Cava brut", designation: "Brut" })).toBe("Cava brut");
  expect(formatWineOrigin({ region: "Veneto", country: "IT" }, "pl")).toBe("Veneto, Włochy");
  expect(formatWineOrigin({ region: "", country: "JP" }, "cs")).toBe("JP");
});
