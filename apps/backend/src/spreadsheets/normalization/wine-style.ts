import { WINE_COLOURS, type WineColour } from "@decivino/validators";
import { parseBoolean } from "./boolean";
import { CellError } from "./cell-error";
import {
  createKeywordMap,
  createKeywordSet,
  MAX_LABEL_LENGTH,
  normalizePhrase,
  splitWords,
} from "./keywords";

/** A property is `undefined` when the text does not state it, or states two values. */
export type WineStyle = { colour?: WineColour; sparkling?: boolean };

const COLOUR_BY_KEYWORD = createKeywordMap<WineColour>({
  white: "white, whites, bile, bila, bily, biele, biale, bialy, biala",
  rosé: "rose, roses, pink, rosato, rosado, rosat, ruzove, ruzova, ruzovy, rozowe, rozowy, rozowa",
  orange: `orange, amber, oranzove, oranzova, oranzovy, oranz, pomaranczowe, pomaranczowy,
    pomaranczowa, bursztynowe`,
  red: "red, reds, cervene, cervena, cerveny, czerwone, czerwony, czerwona",
});

const EFFERVESCENCE_BY_KEYWORD = createKeywordMap({
  sparkling: `sparkling, bubbles, bubbly, fizz, champagne, champagnes, prosecco, cava, cremant,
    frizzante, spumante, petnat, sumive, sumiva, sumivy, perlive, perliva, sekt, sekty, bublinky,
    bubliny, sampanske, musujace, musujacy, polmusujace, babelki, szampan, szampany`,
  still: "still, tiche, ticha, tichy, spokojne, spokojny, ciche, niemusujace, nesumive",
});

const HEADING_FILLER_WORDS = createKeywordSet(`
  wine, wines, vino, vina, wino, wina, and, a, i, oraz, by, the, glass, po, sklence, sklenicce,
  rozlevana, rozlevane, na, kieliszki, our, nase, nasze, dry, suche, sucha, polosuche, polosucha, polosladke,
  polosladka, wytrawne, polwytrawne, polslodkie, skin, contact`);

/** A wine's own name is never plural, so these words mark a heading such as `Moravská bílá vína`. */
const PLURAL_WORDS = createKeywordSet("wines, whites, reds, vina, wina, sekty, szampany");
const MAX_HEADING_QUALIFIER_COUNT = 2;

/** By their appellations' rules, these are white unless the label says rosé. */
const WHITE_SPARKLING_PATTERN =
  /\b(?:blanc de (?:blanc|noir)s?|cava|champagne|cremant|franciacorta|prosecco)\b/;

function findSingleMeaning<Meaning>(
  words: string[],
  meanings: ReadonlyMap<string, Meaning>,
): Meaning | undefined {
  const [first, second] = new Set(words.flatMap((word) => meanings.get(word) ?? []));
  return second === undefined ? first : undefined;
}

function isStyleWord(word: string): boolean {
  return COLOUR_BY_KEYWORD.has(word) || EFFERVESCENCE_BY_KEYWORD.has(word);
}

/** Reads the style words in text such as `bílé, suché` or `Sparkling rosé`. */
export function findWineStyle(text: string): WineStyle {
  const words = normalizePhrase(text)
    .replace(/\bpet nat\b/, "petnat")
    .replace(/\b(?:non|not|ne|nie) (?:sparkling|sumive|musujace)\b/, "still")
    .split(" ");
  const effervescence = findSingleMeaning(words, EFFERVESCENCE_BY_KEYWORD);
  return {
    colour: findSingleMeaning(words, COLOUR_BY_KEYWORD),
    sparkling: effervescence && effervescence === "sparkling",
  };
}

export function parseWineStyle(text: string): WineStyle {
  const style = findWineStyle(text);
  if (style.colour !== undefined || style.sparkling !== undefined) return style;
  throw new CellError("invalid_colour", `colour must be one of ${WINE_COLOURS.join(", ")}`);
}

export function parseSparkling(text: string): boolean {
  return findWineStyle(text).sparkling ?? parseBoolean(text);
}

/** Returns the style of a heading such as `Bílá vína`, and `undefined` for a name such as `Rulandské bílé`. */
export function findHeadingStyle(text: string): WineStyle | undefined {
  if (text.length > MAX_LABEL_LENGTH) return undefined;
  const words = splitWords(text);
  const qualifiers = words.filter((word) => !isStyleWord(word) && !HEADING_FILLER_WORDS.has(word));
  const maxQualifierCount = words.some((word) => PLURAL_WORDS.has(word))
    ? MAX_HEADING_QUALIFIER_COUNT
    : 0;
  return words.some(isStyleWord) && qualifiers.length <= maxQualifierCount
    ? findWineStyle(text)
    : undefined;
}

/** Other colour words in a name prove nothing: a `Tramín červený` is white. */
export function findSparklingWineColour(name: string): WineColour | undefined {
  if (findWineStyle(name).colour === "rosé") return "rosé";
  return WHITE_SPARKLING_PATTERN.test(normalizePhrase(name)) ? "white" : undefined;
}
