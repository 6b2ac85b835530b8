import { eventWithVenueSchema } from "@decivino/validators";
import type { Resource } from "../endpoint";

export const eventsResource = {
  getEvent: {
    method: "get",
    path: "/events/{id}",
    summary: "Get an event that has not ended, with its venue",
    access: "public",
    response: eventWithVenueSchema,
  },
} as const satisfies Resource;
