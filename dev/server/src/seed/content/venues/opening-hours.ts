import type { OpeningInterval } from "@decivino/validators";

/** Weekdays run from 1 (Monday) to 7 (Sunday); both bounds are inclusive. */
type WeekdayRange = [firstWeekday: number, lastWeekday: number, opens: string, closes: string];

function expandRanges(...ranges: WeekdayRange[]): OpeningInterval[] {
  return ranges.flatMap(([firstWeekday, lastWeekday, opens, closes]) =>
    Array.from({ length: lastWeekday - firstWeekday + 1 }, (_, index) => ({
      weekday: (firstWeekday + index) % 7,
      opens,
      closes,
      closed: false,
    })),
  );
}

export const HOURS = {
  allDay: expandRanges(
    [1, 4, "11:00", "00:00"],
    [5, 6, "11:00", "01:00"],
    [7, 7, "12:00", "22:00"],
  ),
  afternoon: expandRanges([1, 7, "14:00", "23:00"]),
  evening: expandRanges([1, 4, "16:00", "23:30"], [5, 6, "16:00", "01:00"]),
  closedMonday: expandRanges([2, 6, "17:00", "00:00"], [7, 7, "16:00", "22:00"]),
  overnight: expandRanges([2, 4, "18:00", "02:00"], [5, 6, "18:00", "04:00"]),
  split: expandRanges([1, 5, "11:30", "14:30"], [1, 5, "17:30", "23:00"], [6, 6, "12:00", "23:00"]),
  shop: expandRanges([1, 5, "09:00", "20:00"], [6, 7, "10:00", "18:00"]),
  longWeekend: expandRanges(
    [4, 5, "15:00", "22:00"],
    [6, 6, "11:00", "22:00"],
    [7, 7, "11:00", "19:00"],
  ),
  unknown: [],
};
