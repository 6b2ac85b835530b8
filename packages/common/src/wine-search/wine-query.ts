import type { Wine } from "@decivino/validators";
import { memoizeFunction } from "../memoize";
import { normalizeSearchText } from "../search-text";
import { GENERIC_NAME_WORDS, GRAPE_VARIETIES } from "./grape-varieties";

type GrapeName = {
  words: string[];
  distinctiveWords: string[];
  /** Every name of the same variety, in the stored form. */
  synonyms: string[];
};

/** A shorter word matches only the start of a word and suggests no variety. */
const MIN_SIGNIFICANT_WORD_LENGTH = 3;

const SEPARATOR_PATTERN = /[\s,.;:/()-]+/g;
const WELSCHRIESLING_PATTERN =
  /\b(riesling (italico|wloski|vlassky)|(italico|italian|wloski|vlassky|welsch) riesling)\b/g;

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(SEPARATOR_PATTERN, " ")
    .replace(WELSCHRIESLING_PATTERN, "welschriesling")
    .split(" ")
    .filter(Boolean);
}

/** Returns the stored form, in which a space precedes and follows each word and each symbol. */
function joinWords(words: string[]): string {
  return (
    ` ${words.join(" ")} `
      .replace(/[^\p{L}\p{N} ]/gu, " $& ")
      .replace(/ +/g, " ")
      // " sauvignon " is a synonym of Sauvignon Blanc and must not occur in this name.
      .replaceAll("abernet sauvignon", "abernet-sauvignon")
  );
}

/** Built on first use, to keep it out of the app's start-up. */
const getGrapeNames = memoizeFunction(() => {
  const genericWords = new Set(splitWords(GENERIC_NAME_WORDS));
  return GRAPE_VARIETIES.flatMap((variety): GrapeName[] => {
    const names = variety.split(",").map(splitWords);
    const synonyms = names.map(joinWords);
    return names.map((words) => ({
      words,
      distinctiveWords: words.filter((word) => !genericWords.has(word)),
      synonyms,
    }));
  });
});

function hasWordWithPrefix(words: string[], prefix: string): boolean {
  return words.some((word) => word.startsWith(prefix));
}

/** Of the names that contain `queryWord`, selects those that cover the most of `queryWords`. */
function listSynonyms(candidates: GrapeName[], queryWord: string, queryWords: string[]): string[] {
  const names = candidates.filter(({ words }) => hasWordWithPrefix(words, queryWord));
  const countCoveredWords = ({ words }: GrapeName): number =>
    queryWords.filter((word) => hasWordWithPrefix(words, word)).length;
  const maxCoveredCount = Math.max(...names.map(countCoveredWords));
  return names
    .filter((name) => countCoveredWords(name) === maxCoveredCount)
    .flatMap(({ synonyms }) => synonyms);
}

function removeRedundantAlternatives(alternatives: string[]): string[] {
  return [...new Set(alternatives)].filter(
    (candidate) => !alternatives.some((other) => other !== candidate && candidate.includes(other)),
  );
}

/** Returns the text to store with a wine. A change to its format requires a data migration. */
export function buildWineSearchText({
  name,
  producer,
  vintage,
}: Pick<Wine, "name" | "producer" | "vintage">): string {
  return joinWords(splitWords(name)) + joinWords(splitWords(`${producer} ${vintage ?? ""}`));
}

/**
 * Returns one group of alternatives per word of `query`. A wine matches when its stored text
 * contains one alternative of every group, including the alternative's outer spaces.
 */
export function parseWineQuery(query: string): string[][] {
  const queryWords = [...new Set(splitWords(query))];
  const significantWords = queryWords.filter((word) => word.length >= MIN_SIGNIFICANT_WORD_LENGTH);
  const candidates = getGrapeNames().filter(({ distinctiveWords }) =>
    significantWords.some((word) => hasWordWithPrefix(distinctiveWords, word)),
  );

  return queryWords.map((word) => {
    const synonyms = listSynonyms(candidates, word, queryWords);
    const wordPrefix = joinWords([word]).trimEnd();
    // "sekt" finds Winzersekt, but "riesling" must not find Welschriesling.
    const matchesInsideWords = synonyms.length === 0 && significantWords.includes(word);
    return matchesInsideWords
      ? [wordPrefix.trimStart()]
      : removeRedundantAlternatives([wordPrefix, ...synonyms]);
  });
}
