import { readdirSync, readFileSync } from "node:fs";
import { getDefaultCurrency } from "@decivino/common";
import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";
import { describe, expect, it } from "vitest";
import { createWorkbook } from "./create-workbook";
import { planImport } from "./plan-import";

const FIXTURES_URL = new URL("fixtures/", import.meta.url);

it.each(readdirSync(FIXTURES_URL))("reads the list %s", async (name) => {
  const readFixture = (fileName: string) =>
    readFileSync(new URL(`${name}/${fileName}`, FIXTURES_URL));
  const { country, ...expected } = JSON.parse(readFixture("expected.json").toString());

  expect(await planImport(readFixture("list.csv"), [], getDefaultCurrency(country))).toMatchObject({
    errors: [],
    ...expected,
  });
});

describe("file formats", () => {
  const text = "Vinný lístek\nNázev;Barva;Šumivé;Objem;Cena\nSekt Šťastný;bílé;ano;0,15 l;89,90\n";

  it.each([
    ["UTF-8", Buffer.from(text)],
    ["UTF-8 with a byte order mark and CR", Buffer.from(`\ufeff${text.replaceAll("\n", "\r")}`)],
    [
      "decomposed UTF-8 with mixed line endings",
      Buffer.from(text.normalize("NFD").replace("\n", "\r\n")),
    ],
    ["tab-separated UTF-16", Buffer.from(`\ufeff${text.replaceAll(";", "\t")}`, "utf16le")],
    ["Windows-1250", createSinglebyteEncoder("windows-1250")(text)],
    [
      "XLSX after a chart and a sheet of notes",
      createWorkbook({
        Graf: null,
        Pokyny: [["Ceny vyplňte v korunách."]],
        Lístek: [
          ["Název", "Barva", "Šumivé", "Objem", "Cena"],
          ["Sekt Šťastný", "bílé", true, 0.15, 89.89999999999999],
        ],
      }),
    ],
  ])("reads %s", async (_, bytes) => {
    expect((await planImport(bytes)).created).toMatchObject([
      { name: "Sekt Šťastný", colour: "white", sparkling: true, glassMl: 150, priceMinor: 8990 },
    ]);
  });

  it("reads Windows-1252 at a Czech venue", async () => {
    const { created } = await planImport(Buffer.from("Name;100 ml\nViña Carmenère;70", "latin1"));

    expect(created).toMatchObject([{ name: "Viña Carmenère" }]);
  });

  it("applies a vertically merged cell to each wine beside it, on its own sheet", async () => {
    const workbook = createWorkbook(
      {
        Graf: null,
        Pokyny: [["Ceny vyplňte v korunách."]],
        Lístek: [
          ["Barva", "Vinařství", "Název", "Cena"],
          [null, null, null, "0,1 l"],
          ["bílé", "U Lípy", "Pálava", 95],
          [null, "Pod Kaplí", "Kerner", 80],
          ["červené", null, "André", 90],
          [null, null, "Merlot", 99],
        ],
      },
      { Pokyny: ["B3:B6"], Lístek: ["A1:A2", "B1:B2", "C1:C2", "A3:A4", "A5:A6", "B4:B5"] },
    );

    expect((await planImport(workbook)).created).toMatchObject([
      { name: "Pálava", colour: "white", producer: "U Lípy", glassMl: 100 },
      { name: "Kerner", colour: "white", producer: "Pod Kaplí" },
      { name: "André", colour: "red", producer: "Pod Kaplí" },
      { name: "Merlot", colour: "red", producer: "" },
    ]);
  });

  it("takes colours from sheet names and names the sheet of an error", async () => {
    const header = ["Name", "125 ml"];
    const whiteRows = [header, ["Pálava", 95]];

    expect(
      (await planImport(createWorkbook({ Bílá: whiteRows, Červená: [header, ["André", 90]] })))
        .created,
    ).toMatchObject([
      { name: "Pálava", colour: "white" },
      { name: "André", colour: "red" },
    ]);
    expect(
      (await planImport(createWorkbook({ Leden: whiteRows, Únor: whiteRows }))).errors,
    ).toMatchObject(
      ["Leden", "Únor"].map((sheet) => ({ code: "multiple_sheets", sheet, value: "Leden, Únor" })),
    );
  });
});

