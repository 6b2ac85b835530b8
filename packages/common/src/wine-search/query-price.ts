import { CURRENCIES, type Currency, type WineFilter } from "@decivino/validators";
import { parseAmount } from "../money";

const CURRENCY_PATTERNS: Record<Currency, string> = {
  CZK: "k[čc]|czk|korun",
  PLN: "z[łl](?:otych)?|pln",
  EUR: "euro?s?|€",
};

const AMOUNT = "\\d{1,3}(?:[.,]\\d{1,2})?";
const PREFIX = "(?:\\b(?:under|below|up to|max|do|pod|za|kolem|poni[żz]ej)|[<€])\\s*€?";
const CURRENCY = `\\s*(?:${Object.values(CURRENCY_PATTERNS).join("|")})`;

/** `do 150`, `30 zł` or `under €8`, but not the 20 of `Tawny 20`. */
const PRICE_PATTERN = new RegExp(
  `(?:${PREFIX}${AMOUNT}(?:${CURRENCY})?|(?:${PREFIX}|\\b)\\d?${AMOUNT}${CURRENCY})(?!\\w| \\d{3}\\b)`,
  "i",
);

export function removePrice(query: string): string {
  return query.replace(PRICE_PATTERN, " ");
}

/** Turns a price in `q` into the filter's limit. Without a currency, it applies in each wine's own. */
export function applyQueryPrice<Filter extends WineFilter>(filter: Filter): Filter {
  const [priceText = ""] = PRICE_PATTERN.exec(filter.q ?? "") ?? [];
  const amount = parseAmount(priceText.replace(/[^\d.,]/g, ""));
  if (!amount.success) return filter;

  const currency =
    CURRENCIES.find((code) => new RegExp(CURRENCY_PATTERNS[code], "i").test(priceText)) ??
    filter.currency;
  const { maxPriceMinor = Infinity } = currency === filter.currency ? filter : {};
  return { ...filter, currency, maxPriceMinor: Math.min(maxPriceMinor, amount.amountMinor) };
}
