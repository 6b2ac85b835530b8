import { LIMITS } from "@decivino/validators";
import { decodeText } from "./decode-text";
import { findBinaryFormat } from "./file-format";
import { readCsv } from "./read-csv";
import type { Sheet } from "./sheet";
import { applySheetLimits, assertWithinLimit } from "./sheet-limits";

/** Reads CSV, TSV, XLSX, XLS or ODS as trimmed text cells. Call it through `runDecoder`. */
export async function readSpreadsheet(bytes: Uint8Array): Promise<Sheet[]> {
  assertWithinLimit(bytes.length, LIMITS.spreadsheetBytes, "bytes");
  const format = findBinaryFormat(bytes);
  if (format !== "zip" && format !== "compound") {
    return applySheetLimits([readCsv(await decodeText(bytes))]);
  }
  const { readWorkbook } = await import("./read-workbook");
  return applySheetLimits(readWorkbook(bytes));
}
