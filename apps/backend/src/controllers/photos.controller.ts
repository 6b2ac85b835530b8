import type { StoreDependencies } from "../dependencies";
import { NotFoundError } from "../errors";
import { createPhotoRecords } from "../models/photo.model";
import type { PhotoRecord, PhotoSize } from "../models/records";
import { findPublicVenue, lockVenue } from "./venues.controller";

export async function getPublicPhoto(
  { dataStore }: StoreDependencies,
  photoId: string,
  size: PhotoSize,
): Promise<PhotoRecord> {
  const photo = await dataStore.photos.findPhoto(photoId, size);
  if (photo && (await findPublicVenue(dataStore, photo.venueId))) return photo;
  throw new NotFoundError("photo", photoId);
}

/** Removes the photo when `image` is `null`. Each upload gets a new URL, so URLs are immutable. */
export async function replaceVenuePhoto(
  { dataStore, clock }: StoreDependencies,
  venueId: string,
  image: Uint8Array | null,
): Promise<void> {
  const photos = image ? await createPhotoRecords(venueId, image) : [];
  await dataStore.runTransaction(async (transaction) => {
    const venue = await lockVenue(transaction, venueId);
    await transaction.photos.replaceVenuePhotos(venueId, photos);
    await transaction.venues.saveVenues([
      { ...venue, photoId: photos[0]?.id ?? null, updatedAt: clock.now().toISOString() },
    ]);
  });
}