describe("layouts", () => {
  it.each([
    ["a glass column beside a price", ["Wine;Colour;Glass;Price", "Pálava;white;100;95"]],
    [
      "a glass column beside a bottle",
      ["Wine;Colour;Size;Glass;Bottle", "Pálava;white;100;95;480"],
    ],
    ["a price per litre beside a glass", ["Víno;Barva;0,1 l;Cena za litr", "Pálava;bílé;95;600"]],
    ["a quantity with a unit", ["Víno;Barva;Množství;Cena", "Pálava;bílé;0,1 l;95"]],
    ["a stock count beside a volume", ["Víno;Barva;Množství;Objem;Cena", "Pálava;bílé;48;100;95"]],
    ["the venue's own headings", ["Víno;Barva;0,1 l", "Lehká", "Pálava;bílé;95", "Plná"]],
    ["a price per decilitre", ["Odrůda;Barva;Kč/dcl", "Pálava;bílé;95"]],
    ["a heading above the header", ["Bílá vína", "Název;0,1", "Pálava;95"]],
    ["a size in two languages", ["Wine;Colour;1 dcl / 100 ml", "Pálava;white;95"]],
    [
      "a glass and a bottle in one cell",
      ["Wine;Colour;Size;Glass / Bottle", "Pálava;white;100;95 / 480"],
    ],
    ["a separator line", ["Wine;Colour;100 ml", "Pálava;white;95", "-----"]],
    ["a numbered heading", ["No.;Wine;100 ml", "1;White;", "2;Pálava;95"]],
    ["a note inside a section", ["Wine;100 ml", "White", "Ask for a taste.", "Pálava;95"]],
  ])("reads %s", async (_, lines) => {
    expect((await planImport(lines)).created).toMatchObject([
      { name: "Pálava", colour: "white", glassMl: 100, priceMinor: 9500, extraPours: [] },
    ]);
  });

  it("keeps a producer heading across the colour headings under it", async () => {
    const { created } = await planImport([
      "Wine;100 ml",
      "Winnica Stok",
      "White",
      "Solaris;25",
      "Red",
      "Regent;27",
      "Weingut Hof",
      "Red",
      "Zweigelt;29",
      "Guest wines",
      "White",
      "Furmint;31",
    ]);

    expect(created.map(({ producer }) => producer)).toEqual([
      "Winnica Stok",
      "Winnica Stok",
      "Weingut Hof",
      "",
    ]);
  });

  it("follows a repeated header with other pour sizes", async () => {
    const { created } = await planImport([
      "White",
      "Wine;100 ml",
      "Pálava;95",
      "Red",
      "Wine;150 ml",
      "André;120",
    ]);

    expect(created).toMatchObject([
      { colour: "white", glassMl: 100 },
      { colour: "red", glassMl: 150 },
    ]);
  });
});

