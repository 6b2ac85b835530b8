import { isUtf8 } from "node:buffer";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import Papa from "papaparse";
import { RequestError } from "../../errors";
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_CELL_COUNT,
  MAX_CELL_COUNT_PER_ROW,
  MAX_ROW_NUMBER,
  type Sheet,
} from "./sheet";

const DELIMITERS = ["\t", ";", ","];
/** Papa Parse takes quadratic time in the number of quoted cells on one line. */
const MAX_LINE_LENGTH = 32_768;
/** It also allocates an error for each stray quote. */
const MAX_QUOTE_COUNT = 2 * MAX_CELL_COUNT;

export type CsvOptions = {
  /** The encoding of a file that is neither UTF-8 nor UTF-16. */
  codePage: string;
  isColumnTitle: (text: string) => boolean;
};

/**
 * Returns the delimiter between the column titles. Papa Parse's own guess counts cells, so under a
 * title row it takes the commas of `0,15 l;89,-` for the delimiter.
 */
function findHeaderDelimiter(lines: string[], isColumnTitle: CsvOptions["isColumnTitle"]): string {
  const titleCounts = DELIMITERS.map((delimiter) =>
    Math.max(
      ...lines.map(
        (line) => line.split(delimiter, MAX_CELL_COUNT_PER_ROW).filter(isColumnTitle).length,
      ),
    ),
  );
  return DELIMITERS[titleCounts.indexOf(Math.max(...titleCounts))] ?? ",";
}

function assertParsable(text: string): void {
  if (text.includes("\0")) {
    throw new RequestError(
      "unsupported_media_type",
      "body must be CSV, TSV or XLSX, received other binary data",
    );
  }
  if (new RegExp(`(?:^|\\n)[^\\n]{${MAX_LINE_LENGTH + 1}}`).test(text)) {
    throw new RequestError("payload_too_large", `a line exceeds ${MAX_LINE_LENGTH} characters`);
  }
  if (text.split('"', MAX_QUOTE_COUNT + 2).length - 1 > MAX_QUOTE_COUNT) {
    throw new RequestError("payload_too_large", `file has more than ${MAX_QUOTE_COUNT} quotes`);
  }
}

export function readCsv(bytes: Uint8Array, { codePage, isColumnTitle }: CsvOptions): Sheet {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : codePage).replace(/\r\n?/g, "\n");
  assertParsable(text);

  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: findHeaderDelimiter(text.split(/\n+/, HEADER_SEARCH_ROW_COUNT), isColumnTitle),
    newline: "\n",
    // The fast mode splits the whole input before it applies `preview`.
    fastMode: false,
    preview: MAX_ROW_NUMBER,
  });
  if (/[^\s,;"]/.test(text.slice(meta.cursor))) {
    throw new RequestError("payload_too_large", `file has data after row ${MAX_ROW_NUMBER}`);
  }

  const malformedRowIndexes = new Set(errors.map((error) => error.row));
  return {
    name: "",
    rows: data.map((cells, index) => ({
      sheet: null,
      row: index + 1,
      cells: cells.map((cell) => cell.trim()),
      hasMalformedQuotes: malformedRowIndexes.has(index),
    })),
  };
}
