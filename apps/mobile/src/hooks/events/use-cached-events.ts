import type { List, NearbyEvent, VenueEvent, VenueSummary } from "@decivino/validators";
import { useCachedRecords } from "@/hooks/use-cached-records";
import { useVenueCatalog } from "@/hooks/venues/use-venue-catalog";
import { compareEventStarts } from "@/runtime/query-cache/event-catalog";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";

/** An event that is known only from a venue's card has no description. */
function joinCatalogs(events: VenueEvent[], venues: VenueSummary[]): NearbyEvent[] {
  const venuesById = new Map(venues.map((venue) => [venue.id, venue]));
  const eventsById = new Map<string, NearbyEvent>();
  for (const venue of venues) {
    const defaults = { venue, venueId: venue.id, description: "", status: "scheduled" } as const;
    for (const event of venue.nextEvents) eventsById.set(event.id, { ...defaults, ...event });
  }
  for (const event of events) {
    const venue = venuesById.get(event.venueId);
    if (venue) eventsById.set(event.id, { ...event, venue });
  }
  return [...eventsById.values()];
}

/** Returns the matching events that the backend has returned earlier, by start time. */
export function useCachedEvents(isMatch: (event: NearbyEvent) => boolean): NearbyEvent[] {
  const [catalog] = useCachedRecords<List<VenueEvent>>(PERSISTED_QUERIES.eventCatalog.keyPrefix);
  const events = catalog?.data.items;
  return (
    useVenueCatalog((venues) =>
      joinCatalogs(events ?? [], venues)
        .filter(isMatch)
        .sort(compareEventStarts),
    ) ?? []
  );
}
