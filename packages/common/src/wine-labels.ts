import type { Wine, WineColour } from "@decivino/validators";

type WineTranslator = (
  key: `vocabulary.${"nonVintage" | "sparkling" | "still" | `colour.${WineColour}`}`,
) => string;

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

export function formatWineTitle(wine: Pick<Wine, "name" | "vintage">, t: WineTranslator): string {
  return `${wine.name} ${formatVintage(wine, t)}`.trimEnd();
}

export function formatWineStyle(
  { colour, sparkling }: Pick<Wine, "colour" | "sparkling">,
  t: WineTranslator,
): string {
  return `${t(`vocabulary.colour.${colour}`)} · ${t(sparkling ? "vocabulary.sparkling" : "vocabulary.still")}`;
}
