import { utils, write } from "@e965/xlsx";
import { expect, it } from "vitest";
import { createDocx, createPdf, type PdfText } from "./create-document";
import { createWorkbook } from "./create-workbook";
import { editWorkbook } from "./edit-workbook";
import { draftSource, summarizeDraft } from "./plan-import";

const ROWS = [
  ["Název", "0,1 l"],
  ["Pálava", 6.8],
  ["André", 7],
];

function writeWorkbook(bookType: "xlsx" | "xls" | "ods", numberFormat = "General"): Buffer {
  const worksheet = utils.aoa_to_sheet(ROWS);
  worksheet.B2.z = numberFormat;
  // Stores the displayed text in the cell, where an ODS keeps it.
  utils.format_cell(worksheet.B2);
  return write(utils.book_new(worksheet, "Wines"), { bookType, type: "buffer" });
}

it.each([
  ["xlsx", '0.00\\ "€"'],
  ["xlsx", "#,##0\\ [$€-1]"],
  ["xlsx", '_-* #,##0.00\\ [$€-407]_-;\\-* #,##0.00\\ [$€-407]_-;_-* "-"??\\ [$€-407]_-;_-@_-'],
  ["xls", '0.00\\ "€"'],
  ["ods", '0.00\\ "€"'],
] as const)(
  "reads the exact price and its currency from %s with the format %s",
  async (type, format) => {
    expect((await draftSource(writeWorkbook(type, format))).rows).toMatchObject([
      { name: "Pálava", currency: "EUR", pours: [{ glassMl: 100, priceMinor: 680 }] },
      { name: "André", currency: "CZK" },
    ]);
  },
);

it("leaves out a struck-through row of an XLSX", async () => {
  const workbook = editWorkbook(createWorkbook({ Wines: ROWS }), [
    { path: "xl/worksheets/sheet0.xml", search: 'r="A2"', replacement: 'r="A2" s="2"' },
  ]);

  expect(await summarizeDraft(workbook)).toEqual(["(Pálava: unavailable)", "André | red | 100=7"]);
});

it("leaves out the struck-through rows of an XLS", async () => {
  const workbook = writeWorkbook("xls");
  const fontFlagsOffset = workbook.indexOf("Arial", 0, "utf16le") - 14;
  workbook[fontFlagsOffset] = 0x08;

  expect(await summarizeDraft(workbook)).toEqual(["(Pálava: unavailable)", "(André: unavailable)"]);
});

it("leaves out a struck-through line of a PDF, but not an underlined one", async () => {
  const pdf = createPdf(
    ["Kerner", "Merlot", "Syrah"].map((name, index) => [40, 760 - 15 * index, `${name} 0,1 l 55`]),
    "q 1 0 0 1 40 763 cm 0 0 m 70 0 l S Q 40 743 70 0.5 re f 40 732.5 70 0.5 re f",
  );

  expect(await summarizeDraft(pdf)).toEqual([
    "(Kerner: unavailable)",
    "Merlot | red | 100=55",
    "(Syrah: unavailable)",
  ]);
});

it("follows a PDF's strike from an item's number to its name", async () => {
  const texts: PdfText[] = [
    [40, 760, "11."],
    [80, 760, "Kerner 0,1 l 55"],
  ];

  expect(await summarizeDraft(createPdf(texts, "40 763 120 0.5 re f"))).toEqual([
    "(Kerner: unavailable)",
  ]);
});

it("leaves out the hidden and the struck-through rows of an ODS", async () => {
  const formatRow = (name: string, price: string, rowAttribute = "", cellAttribute = "") =>
    `<table:table-row ${rowAttribute}>${[name, price].map((text) => `<table:table-cell office:value-type="string" ${cellAttribute}><text:p>${text}</text:p></table:table-cell>`).join("")}</table:table-row>`;
  const workbook = editWorkbook(writeWorkbook("ods"), [
    {
      path: "content.xml",
      search: "</office:automatic-styles>",
      replacement:
        '<style:style style:name="struck"><style:text-properties style:text-line-through-style="solid"/></style:style></office:automatic-styles>',
    },
    {
      path: "content.xml",
      search: "</table:table>",
      replacement: `<table:table-row table:number-rows-repeated="3"><table:table-cell/></table:table-row>${formatRow("Kerner", "5", 'table:visibility="collapse"')}${formatRow("Merlot", "6", "", 'table:style-name="struck"')}</table:table>`,
    },
  ]);

  expect((await summarizeDraft(workbook)).slice(1)).toEqual([
    "André | red | 100=7",
    "(Kerner: hidden)",
    "(Merlot: unavailable)",
  ]);
});

