import { MILLISECONDS_PER_MINUTE, normalizeTimeText } from "@decivino/common";

/** Formats minutes since midnight as `HH:mm`, modulo 24 hours. */
export function formatTimeOfDay(minutes: number): string {
  return new Date(minutes * MILLISECONDS_PER_MINUTE).toISOString().slice(11, 16);
}

export function isValidTime(text: string): boolean {
  return normalizeTimeText(text) !== undefined;
}
