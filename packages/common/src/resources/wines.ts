import {
  ownWineRatingSchema,
  wineRatingDetailSchema,
  wineRatingPageSchema,
  wineSearchPageSchema,
  wineWithVenueSchema,
  type OwnWineRating,
  type Page,
  type UpsertWineRatingRequest,
  type WineRating,
  type WineRatingDetail,
  type WineSearchQuery,
  type WineWithVenue,
} from "@decivino/validators";
import { noContentSchema, type Transport } from "../transport";

export type WinesResource = {
  searchWines: (query: WineSearchQuery) => Promise<Page<WineWithVenue>>;
  getWine: (wineId: string) => Promise<WineWithVenue>;
  listRatings: (wineId: string, cursor?: string) => Promise<Page<WineRating>>;
  getOwnRating: (wineId: string) => Promise<OwnWineRating>;
  upsertRating: (wineId: string, rating: UpsertWineRatingRequest) => Promise<WineRatingDetail>;
  deleteRating: (wineId: string) => Promise<void>;
};

export function createWinesResource(sendRequest: Transport): WinesResource {
  return {
    searchWines: (query) =>
      sendRequest({ method: "GET", path: "/wines", query, schema: wineSearchPageSchema }),
    getWine: (wineId) =>
      sendRequest({ method: "GET", path: `/wines/${wineId}`, schema: wineWithVenueSchema }),
    listRatings: (wineId, cursor) =>
      sendRequest({
        method: "GET",
        path: `/wines/${wineId}/ratings`,
        query: { cursor },
        schema: wineRatingPageSchema,
      }),
    getOwnRating: (wineId) =>
      sendRequest({ method: "GET", path: `/wines/${wineId}/rating`, schema: ownWineRatingSchema }),
    upsertRating: (wineId, rating) =>
      sendRequest({
        method: "PUT",
        path: `/wines/${wineId}/rating`,
        json: rating,
        schema: wineRatingDetailSchema,
      }),
    deleteRating: (wineId) =>
      sendRequest({ method: "DELETE", path: `/wines/${wineId}/rating`, schema: noContentSchema }),
  };
}
