import { z } from "zod";
import { LIMITS } from "./limits";
import { describeIssue } from "./primitives.validator";

export const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "must be HH:mm from 00:00 to 23:59");

export const openingIntervalSchema = z.object({
  /** 0 is Sunday. */
  weekday: z.int().min(0).max(6),
  opens: timeOfDaySchema,
  closes: timeOfDaySchema,
  closed: z.boolean().default(false),
});
export type OpeningInterval = z.output<typeof openingIntervalSchema>;

export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** `closes` before `opens` ends on the next day; equal times mean 24 hours. */
export function getDurationMinutes({ opens, closes }: OpeningInterval): number {
  return (
    (parseTimeOfDay(closes) - parseTimeOfDay(opens) + MINUTES_PER_DAY) % MINUTES_PER_DAY ||
    MINUTES_PER_DAY
  );
}

function startsWithinInterval(interval: OpeningInterval, container: OpeningInterval): boolean {
  const offsetMinutes =
    (interval.weekday - container.weekday) * MINUTES_PER_DAY +
    parseTimeOfDay(interval.opens) -
    parseTimeOfDay(container.opens);
  return (offsetMinutes + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < getDurationMinutes(container);
}

/** Returns another element of `intervals` that is open when `interval` starts. */
export function findContainingInterval(
  intervals: readonly OpeningInterval[],
  interval: OpeningInterval,
): OpeningInterval | undefined {
  if (interval.closed) return undefined;
  return intervals.find(
    (candidate) =>
      candidate !== interval && !candidate.closed && startsWithinInterval(interval, candidate),
  );
}

export const openingHoursInputSchema = z
  .array(openingIntervalSchema)
  .max(LIMITS.openingIntervalCount, { abort: true })
  .superRefine((intervals, context) => {
    intervals.forEach((interval, index) => {
      const container = findContainingInterval(intervals, interval);
      if (!container) return;
      context.addIssue({
        code: "custom",
        path: [index],
        ...describeIssue(
          "intervals_overlap",
          `weekday ${interval.weekday} ${interval.opens}-${interval.closes} overlaps weekday ${container.weekday} ${container.opens}-${container.closes}`,
        ),
      });
    });
  });

/** Local dates, both inclusive. */
export const closedDateRangeSchema = z.object({ startDate: z.iso.date(), endDate: z.iso.date() });
export type ClosedDateRange = z.output<typeof closedDateRangeSchema>;

export const closedDateRangesInputSchema = z
  .array(
    closedDateRangeSchema
      .refine(({ startDate, endDate }) => endDate >= startDate, {
        path: ["endDate"],
        ...describeIssue("end_before_start", "endDate must not be earlier than startDate"),
      })
      .refine(({ startDate, endDate }) => startDate >= "2000" && endDate < "2100", {
        path: ["endDate"],
        ...describeIssue(
          "date_out_of_range",
          "years of startDate and endDate must be in [2000, 2100)",
        ),
      }),
  )
  .max(LIMITS.closedDateRangeCount);

export const openingScheduleSchema = z.object({
  /** IANA name. */
  timeZone: z.string(),
  /** An empty array means unknown, not closed. */
  hours: z.array(openingIntervalSchema),
  closedDateRanges: z.array(closedDateRangeSchema),
});
export type OpeningSchedule = z.output<typeof openingScheduleSchema>;
