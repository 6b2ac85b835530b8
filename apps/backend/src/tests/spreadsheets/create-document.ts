import { strToU8, zipSync } from "fflate";

/** `x` and `y` are in points from the bottom left corner. */
export type PdfText = [x: number, y: number, text: string];

/** Returns a one-page PDF without a cross-reference table, which readers rebuild. */
export function createPdfFromStream(stream: Buffer, filter = "") {
  const font = "<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>";
  return Buffer.concat([
    Buffer.from(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F ${font}>>>>>> endobj
4 0 obj <</Length ${stream.length}${filter}>> stream\n`),
    stream,
    Buffer.from("\nendstream endobj\ntrailer <</Root 1 0 R>>\n%%EOF"),
  ]);
}

export function createPdf(texts: PdfText[], pathOperators = "") {
  const operators = texts.map(([x, y, text]) => `BT /F 10 Tf ${x} ${y} Td (${text}) Tj ET`);
  return createPdfFromStream(Buffer.from([...operators, pathOperators].join("\n"), "latin1"));
}

/** Text that starts with `~` is struck through. */
function formatParagraphXml(text: string) {
  const properties = text.startsWith("~") ? "<w:rPr><w:strike/></w:rPr>" : "";
  const content = text
    .replace(/^~/, "")
    .replaceAll("&", "&amp;")
    .replaceAll("\t", "</w:t><w:tab/><w:t>");
  return `<w:p><w:r>${properties}<w:t>${content}</w:t></w:r></w:p>`;
}

/** Each block is a paragraph, or the cells of a table's row. */
export function createDocx(blocks: (string | string[])[]) {
  const body = blocks.map((block) =>
    typeof block === "string"
      ? formatParagraphXml(block)
      : `<w:tbl><w:tr>${block.map((cell) => `<w:tc>${cell.split("\n").map(formatParagraphXml).join("")}</w:tc>`).join("")}</w:tr></w:tbl>`,
  );
  return zipSync({
    "word/document.xml": strToU8(
      `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${body.join("")}</w:body></w:document>`,
    ),
  });
}