describe("open questions of the one-step import", () => {
  const header = "Name;Colour;Volume;Price";

  it.each([
    ["no_data_rows", 1, null, [header]],
    ["unexpected_cell", 2, null, ["Name,Colour,Volume,Price", "Pálava,white,150,95,50"]],
    ["missing_value", 4, null, [header, "", "", ";white;150;95"]],
    ["invalid_value", 2, "Name", [header, "#NÁZEV?;white;150;95"]],
    ["text_too_long", 2, null, [header, `${"a".repeat(121)};white;150;95`]],
    ["invalid_vintage", 2, "Year", [`${header};Year`, "Pálava;white;150;95;22/23"]],
    ["missing_colour", 2, "Colour", [header, "Pálava;white/red;150;95"]],
    ["missing_colour", 5, null, ["Name;100 ml", "Red", "André;90", "Dessert wines", "Tokaji;150"]],
    ["missing_price", 2, "Price", [header, "Pálava;white;150;"]],
    ["ambiguous_price", 2, "Price", [header, "Pálava;white;150;1.250"]],
    ...["-5", "23.3333", "1.25E+03", "12.V", "60-70"].map(
      (price): [string, number, string, string[]] => [
        "invalid_price",
        2,
        "Price",
        [header, `Pálava;white;150;${price}`],
      ],
    ),
    ...["", "15", "1,5", "1/2", "2027-08-01"].map((volume): [string, number, null, string[]] => [
      "missing_volume",
      2,
      null,
      [header, `Pálava;white;${volume};95`],
    ]),
    ["missing_volume", 2, null, ["Name;Colour;Quantity;Price", "Pálava;white;48;95"]],
    ["missing_volume", 2, null, ["Name;Colour;Volume;Glass price", "Pálava;white;0,75;95"]],
    ["missing_volume", 2, null, ["Name;Colour;Price", "Pálava;white;95", "", "125 ml on request"]],
    ["invalid_currency", 2, null, ["Name;Colour;100 ml (£)", "Pálava;white;7"]],
    ["invalid_currency", 3, null, ["Prices in £", header, "Pálava;white;150;7"]],
    ["conflicting_currency", 2, "Price", [`${header};Currency`, "Pálava;white;150;€4;CZK"]],
    ["conflicting_rows", 3, null, [header, "Pálava;white;150;95", "PALAVA;white;0,15 l;99"]],
    [
      "conflicting_rows",
      3,
      null,
      [`${header};Description`, "Pálava;white;150;95;Dry", "Pálava;white;50;60;Sweet"],
    ],
    [
      "too_many_pours",
      2,
      null,
      ["Name;Colour;50 ml;100 ml;150 ml;200 ml;250 ml", "Pálava;white;1;2;3;4;5"],
    ],
  ])("reports %s at row %i, column %s, of %j", async (code, row, column, lines) => {
    expect(await planImport(lines)).toMatchObject({ created: [], errors: [{ code, row, column }] });
  });

  it("reports an unbalanced quote", async () => {
    const { errors } = await planImport([header, '"Pálava;white;150;95', "André;red;150;90"]);

    expect(errors[0]).toMatchObject({ code: "malformed_quotes", row: 2 });
  });

  it("returns the first 100 errors and counts all of them", async () => {
    const lines = Array.from({ length: 150 }, (_, index) => `Cuvée ${index};blue;150;95`);

    const { errors, errorCount } = await planImport([header, ...lines]);

    expect([errors.length, errorCount]).toEqual([100, 150]);
  });
});

it.each([
  ["Price", "89,-", { priceMinor: 8900 }],
  ["Price", "1\u00a0250 Kč", { priceMinor: 125000 }],
  ["Price", "24,90 zł.", { priceMinor: 2490, currency: "PLN" }],
  ["Price", "1.25000E+03", { priceMinor: 125000 }],
  ["Price", "4.3499999999999996", { priceMinor: 435 }],
  ["Volume", "1,5 dcl", { glassMl: 150 }],
  ["Volume", "0.125", { glassMl: 125 }],
  ["Volume", "1/16", { glassMl: 63 }],
  ["Volume", "½ dcl", { glassMl: 50 }],
  ["Vintage", "2 022", { vintage: 2022 }],
  ["Vintage", "2022,00", { vintage: 2022 }],
  ["Vintage", "bez ročníku", { vintage: null }],
  ["Vintage", "1001", { vintage: null }],
  ["Vintage", "8888", { vintage: null }],
  ["Sparkling", "PRAVDA", { sparkling: true }],
  ["Sparkling", "perlivé", { sparkling: true }],
  ["Sparkling", "non-sparkling", { sparkling: false }],
  ["Geschmack", "halbtrocken", { sweetness: "medium_dry" }],
  ["Krajina", "Taliansko", { country: "IT" }],
  ["Štítky", "bio, nealko", { tags: ["organic", "alcohol_free"] }],
])("reads the %s cell %s", async (title, value, expected) => {
  const cells = { Name: "Pálava", Volume: "100", Price: "55", [title]: value };

  const { created } = await planImport([
    Object.keys(cells).join(";"),
    Object.values(cells).join(";"),
  ]);

  expect(created).toMatchObject([expected]);
});
