import type { Wine } from "@decivino/validators";
import { memoizeFunction } from "../memoize";
import { normalizeSearchText } from "../search-text";
import { GENERIC_NAME_WORDS, GRAPE_VARIETIES } from "./grape-varieties";

type GrapeName = { words: string[]; distinctiveWords: string[]; varietyIndex: number };

/** One word of a query. `text` includes its outer spaces; the indexes are of `GRAPE_VARIETIES`. */
export type WineQueryTerm = { text: string; varietyIndexes: number[] };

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
  return GRAPE_VARIETIES.flatMap((variety, varietyIndex) =>
    variety.split(",").map((name): GrapeName => {
      const words = splitWords(name);
      const distinctiveWords = words.filter((word) => !genericWords.has(word));
      return { words, distinctiveWords, varietyIndex };
    }),
  );
});

/** Each matches the stored form of one variety's names, which contain no special character. */
const getVarietyPatterns = memoizeFunction(() =>
  GRAPE_VARIETIES.map((_, index) => {
    const names = getGrapeNames().filter(({ varietyIndex }) => varietyIndex === index);
    return new RegExp(names.map(({ words }) => joinWords(words)).join("|"));
  }),
);

function hasWordWithPrefix(words: string[], prefix: string): boolean {
  return words.some((word) => word.startsWith(prefix));
}

/** Of the names that contain `queryWord`, selects those that cover the most of `queryWords`. */
function selectVarietyIndexes(
  candidates: GrapeName[],
  queryWord: string,
  queryWords: string[],
): number[] {
  const names = candidates.filter(({ words }) => hasWordWithPrefix(words, queryWord));
  const countCoveredWords = ({ words }: GrapeName): number =>
    queryWords.filter((word) => hasWordWithPrefix(words, word)).length;
  const maxCoveredCount = Math.max(...names.map(countCoveredWords));
  const bestNames = names.filter((name) => countCoveredWords(name) === maxCoveredCount);
  return [...new Set(bestNames.map(({ varietyIndex }) => varietyIndex))];
}

/** Returns the text to store with a wine. A change to its format requires a data migration. */
export function buildWineSearchText({
  name,
  producer,
  vintage,
}: Pick<Wine, "name" | "producer" | "vintage">): string {
  return joinWords(splitWords(name)) + joinWords(splitWords(`${producer} ${vintage ?? ""}`));
}

/** Returns the indexes of the grape varieties that a result of `buildWineSearchText` names. */
export function listVarietyIndexes(searchText: string): number[] {
  const patterns = getVarietyPatterns();
  return [...patterns.keys()].filter((index) => patterns[index]?.test(searchText));
}

export function matchesWineQueryTerm(searchText: string, term: WineQueryTerm): boolean {
  return (
    searchText.includes(term.text) ||
    term.varietyIndexes.some((index) => getVarietyPatterns()[index]?.test(searchText))
  );
}

/** Returns one term per word of `query`. A wine must match every term. */
export function parseWineQuery(query: string): WineQueryTerm[] {
  const queryWords = [...new Set(splitWords(query))];
  const significantWords = queryWords.filter((word) => word.length >= MIN_SIGNIFICANT_WORD_LENGTH);
  const candidates = getGrapeNames().filter(({ distinctiveWords }) =>
    significantWords.some((word) => hasWordWithPrefix(distinctiveWords, word)),
  );

  return queryWords.map((word) => {
    const varietyIndexes = selectVarietyIndexes(candidates, word, queryWords);
    const wordPrefix = joinWords([word]).trimEnd();
    // "sekt" finds Winzersekt, but "riesling" must not find Welschriesling.
    const matchesInsideWords = varietyIndexes.length === 0 && significantWords.includes(word);
    return { text: matchesInsideWords ? wordPrefix.trimStart() : wordPrefix, varietyIndexes };
  });
}
