import { LIMITS } from "@decivino/validators";
import { RequestError } from "../../errors";
import { decodeText } from "./decode-text";
import { findBinaryFormat, throwUnreadableFile } from "./file-format";
import { readCsv } from "./read-csv";
import { readSpreadsheet } from "./read-spreadsheet";
import { MAX_ROW_NUMBER, type Sheet, type SheetRow } from "./sheet";
import { applySheetLimits, assertWithinLimit } from "./sheet-limits";

/** `rows` are read if they have column titles, and `lines` otherwise. */
export type SourceSheet = Sheet & { lines: SheetRow[] };

function limitRows(rows: SheetRow[]): SheetRow[] {
  return applySheetLimits([{ name: "", rows }]).flatMap((sheet) => sheet.rows);
}

function throwFileWithoutText(): never {
  throw new RequestError(
    "file_without_text",
    "file is a photo or a scan; copy its text with the phone and paste that",
  );
}

async function readText(bytes: Uint8Array): Promise<SourceSheet> {
  assertWithinLimit(bytes.length, LIMITS.spreadsheetBytes, "bytes");
  const text = await decodeText(bytes);
  const rows = limitRows(readCsv(text).rows);
  // In a menu, commas and semicolons are punctuation or decimal separators.
  const lines = text.split("\n", MAX_ROW_NUMBER);
  const delimitedLineCount = lines.filter((line) =>
    /\t|;(?! \p{L})|(?<!\d),(?! |$)/u.test(line),
  ).length;
  const isDelimited = delimitedLineCount > lines.filter((line) => /\d/.test(line)).length / 2;
  if (isDelimited && !rows.some((row) => row.hasMalformedQuotes))
    return { name: "", rows, lines: rows };
  const lineRows = lines.map((line, index) => ({
    sheet: null,
    row: index + 1,
    cells: line.split("\t"),
  }));
  return { name: "", rows, lines: limitRows(lineRows) };
}

/** Reads text, CSV, TSV, PDF, DOCX, XLSX, XLS or ODS. */
export async function readSource(bytes: Uint8Array): Promise<SourceSheet[]> {
  const format = findBinaryFormat(bytes);
  if (!format) return [await readText(bytes)];
  if (format === "image") throwFileWithoutText();
  if (format === "pdf") {
    const { readPdfRows } = await import("./read-pdf");
    const lines = limitRows(await readPdfRows(bytes).catch(throwUnreadableFile));
    return lines.length > 0 ? [{ name: "", rows: [], lines }] : throwFileWithoutText();
  }
  // A ZIP archive stores the paths of its entries uncompressed.
  if (
    format === "zip" &&
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).includes("word/document")
  ) {
    const { readDocxRows } = await import("./read-docx");
    const rows = limitRows(await readDocxRows(bytes).catch(throwUnreadableFile));
    return rows.length > 0 ? [{ name: "", rows, lines: rows }] : throwFileWithoutText();
  }
  return (await readSpreadsheet(bytes)).map((sheet) => ({ ...sheet, lines: sheet.rows }));
}
