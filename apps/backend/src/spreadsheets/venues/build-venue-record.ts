import { openingHoursInputSchema, type OpeningInterval } from "@decivino/validators";
import type { VenueRecord } from "../../models/records";
import { getCell } from "../extraction/sheet";
import { isTimeZoneInCountry } from "./country-zones";
import { addError } from "./import-error";
import { WEEKDAY_FIELDS } from "./layout";
import type { ListedVenue, VenueFields } from "./parse-venue-row";

/** Guests read a weekday without hours as closed, so a venue's first hours must cover the week. */
export function hasIncompleteHours(
  { hours }: VenueFields,
  stored: VenueRecord | undefined,
): boolean {
  const weekdayCount = new Set(hours.map(({ weekday }) => weekday)).size;
  return !stored?.hours.length && weekdayCount > 0 && weekdayCount < WEEKDAY_FIELDS.length;
}

/** Replaces only the weekdays that the row lists. */
function mergeHours(venue: ListedVenue, stored: VenueRecord | undefined): OpeningInterval[] {
  const { row, layout, fields } = venue;
  const storedHours = stored?.hours ?? [];
  if (fields.hours.length === 0) return storedHours;
  const listedWeekdays = new Set(fields.hours.map(({ weekday }) => weekday));
  const hours = [
    ...storedHours.filter(({ weekday }) => !listedWeekdays.has(weekday)),
    ...fields.hours,
  ].sort((left, right) => left.weekday - right.weekday);

  const issue = openingHoursInputSchema.safeParse(hours).error?.issues[0];
  if (issue) {
    const field = WEEKDAY_FIELDS[hours[Number(issue.path[0])]?.weekday ?? -1];
    const column = field && layout[field];
    const value = getCell(row, column);
    addError(venue, { code: "invalid_value", column, value, message: issue.message });
  }
  return hasIncompleteHours(fields, stored) ? [] : hours;
}

function updateStoredVenue({ fields, isLocated }: ListedVenue, stored: VenueRecord): VenueRecord {
  const { lat, lng, timeZone, isPositionApproximate } =
    fields.isPositionApproximate && !stored.isPositionApproximate ? stored : fields;
  return {
    ...stored,
    lat,
    lng,
    timeZone,
    isPositionApproximate,
    country: fields.country,
    address: isLocated ? fields.address : stored.address,
    phone: fields.phone ?? stored.phone,
    formattedPhone: fields.formattedPhone ?? stored.formattedPhone,
    website: fields.website ?? stored.website,
    description: fields.description || stored.description,
    importKey: fields.importKey,
  };
}

/**
 * Returns a new pending venue, or `stored` with the row's non-empty values. Returns `undefined`
 * after adding an error to the row's report.
 */
export function buildVenueRecord(
  venue: ListedVenue,
  stored: VenueRecord | undefined,
): VenueRecord | undefined {
  const { layout, errors, fields } = venue;
  const hours = mergeHours(venue, stored);
  const record = stored ? updateStoredVenue(venue, stored) : fields;
  if (!fields.isPositionApproximate && !isTimeZoneInCountry(record.timeZone, fields.country)) {
    addError(venue, {
      code: "outside_country",
      column: layout.lat,
      value: `${fields.lat}, ${fields.lng}`,
      message: `position must be in country ${fields.country}; check that lat and lng are not swapped`,
    });
  }
  return errors.length > 0 ? undefined : { ...record, hours };
}
