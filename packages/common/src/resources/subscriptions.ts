import { subscriptionListSchema } from "@decivino/validators";
import type { Resource } from "../endpoint";

export const subscriptionsResource = {
  listVenues: {
    method: "get",
    path: "/subscriptions",
    summary: "List the caller's subscribed venues with their current events",
    access: "member",
    response: subscriptionListSchema,
  },
  addVenue: {
    method: "put",
    path: "/subscriptions/{venueId}",
    summary: "Add a venue to the caller's subscriptions",
    access: "member",
  },
  removeVenue: {
    method: "delete",
    path: "/subscriptions/{venueId}",
    summary: "Remove a venue from the caller's subscriptions",
    access: "member",
  },
} as const satisfies Resource;
