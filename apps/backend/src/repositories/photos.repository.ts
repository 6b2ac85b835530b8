import type { Database } from "../database/tables";
import type { PhotoRecord, PhotoSize } from "../models/records";

export type PhotoRepository = {
  findPhoto: (photoId: string, size: PhotoSize) => Promise<PhotoRecord | undefined>;
  replaceVenuePhotos: (venueId: string, photos: PhotoRecord[]) => Promise<void>;
};

export function createPhotoRepository(database: Database): PhotoRepository {
  return {
    findPhoto: (photoId, size) =>
      database
        .selectFrom("photos")
        .selectAll()
        .where("id", "=", photoId)
        .where("size", "=", size)
        .executeTakeFirst(),

    async replaceVenuePhotos(venueId, photos) {
      await database.deleteFrom("photos").where("venueId", "=", venueId).execute();
      if (photos.length > 0) await database.insertInto("photos").values(photos).execute();
    },
  };
}
