import { venueListSchema, type List, type VenueSummary } from "@decivino/validators";
import { noContentSchema, type Transport } from "../transport";

export type FavouritesResource = {
  listVenues: () => Promise<List<VenueSummary>>;
  addVenue: (venueId: string) => Promise<void>;
  removeVenue: (venueId: string) => Promise<void>;
};

export function createFavouritesResource(sendRequest: Transport): FavouritesResource {
  return {
    listVenues: () => sendRequest({ method: "GET", path: "/favourites", schema: venueListSchema }),
    addVenue: (venueId) =>
      sendRequest({ method: "PUT", path: `/favourites/${venueId}`, schema: noContentSchema }),
    removeVenue: (venueId) =>
      sendRequest({ method: "DELETE", path: `/favourites/${venueId}`, schema: noContentSchema }),
  };
}