it("reads a workbook without a header as a menu", async () => {
  expect(
    await summarizeDraft(
      createWorkbook({
        List1: [
          ["Prosecco", 95],
          ["Cava Alfa", 110],
        ],
      }),
    ),
  ).toEqual([
    "Prosecco | white sparkling | ?=95 | missing_volume",
    "Cava Alfa | white sparkling | ?=110 | missing_volume",
  ]);
});

it("reads a two-column PDF whose prices are stored after all the names", async () => {
  const pdf = createPdf([
    [40, 780, "White wines 0,1 l"],
    [320, 780, "Red wines 0,15 l"],
    [40, 760, "Alfa Estate"],
    [320, 760, "Gamma Estate"],
    [40, 745, "Beta Estate"],
    [320, 745, "Delta Estate"],
    [250, 760, "55"],
    [250, 745, "60"],
    [530, 760, "75"],
    [530, 745, "80"],
  ]);

  expect(await summarizeDraft(pdf)).toEqual([
    "Alfa Estate | white | 100=55",
    "Beta Estate | white | 100=60",
    "Gamma Estate | red | 150=75",
    "Delta Estate | red | 150=80",
  ]);
});

it("keeps the prices with their names when only a part of a PDF page has two columns", async () => {
  const names = ["Kerner", "Riesling", "Viognier", "Chardonnay", "Solaris"];
  const pdf = createPdf([
    [40, 780, "White wines 0,1 l"],
    ...names.flatMap((name, index): PdfText[] => [
      [40, 760 - 15 * index, name],
      [530, 760 - 15 * index, `${50 + index}`],
    ]),
    ...[600, 585].flatMap((y): PdfText[] => [
      [40, y, "Espresso 40"],
      [320, y, "Tonic 45"],
    ]),
  ]);

  expect((await summarizeDraft(pdf)).slice(0, names.length)).toEqual(
    names.map((name, index) => `${name} | white | 100=${50 + index}`),
  );
});

it("reads text with a shadow in a PDF once", async () => {
  const pdf = createPdf([
    [40, 760, "Kerner"],
    [41, 759, "Kerner"],
    [250, 760, "0,1 l 55"],
  ]);

  expect(await summarizeDraft(pdf)).toEqual(["Kerner | white | 100=55"]);
});

it("reads the paragraphs, tables and struck-through lines of a DOCX", async () => {
  const docx = createDocx([
    "Bílá vína (0,1 l)",
    "Alfa & Beta\t55 Kč",
    "~Kerner\t50 Kč",
    "Červená vína",
    ["Gama\nVůně zralých švestek a koření.", "65 Kč"],
  ]);

  expect(await summarizeDraft(docx)).toEqual([
    "Alfa & Beta | white | 100=55",
    "(Kerner: unavailable)",
    "Gama | red | 100=65",
  ]);
});

it.each([
  ["a scan", createPdf([]), "file_without_text"],
  ["a JPEG photo", Buffer.from("ffd8ffe000104a464946", "hex"), "file_without_text"],
  ["a HEIC photo", Buffer.from("\0\0\0\x18ftypheic"), "file_without_text"],
  ["a truncated PDF", createPdf([]).subarray(0, 40), "unsupported_media_type"],
  ["a truncated DOCX", createDocx(["Pálava 55"]).subarray(0, 90), "unsupported_media_type"],
])("refuses %s", async (_, bytes, code) => {
  await expect(draftSource(bytes)).rejects.toMatchObject({ code });
});
