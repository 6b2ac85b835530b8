import { normalizeSearchText } from "@decivino/common";
import { MAX_VINTAGE, MIN_VINTAGE, WINE_TAGS, type WineColour } from "@decivino/validators";
import { findCountry } from "../../../normalization/country";
import { createKeywordSet, splitWords } from "../../../normalization/keywords";
import { isEmptyMarker, unescapeText } from "../../../normalization/text";
import type { WineDetails } from "../entry";
import { parseAttributes } from "../infer-details";
import { BOOLEAN_BY_WORD, COLOUR_BY_INITIAL, SOLD_OUT_PATTERN } from "../menu-words";
import { analyseText, findCommonValue } from "../text-analysis";

/** Cellar apps write `1001` or `8888`. */
const NON_VINTAGE_KEYWORDS = createKeywordSet(`
  nv, nonvintage, novintage, mv, multivintage, none, sa, br, bezrocniku, nerocnikove, nerocnikovy,
  bezrocznika, nierocznikowe, nierocznikowy, brak, oj, 0, 1001, 8888, 9999`);
/** Also accepts a year in a cell with a number format: `2 022`, `2022,00`. */
const YEAR_PATTERN = /^(?:(?:r|roc|rocnik|rocznik)\.? ?)?(\d)[ ,.']?(\d{3})(?:[.,]0+| ?r\.?|er)?$/;
const SHORT_YEAR_PATTERN = /^'(\d\d)$/;
/** `'49` is 2049 and `'50` is 1950. */
const CENTURY_PIVOT = 50;

function parseVintage(text: string): number | null | undefined {
  if (text === "" || NON_VINTAGE_KEYWORDS.has(splitWords(text).join(""))) return null;
  const normalizedText = normalizeSearchText(text);
  const shortYear = Number(SHORT_YEAR_PATTERN.exec(normalizedText)?.[1]);
  if (!Number.isNaN(shortYear)) return shortYear + (shortYear < CENTURY_PIVOT ? 2000 : 1900);
  const year = Number(YEAR_PATTERN.exec(normalizedText)?.slice(1).join(""));
  return year >= MIN_VINTAGE && year <= MAX_VINTAGE ? year : undefined;
}

/** Also reads a number of bottles in stock. */
export function parseBoolean(text: string): boolean | undefined {
  const keyword = normalizeSearchText(text).replace(/\.$/, "");
  if (/^\d/.test(keyword)) return parseFloat(keyword.replace(",", ".")) > 0;
  if (SOLD_OUT_PATTERN.test(keyword)) return false;
  return BOOLEAN_BY_WORD.has(keyword) ? BOOLEAN_BY_WORD.get(keyword) === "true" : undefined;
}

function parseColour(text: string, title: string): WineColour | undefined {
  const { phrase, terms } = analyseText(text);
  if (phrase === "r") return /^(?:colo|farbe|wine)/i.test(title) ? "red" : "rosé";
  return (
    COLOUR_BY_INITIAL.get(phrase) ??
    parseAttributes(text).colour ??
    findCommonValue(terms, "colour")
  );
}

const CELL_PARSERS: {
  [Field in keyof WineDetails]-?: (text: string, title: string) => WineDetails[Field];
} = {
  name: unescapeText,
  producer: unescapeText,
  designation: unescapeText,
  region: unescapeText,
  description: unescapeText,
  vintage: parseVintage,
  colour: parseColour,
  sparkling: (text) => findCommonValue(analyseText(text).terms, "sparkling") ?? parseBoolean(text),
  sweetness: (text) => (text === "" ? null : findCommonValue(analyseText(text).terms, "sweetness")),
  country: (text) =>
    text === "" ? null : (findCountry(text) ?? findCommonValue(analyseText(text).terms, "country")),
  tags: (text) =>
    WINE_TAGS.filter((tag) => analyseText(text).terms.some((term) => term.tag === tag)),
};

export function isDetailField(field: string | null): field is keyof WineDetails {
  return field !== null && field in CELL_PARSERS;
}

/** Returns `undefined` for text that is not a value of `field`. */
export function parseCell(field: keyof WineDetails, text: string, title: string): unknown {
  return CELL_PARSERS[field](isEmptyMarker(text) ? "" : text, title);
}
