import type { Language, Wine, WineColour, WineSweetness, WineTag } from "@decivino/validators";
import { formatWineCountry } from "./wine-vocabulary/wine-terms";

type WineTranslator = (
  key: `vocabulary.${
    | "nonVintage"
    | "sparkling"
    | "still"
    | `colour.${WineColour}`
    | `sweetness.${WineSweetness}`
    | `tag.${WineTag}`}`,
) => string;

type NamedWine = Pick<Wine, "name" | "designation">;

/** A list without a vintage column has the vintage in the name: `Pálava 2022`, `Brut NV`. */
const VINTAGE_IN_NAME_PATTERN = /\b(?:19[5-9]\d|20\d\d|NV)\b/;

/** Returns an empty string for a wine whose vintage is only in its name. */
export function formatVintage(
  { name, vintage }: Pick<Wine, "name" | "vintage">,
  t: WineTranslator,
): string {
  if (vintage !== null) return String(vintage);
  return VINTAGE_IN_NAME_PATTERN.test(name) ? "" : t("vocabulary.nonVintage");
}

/** The name with the designation: `Ryzlink rýnský pozdní sběr`. */
export function formatWineName({ name, designation }: NamedWine): string {
  const isInName = ` ${name} `.toLowerCase().includes(` ${designation} `.toLowerCase());
  return designation && !isInName ? `${name} ${designation}` : name;
}

export function formatWineTitle(
  wine: NamedWine & Pick<Wine, "vintage">,
  t: WineTranslator,
): string {
  return `${formatWineName(wine)} ${formatVintage(wine, t)}`.trimEnd();
}

export function formatWineStyle(
  { colour, sparkling }: Pick<Wine, "colour" | "sparkling">,
  t: WineTranslator,
): string {
  return `${t(`vocabulary.colour.${colour}`)} · ${t(sparkling ? "vocabulary.sparkling" : "vocabulary.still")}`;
}

/** The labels of the sweetness and the tags. */
export function listWineTraitLabels(
  { sweetness, tags }: Pick<Wine, "sweetness" | "tags">,
  t: WineTranslator,
): string[] {
  const tagLabels = tags.map((tag) => t(`vocabulary.tag.${tag}`));
  return sweetness ? [t(`vocabulary.sweetness.${sweetness}`), ...tagLabels] : tagLabels;
}

/** `Mosel, Germany`, or an empty string. */
export function formatWineOrigin(
  { region, country }: Pick<Wine, "region" | "country">,
  language: Language,
): string {
  return [region, country && formatWineCountry(country, language)].filter(Boolean).join(", ");
}
