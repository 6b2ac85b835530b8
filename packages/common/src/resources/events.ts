import { eventWithVenueSchema, type EventWithVenue } from "@decivino/validators";
import type { Transport } from "../transport";

export type EventsResource = {
  getEvent: (eventId: string) => Promise<EventWithVenue>;
};

export function createEventsResource(sendRequest: Transport): EventsResource {
  return {
    getEvent: (eventId) =>
      sendRequest({ method: "GET", path: `/events/${eventId}`, schema: eventWithVenueSchema }),
  };
}
