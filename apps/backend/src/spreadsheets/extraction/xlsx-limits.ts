import { LIMITS } from "@decivino/validators";
import { Unzip, UnzipInflate } from "fflate";
import { RequestError } from "../../errors";
import { MAX_CELL_COUNT } from "./sheet";

/** Deflate expands at most about 1,000 times, so one chunk adds about 4 MB before it is counted. */
const CHUNK_BYTES = 4096;
const MAX_ENTRY_COUNT = 500;
/** The parser holds about four times the size of all XML entries together. */
export const MAX_XML_BYTES = 20 * 1024 * 1024;
const MAX_ADDRESSED_CELL_COUNT = 4_000_000;

/**
 * A row's opening tag, or an `r` attribute: its value, then the end of a cell that has no value.
 * The parser drops every attribute prefix except that of a namespace declaration, `xmlns:r`.
 */
const ADDRESS_PATTERN =
  /[<:]row(?=[\s/>])|[\s:"']r(?<![ \t\r\n]xmlns:r)\s*=\s*["']?([^"'\s>]*)(?=("(?: s="\d+")?(?: t="\w+")? ?\/>)?)/g;

function unpackEntries(archive: Uint8Array): Map<string, Buffer> {
  const entries = new Map<string, Buffer>();
  let entryCount = 0;
  let unpackedBytes = 0;
  let xmlBytes = 0;

  function assertWithinLimits(declaredBytes = 0): void {
    if (
      unpackedBytes + declaredBytes > LIMITS.spreadsheetUnpackedBytes ||
      xmlBytes > MAX_XML_BYTES ||
      entryCount > MAX_ENTRY_COUNT
    ) {
      throw new RequestError(
        "payload_too_large",
        `XLSX must unpack to at most ${LIMITS.spreadsheetUnpackedBytes} bytes in ${MAX_ENTRY_COUNT} entries, with at most ${MAX_XML_BYTES} bytes of XML`,
      );
    }
  }

  const unzip = new Unzip((entry) => {
    entryCount += 1;
    assertWithinLimits(entry.originalSize);
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal): void => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      if (entry.name.includes(".xml")) xmlBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) entries.set(entry.name, Buffer.concat(chunks.splice(0)));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(archive.subarray(offset, end), end >= archive.length);
    assertWithinLimits();
  }
  return entries;
}

export function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/**
 * Returns an upper bound of what the parser allocates: every row, and a dense grid up to the last
 * value. Returns `Infinity` for a malformed address or too many values.
 */
function countAddressedCells(sheetXml: string): number {
  let rowCount = 0;
  let dataRowCount = 0;
  let dataColumnCount = 0;
  let valueCount = 0;
  for (const [, address, emptyCellEnd] of sheetXml.matchAll(ADDRESS_PATTERN)) {
    if (address === undefined) {
      rowCount += 1;
      continue;
    }
    const [, letters, digits] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (!digits) return Infinity;
    rowCount = Math.max(rowCount, Number(digits));
    if (!letters || emptyCellEnd) continue;
    valueCount += 1;
    if (valueCount > MAX_CELL_COUNT) return Infinity;
    dataRowCount = rowCount;
    dataColumnCount = Math.max(dataColumnCount, parseColumnNumber(letters));
  }
  return rowCount + dataRowCount * dataColumnCount;
}

/** Returns the archive's entries by path, after checking their real size and the addressed range. */
export function unpackWithinLimits(archive: Uint8Array): Map<string, Buffer> {
  const entries = unpackEntries(archive);
  const cellCount = [...entries.values()]
    .filter((content) => content.includes("sheetData"))
    .reduce((sum, content) => sum + countAddressedCells(content.toString("latin1")), 0);
  if (cellCount > MAX_ADDRESSED_CELL_COUNT) {
    throw new RequestError(
      "payload_too_large",
      `XLSX must address at most ${MAX_ADDRESSED_CELL_COUNT} cells and hold at most ${MAX_CELL_COUNT} values`,
    );
  }
  return entries;
}
