import {
  getEpochDay,
  getLocalDateTime,
  getLocalMinutes,
  getWeekday,
  getWeekdayIntervals,
  MILLISECONDS_PER_MINUTE,
} from "@decivino/common";
import type {
  ClosedDateRange,
  OpeningInterval,
  OpeningSchedule,
  VenueEvent,
} from "@decivino/validators";

type DaySchedule = {
  weekday: number;
  /** Empty during a closure. */
  intervals: OpeningInterval[];
  /** The closures that have not ended, earliest first. */
  closures: (ClosedDateRange & { daysUntilStart: number })[];
};

/** Returns the schedule of the date that `instant` has in the venue's time zone. */
export function getDaySchedule(
  { hours, closedDateRanges, timeZone }: OpeningSchedule,
  instant: Date,
): DaySchedule {
  const epochDay = getEpochDay(getLocalDateTime(instant, timeZone).date);
  const weekday = getWeekday(epochDay);
  const closures = closedDateRanges
    .filter(({ endDate }) => getEpochDay(endDate) >= epochDay)
    .map((range) => ({ ...range, daysUntilStart: getEpochDay(range.startDate) - epochDay }))
    .sort((left, right) => left.daysUntilStart - right.daysUntilStart);
  const isClosed = closures.some(({ daysUntilStart }) => daysUntilStart <= 0);

  return { weekday, intervals: isClosed ? [] : getWeekdayIntervals(hours, weekday), closures };
}

export function differsFromDeviceTime(timeZone: string, instant: Date): boolean {
  const deviceMinutes =
    Math.floor(instant.getTime() / MILLISECONDS_PER_MINUTE) - instant.getTimezoneOffset();
  return getLocalMinutes(instant, timeZone) !== deviceMinutes;
}

export function hasEventEnded({ endsAt }: Pick<VenueEvent, "endsAt">, instant: Date): boolean {
  return Date.parse(endsAt) <= instant.getTime();
}
