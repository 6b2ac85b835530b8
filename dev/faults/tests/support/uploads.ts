import { constants, crc32, deflateRawSync, deflateSync, gzipSync } from "node:zlib";
import { createWorkbook } from "@decivino/backend/tests/spreadsheets/create-workbook";
import { LIMITS } from "@decivino/validators";
import sharp, { type JpegOptions } from "sharp";

const MEBIBYTE = 1024 * 1024;
const WINE_LIST_HEADER = ["Name", "Colour", "Glass", "Price", "Description"];

export function createImage(width: number, height: number, channels: 3 | 4 = 3) {
  return sharp({ create: { width, height, channels, background: "maroon" } });
}

/** Decoders ignore the bytes that follow the image. */
export function padToPhotoLimit(image: Buffer) {
  return Buffer.concat([image], LIMITS.photoBytes);
}

/** A few hundred bytes whose frame header declares the given size. */
export async function createJpegHeader(width: number, height: number, options: JpegOptions = {}) {
  const jpeg = await createImage(8, 8).jpeg(options).toBuffer();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, options.progressive ? 0xc2 : 0xc0]));
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

/** A lossless WebP header holds both dimensions, less one, in 14 bits each. */
export async function createWebpHeader(width: number, height: number) {
  const webp = await createImage(8, 8).webp({ lossless: true }).toBuffer();
  webp.writeUInt32LE((width - 1) | ((height - 1) << 14), webp.indexOf("VP8L") + 9);
  return webp;
}

/** A small picture whose compressed comments expand to 1 GB. */
export async function createPngWithLargeComments() {
  const png = await createImage(8, 8).png().toBuffer();
  const content = Buffer.concat([
    Buffer.from("zTXtComment\0\0"),
    deflateSync(Buffer.alloc(4 * MEBIBYTE, "a")),
  ]);
  const chunk = Buffer.concat([Buffer.alloc(4), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(content.length - "zTXt".length);
  chunk.writeUInt32BE(crc32(content), chunk.length - 4);
  const dataOffset = png.indexOf("IDAT") - 4;
  return Buffer.concat([
    png.subarray(0, dataOffset),
    ...Array(256).fill(chunk),
    png.subarray(dataOffset),
  ]);
}

/** A gzip-compressed SVG image with ten million elements. */
export function createCompressedSvg() {
  return Buffer.concat([
    gzipSync('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8">'),
    ...Array(100).fill(gzipSync("<g/>".repeat(100_000))),
    gzipSync("</svg>"),
  ]);
}

function buildWineRows(wineCount: number, descriptionLength: number) {
  const description = "ž".repeat(descriptionLength);
  const rows = Array.from({ length: wineCount }, (_, index) => [
    `Wine no${index}x`,
    "white",
    "100 ml",
    "95",
    description,
  ]);
  return [WINE_LIST_HEADER, ...rows];
}

export function createWineCsv(wineCount: number, descriptionLength = 0) {
  return Buffer.from(buildWineRows(wineCount, descriptionLength).join("\n"));
}

/** ZIP entries that each declare 100 bytes and expand to `entryMebibytes`. */
export function createUnderstatedArchive(entryCount: number, entryMebibytes: number) {
  const block = deflateRawSync(Buffer.alloc(MEBIBYTE, " "), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const content = Buffer.concat([...Array(entryMebibytes).fill(block), deflateRawSync("")]);
  const workbook = createWorkbook({ Wines: "" });
  const [compressedSizeOffset, unpackedSizeOffset, nameLengthOffset, nameOffset] = [18, 22, 26, 30];
  const header = workbook.subarray(0, nameOffset + workbook.readUInt16LE(nameLengthOffset));
  header.writeUInt32LE(content.length, compressedSizeOffset);
  header.writeUInt32LE(100, unpackedSizeOffset);
  return Buffer.concat(Array(entryCount).fill([header, content]).flat());
}

/** A full wine list, and three sheets of formatted empty cells that add `paddingBytes` of XML. */
export function createPaddedWorkbook(paddingBytes: number) {
  // One character outside Latin-1 doubles the memory of the decoded XML.
  let padding = "<!--ž-->";
  for (let rowNumber = 1; padding.length < paddingBytes / 3; rowNumber++) {
    const cells = [..."ABCDEFGHIJ"].map((column) =>
      `<c r="${column}${rowNumber}" s="1"/>`.padEnd(200),
    );
    padding += `<row r="${rowNumber}">${cells.join("")}</row>`;
  }
  return createWorkbook({
    Wines: buildWineRows(LIMITS.winesPerVenue, 10),
    A: padding,
    B: padding,
    C: padding,
  });
}
