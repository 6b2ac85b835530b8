import {
  addDays,
  getEpochDay,
  getLocalDateTime,
  resolveLocalDateTime,
  type LocalDateTime,
} from "@decivino/common";
import {
  createEventSchema,
  type CreateEventInput,
  type CreateEventRequest,
  type VenueEvent,
} from "@decivino/validators";
import { z } from "zod";
import { createFormIssue } from "@/lib/form/form-issues";
import { isValidTime } from "@/lib/time/time-of-day";
import { hasEventEnded } from "@/lib/time/venue-time";

const LATEST_OVERNIGHT_END_TIME = "06:00";
export const TIME_FIELD_NAMES = ["startsAt", "endsAt"] as const;
type TimeFieldName = (typeof TIME_FIELD_NAMES)[number];

/** Wall-clock times in the venue's time zone. */
type EventPeriod = Record<TimeFieldName, LocalDateTime>;
/** `isEndDateChosen` is undefined until the end is first edited. */
export type EditedPeriod = EventPeriod & { isEndDateChosen?: boolean };
export type EventFormValues = EventPeriod & {
  title: string;
  description: string;
  weekCount: number;
};

export function isEventUpcoming(event: VenueEvent, now: Date): boolean {
  return event.status === "scheduled" && !hasEventEnded(event, now);
}

function matchesTimestamp(dateTime: LocalDateTime, timestamp: string, timeZone: string): boolean {
  const { date, time } = getLocalDateTime(new Date(timestamp), timeZone);
  return date === dateTime.date && time === dateTime.time;
}

export function isRescheduled(period: EventPeriod, event: VenueEvent, timeZone: string): boolean {
  return TIME_FIELD_NAMES.some((name) => !matchesTimestamp(period[name], event[name], timeZone));
}

function listInvalidTimeFields(period: EventPeriod): TimeFieldName[] {
  return TIME_FIELD_NAMES.filter((name) => !isValidTime(period[name].time));
}

/** An end time in the early morning moves to the day after the start, unless another date was chosen. */
export function changePeriodEnd(period: EditedPeriod, endsAt: LocalDateTime): EditedPeriod {
  const { startsAt, endsAt: previousEnd } = period;
  const inferEndDate = (time: string): string =>
    isValidTime(time) && time < startsAt.time && time <= LATEST_OVERNIGHT_END_TIME
      ? addDays(startsAt.date, 1)
      : startsAt.date;
  const isEndDateChosen =
    endsAt.date !== previousEnd.date ||
    (period.isEndDateChosen ?? previousEnd.date !== inferEndDate(previousEnd.time));
  const date = isEndDateChosen ? endsAt.date : inferEndDate(endsAt.time);
  return { startsAt, endsAt: { ...endsAt, date }, isEndDateChosen };
}

/** Moves the period to `startsAt`, keeping its wall-clock duration. */
export function movePeriod(period: EventPeriod, startsAt: LocalDateTime): EventPeriod {
  if (listInvalidTimeFields(period).length > 0) return { startsAt, endsAt: period.endsAt };
  const getTime = (dateTime: LocalDateTime): number =>
    resolveLocalDateTime(dateTime, "UTC").getTime();
  const durationMs = getTime(period.endsAt) - getTime(period.startsAt);
  // When the end was chosen first, the new start is what makes the period valid.
  if (durationMs <= 0) return { startsAt, endsAt: period.endsAt };
  return { startsAt, endsAt: getLocalDateTime(new Date(getTime(startsAt) + durationMs), "UTC") };
}

export function convertToEventFormValues(event: VenueEvent, timeZone: string): EventFormValues {
  return {
    title: event.title,
    description: event.description,
    weekCount: 1,
    startsAt: getLocalDateTime(new Date(event.startsAt), timeZone),
    endsAt: getLocalDateTime(new Date(event.endsAt), timeZone),
  };
}

/** A new event starts tomorrow evening. A copy moves to the next future date with its weekday. */
export function createEventFormValues(
  timeZone: string,
  now: Date,
  template?: VenueEvent,
): EventFormValues {
  const date = addDays(getLocalDateTime(now, timeZone).date, 1);
  if (!template) {
    return {
      title: "",
      description: "",
      weekCount: 1,
      startsAt: { date, time: "18:00" },
      endsAt: { date, time: "21:00" },
    };
  }
  const values = convertToEventFormValues(template, timeZone);
  const weekOffset = Math.ceil((getEpochDay(date) - getEpochDay(values.startsAt.date)) / 7);
  const copyDate = addDays(values.startsAt.date, 7 * Math.max(1, weekOffset));
  return { ...values, ...movePeriod(values, { ...values.startsAt, date: copyDate }) };
}

export function createEventFormSchema(
  timeZone: string,
  now: Date,
  storedEvent?: VenueEvent,
): z.ZodType<CreateEventInput, EventFormValues> {
  // An untouched time keeps its exact instant, because any difference notifies subscribers.
  const resolveTimestamp = (period: EventPeriod, name: TimeFieldName): string =>
    storedEvent && matchesTimestamp(period[name], storedEvent[name], timeZone)
      ? storedEvent[name]
      : resolveLocalDateTime(period[name], timeZone).toISOString();

  return z
    .custom<EventFormValues>()
    .transform((values, context): CreateEventRequest => {
      const invalidFieldNames = listInvalidTimeFields(values);
      for (const name of invalidFieldNames) {
        const message = `${name}.time must be HH:mm, received ${values[name].time}`;
        context.addIssue({ ...createFormIssue("invalid_time", message), path: [name] });
      }
      if (invalidFieldNames.length > 0) return z.NEVER;

      const event = {
        ...values,
        startsAt: resolveTimestamp(values, "startsAt"),
        endsAt: resolveTimestamp(values, "endsAt"),
      };
      for (const name of TIME_FIELD_NAMES) {
        if (matchesTimestamp(values[name], event[name], timeZone)) continue;
        const message = `${name} is skipped by a UTC offset transition in ${timeZone}`;
        context.addIssue({ ...createFormIssue("skipped_time", message), path: [name] });
      }
      if (hasEventEnded(event, now)) {
        const message = `endsAt must be later than ${now.toISOString()}`;
        context.addIssue({ ...createFormIssue("past_time", message), path: ["endsAt"] });
      }
      return event;
    })
    .pipe(createEventSchema);
}
