import { LIMITS } from "@decivino/validators";
import readXlsxFile, { type Sheet as Worksheet } from "read-excel-file/universal";
import { RequestError } from "../../errors";
import { MAX_ROW_NUMBER, type Sheet } from "./sheet";
import { repackWithinLimits } from "./xlsx-limits";

/** Excel's own precision; further digits are binary rounding noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function formatCell(value: unknown): string {
  if (typeof value === "number") return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (value instanceof Date) return String(value.toJSON()).slice(0, 10);
  return typeof value === "string" || typeof value === "boolean" ? String(value) : "";
}

async function readWorksheets(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    return await readXlsxFile(repackWithinLimits(bytes), { trim: false });
  } catch (error) {
    if (error instanceof RequestError) throw error;
    throw new RequestError(
      "unsupported_media_type",
      "body is a ZIP archive but not a readable XLSX workbook",
      { cause: error },
    );
  }
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  const worksheets = (await readWorksheets(bytes)).filter(({ data }) => data.length > 0);
  // Any number of cells can refer to one long shared string.
  let characterCount = 0;

  return worksheets.map(({ sheet: name, data }) => ({
    name,
    rows: data.map((values, index) => {
      const cells = values.map(formatCell);
      for (const cell of cells) characterCount += cell.length;
      if (index >= MAX_ROW_NUMBER || characterCount > LIMITS.spreadsheetBytes) {
        throw new RequestError(
          "payload_too_large",
          `XLSX must end by row ${MAX_ROW_NUMBER} and hold at most ${LIMITS.spreadsheetBytes} characters`,
        );
      }
      return {
        sheet: worksheets.length > 1 ? name : null,
        row: index + 1,
        cells: cells.map((cell) => cell.trim()),
      };
    }),
  }));
}
