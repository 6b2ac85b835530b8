import { expect, it } from "vitest";
import type { StoredWine } from "../../spreadsheets/wines/match-wines";
import { planImport } from "./plan-import";

const RIESLING: StoredWine = {
  id: "riesling",
  name: "Ryzlink rýnský",
  producer: "Sklep U Řeky",
  vintage: 2022,
  colour: "white",
  sparkling: false,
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

it("drops the extra pour that becomes the standard glass", async () => {
  const { updated } = await planImport(["Name;50 ml", "Ryzlink rýnský;2"], [RIESLING]);

  expect(updated).toMatchObject([{ glassMl: 50, priceMinor: 200, extraPours: [] }]);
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

  expect(errors).toMatchObject([{ row: 2, column: "Name", code: "multiple_matches" }]);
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
