import type { User } from "@decivino/validators";
import type { StoreDependencies } from "../dependencies";
import { NotFoundError } from "../errors";
import { createPhotoRecords } from "../models/photo.model";
import type { PhotoRecord } from "../models/records";
import { findPublicVenue, lockVenue } from "./venues.controller";

/** While its venue is not public, only that venue's operators and administrators get a photo. */
export async function getPhoto(
  { dataStore }: StoreDependencies,
  { id, size }: Pick<PhotoRecord, "id" | "size">,
  user: User | undefined,
): Promise<PhotoRecord & { isPublic: boolean }> {
  const photo = await dataStore.photos.findPhoto(id, size);
  if (photo) {
    const isPublic = (await findPublicVenue(dataStore, photo.venueId)) !== undefined;
    if (isPublic || user?.role === "admin" || user?.operatedVenueIds.includes(photo.venueId)) {
      return { ...photo, isPublic };
    }
  }
  throw new NotFoundError("photo", id);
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
