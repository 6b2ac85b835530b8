import { addDays } from "@decivino/common";
import {
  closedDateRangesInputSchema,
  openingHoursInputSchema,
  parseTimeOfDay,
  type OpeningInterval,
  type OpeningSchedule,
} from "@decivino/validators";
import { z } from "zod";
import { formatTimeOfDay } from "@/lib/time-of-day";

export type TimeRange = Pick<OpeningInterval, "opens" | "closes">;
type HoursFormValues = Omit<OpeningSchedule, "timeZone">;

const DEFAULT_RANGE: TimeRange = { opens: "16:00", closes: "23:00" };
const SUGGESTED_GAP_MINUTES = 2 * 60;
const SUGGESTED_DURATION_MINUTES = 6 * 60;

export const hoursFormSchema = z.object({
  hours: openingHoursInputSchema,
  closedDateRanges: closedDateRangesInputSchema,
});

/** Drops closures that are over. Yesterday's stays, because it cancels hours that end today. */
export function toHoursFormValues(
  { hours, closedDateRanges }: HoursFormValues,
  today: string,
): z.input<typeof hoursFormSchema> {
  const yesterday = addDays(today, -1);
  return {
    hours,
    closedDateRanges: closedDateRanges.filter(({ endDate }) => endDate >= yesterday),
  };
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

/** Returns the likeliest addition to a day: an evening, a lunch before it, or hours after a break. */
export function suggestRange(ranges: readonly TimeRange[]): TimeRange {
  const lastRange = ranges.at(-1);
  if (!lastRange) return DEFAULT_RANGE;
  if (ranges.every(({ opens }) => opens > "14:00")) return { opens: "11:00", closes: "14:00" };

  const opensMinutes = parseTimeOfDay(lastRange.closes) + SUGGESTED_GAP_MINUTES;
  return {
    opens: formatTimeOfDay(opensMinutes),
    closes: formatTimeOfDay(opensMinutes + SUGGESTED_DURATION_MINUTES),
  };
}
