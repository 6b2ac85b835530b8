import type { VenueEvent } from "@decivino/validators";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { hasEventEnded } from "@/lib/time/venue-time";

/** Drops each event when it ends, also from cached data and while the screen stays open. */
export function useUpcomingEvents<Item extends VenueEvent>(events: Item[]): Item[] {
  const currentMinute = useCurrentMinute();
  return events.filter((event) => !hasEventEnded(event, currentMinute));
}
