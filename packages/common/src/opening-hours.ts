import {
  getDurationMinutes,
  MINUTES_PER_DAY,
  parseTimeOfDay,
  type OpeningInterval,
  type OpeningSchedule,
} from "@decivino/validators";
import { getEpochDay, getLocalMinutes, getWeekday, resolveLocalMinutes } from "./zoned-time";

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

export type OpenStatus = {
  state: "open" | "closed" | "unknown";
  /** `null` when the state is unknown or never changes. */
  nextChangeAt: Date | null;
};

/** Returns the intervals that open on `weekday`, earliest first. */
export function getWeekdayIntervals(
  hours: readonly OpeningInterval[],
  weekday: number,
): OpeningInterval[] {
  return hours
    .filter((interval) => interval.weekday === weekday && !interval.closed)
    .sort((left, right) => parseTimeOfDay(left.opens) - parseTimeOfDay(right.opens));
}

/** In local minutes, with `end` exclusive. */
type OpenPeriod = { start: number; end: number };
type Closure = { firstDay: number; lastDay: number };

/** Yields every open period from `firstDay` on, in order. `hours` must contain an open interval. */
function* generateOpenPeriods(
  hours: readonly OpeningInterval[],
  closures: Closure[],
  firstDay: number,
): Generator<OpenPeriod, never> {
  for (let day = firstDay; ; day += 1) {
    const closure = closures.find(
      (candidate) => candidate.firstDay <= day && day <= candidate.lastDay,
    );
    if (closure) {
      day = closure.lastDay;
      continue;
    }
    for (const interval of getWeekdayIntervals(hours, getWeekday(day))) {
      const start = day * MINUTES_PER_DAY + parseTimeOfDay(interval.opens);
      yield { start, end: start + getDurationMinutes(interval) };
    }
  }
}

/** Returns the end of the run of adjacent periods that covers `openMinute`, or `null` if it never ends. */
function findClosingMinute(
  hours: readonly OpeningInterval[],
  closures: Closure[],
  openMinute: number,
  timeZone: string,
): number | null {
  const day = Math.floor(openMinute / MINUTES_PER_DAY);
  const periods = generateOpenPeriods(hours, closures, day - 1);
  let end = openMinute;
  while (end - openMinute <= 8 * MINUTES_PER_DAY) {
    const period = periods.next().value;
    if (period.start > end) {
      // The start of daylight saving can skip the whole gap.
      const isGapSkipped =
        resolveLocalMinutes(period.start, timeZone) <= resolveLocalMinutes(end, timeZone);
      return isGapSkipped ? findClosingMinute(hours, closures, period.start, timeZone) : end;
    }
    end = Math.max(end, period.end);
  }
  // The weekly schedule has no gap, so only a later closure can end the run.
  const nextClosureDay = Math.min(
    ...closures.map(({ firstDay }) => firstDay).filter((firstDay) => firstDay > day + 7),
  );
  return Number.isFinite(nextClosureDay)
    ? findClosingMinute(hours, closures, (nextClosureDay - 1) * MINUTES_PER_DAY, timeZone)
    : null;
}

export function getOpenStatus(
  { hours, closedDateRanges, timeZone }: OpeningSchedule,
  instant: Date,
): OpenStatus {
  const localMinutes = getLocalMinutes(instant, timeZone);
  const today = Math.floor(localMinutes / MINUTES_PER_DAY);
  if (hours.length === 0) return { state: "unknown", nextChangeAt: null };
  if (hours.every((interval) => interval.closed)) return { state: "closed", nextChangeAt: null };

  const closures = closedDateRanges.map(({ startDate, endDate }) => ({
    firstDay: getEpochDay(startDate),
    lastDay: getEpochDay(endDate),
  }));
  const periods = generateOpenPeriods(hours, closures, today - 1);
  for (;;) {
    const { start, end } = periods.next().value;
    if (end <= localMinutes) continue;
    // Instants decide from here on: a wall-clock time can repeat or be skipped.
    const opensAt = resolveLocalMinutes(start, timeZone);
    const closesAt = resolveLocalMinutes(end, timeZone);
    if (closesAt <= instant || closesAt <= opensAt) continue;
    if (opensAt > instant) return { state: "closed", nextChangeAt: opensAt };

    const closingMinute = findClosingMinute(hours, closures, start, timeZone);
    return {
      state: "open",
      nextChangeAt: closingMinute === null ? null : resolveLocalMinutes(closingMinute, timeZone),
    };
  }
}
