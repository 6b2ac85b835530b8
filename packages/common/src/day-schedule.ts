import type {
  ClosedDateRange,
  Language,
  OpeningInterval,
  OpeningSchedule,
} from "@decivino/validators";
import { formatLocalDate } from "./date-format";
import { getOpenStatus, getWeekdayIntervals } from "./opening-hours";
import { getEpochDay, getLocalDateTime, getWeekday } from "./zoned-time";

type DaySchedule = {
  /** The weekday whose hours apply: the previous one until `overnightClosingTime`. */
  weekday: number;
  /** The end of the previous day's interval, while that interval lasts. */
  overnightClosingTime: string | undefined;
  /** Empty during a closure. */
  intervals: OpeningInterval[];
  /** The closures that have not ended, earliest first. */
  closures: (ClosedDateRange & { daysUntilStart: number })[];
};

/** Returns the schedule of the date that `instant` has in the venue's time zone. */
export function getDaySchedule(schedule: OpeningSchedule, instant: Date): DaySchedule {
  const { hours, closedDateRanges, timeZone } = schedule;
  const { date, time } = getLocalDateTime(instant, timeZone);
  const epochDay = getEpochDay(date);
  const weekday = getWeekday(epochDay);
  const closures = closedDateRanges
    .filter(({ endDate }) => getEpochDay(endDate) >= epochDay)
    .map((range) => ({ ...range, daysUntilStart: getEpochDay(range.startDate) - epochDay }))
    .sort((left, right) => left.daysUntilStart - right.daysUntilStart);
  const isClosed = closures.some(({ daysUntilStart }) => daysUntilStart <= 0);
  const overnightInterval = getWeekdayIntervals(hours, getWeekday(epochDay - 1)).find(
    ({ opens, closes }) =>
      closes <= opens && time < closes && getOpenStatus(schedule, instant).state === "open",
  );

  return {
    weekday: overnightInterval?.weekday ?? weekday,
    overnightClosingTime: overnightInterval?.closes,
    intervals: isClosed ? [] : getWeekdayIntervals(hours, weekday),
    closures,
  };
}

export function formatIntervals(
  intervals: OpeningInterval[],
  separator: string,
  t: (key: "venue.hours.allDay" | "venue.hours.closed") => string,
): string {
  const texts = intervals.map(({ opens, closes }) =>
    opens === "00:00" && closes === "00:00" ? t("venue.hours.allDay") : `${opens}–${closes}`,
  );
  return texts.join(separator) || t("venue.hours.closed");
}

export function formatClosure(
  { startDate, endDate }: ClosedDateRange,
  language: Language,
  t: (key: "venue.hours.closedOn" | "venue.hours.closedBetween", dates: ClosedDateRange) => string,
): string {
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return t(startDate === endDate ? "venue.hours.closedOn" : "venue.hours.closedBetween", {
    startDate: formatLocalDate(startDate, isSameYear ? "dayMonth" : "dayMonthYear", language),
    endDate: formatLocalDate(endDate, "dayMonthYear", language),
  });
}
