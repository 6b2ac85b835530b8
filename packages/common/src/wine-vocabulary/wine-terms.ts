import {
  WINE_COLOURS,
  WINE_SWEETNESS_LEVELS,
  WINE_TAGS,
  type Language,
  type WineColour,
  type WineSweetness,
  type WineTag,
} from "@decivino/validators";
import { memoizeFunction } from "../memoize";
import { RED_GRAPES, WHITE_GRAPES } from "./grapes";
import { APPELLATIONS, COUNTRY_NAMES, REGIONS } from "./origins";
import {
  COLOUR_NAMES,
  DESIGNATIONS,
  EFFERVESCENCE_NAMES,
  PLAIN_DESIGNATIONS,
  SWEETNESS_NAMES,
  TAG_NAMES,
} from "./style-words";
import { concatenateWords, listWords, type Word } from "./words";

/** What a term states or usually implies. */
type WineTraits = {
  colour?: WineColour;
  sparkling?: boolean;
  sweetness?: WineSweetness;
  tag?: WineTag;
  country?: string;
  region?: string;
};

export type WineTerm = WineTraits & {
  kind:
    | "colour"
    | "effervescence"
    | "sweetness"
    | "tag"
    | "country"
    | "grape"
    | "designation"
    | "region"
    | "appellation";
  /** Unique. For a term that is the value of a wine's field, it is that value. */
  key: string;
  /** The first of `names`. */
  name: string;
  names: string[];
  /** Direct and indirect: Chablis implies Bourgogne, France and Chardonnay. */
  impliedTerms: WineTerm[];
};

export type WineTermMatch = { term: WineTerm; start: number; end: number };

const MAX_NAME_WORD_COUNT = 4;
const COUNTRY_LABEL_INDEXES: Record<Language, number> = { en: 0, cs: 1, pl: 2 };

export const WINE_COUNTRIES = Object.keys(COUNTRY_NAMES);

function splitNames(names: string): string[] {
  return names.split(",").flatMap((name) => name.trim() || []);
}

function joinStems(words: Word[]): string {
  return words.map(({ stem }) => stem).join(" ");
}

/** Built on first use, to keep it out of the app's start-up. */
const getVocabulary = memoizeFunction(() => {
  const terms: WineTerm[] = [];
  const termsByStems = new Map<string, WineTerm>();
  const firstStems = new Set<string | undefined>();

  function getTerm(name: string): WineTerm {
    const term = termsByStems.get(joinStems(listWords(name)));
    if (!term) throw new Error(`implied term "${name}" must be declared before it is used`);
    return term;
  }

  function addTerm(
    kind: WineTerm["kind"],
    nameList: string,
    properties: Partial<WineTerm>,
    impliedNameList = "",
  ): void {
    const names = splitNames(nameList);
    const [name = ""] = names;
    const parents = splitNames(impliedNameList).map(getTerm);
    const term: WineTerm = {
      // A region's grapes do not determine the colour of its wines.
      ...parents.reduce(
        (all, parent) => (parent.kind === "grape" ? all : { ...all, ...parent }),
        {},
      ),
      ...(kind === "region" && { region: name }),
      kind,
      key: concatenateWords(name),
      name,
      names,
      impliedTerms: parents.flatMap((parent) => [parent, ...parent.impliedTerms]),
      ...properties,
    };
    terms.push(term);
    for (const words of names.flatMap((text) => [text, concatenateWords(text)]).map(listWords)) {
      if (!termsByStems.has(joinStems(words))) termsByStems.set(joinStems(words), term);
      firstStems.add(words[0]?.stem);
    }
  }

  for (const key of WINE_COLOURS) addTerm("colour", COLOUR_NAMES[key], { key, colour: key });
  for (const [key, names] of Object.entries(EFFERVESCENCE_NAMES))
    addTerm("effervescence", names, { sparkling: key === "sparkling" });
  for (const key of WINE_SWEETNESS_LEVELS)
    addTerm("sweetness", SWEETNESS_NAMES[key], { key, sweetness: key });
  for (const key of WINE_TAGS) addTerm("tag", TAG_NAMES[key], { key, tag: key });
  for (const [key, names] of Object.entries(COUNTRY_NAMES))
    addTerm("country", names, { key, country: key });
  for (const names of WHITE_GRAPES) addTerm("grape", names, { colour: "white" });
  for (const names of RED_GRAPES) addTerm("grape", names, { colour: "red" });
  for (const name of splitNames(PLAIN_DESIGNATIONS)) addTerm("designation", name, {});
  for (const [kind, entries] of [
    ["designation", DESIGNATIONS],
    ["region", REGIONS],
    ["appellation", APPELLATIONS],
  ] as const) {
    for (const [names, implied] of Object.entries(entries)) addTerm(kind, names, {}, implied);
  }
  return { terms, termsByStems, firstStems };
});

export function listWineTerms(): WineTerm[] {
  return getVocabulary().terms;
}

/** Returns the longest known phrases, from left to right, without overlaps. */
export function findWineTerms(text: string): WineTermMatch[] {
  const { termsByStems, firstStems } = getVocabulary();
  const words = listWords(text);
  const matches: WineTermMatch[] = [];
  words.forEach(({ stem, start }, index) => {
    if (!firstStems.has(stem) || start < (matches.at(-1)?.end ?? 0)) return;
    const phrase = words.slice(index, index + MAX_NAME_WORD_COUNT);
    while (phrase.length > 0 && !termsByStems.has(joinStems(phrase))) phrase.pop();
    const term = termsByStems.get(joinStems(phrase));
    if (term) matches.push({ term, start, end: phrase.at(-1)?.end ?? start });
  });
  return matches;
}

/** Hermes has no `Intl.DisplayNames`. A country outside `WINE_COUNTRIES` is shown as its code. */
export function formatWineCountry(country: string, language: Language): string {
  return splitNames(COUNTRY_NAMES[country] ?? "")[COUNTRY_LABEL_INDEXES[language]] ?? country;
}
