import {
  eventWithVenueSchema,
  nearbyEventPageSchema,
  nearbyEventQuerySchema,
} from "@decivino/validators";
import type { Resource } from "../endpoint";

export const eventsResource = {
  listNearby: {
    method: "get",
    path: "/events",
    summary: "List the scheduled events within a radius that have not ended, by start time",
    access: "public",
    query: nearbyEventQuerySchema,
    response: nearbyEventPageSchema,
  },
  getEvent: {
    method: "get",
    path: "/events/{id}",
    summary: "Get an event that has not ended, with its venue",
    access: "public",
    response: eventWithVenueSchema,
  },
} as const satisfies Resource;
