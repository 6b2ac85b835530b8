import { findWineTerms, memoizeFunction, type WineTerm } from "@decivino/common";
import { getSingleValue } from "../../extraction/sheet";
import { splitWords } from "../../normalization/keywords";
import { ATTRIBUTE_WORDS, NOTE_WORDS, PRODUCER_WORDS, TASTE_WORDS, WINE_WORDS } from "./menu-words";

/** The start of a longer text is enough to classify it. */
const MAX_ANALYSED_LENGTH = 240;

export const VINTAGE_PATTERN = /(?<![\p{L}\d])(?:19[5-9]|20[0-4])\d(?:er)?(?![\p{L}\d])/u;

export const ITEM_NUMBER_PATTERN = /^(?:N[oOrR]\. ?)?(?:\d{1,3}[.)\t]\s?|\d{3} )(?=\p{L})/u;

type TextAnalysis = {
  /** The normalized words, joined with spaces. */
  phrase: string;
  words: string[];
  terms: WineTerm[];
  /** The term with which the text starts. */
  firstTerm: WineTerm | undefined;
  /** The words that are neither numbers nor part of a term. */
  otherWords: string[];
  /** Of the other words that have at least four letters. */
  lowerCaseWordCount: number;
};

/** In a menu, `Secco` and `Frizzante` name a wine or a section, as `Sekt` does. `Brut` does not. */
function reclassifyTerm(term: WineTerm): WineTerm {
  const isStyle = term.kind === "designation" && term.sparkling && !term.sweetness;
  return isStyle ? { ...term, kind: "effervescence" } : term;
}

export const analyseText = memoizeFunction((fullText: string): TextAnalysis => {
  const text = fullText.slice(0, MAX_ANALYSED_LENGTH);
  const matches = findWineTerms(text);
  const otherText = [...matches, { start: text.length }]
    .map(({ start }, index) => text.slice(matches[index - 1]?.end ?? 0, start))
    .join(" ");
  const words = splitWords(text);
  const otherWords = otherText.match(/(?<![\p{L}\d])\p{L}[\p{L}\p{M}]*(?![\p{L}\d])/gu) ?? [];
  return {
    phrase: words.join(" "),
    words,
    terms: matches.map(({ term }) => reclassifyTerm(term)),
    firstTerm: matches[0]?.start === 0 ? matches[0].term : undefined,
    otherWords: splitWords(otherWords.join(" ")),
    lowerCaseWordCount: otherWords.filter((word) => /^\p{Ll}.{3}/u.test(word)).length,
  };
}, 10_000);

/** Returns the value of `property` on which the terms agree. With `kind`, only those terms count. */
export function findCommonValue<Property extends keyof WineTerm>(
  terms: WineTerm[],
  property: Property,
  kind?: WineTerm["kind"],
): WineTerm[Property] | undefined {
  return getSingleValue(
    terms.filter((term) => !kind || term.kind === kind).map((term) => term[property]),
  );
}

export function hasAnyWord(text: string, keywords: ReadonlySet<string>): boolean {
  return analyseText(text).words.some((word) => keywords.has(word));
}

export function listUnknownWords(
  text: string,
  ...keywordSets: Pick<ReadonlySet<string>, "has">[]
): string[] {
  return analyseText(text).otherWords.filter(
    (word) => !keywordSets.some((keywords) => keywords.has(word)),
  );
}

export function hasTerm(text: string, ...kinds: WineTerm["kind"][]): boolean {
  return analyseText(text).terms.some(({ kind }) => kinds.includes(kind));
}

export function hasVariety(text: string): boolean {
  return hasTerm(text, "grape", "appellation");
}

/** True for text that only states properties, such as `bílé, suché` or `Oblast Morava`. */
export function isAttributeText(text: string): boolean {
  return (
    text.length <= MAX_ANALYSED_LENGTH &&
    !hasVariety(text) &&
    listUnknownWords(text, ATTRIBUTE_WORDS).length === 0
  );
}

/** True for `Bílé víno` and `Sekt Rosé`, which state only properties but can name a wine. */
export function isGenericName(text: string): boolean {
  return (
    hasAnyWord(text, WINE_WORDS) ||
    (hasTerm(text, "effervescence") && /^\p{Lu}[\p{L} ]+$/u.test(text))
  );
}

/** True for a sentence or a tasting note. */
export function isProse(text: string): boolean {
  const { words, lowerCaseWordCount } = analyseText(text);
  // `D.O.C.` does not end a sentence.
  const isSentence = /(?<!\.\p{L})\.$/u.test(text) && words.length > 3;
  return isSentence || lowerCaseWordCount + 2 * Number(hasAnyWord(text, TASTE_WORDS)) >= 3;
}

export function isProducerText(text: string): boolean {
  return hasAnyWord(text, PRODUCER_WORDS) && !hasTerm(text, "grape") && !isProse(text);
}

export function isNote(text: string): boolean {
  return hasAnyWord(text, NOTE_WORDS);
}

/** Positive for text that looks like the name of an item, negative for its details. */
export function calculateNameScore(text: string): number {
  if (!/\p{L}{2}/u.test(text)) return -9;
  const { firstTerm, words } = analyseText(text);
  const startsWithAttribute =
    firstTerm?.kind === "country" ||
    firstTerm?.kind === "sweetness" ||
    /^(?:\(|[\d.,]+ ?%|[\p{L} ]{3,16}: )/u.test(text);
  const features: [isPresent: boolean, weight: number][] = [
    [hasVariety(text), 1],
    [VINTAGE_PATTERN.test(text), 0.7],
    [/^[^\p{Ll}]{5}/u.test(text.replace(/^[\d. ]+/, "")), 1],
    [/^\p{Ll}/u.test(text), -2],
    [isProse(text), -3],
    [words.length > 10, -1],
    [text.endsWith("!"), -2],
    [startsWithAttribute, -2],
    [hasTerm(text, "country"), -1],
    [isAttributeText(text) && !isGenericName(text), -2],
    [isProducerText(text), -0.5],
  ];
  return features.reduce((score, [isPresent, weight]) => score + (isPresent ? weight : 0), 0);
}

export function canBeName(text: string): boolean {
  const namesWine = hasAnyWord(text, WINE_WORDS) && !isAttributeText(text);
  return namesWine || hasVariety(text) || calculateNameScore(text) >= -1;
}
