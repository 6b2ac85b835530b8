import type { WineFields } from "@decivino/validators";
import { findWineTerms, type WineTerm, type WineTermMatch } from "../wine-vocabulary/wine-terms";
import { concatenateWords, listWords } from "../wine-vocabulary/words";

// A search text is a wine's words, then the keys of its vocabulary terms:
//   " tramin+ cerveny+ barrique 2021 #white#still#dry#CZ#gewurztraminer#"
// "+" marks a word of a longer term, so that `červený` does not find this white wine.

export function createKeyPattern(key: string): string {
  return `#${key}#`;
}

export function createWordPattern(word: string): string {
  return ` ${word} `;
}

export function createPrefixPattern(prefix: string): string {
  return ` ${prefix}`;
}

export function createSuffixPattern(suffix: string): string {
  return `${suffix} `;
}

export function getEffervescenceKey(isSparkling: boolean): string {
  return isSparkling ? "sparkling" : "still";
}

/** Returns `davola` for `Nero d'Avola`. */
export function listCompoundWords(text: string): string[] {
  return text
    .split(" ")
    .flatMap((part) => (listWords(part).length > 1 ? concatenateWords(part) : []));
}

function isGrape(term: WineTerm): boolean {
  return term.kind === "grape";
}

/** A description also mentions a variety's parents, so it counts only if the name has no grape. */
function listGrapes(wine: WineFields, terms: WineTerm[]): WineTerm[] {
  if (terms.some(isGrape)) return terms.filter(isGrape);
  const grapeColour = wine.colour === "red" || wine.colour === "rosé" ? "red" : "white";
  return [
    ...findWineTerms(wine.description).map(({ term }) => term),
    ...terms.flatMap((term) => term.impliedTerms).filter(({ colour }) => colour === grapeColour),
  ].filter(isGrape);
}

/** The text supplies only what the wine's fields leave open. */
function listTermKeys(wine: WineFields, terms: WineTerm[]): Set<string> {
  const keysByKind: Partial<Record<WineTerm["kind"], string | null>> = {
    colour: wine.colour,
    effervescence: getEffervescenceKey(wine.sparkling),
    sweetness: wine.sweetness,
    country: wine.country,
  };
  const inferredTerms = terms
    .flatMap((term) => [term, ...term.impliedTerms])
    .filter((term) => !isGrape(term) && !keysByKind[term.kind]);
  return new Set([
    ...Object.values(keysByKind).flatMap((key) => key ?? []),
    ...wine.tags,
    ...[...inferredTerms, ...listGrapes(wine, terms)].map(({ key }) => key),
  ]);
}

function markPhraseWords(text: string, matches: WineTermMatch[]): string[] {
  return listWords(text).map((word) => {
    const match = matches.find(({ start, end }) => start <= word.start && word.end <= end);
    return match && match.end - match.start > word.end - word.start ? `${word.text}+` : word.text;
  });
}

/** Normalization can expand one character to 18, and a database index entry has a size limit. */
const MAX_WORDS_LENGTH = 400;
const MAX_KEY_COUNT = 24;

export function buildWineSearchText(wine: WineFields): string {
  const label = `${wine.name} ${wine.designation}`;
  const labelMatches = findWineTerms(label);
  const keys = listTermKeys(
    wine,
    [...labelMatches, ...findWineTerms(wine.region).filter(({ term }) => !isGrape(term))].map(
      ({ term }) => term,
    ),
  );
  const otherText = `${wine.producer} ${wine.vintage ?? ""} ${wine.region}`;
  const words = new Set([
    ...markPhraseWords(
      label,
      labelMatches.filter(({ term }) => keys.has(term.key)),
    ),
    ...listWords(otherText).map(({ text }) => text),
    ...listCompoundWords(`${label} ${otherText}`),
  ]);
  const wordsText = [...[...words].join(" ")].slice(0, MAX_WORDS_LENGTH).join("");
  return ` ${wordsText} #${[...keys].slice(0, MAX_KEY_COUNT).join("#")}#`;
}
