import { venueListSchema } from "@decivino/validators";
import type { Resource } from "../endpoint";

export const favouritesResource = {
  listVenues: {
    method: "get",
    path: "/favourites",
    summary: "List the caller's favourite venues, newest first",
    access: "member",
    response: venueListSchema,
  },
  addVenue: {
    method: "put",
    path: "/favourites/{venueId}",
    summary: "Add a venue to the caller's favourites",
    access: "member",
  },
  removeVenue: {
    method: "delete",
    path: "/favourites/{venueId}",
    summary: "Remove a venue from the caller's favourites",
    access: "member",
  },
} as const satisfies Resource;
