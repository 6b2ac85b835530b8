import { findWineTerms, type WineTerm } from "@decivino/common";
import { WINE_TAGS, type WineColour } from "@decivino/validators";
import type { Entry, WineDetails } from "./entry";
import { analyseText, findCommonValue, isProse } from "./text-analysis";

/** Any grape can make a wine of these colours. */
const SKIN_CONTACT_COLOURS: unknown[] = ["rosé", "orange"];
const ZERO_ALCOHOL_PATTERN = /(?<![\d.,])0(?:[.,]0)? ?%/;

/** Reads the fields that text such as `bílé, pozdní sběr, suché` states. */
export function parseAttributes(text: string): WineDetails {
  const matches = findWineTerms(text);
  const terms = matches.map(({ term }) => term);
  const designation = matches.find(({ term }) => term.kind === "designation");
  return {
    colour: findCommonValue(terms, "colour", "colour"),
    sparkling: findCommonValue(terms, "sparkling", "effervescence"),
    sweetness: findCommonValue(terms, "sweetness", "sweetness"),
    designation: designation && text.slice(designation.start, designation.end),
  };
}

function findColour(terms: WineTerm[], isSparkling: boolean): WineColour | undefined {
  const wordColour = findCommonValue(terms, "colour", "colour");
  const appellationColour = findCommonValue(terms, "colour", "appellation");
  const grapeColour = findCommonValue(terms, "colour", "grape");
  // `Veltlín červený` is white, and a sparkling Pinot Noir can have any colour.
  if (grapeColour === "white" && wordColour === "red") return "white";
  return (
    wordColour ??
    appellationColour ??
    (isSparkling && grapeColour === "red" ? undefined : grapeColour)
  );
}

type Inference = {
  /** What the section's headings state. */
  stated: WineDetails;
  /** What the grapes, appellations and other terms imply. It never overrides a stored wine. */
  implied: WineDetails;
  grapes: string;
  hasColourConflict: boolean;
};

export function inferDetails({ details, hints, section }: Entry): Inference {
  const name = details.name ?? "";
  const nameTerms = analyseText(name).terms;
  const hintTexts = hints.filter((text) => !isProse(text));
  const terms = [...nameTerms, ...hintTexts.flatMap((text) => analyseText(text).terms)];
  const isSparkling =
    details.sparkling ?? section.sparkling ?? terms.some(({ sparkling }) => sparkling);

  const isClaret = /\bklaret|\bblanc de noir/.test(analyseText(name).phrase);
  const nameColour = isClaret ? section.colour : findColour(nameTerms, isSparkling);
  const isNamedColour = nameTerms.some(
    ({ kind, colour }) => kind === "colour" && colour === nameColour,
  );
  const contradictsSection =
    Boolean(nameColour && section.colour) &&
    nameColour !== section.colour &&
    (isNamedColour || !SKIN_CONTACT_COLOURS.includes(section.colour));
  const tags = WINE_TAGS.filter(
    (tag) =>
      terms.some((term) => term.tag === tag) ||
      (tag === "alcohol_free" &&
        [name, ...hintTexts].some((text) => ZERO_ALCOHOL_PATTERN.test(text))),
  );
  // An appellation does not state an origin: Prosecco is also made in Australia.
  const countryTerms = terms.filter(({ kind }) => kind === "country");
  // In `Bohemia Sekt` the region is part of a brand.
  const regionTerms = terms.filter(
    ({ kind }, index) => kind === "region" && terms[index + 1]?.kind !== "effervescence",
  );
  const country = findCommonValue(countryTerms.length > 0 ? countryTerms : regionTerms, "country");
  return {
    stated: {
      colour: contradictsSection ? undefined : section.colour,
      sparkling: section.sparkling,
      producer: section.producer,
    },
    implied: {
      colour: nameColour ?? (isClaret ? undefined : findColour(terms, isSparkling)),
      sparkling: isSparkling || undefined,
      sweetness: findCommonValue(terms, "sweetness"),
      country,
      region: regionTerms.find((term) => (term.country ?? country) === country)?.region,
      tags,
    },
    grapes: [...new Set(terms.flatMap(({ kind, key }) => (kind === "grape" ? key : [])))].join(),
    hasColourConflict:
      contradictsSection && !details.colour && !SKIN_CONTACT_COLOURS.includes(nameColour),
  };
}
