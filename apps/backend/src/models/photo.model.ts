import { randomUUID } from "node:crypto";
import { LIMITS } from "@decivino/validators";
import sharp, { type ResizeOptions } from "sharp";
import { RequestError } from "../errors";
import type { PhotoRecord, PhotoSize } from "./records";

const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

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
export async function createPhotoRecords(
  venueId: string,
  image: Uint8Array,
): Promise<PhotoRecord[]> {
  if (image.length === 0) throwUnsupportedImage();
  const { format, width, height } = await sharp(image, { limitInputPixels: false, failOn: "error" })
    .metadata()
    .catch(throwUnsupportedImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnsupportedImage();
  if (width * height > LIMITS.photoPixelCount) {
    throw new RequestError(
      "payload_too_large",
      `an image has at most ${LIMITS.photoPixelCount} pixels, received ${width} x ${height}`,
    );
  }

  const id = randomUUID();
  const detailBytes = await encodeJpeg(image, "detail");
  return [
    { id, venueId, size: "detail", bytes: detailBytes },
    { id, venueId, size: "list", bytes: await encodeJpeg(detailBytes, "list") },
  ];
}
