// Reads from the XML what the workbook library does not report: strikethrough, active filters, and
// the hidden rows, columns and sheets of ODS.
import { posix } from "node:path";
import { utils } from "@e965/xlsx";
import type { ArchiveEntries } from "./archive";
import { MAX_CELL_COUNT_PER_ROW, MAX_ROW_NUMBER, type SheetRow } from "./sheet";

export type RowMarker = (rowsByIndex: Map<number, SheetRow>, sheetIndex: number) => void;

/** Matches a filter's criteria; its buttons alone hide nothing. */
const FILTER_PATTERN =
  /[<:](?:filters|customFilters|top10|(?:dynamic|color|icon)Filter)[\s>]|\sfilterMode=["'](?:1|true)/;
const SAVED_VIEWS_TAG_PATTERN = /<\/?(?:\w+:)?customSheetViews>/;

/** Returns the XML from each opening tag of `name` to the next one. */
function splitElements(xml: string, name: string): string[] {
  return xml.split(new RegExp(`<(?:\\w+:)?${name}(?=[\\s/>])`)).slice(1);
}

function getAttribute(element: string, name: string): string {
  const tag = element.slice(0, element.indexOf(">"));
  return new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? "";
}

export function markStruckCell(row: SheetRow | undefined, columnIndex: number): void {
  if (row?.cells[columnIndex]) (row.struckColumnIndexes ??= new Set()).add(columnIndex);
}

/** Excel does not record which of the hidden rows a filter excludes. */
export function markFilteredRows(rowsByIndex: Map<number, SheetRow>): void {
  for (const row of rowsByIndex.values()) if (row.hiddenBy === "row") row.hiddenBy = "filter";
}

function hasActiveFilter(xml: string): boolean {
  // The filters of saved views are not applied.
  const [prefix = "", , suffix = ""] = xml.split(SAVED_VIEWS_TAG_PATTERN, 3);
  return FILTER_PATTERN.test(prefix) || FILTER_PATTERN.test(suffix);
}

function createXlsxMarker(readXml: (path: string) => string): RowMarker {
  /** Returns, by relationship ID, the paths that the part at `path` refers to. */
  function readRelationships(path: string): Map<string, string> {
    const { dir, base } = posix.parse(path);
    return new Map(
      splitElements(readXml(`${dir}/_rels/${base}.rels`), "Relationship").map((element) => [
        getAttribute(element, "Id"),
        posix.resolve("/", dir, getAttribute(element, "Target")).slice(1),
      ]),
    );
  }

  const pathsById = readRelationships("xl/workbook.xml");
  const sheets = splitElements(readXml("xl/workbook.xml"), "sheet");
  const stylesXml = readXml("xl/styles.xml");
  const isStruckByFont = splitElements(stylesXml, "font").map((font) =>
    /[<:]strike(?: val=["'](?:1|true)["'])? ?\/?>/.test(font),
  );
  const isStruckByStyle = splitElements(splitElements(stylesXml, "cellXfs")[0] ?? "", "xf").map(
    (style) => isStruckByFont[Number(getAttribute(style, "fontId"))],
  );

  return (rowsByIndex, sheetIndex) => {
    const path = pathsById.get(getAttribute(sheets[sheetIndex] ?? "", "id")) ?? "";
    for (const cell of isStruckByStyle.includes(true) ? splitElements(readXml(path), "c") : []) {
      if (!isStruckByStyle[Number(getAttribute(cell, "s"))]) continue;
      const { r: rowIndex, c: columnIndex } = utils.decode_cell(getAttribute(cell, "r"));
      markStruckCell(rowsByIndex.get(rowIndex), columnIndex);
    }

    if (![...rowsByIndex.values()].some(({ hiddenBy }) => hiddenBy === "row")) return;
    const paths = [path, ...readRelationships(path).values()];
    if (paths.some((partPath) => hasActiveFilter(readXml(partPath)))) markFilteredRows(rowsByIndex);
  };
}

/** Yields each index below `limit` with its element; one ODS element can stand for many. */
function* expandRepeatedElements(elements: string[], limit: number): Generator<[number, string]> {
  let index = 0;
  for (const element of elements) {
    const end = index + (Number(getAttribute(element, "number-\\w+-repeated")) || 1);
    for (; index < Math.min(end, limit); index++) yield [index, element];
  }
}

function createOdsMarker(xml: string): RowMarker {
  const styles = splitElements(xml.slice(0, xml.indexOf("<office:body")), "style");
  function findStyleNames(pattern: RegExp): Set<string> {
    const matches = styles.filter((style) => pattern.test(style));
    return new Set(matches.map((style) => getAttribute(style, "name")));
  }
  const struckStyleNames = findStyleNames(/text-line-through-style="(?!none)/);
  const hiddenStyleNames = findStyleNames(/table:display="false"/);
  const tables = splitElements(xml, "table");

  return (rowsByIndex, sheetIndex) => {
    const table = tables[sheetIndex] ?? "";
    const columns = [
      ...expandRepeatedElements(splitElements(table, "table-column"), MAX_CELL_COUNT_PER_ROW),
    ];
    const hiddenColumnIndexes = new Set(
      columns.flatMap(([index, column]) =>
        getAttribute(column, "visibility") === "collapse" ? index : [],
      ),
    );
    const isSheetHidden = hiddenStyleNames.has(getAttribute(table, "style-name"));
    for (const [rowIndex, element] of expandRepeatedElements(
      splitElements(table, "table-row"),
      MAX_ROW_NUMBER,
    )) {
      const row = rowsByIndex.get(rowIndex);
      if (!row) continue;
      const visibility = getAttribute(element, "visibility");
      row.hiddenColumnIndexes = hiddenColumnIndexes;
      if (visibility === "collapse") row.hiddenBy = "row";
      if (visibility === "filter") row.hiddenBy = "filter";
      if (isSheetHidden) row.hiddenBy = "sheet";
      const cells =
        struckStyleNames.size > 0 ? splitElements(element, "(?:covered-)?table-cell") : [];
      for (const [columnIndex, cell] of expandRepeatedElements(cells, row.cells.length)) {
        if (struckStyleNames.has(getAttribute(cell, "style-name")))
          markStruckCell(row, columnIndex);
      }
    }
  };
}

export function createRowMarker(entries: ArchiveEntries): RowMarker {
  const readXml = (path: string): string => entries.get(path)?.toString("latin1") ?? "";
  return entries.has("content.xml")
    ? createOdsMarker(readXml("content.xml"))
    : createXlsxMarker(readXml);
}
