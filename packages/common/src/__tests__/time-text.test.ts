import { expect, it } from "vitest";
import { normalizeTimeText } from "../time-text";

it.each([
  ["17", "17:00"],
  ["9", "09:00"],
  ["1730", "17:30"],
  ["930", "09:30"],
  ["030", "00:30"],
  ["17.30", "17:30"],
  ["17,30", "17:30"],
  [" 17:30 ", "17:30"],
  ["24:00", "00:00"],
  ["12 am", "00:00"],
  ["5:30 PM", "17:30"],
])("reads %j as %s", (text, expectedTime) => {
  expect(normalizeTimeText(text)).toBe(expectedTime);
});

it.each(["", "25", "170", "17,5", "17:60", "24:30", "17300", "13 pm"])("rejects %j", (text) => {
  expect(normalizeTimeText(text)).toBeUndefined();
});
