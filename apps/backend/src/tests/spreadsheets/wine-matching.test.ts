import { expect, it } from "vitest";
import type { StoredWine } from "@decivino/validators";
import { draftSource, planImport } from "./plan-import";

const RIESLING: StoredWine = {
  id: "riesling",
  name: "Ryzlink rýnský",
  producer: "Sklep U Řeky",
  vintage: 2022,
  colour: "white",
  sparkling: false,
  sweetness: null,
  designation: "",
  country: null,
  region: "",
  tags: [],
  glassMl: 150,
  priceMinor: 400,
  currency: "EUR",
  extraPours: [{ glassMl: 50, priceMinor: 150 }],
  description: "Dry",
  active: true,
};

it("matches despite case, diacritics, spacing and a final period, and keeps the stored spelling", async () => {
  const result = await planImport(
    ["Name;Producer;Price", "RYZLINK  rynsky;sklep ureky.;4"],
    [RIESLING],
  );

  expect(result).toMatchObject({ unchanged: [RIESLING], updated: [], created: [], missing: [] });
});

it("leaves the fields of absent columns as they were", async () => {
  const { updated } = await planImport(["Name;Price", "Ryzlink rýnský;5"], [RIESLING]);

  expect(updated).toMatchObject([{ ...RIESLING, priceMinor: 500, previous: { priceMinor: 400 } }]);
});

it("clears a description and a pour whose cells are empty", async () => {
  const { updated } = await planImport(
    ["Name;150 ml;50 ml;Description", "Ryzlink rýnský;4;;"],
    [RIESLING],
  );

  expect(updated).toMatchObject([{ extraPours: [], description: "" }]);
});

it("replaces the stored pours with those of the file", async () => {
  const { updated } = await planImport(["Name;150 ml", "Ryzlink rýnský;2"], [RIESLING]);

  expect(updated).toMatchObject([{ glassMl: 150, priceMinor: 200, extraPours: [] }]);
});

it("treats another vintage as a new wine and the old one as missing", async () => {
  const result = await planImport(
    ["Name;Vintage;Colour;150 ml", "Ryzlink rýnský;2023;white;99"],
    [RIESLING],
  );

  expect(result).toMatchObject({
    created: [{ vintage: 2023, currency: "CZK" }],
    missing: [RIESLING],
    deactivated: [],
  });
});

it("reports a row that matches several wines", async () => {
  const { errors } = await planImport(
    ["Name;Price", "Ryzlink rýnský;5"],
    [RIESLING, { ...RIESLING, id: "older", vintage: 2021 }],
  );

  expect(errors[0]).toMatchObject({ row: 2, code: "multiple_matches" });
});

it("ignores a deactivated duplicate of an active wine", async () => {
  const { unchanged } = await planImport(
    ["Name;Price", "Ryzlink rýnský;4"],
    [{ ...RIESLING, id: "duplicate", active: false }, RIESLING],
  );

  expect(unchanged).toEqual([RIESLING]);
});

it("tells a still wine from its sparkling namesake by their sections", async () => {
  const { updated } = await planImport(
    ["Name;Price", "White", "Ryzlink rýnský;5", "Sparkling", "Ryzlink rýnský;7"],
    [{ ...RIESLING, id: "sekt", sparkling: true }, RIESLING],
  );

  expect(updated).toMatchObject([
    { id: "riesling", priceMinor: 500 },
    { id: "sekt", priceMinor: 700 },
  ]);
});

it.each([
  [["Ryzlink rýnský 150 ml 5 €"]],
  [["White wines", "Ryzlink rýnský, pozdní sběr 150 ml 5 €"]],
  [["Name;Colour;Sparkling;Price", "Ryzlink rýnský;white;;5"]],
])("keeps a stored wine sparkling when the source does not say: %j", async (lines) => {
  const { updated } = await planImport(lines, [{ ...RIESLING, sparkling: true }]);

  expect(updated).toMatchObject([{ id: "riesling", sparkling: true, priceMinor: 500 }]);
});

it("proposes a link to a wine that was added without its producer and vintage", async () => {
  const { rows } = await draftSource(
    ["Name;Producer;Vintage;150 ml", "Ryzlink rýnský;Sklep U Řeky;2022;4"],
    [{ ...RIESLING, producer: "", vintage: null }],
  );

  expect(rows).toMatchObject([
    { wineId: "riesling", vintage: 2022, questions: [{ field: "wineId", code: "possible_match" }] },
  ]);
});

it("matches a vintage and a designation whether or not they are part of the name", async () => {
  const { unchanged } = await planImport(
    ["Name;Price", "Ryzlink rýnský 2022, pozdní sběr;4"],
    [{ ...RIESLING, designation: "pozdní sběr" }],
  );

  expect(unchanged).toMatchObject([{ id: "riesling" }]);
});

it.each([
  ["Přívlastek", "pozdní sběr", "ledové víno", { designation: "ledové víno" }],
  ["Smak", "wytrawne", "słodkie", { sweetness: "sweet" }],
] as const)("keeps the ratings of namesakes apart by %s", async (title, first, second, fields) => {
  const lines = [`Name;${title};150 ml`, `Ryzlink rýnský;${first};4`, `Ryzlink rýnský;${second};9`];

  expect((await draftSource(lines, [{ ...RIESLING, ...fields }])).rows).toMatchObject([
    { wineId: null, questions: [] },
    { wineId: "riesling", questions: [] },
  ]);
  expect((await draftSource(lines, [RIESLING])).rows).toMatchObject([
    { questions: [{ code: "possible_match" }] },
    { wineId: null },
  ]);
  expect((await draftSource([lines[0]!, lines[2]!], [RIESLING])).rows).toMatchObject([
    { wineId: "riesling", ...fields, questions: [] },
  ]);
});

it.each([
  [["Name;150 ml", "Ryzlink rýnský;vyprodáno"]],
  [["Name;150 ml;Skladem", "Ryzlink rýnský;4;ne"]],
  [["Name;150 ml;Skladem", "Ryzlink rýnský;4;0"]],
  [["Name;150 ml;Vyprodáno", "Ryzlink rýnský;4;x"]],
  [["Name;150 ml;Poznámka", "Ryzlink rýnský;4;vyprodáno"]],
  [["Name;150 ml;V nabídce", "Ryzlink rýnský;4;", "Merlot;5;x"]],
])("takes a sold-out wine off the list: %j", async (lines) => {
  expect(await planImport(lines, [RIESLING])).toMatchObject({
    updated: [{ ...RIESLING, active: false }],
    missing: [],
  });
});
