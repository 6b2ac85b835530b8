import {
  nearbyVenuesSchema,
  ownVenueRatingSchema,
  venueDetailSchema,
  venueListSchema,
  venueRatingDetailSchema,
  venueRatingPageSchema,
  type Coordinates,
  type List,
  type NearbyVenues,
  type OwnVenueRating,
  type Page,
  type RadiusQuery,
  type UpsertVenueRatingRequest,
  type VenueDetail,
  type VenueRating,
  type VenueRatingDetail,
  type VenueSummary,
} from "@decivino/validators";
import { noContentSchema, type Transport } from "../transport";

export type VenuesResource = {
  listNearby: (query: RadiusQuery) => Promise<NearbyVenues>;
  listNearest: (coordinates: Coordinates) => Promise<List<VenueSummary>>;
  searchByName: (text: string) => Promise<List<VenueSummary>>;
  getVenue: (venueId: string) => Promise<VenueDetail>;
  listRatings: (venueId: string, cursor?: string) => Promise<Page<VenueRating>>;
  getOwnRating: (venueId: string) => Promise<OwnVenueRating>;
  upsertRating: (venueId: string, rating: UpsertVenueRatingRequest) => Promise<VenueRatingDetail>;
  deleteRating: (venueId: string) => Promise<void>;
};

export function createVenuesResource(sendRequest: Transport): VenuesResource {
  return {
    listNearby: (query) =>
      sendRequest({ method: "GET", path: "/venues", query, schema: nearbyVenuesSchema }),
    listNearest: (coordinates) =>
      sendRequest({
        method: "GET",
        path: "/venues/nearest",
        query: coordinates,
        schema: venueListSchema,
      }),
    searchByName: (text) =>
      sendRequest({
        method: "GET",
        path: "/venues/search",
        query: { q: text },
        schema: venueListSchema,
      }),
    getVenue: (venueId) =>
      sendRequest({ method: "GET", path: `/venues/${venueId}`, schema: venueDetailSchema }),
    listRatings: (venueId, cursor) =>
      sendRequest({
        method: "GET",
        path: `/venues/${venueId}/ratings`,
        query: { cursor },
        schema: venueRatingPageSchema,
      }),
    getOwnRating: (venueId) =>
      sendRequest({
        method: "GET",
        path: `/venues/${venueId}/rating`,
        schema: ownVenueRatingSchema,
      }),
    upsertRating: (venueId, rating) =>
      sendRequest({
        method: "PUT",
        path: `/venues/${venueId}/rating`,
        json: rating,
        schema: venueRatingDetailSchema,
      }),
    deleteRating: (venueId) =>
      sendRequest({ method: "DELETE", path: `/venues/${venueId}/rating`, schema: noContentSchema }),
  };
}
