import { expect, it } from "vitest";
import { getDaySchedule } from "../day-schedule";

const FRIDAY_HOURS = { weekday: 5, opens: "16:00", closes: "23:00", closed: false };
const SATURDAY_HOURS = { weekday: 6, opens: "12:00", closes: "01:00", closed: false };
const SCHEDULE = {
  hours: [FRIDAY_HOURS, SATURDAY_HOURS],
  closedDateRanges: [],
  timeZone: "Europe/Prague",
};
const FRIDAY_NIGHT = new Date("2027-01-08T23:30:00Z");

it.each([
  ["Europe/Lisbon", FRIDAY_HOURS],
  ["Europe/Prague", SATURDAY_HOURS],
])("takes today's hours from the date in %s", (timeZone, expectedInterval) => {
  expect(getDaySchedule({ ...SCHEDULE, timeZone }, FRIDAY_NIGHT).intervals).toEqual([
    expectedInterval,
  ]);
});

it("has no hours on a closure's last day, and lists the closures that have not ended", () => {
  const closedDateRanges = [
    { startDate: "2027-01-12", endDate: "2027-01-12" },
    { startDate: "2027-01-08", endDate: "2027-01-08" },
    { startDate: "2027-01-07", endDate: "2027-01-09" },
  ];

  expect(getDaySchedule({ ...SCHEDULE, closedDateRanges }, FRIDAY_NIGHT)).toMatchObject({
    intervals: [],
    closures: [{ daysUntilStart: -2 }, { daysUntilStart: 3 }],
  });
});

it.each([
  ["00:59", [], { weekday: 6, overnightClosingTime: "01:00" }],
  ["01:00", [], { weekday: 0, overnightClosingTime: undefined }],
  [
    "00:59",
    [{ startDate: "2027-01-09", endDate: "2027-01-09" }],
    { weekday: 0, overnightClosingTime: undefined },
  ],
])("continues Saturday's hours on Sunday at %s with closures %j", (time, closures, expected) => {
  const schedule = { ...SCHEDULE, closedDateRanges: closures };

  expect(getDaySchedule(schedule, new Date(`2027-01-10T${time}+01:00`))).toMatchObject(expected);
});
