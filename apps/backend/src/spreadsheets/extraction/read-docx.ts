import mammoth from "mammoth";
import { packArchive, unpackArchive } from "./archive";
import type { SheetRow } from "./sheet";

/** The only entities that mammoth writes in text. */
const CHARACTER_BY_ENTITY: Record<string, string> = { "&amp;": "&", "&lt;": "<", "&gt;": ">" };
const LINE_END_PATTERN = /^<(?:br|\/p|\/h\d|\/li)\b/;

/** Returns a row for each line of a paragraph, split at tabs, and for each row of a table. */
export async function readDocxRows(bytes: Uint8Array): Promise<SheetRow[]> {
  const { value: html } = await mammoth.convertToHtml(
    { buffer: packArchive(unpackArchive(bytes)) },
    {
      ignoreEmptyParagraphs: false,
      includeEmbeddedStyleMap: false,
      convertImage: mammoth.images.imgElement(() => Promise.resolve({ src: "" })),
    },
  );

  const rows: SheetRow[] = [];
  let row: SheetRow = { sheet: null, row: 1, cells: [""] };
  let cellDepth = 0;
  let isStruck = false;

  function appendText(text: string): void {
    const [first = "", ...rest] = cellDepth > 0 ? [text] : text.split("\t");
    const index = row.cells.length - 1;
    if (isStruck && row.cells[index] === "") (row.struckColumnIndexes ??= new Set()).add(index);
    row.cells[index] += first;
    for (const cell of rest) row.cells.push(cell);
  }

  for (const [token] of html.matchAll(/<[^>]*>|[^<]+/g)) {
    if (!token.startsWith("<"))
      appendText(token.replace(/&\w+;/g, (entity) => CHARACTER_BY_ENTITY[entity] ?? entity));
    else if (/^<\/?s>/.test(token)) isStruck = token === "<s>";
    else if (/^<t[dh]\b/.test(token)) cellDepth += 1;
    else if (/^<\/t[dh]>/.test(token)) {
      cellDepth -= 1;
      row.cells.push("");
    } else if (LINE_END_PATTERN.test(token) && cellDepth > 0) appendText("\n");
    else if (LINE_END_PATTERN.test(token) || token === "</tr>") {
      rows.push(row);
      row = { sheet: null, row: row.row + 1, cells: [""] };
    }
  }
  return rows;
}
