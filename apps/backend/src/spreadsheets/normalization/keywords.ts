import { normalizeSearchText } from "@decivino/common";

/** Longer text is never a column title, a heading or a number, so no pattern needs to scan it. */
export const MAX_LABEL_LENGTH = 80;

/** Returns the words without case, diacritics and punctuation. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\d]+/gu) ?? [];
}

export function normalizePhrase(text: string): string {
  return splitWords(text).join(" ");
}

/** Omits a hint or a translation after the title, as in `Šumivé (ano/ne)` and `Název / Name`. */
export function normalizeColumnTitle(title: string): string {
  const [mainTitle = ""] = title.slice(0, MAX_LABEL_LENGTH).split(/[(/[]/);
  return normalizePhrase(mainTitle);
}

/** `keywords` is a comma-separated list of normalized words or phrases. */
export function createKeywordSet(keywords: string): ReadonlySet<string> {
  return new Set(keywords.trim().split(/\s*,\s*/));
}

/** Inverts comma-separated keyword lists into a map from each keyword to its meaning. */
export function createKeywordMap<Meaning extends string>(
  keywordsByMeaning: Record<Meaning, string>,
): ReadonlyMap<string, Meaning> {
  const meanings = Object.keys(keywordsByMeaning) as Meaning[];
  return new Map(
    meanings.flatMap((meaning) =>
      [...createKeywordSet(keywordsByMeaning[meaning])].map(
        (keyword) => [keyword, meaning] as const,
      ),
    ),
  );
}
