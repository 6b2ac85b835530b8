import { randomUUID } from "node:crypto";
import { runDecoder } from "../decoder/run-decoder";
import type { PhotoRecord } from "./records";

export async function createPhotoRecords(
  venueId: string,
  upload: Uint8Array,
): Promise<PhotoRecord[]> {
  const id = randomUUID();
  const images = await runDecoder("encodePhoto", upload);
  return images.map((image) => ({ id, venueId, ...image }));
}
