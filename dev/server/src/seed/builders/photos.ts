import { readFile } from "node:fs/promises";
import { createPhotoRecords } from "@decivino/backend/models/photo.model";
import type { PhotoRecord } from "@decivino/backend/models/records";
import { createSampleId } from "./identifiers";
import type { SampleVenue } from "./venues";

export type SampleVenueWithPhotos = SampleVenue & { photos: PhotoRecord[] };

export function readCover(coverName: string): Promise<Buffer> {
  return readFile(new URL(`../content/covers/${coverName}.webp`, import.meta.url));
}

export async function attachPhotos(sample: SampleVenue): Promise<SampleVenueWithPhotos> {
  const { venue, coverName } = sample;
  if (!coverName) return { ...sample, photos: [] };

  const image = await readCover(coverName);
  const photos = await createPhotoRecords(venue.id, image);
  // Photo URLs are cached as immutable, so the ID must change whenever the image does.
  const photoId = createSampleId(venue.id, image.toString("base64"));
  return {
    ...sample,
    venue: { ...venue, photoId },
    photos: photos.map((photo) => ({ ...photo, id: photoId })),
  };
}
