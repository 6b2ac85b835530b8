import type { WineFields } from "@decivino/validators";
import { memoizeFunction } from "../memoize";
import {
  findWineTerms,
  listWineTerms,
  type WineTerm,
  type WineTermMatch,
} from "../wine-vocabulary/wine-terms";
import { concatenateWords, listWords } from "../wine-vocabulary/words";

// A search text is a wine's words, as in " tramin+ cerveny+ barrique 2021 ", then one character for
// each of its vocabulary terms. "+" marks a word of a longer term, so that `červený` does not find
// this white wine.

const COMPOUND_PATTERN = /[\p{L}\p{N}][^\p{L}\p{N}]+[\p{L}\p{N}]/u;
const PRIVATE_USE_START = 0xe000;
const PRIVATE_USE_COUNT = 6400;

/** A hash, unlike an index, survives additions, so two releases can read each other's texts. */
const getCharactersByKey = memoizeFunction(() => {
  const usedOffsets = new Set<number>();
  const entries = listWineTerms().map(({ key }): [string, string] => {
    let offset = [...key].reduce(
      (hash, letter) => (hash * 31 + letter.charCodeAt(0)) % PRIVATE_USE_COUNT,
      0,
    );
    while (usedOffsets.has(offset)) offset++;
    usedOffsets.add(offset);
    return [key, String.fromCharCode(PRIVATE_USE_START + offset)];
  });
  return new Map(entries);
});

/** A country outside the vocabulary has no character. */
export function createKeyPattern(key: string): string {
  return getCharactersByKey().get(key) ?? "";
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
    .filter((part) => COMPOUND_PATTERN.test(part))
    .map(concatenateWords);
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
  const keys = new Set([...Object.values(keysByKind).filter((key) => key !== null), ...wine.tags]);
  for (const term of terms.concat(...terms.map(({ impliedTerms }) => impliedTerms)))
    if (!isGrape(term) && !keysByKind[term.kind]) keys.add(term.key);
  for (const { key } of listGrapes(wine, terms)) keys.add(key);
  return keys;
}

function markPhraseWords(text: string, matches: WineTermMatch[]): string[] {
  return listWords(text).map((word) => {
    const match = matches.find(({ start, end }) => start <= word.start && word.end <= end);
    return match && match.end - match.start > word.end - word.start ? `${word.text}+` : word.text;
  });
}

/** Normalization can expand one character to 18, and a database index entry has a size limit. */
const MAX_WORDS_LENGTH = 400;
const MAX_KEY_COUNT = 100;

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
  return ` ${wordsText} ${[...keys].slice(0, MAX_KEY_COUNT).map(createKeyPattern).join("")}`;
}
