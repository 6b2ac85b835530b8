import { listSpellings } from "../gazetteer-index";
import { createPlaceKey } from "../place-key";
import { MIN_CONFIDENCE } from "../place-ranking";
import { MIN_ASSUMED_POPULATION } from "../towns";
import { EUROPEAN_COUNTRIES } from "./geonames";
import type { SourcePlace } from "./source-place";

type SearchKey = { text: string; weight: number };

// A weight is log10(population) plus these terms, so 1 equals a tenfold population.
const BONUS_BY_COUNTRY: Record<string, number> = { CZ: 0.8, PL: 0.7, SK: 0.5, AT: 0.3 };
const FEATURED_BONUS = 0.7;
const NON_EUROPEAN_PENALTY = 1;
const ALTERNATE_NAME_PENALTY = 1.5;
const LEADING_WORDS_PENALTY = 0.8;
const PARTIAL_NAME_PENALTY = 1.8;

/** Ranks a wine region above the villages of its name. */
const WINE_REGION_POPULATION = 20_000;
/** Times the square root of its city's population, so that a nearby namesake ranks first. */
const LANDMARK_POPULATION_FACTOR = 4;
/** The fraction of its city's population that a district of the supplement is ranked with. */
const DISTRICT_POPULATION_RATIO = 0.04;
/** A village is found only by its whole name or the start of it. */
const MIN_PARTIAL_KEY_WEIGHT = 3.6;
const LEADING_ABBREVIATION_LENGTHS = [1, 2, 3, 4, 5];

const ABBREVIATION_RULES: [pattern: RegExp, replacement: string][] = [
  [/\b(saint|sankt)\b/g, "st"],
  [/\bsainte\b/g, "ste"],
  [/\bwielkopolsk[ia]\b/g, "wlkp"],
  [/\bnamesti\b/g, "nam"],
  [/\bhlavni nadrazi\b/g, "hl n"],
  [/^hlavni (?=nadrazi$)|(?<=^dworzec) glowny$/g, ""],
  [/^(pl|al)(ac|eje) /g, "$1 "],
  [/\b(sv|sw)(at|iet)(y|a|ym|eho) /g, "$1 "],
  [/ (?=nad |pod |am )(\w)\w+ /g, " $1 "],
  [/ (nad|pod|am|an der|im|sur|upon|de|di|del) /g, " "],
];

function getRankedPopulation({ kind, population, parentCity, isFeatured }: SourcePlace): number {
  if (kind === "wineRegion") return WINE_REGION_POPULATION;
  if (!isFeatured || !parentCity) return Math.max(population, MIN_ASSUMED_POPULATION);
  return kind === "landmark"
    ? Math.sqrt(parentCity.population) * LANDMARK_POPULATION_FACTOR
    : parentCity.population * DISTRICT_POPULATION_RATIO;
}

function calculateWeight(place: SourcePlace): number {
  const weight =
    Math.log10(getRankedPopulation(place)) +
    (BONUS_BY_COUNTRY[place.country] ?? 0) -
    (EUROPEAN_COUNTRIES.has(place.country) ? 0 : NON_EUROPEAN_PENALTY);
  return place.isFeatured ? Math.max(weight + FEATURED_BONUS, MIN_CONFIDENCE) : weight;
}

/** For "nove mesto na morave": "nove" and "nove mesto". */
function listLeadingWords(key: string): string[] {
  return [...key.matchAll(/(?<=[a-z]{4}) /g)].map(({ index }) => key.slice(0, index));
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
  function addKeys(texts: string[], penalty: number): void {
    for (const text of texts) {
      if (keysByText.has(text) || !/^[a-z\d ]+$/.test(text)) continue;
      keysByText.set(text, { text, weight: weight - penalty });
    }
  }

  const nameKeys = listSpellings(place.name).map(createPlaceKey);
  const fullKeys = [...nameKeys, ...place.aliases.map(createPlaceKey)];
  const abbreviatedKeys = ABBREVIATION_RULES.flatMap(([pattern, replacement]) =>
    fullKeys.map((key) => key.replace(pattern, replacement)),
  );
  addKeys([...fullKeys, ...abbreviatedKeys], 0);
  addKeys(place.alternateNames.map(createPlaceKey), ALTERNATE_NAME_PENALTY);
  if (weight >= MIN_PARTIAL_KEY_WEIGHT && place.kind !== "wineRegion") {
    // "Kolín" is a Czech town before it is short for "Kolín nad Rýnem".
    const penalty =
      place.country in BONUS_BY_COUNTRY ? LEADING_WORDS_PENALTY : PARTIAL_NAME_PENALTY;
    if (!place.parentCity) addKeys(nameKeys.flatMap(listLeadingWords), penalty);
    addKeys(nameKeys.flatMap(listPartialKeys), PARTIAL_NAME_PENALTY);
  }
  return [...keysByText.values()];
}
