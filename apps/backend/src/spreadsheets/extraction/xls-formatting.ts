// Reads from the BIFF8 records what the workbook library does not report: strikethrough and filters.
import { CFB } from "@e965/xlsx";
import { markFilteredRows, markStruckCell, type RowMarker } from "./workbook-formatting";

type CompoundFileLibrary = {
  parse: (bytes: Uint8Array) => unknown;
  find: (file: unknown, path: string) => { content: Uint8Array } | null;
};

const RECORD_TYPES = { end: 0x0a, font: 0x31, sheet: 0x85, filterMode: 0x9b, style: 0xe0 };
/** Formula, MulRk, LabelSst, Number, Label and RK, which all start with a row, a column and a style. */
const CELL_RECORD_TYPES = [0x06, 0xbd, 0xfd, 0x203, 0x204, 0x27e];
const STRIKEOUT_FLAG = 0x08;
/** The format skips this font index. */
const UNUSED_FONT_INDEX = 4;

export function createXlsMarker(bytes: Uint8Array): RowMarker {
  const { parse, find } = CFB as CompoundFileLibrary;
  const stream = Buffer.from(find(parse(bytes), "Workbook")?.content ?? []);

  /** Returns the data of the records of `types` in the substream that starts at `startOffset`. */
  function listRecords(startOffset: number, ...types: number[]): Buffer[] {
    const records: Buffer[] = [];
    for (let offset = startOffset; offset + 4 <= stream.length;) {
      const type = stream.readUInt16LE(offset);
      const end = offset + 4 + stream.readUInt16LE(offset + 2);
      if (type === RECORD_TYPES.end) break;
      if (types.includes(type)) records.push(stream.subarray(offset + 4, end));
      offset = end;
    }
    return records;
  }

  const isStruckByFont = listRecords(0, RECORD_TYPES.font).map(
    (font) => (font.readUInt16LE(2) & STRIKEOUT_FLAG) !== 0,
  );
  isStruckByFont.splice(UNUSED_FONT_INDEX, 0, false);
  const isStruckByStyle = listRecords(0, RECORD_TYPES.style).map(
    (style) => isStruckByFont[style.readUInt16LE(0)],
  );
  const sheets = listRecords(0, RECORD_TYPES.sheet);

  return (rowsByIndex, sheetIndex) => {
    const offset = sheets[sheetIndex]?.readUInt32LE(0) ?? stream.length;
    for (const cell of isStruckByStyle.includes(true)
      ? listRecords(offset, ...CELL_RECORD_TYPES)
      : []) {
      if (isStruckByStyle[cell.readUInt16LE(4)])
        markStruckCell(rowsByIndex.get(cell.readUInt16LE(0)), cell.readUInt16LE(2));
    }
    if (listRecords(offset, RECORD_TYPES.filterMode).length > 0) markFilteredRows(rowsByIndex);
  };
}
