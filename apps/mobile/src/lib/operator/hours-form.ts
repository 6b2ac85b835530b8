import { addDays, getWeekdayIntervals } from "@decivino/common";
import {
  parseTimeOfDay,
  updateVenueSchema,
  type OpeningInterval,
  type OpeningSchedule,
} from "@decivino/validators";
import type { z } from "zod";
import { formatTimeOfDay, isValidTime } from "@/lib/time/time-of-day";

export type TimeRange = Pick<OpeningInterval, "opens" | "closes">;
type HoursFormValues = Omit<OpeningSchedule, "timeZone">;

const EVENING_RANGE: TimeRange = { opens: "16:00", closes: "23:00" };
const LUNCH_RANGE: TimeRange = { opens: "11:00", closes: "14:00" };

/** The `previous` lists are form values, so that a refetch cannot change them once editing starts. */
export const hoursFormSchema = updateVenueSchema
  .pick({
    hours: true,
    closedDateRanges: true,
    previousHours: true,
    previousClosedDateRanges: true,
  })
  .required();

/** Drops closures that are over. Yesterday's stays, because it cancels hours that end today. */
export function convertToHoursFormValues(
  { hours, closedDateRanges }: HoursFormValues,
  today: string,
): z.input<typeof hoursFormSchema> {
  const yesterday = addDays(today, -1);
  return {
    hours,
    closedDateRanges: closedDateRanges.filter(({ endDate }) => endDate >= yesterday),
    previousHours: hours,
    previousClosedDateRanges: closedDateRanges,
  };
}

/** While the hours are unknown, a day starts with the likeliest range instead of closed. */
export function getInitialRanges(hours: readonly OpeningInterval[], weekday: number): TimeRange[] {
  return hours.length > 0 ? getWeekdayIntervals(hours, weekday) : [EVENING_RANGE];
}

export function isValidRange({ opens, closes }: TimeRange): boolean {
  return isValidTime(opens) && isValidTime(closes);
}

/** Gives each of `weekdays` the same `ranges`. With none, the days are marked closed, not unknown. */
export function replaceDayHours(
  hours: readonly OpeningInterval[],
  weekdays: readonly number[],
  ranges: readonly TimeRange[],
): OpeningInterval[] {
  const dayIntervals =
    ranges.length > 0
      ? ranges.map((range) => ({ ...range, closed: false }))
      : [{ opens: "00:00", closes: "00:00", closed: true }];
  return [
    ...weekdays.flatMap((weekday) => dayIntervals.map((interval) => ({ ...interval, weekday }))),
    ...hours.filter(({ weekday }) => !weekdays.includes(weekday)),
  ];
}

/** Adds the likeliest range: an evening, a lunch before it, an afternoon break, or a later hour. */
export function addSuggestedRange(ranges: readonly TimeRange[]): TimeRange[] {
  const lastRange = ranges.at(-1);
  if (!lastRange) return [EVENING_RANGE];
  if (ranges.every(({ opens }) => opens > LUNCH_RANGE.closes)) return [LUNCH_RANGE, ...ranges];

  const { opens, closes } = lastRange;
  if (opens < closes && closes <= EVENING_RANGE.opens) return [...ranges, EVENING_RANGE];
  if (ranges.length === 1 && opens < LUNCH_RANGE.closes) {
    return [
      { opens, closes: LUNCH_RANGE.closes },
      { opens: EVENING_RANGE.opens, closes },
    ];
  }
  const closingMinute = parseTimeOfDay(closes);
  return [
    ...ranges,
    { opens: formatTimeOfDay(closingMinute + 60), closes: formatTimeOfDay(closingMinute + 120) },
  ];
}
