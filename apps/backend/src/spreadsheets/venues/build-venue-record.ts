import { openingHoursInputSchema, type OpeningInterval } from "@decivino/validators";
import { InvalidFieldError } from "../../errors";
import type { VenueRecord } from "../../models/records";
import { applyVenueChanges, createVenueRecord } from "../../models/venue.model";
import { WEEKDAY_FIELDS } from "./layout";
import type { VenueFields } from "./parse-venue-row";

/** Replaces only the weekdays that the row lists. */
function mergeHours(
  storedHours: OpeningInterval[],
  listedHours: OpeningInterval[],
): OpeningInterval[] {
  if (listedHours.length === 0) return storedHours;
  const listedWeekdays = new Set(listedHours.map(({ weekday }) => weekday));
  const hours = [
    ...storedHours.filter(({ weekday }) => !listedWeekdays.has(weekday)),
    ...listedHours,
  ].sort((left, right) => left.weekday - right.weekday);

  const issue = openingHoursInputSchema.safeParse(hours).error?.issues[0];
  if (!issue) return hours;
  const interval = hours[Number(issue.path[0])];
  throw new InvalidFieldError(
    (interval && WEEKDAY_FIELDS[interval.weekday]) ?? "hours",
    issue.message,
  );
}

/**
 * Returns a new pending venue, or `stored` with the row's non-empty values.
 * Throws a `InvalidFieldError` that names the column's field.
 */
export function buildVenueRecord(
  fields: VenueFields,
  stored: VenueRecord | undefined,
  now: Date,
): VenueRecord {
  const hours = mergeHours(stored?.hours ?? [], fields.hours);
  if (!stored) return createVenueRecord({ ...fields, hours }, "pending", now);
  const changes = {
    ...fields,
    name: stored.name,
    phone: fields.phone ?? stored.phone,
    website: fields.website ?? stored.website,
    description: fields.description || stored.description,
    hours,
  };
  return applyVenueChanges(stored, changes, now);
}
