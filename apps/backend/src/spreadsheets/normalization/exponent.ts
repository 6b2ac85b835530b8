const EXPONENT_PATTERN = /(?<![\d.,])\d(?:[.,](\d{1,20}))?e([-+]\d{1,2})\b/i;

/** Rewrites `5.00614E+01` as a decimal, unless it is rounded to fewer than `minDecimalCount` decimals. */
export function expandExponent(text: string, minDecimalCount: number): string {
  return text.replace(EXPONENT_PATTERN, (match, decimals: string | undefined, exponent: string) =>
    (decimals?.length ?? 0) - Number(exponent) < minDecimalCount
      ? match
      : String(Number(match.replace(",", "."))),
  );
}
