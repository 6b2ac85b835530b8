import {
  addDays,
  capitalizeFirstLetter,
  formatLocalDate,
  getLocalDateTime,
} from "@decivino/common";
import type { Language } from "@decivino/validators";
import type { TFunction } from "i18next";

/** A later date would be ambiguous without its year. */
const MAX_DAYS_WITHOUT_YEAR = 300;

/** Names the day, in the venue's time zone, of an event that has not ended. */
export function formatEventDay(
  { startsAt, timeZone }: { startsAt: string; timeZone: string },
  now: Date,
  language: Language,
  t: TFunction,
): string {
  const { date } = getLocalDateTime(new Date(startsAt), timeZone);
  const { date: today } = getLocalDateTime(now, timeZone);
  if (date <= today) return t("event.day.today");
  if (date === addDays(today, 1)) return t("event.day.tomorrow");
  const style = date < addDays(today, MAX_DAYS_WITHOUT_YEAR) ? "weekdayDayMonth" : "dayMonthYear";
  return capitalizeFirstLetter(formatLocalDate(date, style, language));
}
