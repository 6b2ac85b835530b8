import { MINUTES_PER_DAY, parseTimeOfDay } from "@decivino/validators";
import { memoizeFunction } from "./memoize";

// "Local minutes" count wall-clock minutes since 1970-01-01 00:00 in a time zone, and an
// "epoch day" counts calendar days since that date. Neither is affected by daylight saving.

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;

/** Current UTC offsets, and the instants at which they change, are multiples of this. */
const OFFSET_RESOLUTION_MINUTES = 15;

/** A wall-clock reading: `date` is `YYYY-MM-DD` and `time` is `HH:mm`. */
export type LocalDateTime = { date: string; time: string };

/** Zones that are newer than Android 7's database, each with an older one that has its clock. */
const OLDER_TIME_ZONES: Record<string, string> = {
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "Etc/GMT+3",
  "America/Nuuk": "America/Godthab",
  "America/Punta_Arenas": "Etc/GMT+3",
  "Asia/Atyrau": "Asia/Aqtau",
  "Asia/Famagusta": "Asia/Nicosia",
  "Asia/Qostanay": "Asia/Aqtau",
  "Asia/Yangon": "Asia/Rangoon",
  "Europe/Kyiv": "Europe/Kiev",
  "Europe/Saratov": "Europe/Samara",
  "Pacific/Kanton": "Pacific/Enderbury",
};

// Hermes on iOS splits parts at punctuation, so only numeric en-US fields are reliable.
function createFieldFormatter(timeZone: string | undefined): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat("en-US", {
    timeZone,
    hourCycle: "h23",
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
  });
}

const getFieldFormatter = memoizeFunction((timeZone: string): Intl.DateTimeFormat => {
  try {
    return createFieldFormatter(timeZone);
  } catch {
    // Android throws for a zone that the system lacks. Without an older one, the device's applies.
    return createFieldFormatter(OLDER_TIME_ZONES[timeZone]);
  }
});

const computeOffsetMinutes = memoizeFunction((epochMinutes: number, timeZone: string): number => {
  const parts = getFieldFormatter(timeZone).formatToParts(epochMinutes * MILLISECONDS_PER_MINUTE);
  const getField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const localMs = Date.UTC(
    getField("year"),
    getField("month") - 1,
    getField("day"),
    getField("hour"),
    getField("minute"),
  );
  return localMs / MILLISECONDS_PER_MINUTE - epochMinutes;
});

function floorToOffsetResolution(epochMinutes: number): number {
  return Math.floor(epochMinutes / OFFSET_RESOLUTION_MINUTES) * OFFSET_RESOLUTION_MINUTES;
}

function getOffsetMinutes(epochMinutes: number, timeZone: string): number {
  return computeOffsetMinutes(floorToOffsetResolution(epochMinutes), timeZone);
}

export function getLocalMinutes(instant: Date, timeZone: string): number {
  const epochMinutes = Math.floor(instant.getTime() / MILLISECONDS_PER_MINUTE);
  return epochMinutes + getOffsetMinutes(epochMinutes, timeZone);
}

/**
 * Returns the first instant at which the wall clock reads `localMinutes` or later: the first
 * occurrence of a repeated time, and the moment of the transition for a skipped time.
 */
export function resolveLocalMinutes(localMinutes: number, timeZone: string): Date {
  const maxOffsetMinutes = Math.max(
    getOffsetMinutes(localMinutes - MINUTES_PER_DAY, timeZone),
    getOffsetMinutes(localMinutes + MINUTES_PER_DAY, timeZone),
  );
  let epochMinutes = localMinutes - maxOffsetMinutes;
  while (epochMinutes + getOffsetMinutes(epochMinutes, timeZone) < localMinutes) epochMinutes += 1;
  return new Date(epochMinutes * MILLISECONDS_PER_MINUTE);
}

export function getEpochDay(date: string): number {
  return Date.parse(`${date}T00:00:00Z`) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Sunday. Epoch day 0 was a Thursday. */
export function getWeekday(epochDay: number): number {
  return (epochDay + 4) % 7;
}

export function addDays(date: string, dayCount: number): string {
  return new Date((getEpochDay(date) + dayCount) * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function getLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const isoText = new Date(
    getLocalMinutes(instant, timeZone) * MILLISECONDS_PER_MINUTE,
  ).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** The inverse of `getLocalDateTime`, with the transition rules of `resolveLocalMinutes`. */
export function resolveLocalDateTime({ date, time }: LocalDateTime, timeZone: string): Date {
  return resolveLocalMinutes(getEpochDay(date) * MINUTES_PER_DAY + parseTimeOfDay(time), timeZone);
}
