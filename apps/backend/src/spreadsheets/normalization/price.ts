import { normalizeSearchText, parseAmount } from "@decivino/common";
import { CURRENCIES, LIMITS, type Currency } from "@decivino/validators";
import { CellError } from "./cell-error";
import { expandExponent } from "./exponent";
import { createKeywordMap, createKeywordSet, normalizePhrase } from "./keywords";
import { isEmptyMarker } from "./text";
import { findVolumeText, normalizeVolumeText, parseVolume } from "./volume";

const CURRENCY_BY_KEYWORD = createKeywordMap<Currency>({
  CZK: "czk, kc, korun, korunach",
  PLN: "pln, zl, zlotych",
  EUR: "eur, €, euro, euros, eurech",
});

/** Also matches unsupported currencies, so that they are reported and not replaced by the default. */
const CURRENCY_PATTERN = new RegExp(
  `\\p{Sc}|(?<![a-z])(?:${[...CURRENCY_BY_KEYWORD.keys()].join("|")}|usd|gbp|chf|huf|ft)(?![a-z])`,
  "u",
);

const PRICE_DECIMAL_COUNT = 2;
const NO_PRICE_PATTERN = /^(?:[x×]|brak|není)$/i;
const NOT_POURED_KEYWORDS = createKeywordSet(`
  sold out, out of stock, bottle only, vyprodano, doslo, neni skladem, jen lahev, pouze lahev,
  wyprzedane, niedostepne, chwilowo brak, tylko butelka`);

export type Price = { priceMinor: number; currency?: Currency; volumeMl?: number };

/** True for a remark instead of a price, such as `sold out` or `bottle only`. */
export function isBottleOnlyMarker(text: string): boolean {
  return !/\d/.test(text) && NOT_POURED_KEYWORDS.has(normalizePhrase(text));
}

export function isPriceAbsent(text: string): boolean {
  return isEmptyMarker(text) || NO_PRICE_PATTERN.test(text) || isBottleOnlyMarker(text);
}

export function findCurrencyText(normalizedText: string): string | undefined {
  return CURRENCY_PATTERN.exec(normalizedText)?.[0];
}

export function parseCurrency(text: string): Currency {
  const currency = CURRENCY_BY_KEYWORD.get(normalizeSearchText(text).replace(/\.$/, ""));
  if (currency) return currency;
  throw new CellError("invalid_currency", `currency must be one of ${CURRENCIES.join(", ")}`);
}

/** Till and database exports write `95.0000` and `4.3499999999999996`. */
function roundBinaryNoise(decimalText: string): string {
  return String(Number(Number(decimalText.replace(",", ".")).toFixed(8)));
}

/** Parses an amount with an optional currency and an optional volume, as in `95 Kč / 0,15 l`. */
export function parsePriceText(text: string): Price {
  // `45 Kč/dcl` is the price of one decilitre.
  const normalizedText = normalizeVolumeText(text).replace(/\/ ?(?=dc?l\b)/, "/1 ");
  const currencyText = findCurrencyText(normalizedText);
  const volumeText = findVolumeText(normalizedText);
  let amountText = normalizedText.replace(/(?<=[a-z])\.$/, "").replace(currencyText ?? "", "");
  if (volumeText) amountText = amountText.replace(volumeText, "").replace(/[/():]|za|per/g, " ");

  const decimalText = expandExponent(amountText, PRICE_DECIMAL_COUNT);
  const amount = parseAmount(decimalText.replace(/\d{1,9}[.,]\d{4,}/, roundBinaryNoise));
  if (!amount.success && amount.reason === "ambiguous") {
    throw new CellError("ambiguous_price", "separator can be a decimal or a thousands separator");
  }
  if (!amount.success || amount.amountMinor > LIMITS.priceMinor) {
    throw new CellError(
      "invalid_price",
      `price must be a number in [0, ${LIMITS.priceMinor / 100}] with at most 2 decimals`,
    );
  }
  return {
    priceMinor: amount.amountMinor,
    currency: currencyText ? parseCurrency(currencyText) : undefined,
    volumeMl: volumeText ? parseVolume(volumeText) : undefined,
  };
}
