import { strToU8, zipSync } from "fflate";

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

/** Returns a minimal XLSX file. A sheet is its rows, or the XML inside its `sheetData`. */
export function createWorkbook(sheetsByName: Record<string, Cell[][] | string>) {
  const names = Object.keys(sheetsByName);
  const relationshipType = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const relationships = names.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${relationshipType}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const worksheets = Object.values(sheetsByName).map((rows, index) => [
    `xl/worksheets/sheet${index}.xml`,
    strToU8(
      `<worksheet><sheetData>${typeof rows === "string" ? rows : rows.map(formatRowXml).join("")}</sheetData></worksheet>`,
    ),
  ]);
  return Buffer.from(
    zipSync({
      ...Object.fromEntries(worksheets),
      "xl/workbook.xml": strToU8(
        `<workbook xmlns:r="${relationshipType}"><sheets>${sheets.join("")}</sheets></workbook>`,
      ),
      "xl/_rels/workbook.xml.rels": strToU8(
        `<Relationships>${relationships.join("")}</Relationships>`,
      ),
    }),
  );
}
