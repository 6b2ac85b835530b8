import { LANGUAGES, LIMITS } from "@decivino/validators";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { calculatePricePer100Ml, formatAmount, formatMoney, parseAmount } from "../money";

describe("parseAmount", () => {
  it.each([
    ["12,50", 1250],
    [" 12.5 ", 1250],
    ["19.99", 1999],
    ["0", 0],
    ["89,-", 8900],
    ["89,–", 8900],
    ["1\u00a0250", 125_000],
    ["1.250,00", 125_000],
    ["1,250.75", 125_075],
    ["1.250.000", 125_000_000],
  ])("reads %j as %i minor units", (text, amountMinor) => {
    expect(parseAmount(text)).toEqual({ success: true, amountMinor });
  });

  it.each(["1.250", "12,500"])("reports %j as ambiguous", (text) => {
    expect(parseAmount(text)).toEqual({ success: false, reason: "ambiguous" });
  });

  it.each(["", "-5", "1e3", "12 50", "1,2,3", "1.250.00", "0,125", "9999999999"])(
    "rejects %j",
    (text) => {
      expect(parseAmount(text)).toEqual({ success: false, reason: "invalid" });
    },
  );

  it("reads back every amount as it is edited or displayed", () => {
    fc.assert(
      fc.property(
        fc.nat(LIMITS.priceMinor),
        fc.constantFrom(...LANGUAGES),
        (amountMinor, language) => {
          const expectedResult = { success: true, amountMinor };

          expect(parseAmount(formatAmount(amountMinor, language))).toEqual(expectedResult);
          expect(parseAmount(formatMoney(amountMinor, "CZK", "cs").replace("Kč", ""))).toEqual(
            expectedResult,
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("formatMoney", () => {
  it.each([
    [12_000, "CZK", "cs", "120\u00a0Kč"],
    [2450, "PLN", "pl", "24,50\u00a0zł"],
    [705, "EUR", "en", "€7.05"],
  ] as const)(
    "formats %i minor units of %s in %s",
    (amountMinor, currency, language, expectedText) => {
      expect(formatMoney(amountMinor, currency, language)).toBe(expectedText);
    },
  );
});

describe("calculatePricePer100Ml", () => {
  it("rounds to the nearest minor unit", () => {
    expect(calculatePricePer100Ml({ priceMinor: 10_000, glassMl: 150 })).toBe(6667);
  });
});
