import type { Language, OpeningSchedule } from "@decivino/validators";
import { formatLocalDate } from "./date-format";
import { getOpenStatus, type OpenStatus } from "./opening-hours";
import { getEpochDay, getLocalDateTime, MILLISECONDS_PER_DAY } from "./zoned-time";

/** Selects a message under `vocabulary.openStatus` and supplies its values. */
export type OpenStatusLabel = {
  state: OpenStatus["state"];
  messageKey: OpenStatus["state"] | "openUntil" | "opensAt" | "opensOnDay";
  day: string;
  time: string;
};

export function getOpenStatusLabel(
  schedule: OpeningSchedule,
  instant: Date,
  language: Language,
): OpenStatusLabel {
  const { state, nextChangeAt } = getOpenStatus(schedule, instant);
  if (!nextChangeAt) return { state, messageKey: state, day: "", time: "" };

  const { date, time } = getLocalDateTime(nextChangeAt, schedule.timeZone);
  if (state === "open") {
    const closesWithinDay = nextChangeAt.getTime() - instant.getTime() <= MILLISECONDS_PER_DAY;
    return { state, messageKey: closesWithinDay ? "openUntil" : "open", day: "", time };
  }

  const dayCount =
    getEpochDay(date) - getEpochDay(getLocalDateTime(instant, schedule.timeZone).date);
  if (dayCount === 0) return { state, messageKey: "opensAt", day: "", time };
  return {
    state,
    messageKey: "opensOnDay",
    day: formatLocalDate(date, dayCount < 7 ? "weekdayShort" : "dayMonth", language),
    time,
  };
}
