import {
  getLocalDateTime,
  getOpenStatus,
  MILLISECONDS_PER_MINUTE,
  resolveLocalDateTime,
  type LocalDateTime,
  type OpenStatus,
} from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";

/** A date and time are read on each venue's own clock, so a trip abroad needs no conversion. */
export type OpenFilter = "now" | LocalDateTime;

/** Returns `undefined` unless `openFilter` names a date and time. */
export function getPlannedInstant(
  openFilter: OpenFilter | null,
  timeZone: string,
): Date | undefined {
  return openFilter === null || openFilter === "now"
    ? undefined
    : resolveLocalDateTime(openFilter, timeZone);
}

/** Returns the state at the planned time, or without one, at `currentInstant`. */
export function getOpenState(
  venue: VenueSummary,
  openFilter: OpenFilter | null,
  currentInstant: Date,
): OpenStatus["state"] {
  return getOpenStatus(venue, getPlannedInstant(openFilter, venue.timeZone) ?? currentInstant)
    .state;
}

export function addMinutes(dateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  const epochMs = resolveLocalDateTime(dateTime, "UTC").getTime();
  return getLocalDateTime(new Date(epochMs + minuteCount * MILLISECONDS_PER_MINUTE), "UTC");
}

export function isEarlier(left: LocalDateTime, right: LocalDateTime): boolean {
  return left.date + left.time < right.date + right.time;
}
