import type { Currency, Language, Pour } from "@decivino/validators";
import { LOCALE_BY_LANGUAGE } from "./locale";
import { memoizeFunction } from "./memoize";

export function getDefaultCurrency(country: string): Currency {
  if (country === "CZ") return "CZK";
  return country === "PL" ? "PLN" : "EUR";
}

const getCurrencyFormatter = memoizeFunction(
  (language: Language, currency: Currency, fractionDigitCount: number) =>
    new Intl.NumberFormat(LOCALE_BY_LANGUAGE[language], {
      style: "currency",
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }),
);

/** Formats `amountMinor / 100`, without decimals for a whole amount. */
export function formatMoney(amountMinor: number, currency: Currency, language: Language): string {
  return getCurrencyFormatter(language, currency, amountMinor % 100 === 0 ? 0 : 2).format(
    amountMinor / 100,
  );
}

/** Formats an amount for an input field or a spreadsheet cell: no currency and no digit grouping. */
export function formatAmount(amountMinor: number, language: Language): string {
  const major = String(Math.floor(amountMinor / 100));
  const minor = String(amountMinor % 100).padStart(2, "0");
  return minor === "00" ? major : `${major}${language === "en" ? "." : ","}${minor}`;
}

export type AmountParseResult =
  { success: true; amountMinor: number } | { success: false; reason: "invalid" | "ambiguous" };

/** Groups: integer part, its thousands separator, decimal separator, decimals (a dash means zero). */
const AMOUNT_PATTERN =
  /^(\d{1,9}|[1-9]\d{0,2}([ .,'])\d{3}(?:\2\d{3})?)(?:([.,])(\d{0,2}|[-–—]{1,2}))?$/;

/**
 * Parses `12,50`, `12.50`, `1 250`, `1.250,00` and `89,-` with integer arithmetic.
 * `1.250` and `1,250` are ambiguous, because their separator can be either kind.
 */
export function parseAmount(text: string): AmountParseResult {
  const match = AMOUNT_PATTERN.exec(text.trim().replace(/\s+/g, " "));
  if (!match) return { success: false, reason: "invalid" };

  const [, integerPart = "", thousandsSeparator, decimalSeparator, decimals = ""] = match;
  if (thousandsSeparator === "." || thousandsSeparator === ",") {
    const hasOneSeparator = !decimalSeparator && integerPart.split(thousandsSeparator).length === 2;
    if (hasOneSeparator) return { success: false, reason: "ambiguous" };
    if (decimalSeparator === thousandsSeparator) return { success: false, reason: "invalid" };
  }
  return {
    success: true,
    amountMinor: Number(
      integerPart.replace(/\D/g, "") + decimals.replace(/\D/g, "").padEnd(2, "0"),
    ),
  };
}

export function calculatePricePer100Ml({ priceMinor, glassMl }: Pour): number {
  return Math.round((priceMinor * 100) / glassMl);
}
