import { describe, expect, it } from "vitest";
import { parseCoordinate } from "../../spreadsheets/normalization/coordinate";
import { findCountry } from "../../spreadsheets/normalization/country";
import { parseDayHours } from "../../spreadsheets/normalization/day-hours";
import { parsePriceText } from "../../spreadsheets/normalization/price";
import { parseVintageText } from "../../spreadsheets/normalization/vintage";
import { convertToMl } from "../../spreadsheets/normalization/volume";
import { findHeadingStyle, parseSparkling } from "../../spreadsheets/normalization/wine-style";

describe("prices", () => {
  it.each([
    ["89,-", { priceMinor: 8900 }],
    ["1\u00a0250 Kč", { priceMinor: 125000, currency: "CZK" }],
    ["24,90 zł.", { priceMinor: 2490, currency: "PLN" }],
    ["€6.80", { priceMinor: 680, currency: "EUR" }],
    ["1.25000E+03", { priceMinor: 125000 }],
    ["4.3499999999999996", { priceMinor: 435 }],
    ["45 Kč / 0,125 l", { priceMinor: 4500, currency: "CZK", volumeMl: 125 }],
  ])("reads %s", (text, expected) => {
    expect(parsePriceText(text)).toEqual(expected);
  });

  it.each([
    ["1.250", "ambiguous_price"],
    ["45/90", "invalid_price"],
    ["-5", "invalid_price"],
    ["23.3333", "invalid_price"],
    ["1.25E+03", "invalid_price"],
    ["12.V", "invalid_price"],
    ["£7", "invalid_currency"],
  ])("rejects %s as %s", (text, code) => {
    expect(() => parsePriceText(text)).toThrow(expect.objectContaining({ code }));
  });
});

it.each([
  ["0,15 l", undefined, 150],
  ["1,5 dcl", undefined, 150],
  ["10 cl", "ml", 100],
  ["150", undefined, 150],
  ["0.125", undefined, 125],
  ["15", "cl", 150],
  ["1/8 l", undefined, 125],
  ["⅛L", undefined, 125],
  ["1/16", undefined, 63],
  ["1/4", "ml", 250],
  ["1/2", "l", 500],
  ["¾ l", undefined, 750],
  ["½ dcl", undefined, 50],
  ["1½ dl", undefined, 150],
  ["1/2", undefined, "ambiguous"],
  ["1/0 l", undefined, "invalid"],
  ["15", undefined, "ambiguous"],
  ["1,5", undefined, "ambiguous"],
  ["0,15", "ml", "invalid"],
  ["150", "l", "invalid"],
] as const)("converts the volume %s in a column of %s to %s", (text, unit, expected) => {
  expect(convertToMl(text, unit)).toBe(expected);
});

it("reads vintages and non-vintage markers", () => {
  expect(
    ["2022", "2 022", "2022,00", "2022 r.", "N.V.", "–", "bez ročníku"].map(parseVintageText),
  ).toEqual([2022, 2022, 2022, 2022, null, null, null]);
});

it("reads sparkling as a boolean or a style", () => {
  expect(["Ano", "TAK", "x", "PRAVDA", "perlivé"].map(parseSparkling)).not.toContain(false);
  expect(["ne.", "FAŁSZ", "0", "tiché", "non-sparkling"].map(parseSparkling)).not.toContain(true);
});

it.each([
  ["— BÍLÁ VÍNA —", { colour: "white" }],
  ["Moravská červená vína", { colour: "red" }],
  ["Wina różowe musujące", { colour: "rosé", sparkling: true }],
  ["Rosé & orange", {}],
  ["Tramín červený", undefined],
  ["House red wine", undefined],
])("finds the style of the heading %s", (text, expected) => {
  expect(findHeadingStyle(text)).toEqual(expected);
});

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
