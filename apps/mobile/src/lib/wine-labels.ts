import type { Wine } from "@decivino/validators";
import type { TFunction } from "i18next";

export function formatWineTitle(
  { name, vintage }: Pick<Wine, "name" | "vintage">,
  t: TFunction,
): string {
  return `${name} ${vintage ?? t("vocabulary.nonVintage")}`;
}

export function formatWineStyle(
  { colour, sparkling }: Pick<Wine, "colour" | "sparkling">,
  t: TFunction,
): string {
  return `${t(`vocabulary.colour.${colour}`)} · ${t(sparkling ? "vocabulary.sparkling" : "vocabulary.still")}`;
}
