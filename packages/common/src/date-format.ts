import type { Language, VenueEvent } from "@decivino/validators";
import { LOCALE_BY_LANGUAGE } from "./locale";
import { memoizeFunction } from "./memoize";
import { addDays, getLocalDateTime } from "./zoned-time";

const OPTIONS_BY_DATE_STYLE = {
  weekdayShort: { weekday: "short" },
  weekdayLong: { weekday: "long" },
  monthShort: { month: "short" },
  monthYear: { month: "long", year: "numeric" },
  dayMonth: { day: "numeric", month: "short" },
  weekdayDayMonth: { weekday: "short", day: "numeric", month: "short" },
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  full: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof OPTIONS_BY_DATE_STYLE;

const REFERENCE_SUNDAY = "2023-01-01";

const getDateFormatter = memoizeFunction(
  (language: Language, style: DateStyle) =>
    new Intl.DateTimeFormat(LOCALE_BY_LANGUAGE[language], {
      ...OPTIONS_BY_DATE_STYLE[style],
      timeZone: "UTC",
    }),
);

/** Formats a `YYYY-MM-DD` date independently of the runtime's time zone. */
export function formatLocalDate(date: string, style: DateStyle, language: Language): string {
  return getDateFormatter(language, style).format(new Date(`${date}T12:00:00Z`));
}

export function formatWeekday(
  weekday: number,
  style: "weekdayShort" | "weekdayLong",
  language: Language,
): string {
  return formatLocalDate(addDays(REFERENCE_SUNDAY, weekday), style, language);
}

/** Czech and Polish day and month names are lower case except at the start of a label. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats an event's start and end in `timeZone`, repeating the date only when it differs. */
export function formatEventPeriod(
  { startsAt, endsAt }: Pick<VenueEvent, "startsAt" | "endsAt">,
  timeZone: string,
  style: DateStyle,
  language: Language,
): string {
  const start = getLocalDateTime(new Date(startsAt), timeZone);
  const end = getLocalDateTime(new Date(endsAt), timeZone);
  const startText = `${formatLocalDate(start.date, style, language)}, ${start.time}`;
  return start.date === end.date
    ? `${startText}–${end.time}`
    : `${startText} – ${formatLocalDate(end.date, style, language)}, ${end.time}`;
}
