import { LIMITS } from "@decivino/validators";
import { zipSync } from "fflate";
import readXlsxFile, { type Sheet as ParsedSheet } from "read-excel-file/universal";
import { RequestError } from "../../errors";
import { MAX_CELL_COUNT, MAX_ROW_NUMBER, type Sheet, type SheetRow } from "./sheet";
import { unpackWithinLimits } from "./xlsx-limits";
import { generateMergedRanges, type MergedRange } from "./xlsx-merges";
import { listSheetParts, type SheetPart } from "./xlsx-parts";
import { markHiddenCells } from "./xlsx-visibility";

/** Excel's own precision; further digits are binary rounding noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

type Worksheet = ParsedSheet & { part: SheetPart | undefined };

function formatCell(value: unknown): string {
  if (typeof value === "number") return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (value instanceof Date) return String(value.toJSON()).slice(0, 10);
  return typeof value === "string" || typeof value === "boolean" ? String(value) : "";
}

async function readWorksheets(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    const entries = unpackWithinLimits(bytes);
    // Packed again, so that a false ZIP directory cannot give the parser unchecked data.
    const archive = zipSync(Object.fromEntries(entries), { level: 0 });
    const sheets = await readXlsxFile(archive, { trim: false });
    const parts = listSheetParts(entries);
    // Despite its type, `data` is undefined for a sheet that holds only a chart.
    return sheets.map(({ sheet, data = [] }, index) => ({ sheet, data, part: parts[index] }));
  } catch (error) {
    if (error instanceof RequestError) throw error;
    throw new RequestError(
      "unsupported_media_type",
      "body is a ZIP archive but not a readable XLSX workbook",
      { cause: error },
    );
  }
}

function createSizeError(): RequestError {
  return new RequestError(
    "payload_too_large",
    `XLSX must end by row ${MAX_ROW_NUMBER} and hold at most ${LIMITS.spreadsheetBytes} characters`,
  );
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  const worksheets = (await readWorksheets(bytes)).filter(({ data }) => data.length > 0);

  // Shared strings and merged ranges repeat text without enlarging the file.
  let characterCount = 0;
  let mergedCellCount = 0;
  function countCharacters(text: string): void {
    characterCount += text.length;
    if (characterCount > LIMITS.spreadsheetBytes) throw createSizeError();
  }

  function applyMergedRange(rows: SheetRow[], range: MergedRange): void {
    const { columnIndex, firstRow, lastRow } = range;
    const value = rows[firstRow - 1]?.cells[columnIndex];
    if (!value) return;
    for (const row of rows.slice(firstRow, lastRow)) {
      countCharacters(value);
      mergedCellCount += 1;
      row.mergedCells ??= new Map();
      row.mergedCells.set(columnIndex, value);
    }
    if (mergedCellCount > MAX_CELL_COUNT) {
      throw new RequestError(
        "payload_too_large",
        `XLSX must merge at most ${MAX_CELL_COUNT} cells`,
      );
    }
  }

  return worksheets.map(({ sheet: name, data, part }) => {
    if (data.length > MAX_ROW_NUMBER) throw createSizeError();
    const rows = data.map((values, index) => {
      const cells = values.map(formatCell);
      cells.forEach(countCharacters);
      return {
        sheet: worksheets.length > 1 ? name : null,
        row: index + 1,
        cells: cells.map((cell) => cell.trim()),
      };
    });
    if (part) {
      for (const range of generateMergedRanges(part)) applyMergedRange(rows, range);
      markHiddenCells(rows, part);
    }
    return { name, rows };
  });
}
