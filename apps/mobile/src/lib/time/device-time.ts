import { formatLocalDate } from "@decivino/common";
import type { Language } from "@decivino/validators";

/** Returns the `YYYY-MM-DD` date of `instant` in the device's time zone. */
export function getDeviceDate(instant: Date): string {
  return new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()))
    .toISOString()
    .slice(0, 10);
}

export function formatTimestampDate(timestamp: string, language: Language): string {
  return formatLocalDate(getDeviceDate(new Date(timestamp)), "dayMonthYear", language);
}
