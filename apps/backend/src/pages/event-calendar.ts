import type { EventWithVenue } from "@decivino/validators";
import createCalendar, { ICalEventStatus } from "ical-generator";

/** Times are in UTC. The stable UID lets a calendar recognise a second download of one event. */
export function serializeEventCalendar(
  event: EventWithVenue,
  publicUrl: string,
  now: Date,
): string {
  const { name, address, lat, lng } = event.venue;
  return createCalendar({
    prodId: { company: "Decivino", product: "Events" },
    events: [
      {
        id: event.id,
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
  }).toString();
}
