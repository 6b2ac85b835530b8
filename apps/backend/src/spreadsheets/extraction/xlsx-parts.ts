import { posix } from "node:path";

export type SheetPart = {
  xml: Buffer;
  isHidden: boolean;
  /** The sheet's tables, drawings and comments. */
  relatedParts: Buffer[];
};

const WORKBOOK_PATH = "xl/workbook.xml";
const SHEET_TAG_PATTERN = /<(?:\w+:)?sheet\s[^<>]*/g;
const RELATIONSHIP_TAG_PATTERN = /<Relationship\s[^<>]*/g;

export function getAttribute(tag: string, name: string): string {
  return new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? "";
}

/** Returns, by relationship ID, the archive paths that the part at `path` refers to. */
function readRelationships(entries: Map<string, Buffer>, path: string): Map<string, string> {
  const { dir, base } = posix.parse(path);
  const tags = entries.get(`${dir}/_rels/${base}.rels`)?.toString().match(RELATIONSHIP_TAG_PATTERN);
  return new Map(
    tags?.map((tag) => [
      getAttribute(tag, "Id"),
      posix.resolve("/", dir, getAttribute(tag, "Target")).slice(1),
    ]),
  );
}

/** Returns the XML of each tab in order, for the properties that read-excel-file does not report. */
export function listSheetParts(entries: Map<string, Buffer>): SheetPart[] {
  const pathsById = readRelationships(entries, WORKBOOK_PATH);
  // A valid part has one owner. Returning it once bounds the total length of the scanned XML.
  const unreadEntries = new Map(entries);
  function takeEntry(path: string): Buffer | undefined {
    const entry = unreadEntries.get(path);
    unreadEntries.delete(path);
    return entry;
  }

  const tags = entries.get(WORKBOOK_PATH)?.toString().match(SHEET_TAG_PATTERN) ?? [];
  return tags.map((tag) => {
    const path = pathsById.get(getAttribute(tag, "id")) ?? "";
    const xml = takeEntry(path);
    const relatedPaths = xml ? [...readRelationships(entries, path).values()] : [];
    return {
      xml: xml ?? Buffer.alloc(0),
      isHidden: /hidden/i.test(getAttribute(tag, "state")),
      relatedParts: relatedPaths.flatMap((relatedPath) => takeEntry(relatedPath) ?? []),
    };
  });
}
