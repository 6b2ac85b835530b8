import fc from "fast-check";

/** Literal values, so that expectations do not depend on `Intl` like the code under test. */
const OFFSET_TRANSITIONS = [
  ["Europe/Prague", "2026-03-29T01:00Z", 60, 120],
  ["Europe/Prague", "2026-10-25T01:00Z", 120, 60],
  ["Europe/Lisbon", "2026-03-29T01:00Z", 0, 60],
  ["Atlantic/Azores", "2026-03-29T01:00Z", -60, 0],
  ["Atlantic/Azores", "2026-10-25T01:00Z", 0, -60],
  ["Australia/Lord_Howe", "2026-04-04T15:00Z", 660, 630],
  ["Asia/Kathmandu", "2026-01-01T00:00Z", 345, 345],
] as const;

export function createInstant(epochMinute: number) {
  return new Date(epochMinute * 60_000);
}

/** A minute within a week of an offset transition, and often within hours of it. */
export const zonedMinuteArbitrary = fc
  .tuple(
    fc.constantFrom(...OFFSET_TRANSITIONS),
    fc.oneof(fc.integer({ min: -180, max: 180 }), fc.integer({ min: -10_080, max: 10_080 })),
  )
  .map(([[timeZone, timestamp, offsetBefore, offsetAfter], elapsedMinutes]) => {
    const transitionMinute = Date.parse(timestamp) / 60_000;
    return {
      timeZone,
      epochMinute: transitionMinute + elapsedMinutes,
      readWallClock: (minute: number) =>
        minute + (minute < transitionMinute ? offsetBefore : offsetAfter),
    };
  });
