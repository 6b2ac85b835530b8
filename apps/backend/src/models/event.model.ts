import { getLocalMinutes, resolveLocalMinutes } from "@decivino/common";
import { MINUTES_PER_DAY, type VenueEvent } from "@decivino/validators";
import type { VenueRecord } from "./records";

/** The second one takes over in a response or a cache that outlives the first. */
const NEXT_EVENT_COUNT = 2;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

type EventPeriod = Pick<VenueEvent, "startsAt" | "endsAt">;

/** Keeps the wall-clock times in `timeZone`, or the duration if a clock change skips the start. */
export function addWeeks(period: EventPeriod, weekCount: number, timeZone: string): EventPeriod {
  const moveTimestamp = (timestamp: string): number =>
    getLocalMinutes(new Date(timestamp), timeZone) + weekCount * MINUTES_PER_WEEK;
  const startMinutes = moveTimestamp(period.startsAt);
  const start = resolveLocalMinutes(startMinutes, timeZone);
  let end = resolveLocalMinutes(moveTimestamp(period.endsAt), timeZone);
  if (end <= start || getLocalMinutes(start, timeZone) !== startMinutes) {
    end = new Date(start.getTime() + Date.parse(period.endsAt) - Date.parse(period.startsAt));
  }
  return { startsAt: start.toISOString(), endsAt: end.toISOString() };
}

/** `events` must hold every event of the venue that ends after `now`, ordered by `startsAt`. */
export function applyNextEvents(venue: VenueRecord, events: VenueEvent[], now: Date): VenueRecord {
  const nextEvents = events
    .filter(({ venueId, status }) => venueId === venue.id && status === "scheduled")
    .filter(({ endsAt }) => endsAt > now.toISOString())
    .slice(0, NEXT_EVENT_COUNT)
    .map(({ id, title, startsAt, endsAt }) => ({ id, title, startsAt, endsAt }));
  const [nextEventsExpireAt = null] = nextEvents.map(({ endsAt }) => endsAt).sort();
  return { ...venue, nextEvents, nextEventsExpireAt };
}
