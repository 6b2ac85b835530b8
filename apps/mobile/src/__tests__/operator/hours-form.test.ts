import {
  addSuggestedRange,
  replaceDayHours,
  convertToHoursFormValues,
} from "@/lib/operator/hours-form";

const LUNCH = { opens: "11:00", closes: "14:00" };
const EVENING = { opens: "16:00", closes: "23:00" };
const HOURS = [1, 2, 3].map((weekday) => ({ weekday, ...EVENING, closed: false }));

describe("replaceDayHours", () => {
  it("copies a day's intervals over the target days and keeps the others", () => {
    const mondayLunch = { weekday: 1, ...LUNCH, closed: false };

    expect(replaceDayHours(HOURS, [1, 2], [mondayLunch])).toEqual([
      mondayLunch,
      { ...mondayLunch, weekday: 2 },
      HOURS[2],
    ]);
  });

  it("marks the last open day closed, since an empty array means unknown hours", () => {
    expect(replaceDayHours(HOURS.slice(0, 1), [1], [])).toMatchObject([
      { weekday: 1, closed: true },
    ]);
  });
});

describe("addSuggestedRange", () => {
  it.each([
    [[], [EVENING]],
    [[EVENING], [LUNCH, EVENING]],
    [[LUNCH], [LUNCH, EVENING]],
    [[{ opens: "11:00", closes: "01:00" }], [LUNCH, { opens: "16:00", closes: "01:00" }]],
    [
      [LUNCH, EVENING],
      [LUNCH, EVENING, { opens: "00:00", closes: "01:00" }],
    ],
  ])("turns %j into %j", (ranges, expectedRanges) => {
    expect(addSuggestedRange(ranges)).toEqual(expectedRanges);
  });
});

describe("convertToHoursFormValues", () => {
  it("drops closures that ended before yesterday", () => {
    const closedDateRanges = ["2030-01-08", "2030-01-09", "2030-02-01"].map((endDate) => ({
      startDate: "2030-01-01",
      endDate,
    }));

    expect(convertToHoursFormValues({ hours: HOURS, closedDateRanges }, "2030-01-10")).toEqual({
      hours: HOURS,
      closedDateRanges: closedDateRanges.slice(1),
      previousHours: HOURS,
      previousClosedDateRanges: closedDateRanges,
    });
  });
});
