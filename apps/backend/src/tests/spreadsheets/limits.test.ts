import { LIMITS } from "@decivino/validators";
import { zipSync } from "fflate";
import { expect, it, onTestFinished, vi } from "vitest";
import { runDecoder } from "../../decoder/run-decoder";
import { MAX_XML_BYTES } from "../../spreadsheets/extraction/archive";
import { createWorkbook } from "./create-workbook";

const TOO_LARGE = { code: "payload_too_large" };

async function countRows(bytes: Uint8Array) {
  const [sheet] = await runDecoder("readSpreadsheet", bytes);
  return sheet?.rows.length;
}

it("accepts a header, the maximum number of rows and trailing empty rows, but no further row", async () => {
  const text = "a\tb\n".repeat(1 + LIMITS.spreadsheetRowCount);

  expect(await countRows(Buffer.from(text + "\t\n".repeat(100)))).toBe(
    1 + LIMITS.spreadsheetRowCount,
  );
  await expect(countRows(Buffer.from(`${text}a\tb`))).rejects.toMatchObject(TOO_LARGE);
});

it.each([
  ["a very long line", "a".repeat(40_000)],
  ["too many values in a row", "a\t".repeat(201)],
  ["too many values", `${"a\t".repeat(200)}\n`.repeat(1501)],
  ["too many quotes", `${'"a'.repeat(1000)}\n`.repeat(601)],
])("refuses text with %s", async (_, text) => {
  await expect(countRows(Buffer.from(text))).rejects.toMatchObject(TOO_LARGE);
});

it("refuses sheets that together unpack past the limit", async () => {
  const sheetXml = " ".repeat(MAX_XML_BYTES / 3);

  await expect(
    countRows(createWorkbook({ White: sheetXml, Rosé: sheetXml, Red: sheetXml })),
  ).rejects.toMatchObject(TOO_LARGE);
});

it("refuses a sheet that unpacks past 20 MB, whatever size it declares", async () => {
  const workbook = createWorkbook({ Wines: " ".repeat(20 * 1024 * 1024) });
  await expect(countRows(workbook)).rejects.toMatchObject(TOO_LARGE);

  const declaredSizeOffset = 22;
  workbook.writeUInt32LE(100, declaredSizeOffset);
  await expect(countRows(workbook)).rejects.toMatchObject(TOO_LARGE);
});

it.each([
  ["a value past the last row", '<row r="10002"><c r="A10002"><v>1</v></c></row>'],
  [
    "many values in a far column",
    Array.from(
      { length: 300 },
      (_, index) => `<row><c r="XFD${index + 1}"><v>1</v></c></row>`,
    ).join(""),
  ],
  ["a value in an impossible column", '<row r="1"><c r="ZZZZZZ1"><v>1</v></c></row>'],
])("refuses a small workbook with %s", async (_, sheetXml) => {
  await expect(countRows(createWorkbook({ Wines: sheetXml }))).rejects.toMatchObject(TOO_LARGE);
});

it("bounds the length of a cell and of its runs of combining marks", async () => {
  const workbook = createWorkbook({ Wines: [[`a${"\u0301\u0316".repeat(100_000)}`]] });

  const [sheet] = await runDecoder("readSpreadsheet", workbook);

  const runs = sheet!.rows[0]!.cells[0]!.slice(1).split("\u034f");
  expect(runs.join("")).toHaveLength(7999);
  expect(Math.max(...runs.map((run) => run.length))).toBe(30);
});

it("accepts formatting that extends to the end of the sheet", async () => {
  const sheetXml =
    '<row r="1"><c r="A1"><v>1</v></c></row><row r="1048576"><c r="XFD1048576" s="1"/></row>';

  expect(await countRows(createWorkbook({ Wines: sheetXml }))).toBe(1);
});

it.each([
  ["a truncated XLS file", Buffer.from("d0cf11e0a1b11ae10000", "hex")],
  ["another ZIP archive", zipSync({ "notes.txt": Buffer.from("a;b") })],
  ["a truncated workbook", createWorkbook({ Wines: [["Name"]] }).subarray(0, 90)],
])("refuses %s as unsupported", async (_, bytes) => {
  await expect(countRows(bytes)).rejects.toMatchObject({ code: "unsupported_media_type" });
});

it("refuses a table with more prices than its wines can have", async () => {
  const bytes = Buffer.from(
    `Name${";100 ml".repeat(28)}\n${`Pálava${";?".repeat(28)}\n`.repeat(1500)}`,
  );

  await expect(runDecoder("readWineList", bytes, "CZK", {})).rejects.toMatchObject({
    ...TOO_LARGE,
    message: expect.stringContaining("40000 glass prices"),
  });
});

it("ends a task at the timeout without blaming the file, then runs the next one", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"], shouldClearNativeTimers: true });
  onTestFinished(() => void vi.useRealTimers());
  const result = countRows(Buffer.from("a")).catch((error: unknown) => error);
  while (vi.getTimerCount() === 0) await Promise.resolve();
  vi.runOnlyPendingTimers();
  vi.useRealTimers();

  expect(await result).toMatchObject({ code: "service_unavailable" });
  expect(await countRows(Buffer.from("a"))).toBe(1);
});
