import type { OpeningSchedule } from "@decivino/validators";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getOpenStatusLabel } from "../open-status-label";
import { getOpenStatus } from "../opening-hours";
import { createInstant, zonedMinuteArbitrary } from "./offset-transitions";

const DAY_MINUTES = 1440;
const SCAN_DAY_COUNT = 45;
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

function createHours(opens: string, closes: string, weekdays = ALL_WEEKDAYS) {
  return weekdays.map((weekday) => ({ weekday, opens, closes, closed: false }));
}

function createSchedule(
  hours: OpeningSchedule["hours"],
  closedDateRanges: OpeningSchedule["closedDateRanges"] = [],
) {
  return { hours, closedDateRanges, timeZone: "Europe/Prague" };
}

function formatDate(minute: number) {
  return createInstant(minute).toISOString().slice(0, 10);
}

/** Returns one flag per wall-clock minute from `firstMinute`, which is a midnight. */
function markOpenMinutes({ hours, closedDateRanges }: OpeningSchedule, firstMinute: number) {
  const openFlags = new Uint8Array((SCAN_DAY_COUNT + 5) * DAY_MINUTES);
  const closures = closedDateRanges.map(({ startDate, endDate }) =>
    [startDate, endDate].map((date) => Date.parse(date) / 60_000 - firstMinute),
  );
  const firstWeekday = createInstant(firstMinute).getUTCDay();
  for (const { weekday, opens, closes } of hours.filter(({ closed }) => !closed)) {
    const [start, end] = [opens, closes].map((time) => Date.parse(`1970-01-01T${time}Z`) / 60_000);
    const firstOffset = ((weekday - firstWeekday + 7) % 7) * DAY_MINUTES;
    for (let offset = firstOffset; offset < openFlags.length; offset += 7 * DAY_MINUTES) {
      if (closures.some(([first, last]) => first <= offset && offset <= last)) continue;
      openFlags.fill(1, offset + start, offset + (end > start ? end : end + DAY_MINUTES));
    }
  }
  return openFlags;
}

function scanOpenStatus(
  schedule: OpeningSchedule,
  epochMinute: number,
  readWallClock: (minute: number) => number,
) {
  const firstMinute = (Math.floor(epochMinute / DAY_MINUTES) - 3) * DAY_MINUTES;
  const openFlags = markOpenMinutes(schedule, firstMinute);
  // A venue does not open or close a second time when the clock is set back.
  let latestReading = 0;
  for (let minute = epochMinute - 120; minute <= epochMinute; minute++)
    latestReading = Math.max(latestReading, readWallClock(minute));
  const openFlag = openFlags[latestReading - firstMinute];
  const state = openFlag ? "open" : "closed";
  const canChange = openFlags.includes(1 - openFlag, latestReading - firstMinute);
  const endMinute = epochMinute + (canChange ? SCAN_DAY_COUNT * DAY_MINUTES : 0);
  for (let minute = epochMinute + 1; minute < endMinute; minute++) {
    latestReading = Math.max(latestReading, readWallClock(minute));
    if (openFlags[latestReading - firstMinute] !== openFlag)
      return { state, nextChangeAt: createInstant(minute) };
  }
  return { state, nextChangeAt: null };
}

const timeArbitrary = fc.constantFrom(
  ..."00:00 00:30 01:00 01:45 02:00 02:30 03:00 11:00 17:00 23:59".split(" "),
);
const hoursArbitrary = fc.oneof(
  fc.array(
    fc.record({
      weekday: fc.nat(6),
      opens: timeArbitrary,
      closes: timeArbitrary,
      closed: fc.constantFrom(false, false, false, true),
    }),
    { minLength: 1, maxLength: 14 },
  ),
  fc.tuple(timeArbitrary, timeArbitrary).map(([opens, closes]) => createHours(opens, closes)),
  timeArbitrary.map((time) => createHours(time, time)),
);
const closuresArbitrary = fc.array(
  fc.record({ dayOffset: fc.integer({ min: -3, max: 20 }), extraDayCount: fc.nat(10) }),
  { maxLength: 2 },
);

