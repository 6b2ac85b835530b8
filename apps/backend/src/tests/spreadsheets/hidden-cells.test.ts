import { describe, expect, it } from "vitest";
import { createWorkbook } from "./create-workbook";
import {
  ACTIVE_FILTER_XML,
  appendSheetXml,
  editWorkbook,
  hideColumns,
  hideRow,
  hideSheet,
  type WorkbookEdit,
} from "./edit-workbook";
import { planImport } from "./plan-import";

const LINES = ["Name;Colour;100 ml", "Pálava;white;55", "André;red;60"];

function splitLines(lines: string[]) {
  return lines.map((line) => line.split(";").map((cell) => cell || null));
}

function planEditedImport(lines: string[], edits: WorkbookEdit[], mergedRanges: string[] = []) {
  const workbook = createWorkbook({ Wines: splitLines(lines) }, { Wines: mergedRanges });
  return planImport(editWorkbook(workbook, edits));
}

describe("rows", () => {
  it("skips and lists hidden wines without validating them", async () => {
    const edits = [hideRow(2, "false"), hideRow(3), hideRow(4, "true")];

    expect(await planEditedImport([...LINES, "Kerner;?;#REF!"], edits)).toMatchObject({
      created: [{ name: "Pálava" }],
      skippedRows: [{ row: 3, value: "André red 60" }, { row: 4 }],
    });
  });

  it("applies a hidden heading and a merged cell to the visible wines", async () => {
    const lines = [
      "Name;Producer;100 ml",
      "White",
      "Pálava;Hof;55",
      "Red",
      "André;Stok;60",
      "Merlot;;70",
    ];

    const { created } = await planEditedImport(lines, [hideRow(4), hideRow(5)], ["B5:B6"]);

    expect(created).toMatchObject([
      { name: "Pálava" },
      { name: "Merlot", colour: "red", producer: "Stok" },
    ]);
  });

  it("skips a hidden pour, and all the pours of a hidden name", async () => {
    const lines = [
      "Name;Colour;Volume;Price",
      "Pálava;white;100;55",
      ";;200;99",
      "André;red;100;60",
      ";;200;110",
    ];

    expect(await planEditedImport(lines, [hideRow(2), hideRow(4)], ["A2:A3"])).toMatchObject({
      created: [{ name: "Pálava", glassMl: 200, priceMinor: 9900, extraPours: [] }],
      skippedRows: [{ row: 2 }, { row: 4 }, { row: 5 }],
    });
  });
});

describe("filters", () => {
  it("reports the rows that a table's filter hides", async () => {
    const { errors } = await planEditedImport(LINES, [
      hideRow(3),
      {
        path: "xl/tables/table1.xml",
        search: "",
        replacement: `<table>${ACTIVE_FILTER_XML}</table>`,
      },
      {
        path: "xl/worksheets/_rels/sheet0.xml.rels",
        search: "",
        replacement:
          '<Relationships><Relationship Id="rId1" Target="../tables/table1.xml"/></Relationships>',
      },
    ]);

    expect(errors).toMatchObject([{ code: "filtered_rows", row: 3 }]);
  });

  it.each([
    ["has no criteria", '<autoFilter ref="A1:C3"/>'],
    ["is in a saved view", `<customSheetViews>${ACTIVE_FILTER_XML}</customSheetViews>`],
  ])("ignores a filter that %s", async (_, xml) => {
    const { created } = await planEditedImport(LINES, [hideRow(3), appendSheetXml(xml)]);

    expect(created).toMatchObject([{ name: "Pálava" }]);
  });
});

describe("sheets", () => {
  it("skips and lists a hidden sheet", async () => {
    const workbook = createWorkbook({
      Old: splitLines(["Name;100 ml", "Kerner;40"]),
      New: splitLines(LINES),
    });

    expect(await planImport(editWorkbook(workbook, [hideSheet("Old")]))).toMatchObject({
      created: [{ name: "Pálava" }, { name: "André" }],
      skippedRows: [{ sheet: "Old", row: 2, value: "Kerner 40" }],
    });
  });

  it("imports nothing when the only list is hidden", async () => {
    const { errors } = await planEditedImport(LINES, [hideSheet("Wines")]);

    expect(errors).toMatchObject([{ code: "no_data_rows" }]);
  });
});

describe("columns", () => {
  it.each([
    [
      "Name;Colour;50 ml;Description;100 ml",
      "Pálava;white;30;Reorder;55",
      ["50 ml", "Description"],
    ],
    ["Wine;Colour;Name;Price;Volume;Cena", "Pálava;white;PAL-22;49;100;55", ["Name", "Price"]],
    [
      "Name;Volume;Price;Note;Volume 2;Price 2;Colour",
      "Pálava;50;30;x;100;55;white",
      ["Price", "Note"],
    ],
  ])("ignores and lists the third and fourth of %s", async (header, line, ignoredColumns) => {
    expect(await planEditedImport([header, line], [hideColumns(3, 4)])).toMatchObject({
      created: [
        { name: "Pálava", glassMl: 100, priceMinor: 5500, extraPours: [], description: "" },
      ],
      ignoredColumns,
    });
  });

  it("reads a hidden colour, currency and availability", async () => {
    const lines = [
      "Name;Colour;Currency;Active;100 ml",
      "Alfa;white;EUR;yes;4",
      "Beta;red;EUR;no;5",
    ];

    expect((await planEditedImport(lines, [hideColumns(2, 4)])).created).toMatchObject([
      { name: "Alfa", colour: "white", currency: "EUR" },
    ]);
  });

  it("reports the only price column when it is hidden", async () => {
    expect((await planEditedImport(LINES, [hideColumns(3)])).errors).toMatchObject([
      { code: "missing_price", row: 2 },
      { code: "missing_price", row: 3 },
    ]);
  });
});
