import sharp, { type ResizeOptions } from "sharp";
import { RequestError } from "../errors";
import { assertWithinPixelLimits, disablePngTextChunks } from "./image-limits";
import type { PhotoRecord, PhotoSize } from "../models/records";

const PNG_SIGNATURE = "89504e47";
/** JPEG, PNG or WebP. To identify another format, such as SVG, sharp would parse the whole file. */
const SIGNATURE_PATTERN = new RegExp(`^(ffd8ff|${PNG_SIGNATURE}|52494646.{8}57454250)`);
const SIGNATURE_BYTE_COUNT = 12;

// An upload is never decoded twice, so libvips's operation cache would only retain memory.
sharp.cache(false);
// Each further thread would hold its own row buffers.
sharp.concurrency(1);

const RESIZE_OPTIONS_BY_SIZE: Record<PhotoSize, ResizeOptions> = {
  detail: { width: 1600, height: 1600 },
  list: { width: 480, height: 480 },
};

function throwUnsupportedImage(cause?: unknown): never {
  const message = "the body must be a complete JPEG, PNG or WebP image";
  throw new RequestError("unsupported_media_type", message, { cause });
}

/** sharp writes no metadata unless asked to, so the output has no GPS position. */
async function encodeJpeg(image: Uint8Array, size: PhotoSize): Promise<PhotoRecord["bytes"]> {
  const bytes = await sharp(image, { autoOrient: true, failOn: "error" })
    .resize({ ...RESIZE_OPTIONS_BY_SIZE[size], fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer()
    .catch(throwUnsupportedImage);
  return new Uint8Array(bytes);
}

/** Re-encodes an upload in each size. Its dimensions are checked before any pixel is decoded. */
export async function encodePhoto(
  upload: Uint8Array,
): Promise<Pick<PhotoRecord, "size" | "bytes">[]> {
  const image = Buffer.from(upload.buffer, upload.byteOffset, upload.byteLength);
  const signature = image.toString("hex", 0, SIGNATURE_BYTE_COUNT);
  if (!SIGNATURE_PATTERN.test(signature)) throwUnsupportedImage();
  if (signature.startsWith(PNG_SIGNATURE)) disablePngTextChunks(image);
  const metadata = await sharp(image, { limitInputPixels: false, failOn: "error" })
    .metadata()
    .catch(throwUnsupportedImage);
  assertWithinPixelLimits(metadata);

  const detailBytes = await encodeJpeg(image, "detail");
  return [
    { size: "detail", bytes: detailBytes },
    { size: "list", bytes: await encodeJpeg(detailBytes, "list") },
  ];
}
