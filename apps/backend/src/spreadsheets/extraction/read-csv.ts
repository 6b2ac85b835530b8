import Papa from "papaparse";
import { RequestError } from "../../errors";
import { HEADER_SEARCH_ROW_COUNT, MAX_CELL_COUNT, MAX_ROW_NUMBER, type Sheet } from "./sheet";

/** In order of preference. A comma inside a number or before a space is not counted. */
const DELIMITER_PATTERNS = { "\t": /\t/, ";": /;/, ",": /(?<!\d),(?! )|,(?![\d \-–])/ };
/** Papa Parse takes quadratic time in the number of quoted cells on one line. */
const MAX_LINE_LENGTH = 32_768;
/** It also allocates an error for each stray quote. */
const MAX_QUOTE_COUNT = 2 * MAX_CELL_COUNT;

/**
 * Returns the delimiter that most of the first lines contain. Papa Parse's own guess counts cells,
 * so under a title row it takes the commas of `0,15 l;89,-` for the delimiter.
 */
function findDelimiter(text: string): string {
  const lines = text.replace(/"[^"]*"/g, "x").split(/\n+/, HEADER_SEARCH_ROW_COUNT);
  const lineCounts = Object.values(DELIMITER_PATTERNS).map(
    (pattern) => lines.filter((line) => pattern.test(line)).length,
  );
  return Object.keys(DELIMITER_PATTERNS)[lineCounts.indexOf(Math.max(1, ...lineCounts))] ?? ",";
}

function assertParsable(text: string): void {
  if (new RegExp(`(?:^|\\n)[^\\n]{${MAX_LINE_LENGTH + 1}}`).test(text)) {
    throw new RequestError("payload_too_large", `a line exceeds ${MAX_LINE_LENGTH} characters`);
  }
  if (text.split('"', MAX_QUOTE_COUNT + 2).length - 1 > MAX_QUOTE_COUNT) {
    throw new RequestError("payload_too_large", `file has more than ${MAX_QUOTE_COUNT} quotes`);
  }
}

export function readCsv(text: string): Sheet {
  assertParsable(text);
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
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
      cells,
      hasMalformedQuotes: malformedRowIndexes.has(index),
    })),
  };
}
