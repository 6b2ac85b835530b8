import { createPhotoRecords } from "@decivino/backend/models/photo.model";
import type { PhotoRecord } from "@decivino/backend/models/records";
import { renderCover } from "../covers/render-cover";
import { createSampleId } from "./identifiers";
import type { SampleVenue } from "./venues";

export type SampleVenueWithPhotos = SampleVenue & { photos: PhotoRecord[] };

export async function attachPhotos(sample: SampleVenue): Promise<SampleVenueWithPhotos> {
  const { venue, cover } = sample;
  if (!cover) return { ...sample, photos: [] };

  const image = await renderCover(cover, venue.name);
  const photos = await createPhotoRecords(venue.id, image);
  // Photo URLs are cached as immutable, so the ID must change whenever the image does.
  const photoId = createSampleId(venue.id, image.toString("base64"));
  return {
    ...sample,
    venue: { ...venue, photoId },
    photos: photos.map((photo) => ({ ...photo, id: photoId })),
  };
}
