import { crc32 } from "node:zlib";
import { LIMITS } from "@decivino/validators";
import type { Metadata } from "sharp";
import { RequestError } from "../errors";

// Each of these keeps the decoder's memory at about 100 MB.
const MAX_FRAME_BYTES = 100_000_000;
const MAX_SIDE_PIXELS = 16_384;
const MAX_PNG_SIDE_PIXELS = 10_000;

const PNG_SIGNATURE_BYTES = 8;
const PNG_COMPRESSED_TEXT_TYPES = ["zTXt", "iTXt"];
const PNG_IGNORED_TYPE = "skIp";

/** Progressive, interlaced and WebP images can need the whole frame, at two bytes a sample. */
function getMaxPixelCount({ format, isProgressive, channels }: Metadata): number {
  const isDecodedByRow = !isProgressive && format !== "webp";
  return isDecodedByRow ? LIMITS.photoPixelCount : Math.floor(MAX_FRAME_BYTES / (2 * channels));
}

/** A PNG cannot be scaled while it is decoded, so its rows are buffered at their full width. */
function getMaxSidePixels({ format, depth }: Metadata): number {
  if (format !== "png") return MAX_SIDE_PIXELS;
  return depth === "ushort" ? MAX_PNG_SIDE_PIXELS / 2 : MAX_PNG_SIDE_PIXELS;
}

export function assertWithinPixelLimits(metadata: Metadata): void {
  const { format, width, height, isProgressive } = metadata;
  const maxPixelCount = getMaxPixelCount(metadata);
  const maxSidePixels = getMaxSidePixels(metadata);
  if (width * height <= maxPixelCount && Math.max(width, height) <= maxSidePixels) return;
  throw new RequestError(
    "payload_too_large",
    `this ${isProgressive ? "progressive " : ""}${format} image must have at most ` +
      `${maxPixelCount} pixels and ${maxSidePixels} on a side, received ${width} x ${height}`,
  );
}

/**
 * Gives each compressed text chunk a type that decoders skip, in place. sharp inflates them while
 * it reads the header, and 1 MB of them can expand to 1 GB.
 */
export function disablePngTextChunks(png: Buffer): void {
  // A chunk is its data's length, its type, the data, and a checksum; all but the data are 4 bytes.
  let offset = PNG_SIGNATURE_BYTES;
  while (offset + 8 <= png.length) {
    const checksumOffset = offset + 8 + png.readUInt32BE(offset);
    const typeAndData = png.subarray(offset + 4, checksumOffset);
    offset = checksumOffset + 4;
    if (!PNG_COMPRESSED_TEXT_TYPES.includes(typeAndData.toString("latin1", 0, 4))) continue;
    typeAndData.write(PNG_IGNORED_TYPE);
    if (offset <= png.length) png.writeUInt32BE(crc32(typeAndData), checksumOffset);
  }
}
