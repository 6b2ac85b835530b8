import fc from "fast-check";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import {
  addDays,
  getLocalDateTime,
  getLocalMinutes,
  resolveLocalDateTime,
  resolveLocalMinutes,
} from "../zoned-time";
import { createInstant, zonedMinuteArbitrary } from "./offset-transitions";

describe("a time zone that the system lacks", () => {
  const instant = new Date("2026-07-01T12:00:00Z");

  it("is read under its older name", () => {
    const { DateTimeFormat } = Intl;
    const spy = vi.spyOn(Intl, "DateTimeFormat").mockImplementation(function (locale, options) {
      if (options.timeZone === "Europe/Kyiv") throw new RangeError("Invalid timezone name!");
      return new DateTimeFormat(locale, options);
    });
    onTestFinished(() => spy.mockRestore());

    expect(getLocalDateTime(instant, "Europe/Kyiv")).toEqual({ date: "2026-07-01", time: "15:00" });
  });

  it("is read as the device's zone when it has no older name", () => {
    expect(getLocalDateTime(instant, "Europe/Future").time).toBe(
      instant.toTimeString().slice(0, 5),
    );
  });
});

describe("zoned time", () => {
  it("reads the wall clock on both sides of an offset transition", () => {
    fc.assert(
      fc.property(zonedMinuteArbitrary, ({ timeZone, epochMinute, readWallClock }) => {
        expect(getLocalMinutes(createInstant(epochMinute), timeZone)).toBe(
          readWallClock(epochMinute),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it("resolves a local time to the first minute at which the wall clock reaches it", () => {
    fc.assert(
      fc.property(
        zonedMinuteArbitrary,
        fc.nat(90),
        ({ timeZone, epochMinute, readWallClock }, addedMinutes) => {
          const localMinutes = readWallClock(epochMinute) + addedMinutes;
          let expectedMinute = epochMinute - 120;
          while (readWallClock(expectedMinute) < localMinutes) expectedMinute++;

          expect(resolveLocalMinutes(localMinutes, timeZone)).toEqual(
            createInstant(expectedMinute),
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([
    ["an ordinary time", "2026-07-01", "2026-07-01T00:30Z"],
    ["a skipped time to the transition", "2026-03-29", "2026-03-29T01:00Z"],
    ["a repeated time to its first occurrence", "2026-10-25", "2026-10-25T00:30Z"],
  ])("resolves %s", (_description, date, expectedTimestamp) => {
    expect(resolveLocalDateTime({ date, time: "02:30" }, "Europe/Warsaw")).toEqual(
      new Date(expectedTimestamp),
    );
  });

  it("reads local midnight as 00:00 of the new date", () => {
    expect(getLocalDateTime(new Date("2026-12-31T23:00:59Z"), "Europe/Prague")).toEqual({
      date: "2027-01-01",
      time: "00:00",
    });
  });

  it("adds days across leap days and years", () => {
    expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
    expect(addDays("2027-01-01", -1)).toBe("2026-12-31");
  });
});
