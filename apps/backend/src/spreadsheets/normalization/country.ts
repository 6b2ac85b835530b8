import { LANGUAGES, normalizeUnicode } from "@decivino/validators";
import { getCountries } from "libphonenumber-js";
import { createKeywordMap, normalizePhrase } from "./keywords";

const REGION_NAMES = LANGUAGES.map(
  (language) => new Intl.DisplayNames(language, { type: "region" }),
);

const COUNTRY_BY_NAME = new Map<string, string>([
  ...getCountries().flatMap((code) =>
    [code, ...REGION_NAMES.map((names) => names.of(code) ?? code)].map(
      (name) => [normalizePhrase(name), code] as const,
    ),
  ),
  ...createKeywordMap({
    CZ: "cze, ceska republika, czech republic, republika czeska",
    PL: "pol",
    GB: "uk, england, anglie, anglia",
    US: "usa",
  }),
]);

/** Returns the ISO 3166 alpha-2 code for a code or a Czech, Polish or English name. */
export function findCountry(text: string): string | undefined {
  // Without its diacritic, the Czech abbreviation is the code of Costa Rica.
  if (normalizeUnicode(text).toUpperCase() === "ČR") return "CZ";
  return COUNTRY_BY_NAME.get(normalizePhrase(text));
}
