import { createPlaceKey } from "../place-key";
import { EUROPEAN_COUNTRIES } from "./geonames";
import { listSpellings, type SourcePlace } from "./source-place";

type SearchKey = {
  text: string;
  weight: number;
  /** True when `text` is only a part of the name, so that it never counts as an exact match. */
  isPartial: boolean;
};

// A weight is log10(population) plus these terms, so 1 equals a tenfold population.
const BONUS_BY_COUNTRY: Record<string, number> = { CZ: 0.8, PL: 0.7, SK: 0.5, AT: 0.3 };
const FEATURED_BONUS = 0.7;
const NON_EUROPEAN_PENALTY = 1;
const ALTERNATE_NAME_PENALTY = 1.5;
const PARTIAL_NAME_PENALTY = 1;

const MIN_ASSUMED_POPULATION = 300;
/** The fraction of its city's population that a district of the supplement is ranked with. */
const DISTRICT_POPULATION_RATIO = 0.04;
/** Smaller places get partial keys only in the countries of `BONUS_BY_COUNTRY`. */
const MIN_PARTIAL_KEY_POPULATION = 5000;
const LEADING_ABBREVIATION_LENGTHS = [1, 2, 3, 4, 5];

const ABBREVIATION_RULES: [pattern: RegExp, replacement: string][] = [
  [/\b(saint|sankt)\b/g, "st"],
  [/\bsainte\b/g, "ste"],
  [/\bwielkopolsk[ia]\b/g, "wlkp"],
  [/ (?=nad |pod |am )(\w)\w+ /g, " $1 "],
  [/ (nad|pod|am|an der|im|sur|upon|de|di|del) /g, " "],
];

function calculateWeight({ population, parentCity, isFeatured, country }: SourcePlace): number {
  const rankedPopulation =
    isFeatured && parentCity ? parentCity.population * DISTRICT_POPULATION_RATIO : population;
  return (
    Math.log10(Math.max(rankedPopulation, MIN_ASSUMED_POPULATION)) +
    (BONUS_BY_COUNTRY[country] ?? 0) +
    (isFeatured ? FEATURED_BONUS : 0) -
    (EUROPEAN_COUNTRIES.has(country) ? 0 : NON_EUROPEAN_PENALTY)
  );
}

/** For "cesky krumlov": "krumlov", "c krumlov", "ce krumlov" and so on. */
function listPartialKeys(key: string): string[] {
  const [firstWord = "", ...otherWords] = key.split(" ");
  if (otherWords.every((word) => word.length <= 3)) return [];
  const suffixes = otherWords.flatMap((word, index) =>
    word.length > 3 ? [otherWords.slice(index).join(" ")] : [],
  );
  const abbreviations = LEADING_ABBREVIATION_LENGTHS.map((length) =>
    [firstWord.slice(0, length), ...otherWords].join(" "),
  );
  return otherWords.length === 1 ? [...suffixes, ...abbreviations] : suffixes;
}

export function listSearchKeys(place: SourcePlace): SearchKey[] {
  const weight = calculateWeight(place);
  const keysByText = new Map<string, SearchKey>();
  function addKeys(texts: string[], penalty: number, isPartial: boolean): void {
    for (const text of texts) {
      if (keysByText.has(text) || !/^[a-z\d ]+$/.test(text)) continue;
      keysByText.set(text, { text, weight: weight - penalty, isPartial });
    }
  }

  const nameKeys = listSpellings(place.name).map(createPlaceKey);
  const abbreviatedKeys = ABBREVIATION_RULES.flatMap(([pattern, replacement]) =>
    nameKeys.map((key) => key.replace(pattern, replacement)),
  );
  addKeys([...nameKeys, ...abbreviatedKeys, ...place.aliases.map(createPlaceKey)], 0, false);
  addKeys(place.alternateNames.map(createPlaceKey), ALTERNATE_NAME_PENALTY, false);
  if (place.country in BONUS_BY_COUNTRY || place.population >= MIN_PARTIAL_KEY_POPULATION) {
    addKeys(nameKeys.flatMap(listPartialKeys), PARTIAL_NAME_PENALTY, true);
  }
  return [...keysByText.values()];
}
