import type { Language } from "@decivino/validators";
import { LOCALE_BY_LANGUAGE } from "./locale";
import { memoizeFunction } from "./memoize";

// Units are appended as text: `style: "unit"` converts kilometres to miles in Hermes on iOS.

const getDecimalFormatter = memoizeFunction(
  (language: Language, fractionDigitCount: number) =>
    new Intl.NumberFormat(LOCALE_BY_LANGUAGE[language], {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    }),
);

export function formatRating(rating: number, language: Language): string {
  return getDecimalFormatter(language, 1).format(rating);
}

export function formatDistance(distanceKm: number, language: Language): string {
  const roundedMeters = Math.round(distanceKm * 100) * 10;
  if (roundedMeters < 1000) return `${roundedMeters}\u00a0m`;
  return `${getDecimalFormatter(language, distanceKm < 9.95 ? 1 : 0).format(distanceKm)}\u00a0km`;
}

export function formatVolume(volumeMl: number): string {
  return `${volumeMl}\u00a0ml`;
}
