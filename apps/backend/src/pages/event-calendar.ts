import type { EventWithVenue } from "@decivino/validators";
import createCalendar, { ICalEventStatus } from "ical-generator";
import type { EventRecord } from "../models/records";

/** Times are in UTC. A calendar replaces its entry with one of the same UID and a higher SEQUENCE. */
export function serializeEventCalendar(
  event: EventRecord & EventWithVenue,
  publicUrl: string,
  now: Date,
): string {
  const { name, address, lat, lng } = event.venue;
  const calendar = createCalendar({
    prodId: { company: "Decivino", product: "Events" },
    events: [
      {
        id: event.id,
        sequence: event.revision,
        stamp: now,
        start: new Date(event.startsAt),
        end: new Date(event.endsAt),
        summary: event.title,
        description: event.description || null,
        location: { title: `${name}, ${address}`, geo: { lat, lon: lng } },
        url: `${publicUrl}/event/${event.id}`,
        status:
          event.status === "cancelled" ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      },
    ],
  });
  // RFC 5545 ends every line with CRLF, and the library omits the last one.
  return `${calendar.toString()}\r\n`;
}
