import { LIMITS } from "@decivino/validators";
import { RequestError } from "../../errors";
import { readCsv, type CsvOptions } from "./read-csv";
import { readXlsx } from "./read-xlsx";
import { listFilledCells, MAX_CELL_COUNT, MAX_CELL_COUNT_PER_ROW, type Sheet } from "./sheet";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function omitEmptyRows(sheets: Sheet[]): Sheet[] {
  let totalCellCount = 0;
  return sheets.map(({ name, rows }) => ({
    name,
    rows: rows.filter((row) => {
      const cellCount = listFilledCells(row).length;
      totalCellCount += cellCount;
      if (cellCount <= MAX_CELL_COUNT_PER_ROW && totalCellCount <= MAX_CELL_COUNT)
        return cellCount > 0;
      throw new RequestError(
        "payload_too_large",
        `file must have at most ${MAX_CELL_COUNT} values, and ${MAX_CELL_COUNT_PER_ROW} in a row`,
      );
    }),
  }));
}

/** Reads CSV, TSV or XLSX as trimmed text cells. */
export async function readSpreadsheet(bytes: Uint8Array, options: CsvOptions): Promise<Sheet[]> {
  if (bytes.length > LIMITS.spreadsheetBytes) {
    throw new RequestError(
      "payload_too_large",
      `file must be at most ${LIMITS.spreadsheetBytes} bytes`,
    );
  }
  return omitEmptyRows(isZipArchive(bytes) ? await readXlsx(bytes) : [readCsv(bytes, options)]);
}