describe("getOpenStatus", () => {
  it("agrees with a minute-by-minute scan across offset transitions, closures and 24-hour schedules", () => {
    fc.assert(
      fc.property(
        hoursArbitrary,
        closuresArbitrary,
        zonedMinuteArbitrary,
        (hours, closures, { timeZone, epochMinute, readWallClock }) => {
          const closedDateRanges = closures.map(({ dayOffset, extraDayCount }) => ({
            startDate: formatDate(epochMinute + dayOffset * DAY_MINUTES),
            endDate: formatDate(epochMinute + (dayOffset + extraDayCount) * DAY_MINUTES),
          }));
          const schedule = { hours, closedDateRanges, timeZone };

          expect(getOpenStatus(schedule, createInstant(epochMinute))).toEqual(
            scanOpenStatus(schedule, epochMinute, readWallClock),
          );
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  it("reports a venue without hours as unknown", () => {
    expect(getOpenStatus(createSchedule([]), new Date("2026-06-01T12:00Z"))).toEqual({
      state: "unknown",
      nextChangeAt: null,
    });
  });

  it("stays open through a break that the start of daylight saving skips", () => {
    expect(
      getOpenStatus(
        createSchedule(createHours("03:00", "02:00")),
        new Date("2026-03-28T22:00+01:00"),
      ),
    ).toEqual({
      state: "open",
      nextChangeAt: new Date("2026-03-30T02:00+02:00"),
    });
  });

  it("closes a 24-hour venue at a closure that is decades away", () => {
    const schedule = createSchedule(createHours("00:00", "00:00"), [
      { startDate: "2090-12-24", endDate: "2090-12-26" },
    ]);

    expect(getOpenStatus(schedule, new Date("2026-06-01T12:00Z"))).toEqual({
      state: "open",
      nextChangeAt: new Date("2090-12-24T00:00+01:00"),
    });
  });

  it("finds the next weekly break when daylight saving skips the only one of this week", () => {
    const schedule = createSchedule([
      ...createHours("03:00", "03:00", [0, 1, 2, 3, 4, 5]),
      ...createHours("03:00", "02:00", [6]),
    ]);

    expect(getOpenStatus(schedule, new Date("2026-03-22T12:00Z")).nextChangeAt).toEqual(
      new Date("2026-04-05T02:00+02:00"),
    );
  });
});

describe("getOpenStatusLabel", () => {
  const schedule = createSchedule(
    [...createHours("11:00", "14:00", [5]), ...createHours("17:00", "02:00", [5])],
    [{ startDate: "2026-07-01", endDate: "2026-07-31" }],
  );

  it.each([
    ["2026-06-05T13:59", { state: "open", messageKey: "openUntil", day: "", time: "14:00" }],
    ["2026-06-05T14:00", { state: "closed", messageKey: "opensAt", day: "", time: "17:00" }],
    ["2026-06-06T01:00", { state: "open", messageKey: "openUntil", day: "", time: "02:00" }],
    ["2026-06-06T02:00", { state: "closed", messageKey: "opensOnDay", day: "Fri", time: "11:00" }],
    [
      "2026-07-03T12:00",
      { state: "closed", messageKey: "opensOnDay", day: "7 Aug", time: "11:00" },
    ],
  ])("describes the state at %s local time", (localTime, expectedLabel) => {
    expect(getOpenStatusLabel(schedule, new Date(`${localTime}+02:00`), "en")).toEqual(
      expectedLabel,
    );
  });

  it("omits a closing time that is more than a day away", () => {
    const weekendSchedule = createSchedule(createHours("00:00", "00:00", [5, 6, 0]));

    expect(
      getOpenStatusLabel(weekendSchedule, new Date("2026-06-05T12:00Z"), "en").messageKey,
    ).toBe("open");
  });
});
