import * as Calendar from "expo-calendar";
import { Platform } from "react-native";
import type { CalendarService } from "../device-services";

/** Must match `writeOnlyAccess` in app.config.ts: iOS throws on a request for full access. */
const IS_WRITE_ONLY = true;

function findIosCalendar(): Calendar.ExpoCalendar | undefined {
  try {
    return Calendar.getDefaultCalendarSync();
  } catch {
    // With permission granted, it throws only when the device has no default calendar.
    return undefined;
  }
}

async function findAndroidCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  const visibleCalendars = writableCalendars.filter((calendar) => calendar.isVisible);
  const candidates = visibleCalendars.length > 0 ? visibleCalendars : writableCalendars;
  return candidates.find((calendar) => calendar.isPrimary) ?? candidates[0];
}

export const calendarService: CalendarService = {
  async addEntry({ title, notes, location, url, startsAt, endsAt, timeZone }) {
    const permission = await Calendar.requestCalendarPermissions(IS_WRITE_ONLY);
    if (!permission.granted) return "denied";

    const calendar = Platform.OS === "ios" ? findIosCalendar() : await findAndroidCalendar();
    if (!calendar) return "unavailable";

    // Android events have no URL field.
    const platformFields =
      Platform.OS === "ios"
        ? { notes, url }
        : { notes: `${notes}\n\n${url}`.trim(), endTimeZone: timeZone };
    await calendar.createEvent({
      title,
      location,
      startDate: startsAt,
      endDate: endsAt,
      timeZone,
      ...platformFields,
    });
    return "added";
  },
};
