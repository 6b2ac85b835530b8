import type { Wine, WineColour } from "@decivino/validators";

type WineTranslator = (
  key: `vocabulary.${"nonVintage" | "sparkling" | "still" | `colour.${WineColour}`}`,
) => string;

export function formatWineTitle(
  { name, vintage }: Pick<Wine, "name" | "vintage">,
  t: WineTranslator,
): string {
  return `${name} ${vintage ?? t("vocabulary.nonVintage")}`;
}

export function formatWineStyle(
  { colour, sparkling }: Pick<Wine, "colour" | "sparkling">,
  t: WineTranslator,
): string {
  return `${t(`vocabulary.colour.${colour}`)} · ${t(sparkling ? "vocabulary.sparkling" : "vocabulary.still")}`;
}
