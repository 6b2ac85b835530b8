import { memoizeFunction } from "@decivino/common";

/** Node 24 replaces the accessor with the method. */
type LocaleTimeZones = { timeZones?: string[]; getTimeZones?: () => string[] | undefined };

const MAX_CACHED_PAIR_COUNT = 1000;

/** The boundaries of time zones follow state borders, so a position's zone gives its country. */
export const isTimeZoneInCountry = memoizeFunction((timeZone: string, country: string): boolean => {
  const locale = new Intl.Locale("und", { region: country }) as LocaleTimeZones;
  const timeZones = locale.getTimeZones?.() ?? locale.timeZones ?? [];
  // ICU lists some zones under an older name, such as Europe/Kiev, and none for Kosovo.
  const canonicalName = new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  return timeZones.length === 0 || timeZones.includes(canonicalName);
}, MAX_CACHED_PAIR_COUNT);
