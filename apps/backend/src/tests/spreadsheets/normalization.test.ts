import { describe, expect, it } from "vitest";
import { findCountry } from "../../spreadsheets/normalization/country";
import { parseCoordinate, removeNumberFormat } from "../../spreadsheets/venues/cell-parsers";
import { parseDayHours } from "../../spreadsheets/venues/day-hours";

describe("opening hours", () => {
  it.each([
    ["11-14, 17.30–1:00", ["11:00-14:00", "17:30-01:00"]],
    ["16:00-24:00", ["16:00-00:00"]],
    ["od 9 do 12\n13 - 18 h", ["09:00-12:00", "13:00-18:00"]],
    ["12pm-12am", ["12:00-00:00"]],
    ["nonstop", ["00:00-00:00"]],
    ["Zavřeno", ["closed"]],
    ["nieczynne", ["closed"]],
  ])("reads %j", (text, expected) => {
    expect(
      parseDayHours(text, 1).map(({ opens, closes, closed }) =>
        closed ? "closed" : `${opens}-${closes}`,
      ),
    ).toEqual(expected);
  });

  it.each(["16-25", "16:00-24:30", "from 16", "5-11pm", "2027-11-14", "dle dohody"])(
    "rejects %s",
    (text) => {
      expect(() => parseDayHours(text, 1)).toThrow(
        expect.objectContaining({ code: "invalid_value" }),
      );
    },
  );
});

it("reads coordinates and rejects those of the other axis", () => {
  expect(
    ["14,42", "14.42E", "−9.14", "9.14° W"].map((text) => parseCoordinate(text, "lng")),
  ).toEqual([14.42, 14.42, -9.14, -9.14]);
  expect(() => parseCoordinate("14.42E", "lat")).toThrow("lat must be in decimal degrees");
});

it("reads a coordinate with an exponent unless it has lost precision", () => {
  expect(parseCoordinate("5,00614E+01", "lat")).toBe(50.0614);
  expect(() => parseCoordinate("5.01E+01", "lat")).toThrow("lat must be in decimal degrees");
});

it("finds countries by code or name", () => {
  expect(["cz", "ČR", "Česká republika", "Polska", "Rakousko", "XX"].map(findCountry)).toEqual([
    "CZ",
    "CZ",
    "CZ",
    "PL",
    "AT",
    undefined,
  ]);
});

it.each([
  ["60200.0", "60200"],
  ["11,000", "11000"],
  ["11.000", "11000"],
  ["6.02000E+04", "60200"],
  ["602 00", "602 00"],
  ["6.02123E+08", "6.02123E+08"],
])("reads the postcode or phone number %s as %s", (text, expected) => {
  expect(removeNumberFormat(text)).toBe(expected);
});
