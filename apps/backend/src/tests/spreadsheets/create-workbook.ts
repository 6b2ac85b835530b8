import { strToU8, zipSync } from "fflate";

const CONTENT_TYPES_XML =
  '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/><Override PartName="/xl/styles.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.styles+xml"/></Types>';
/** Style 2 is struck through. */
const STYLES_XML =
  '<styleSheet><fonts><font></font><font><strike/></font></fonts><fills><fill><patternFill patternType="none"/></fill></fills><cellXfs><xf fontId="0" fillId="0"/><xf fontId="0" fillId="0"/><xf fontId="1" fillId="0"/></cellXfs></styleSheet>';

type Cell = string | number | boolean | null;

function formatCellXml(value: Cell, address: string) {
  if (value === null) return "";
  if (typeof value === "string")
    return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return `<c r="${address}" t="${typeof value === "boolean" ? "b" : "n"}"><v>${Number(value)}</v></c>`;
}

function formatRowXml(cells: Cell[], rowIndex: number) {
  const cellsXml = cells.map((value, index) =>
    formatCellXml(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cellsXml.join("")}</row>`;
}

function formatMergesXml(ranges: string[] = []) {
  return `<mergeCells>${ranges.map((range) => `<mergeCell ref="${range}"/>`).join("")}</mergeCells>`;
}

/** Returns a minimal XLSX file. A sheet is its rows, the XML inside its `sheetData`, or `null` for a chart. */
export function createWorkbook(
  sheetsByName: Record<string, Cell[][] | string | null>,
  mergedRangesByName: Record<string, string[]> = {},
) {
  const names = Object.keys(sheetsByName);
  const relationshipType = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationships = names.map(
    (name, index) =>
      `<Relationship Id="rId${index}" Type="${relationshipType}/${sheetsByName[name] === null ? "chartsheet" : "worksheet"}" Target="worksheets/sheet${index}.xml"/>`,
  );
  const worksheets = Object.entries(sheetsByName).map(([name, rows], index) => [
    `xl/worksheets/sheet${index}.xml`,
    strToU8(
      `<worksheet xmlns:r="${relationshipType}"><sheetData>${typeof rows === "string" ? rows : (rows ?? []).map(formatRowXml).join("")}</sheetData>${formatMergesXml(mergedRangesByName[name])}</worksheet>`,
    ),
  ]);
  return Buffer.from(
    zipSync(
      {
        ...Object.fromEntries(worksheets),
        "[Content_Types].xml": strToU8(CONTENT_TYPES_XML),
        "xl/styles.xml": strToU8(STYLES_XML),
        "xl/workbook.xml": strToU8(
          `<workbook xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="${relationshipType}"><sheets>${sheets.join("")}</sheets></workbook>`,
        ),
        "xl/_rels/workbook.xml.rels": strToU8(
          `<Relationships>${relationships.join("")}</Relationships>`,
        ),
      },
      { level: 1 },
    ),
  );
}
