import { venueEventSchema, type VenueEvent } from "@decivino/validators";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { hasEventEnded } from "@/lib/time/venue-time";
import { createPersistOptions } from "./persisted-store";

// Write-only calendar access cannot read entries, so the app records the events that it has added.

const calendarStateSchema = z.object({
  addedEvents: z.array(venueEventSchema.pick({ id: true, startsAt: true, endsAt: true })),
});
type CalendarState = z.output<typeof calendarStateSchema>;

/** `outdated` means that the event was rescheduled after it was added. */
export type CalendarEntryStatus = "absent" | "added" | "outdated";

export const useCalendarStore = create<CalendarState>()(
  persist(
    (): CalendarState => ({ addedEvents: [] }),
    createPersistOptions("calendar", calendarStateSchema),
  ),
);

export function useCalendarEntryStatus({ id, startsAt, endsAt }: VenueEvent): CalendarEntryStatus {
  return useCalendarStore(({ addedEvents }) => {
    const addedEvent = addedEvents.find((event) => event.id === id);
    if (!addedEvent) return "absent";
    return addedEvent.startsAt === startsAt && addedEvent.endsAt === endsAt ? "added" : "outdated";
  });
}

export function recordCalendarEntry({ id, startsAt, endsAt }: VenueEvent): void {
  const now = new Date();
  useCalendarStore.setState(({ addedEvents }) => ({
    addedEvents: [
      ...addedEvents.filter((event) => event.id !== id && !hasEventEnded(event, now)),
      { id, startsAt, endsAt },
    ],
  }));
}
