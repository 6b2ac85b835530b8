import { expect, it } from "vitest";
import { createWorkbook } from "./create-workbook";
import { planImport } from "./plan-import";

function planMergedImport(lines: string[], mergedRanges: string[]) {
  const rows = lines.map((line) => line.split(";").map((cell) => cell || null));
  return planImport(createWorkbook({ Bílá: rows }, { Bílá: mergedRanges }));
}

it("gives a merged price to each wine, beside the wine's own prices", async () => {
  const { created } = await planMergedImport(
    [
      "Název;Ročník;0,1 l;0,2 l",
      "Pálava;2022;45;85",
      "Kerner;2023;;80",
      "Ryzlink rýnský pozdní sběr;2021;;",
    ],
    ["C2:C4"],
  );

  expect(created).toMatchObject([
    { name: "Pálava", priceMinor: 4500, extraPours: [{ priceMinor: 8500 }] },
    { name: "Kerner", priceMinor: 4500, extraPours: [{ priceMinor: 8000 }] },
    { vintage: 2021, priceMinor: 4500, extraPours: [] },
  ]);
});

it("gives a merged price to each vintage of a merged name", async () => {
  const { created } = await planMergedImport(
    ["Název;Ročník;0,1 l", "Pálava;2022;45", ";2023;"],
    ["A2:A3", "C2:C3"],
  );

  expect(created).toMatchObject([
    { name: "Pálava", vintage: 2022, priceMinor: 4500 },
    { name: "Pálava", vintage: 2023, priceMinor: 4500 },
  ]);
});

it("gives merged prices to a list of bare names", async () => {
  const { created } = await planMergedImport(
    [
      "Název;0,1 l",
      "Kerner;45",
      "Müller-Thurgau;",
      "Ryzlink vlašský 2023;",
      "Pálava;55",
      "Hibernal;",
    ],
    ["B2:B4", "B5:B6"],
  );

  expect(created.map(({ priceMinor }) => priceMinor)).toEqual([4500, 4500, 4500, 5500, 5500]);
});

it.each([
  ["a description", ["Pálava;55", "Vůně růží a liči;"], ["B2:B3"], []],
  ["a taste", ["Riesling;55", "Bone dry;"], ["B2:B3"], [3]],
  [
    "a line under every wine",
    ["Pálava;55", "Sonberk;", "Kerner;45", "Gotberg;"],
    ["B2:B3", "B4:B5"],
    [3, 5],
  ],
])("does not make a wine of %s under a merged price", async (_, lines, ranges, rowNumbers) => {
  const { errors, created } = await planMergedImport(["Název;0,1 l", ...lines], ranges);

  expect(created).toHaveLength(rowNumbers.length === 0 ? 1 : 0);
  expect(errors).toMatchObject(rowNumbers.map((row) => ({ row, code: "uncertain_wine" })));
});
