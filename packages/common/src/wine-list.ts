import { WINE_COLOURS, type Language, type Pour, type Wine } from "@decivino/validators";
import { LOCALE_BY_LANGUAGE } from "./locale";

/** In the order of a wine list. A colour's section holds its still wines. */
export const WINE_CATEGORIES = ["sparkling", ...WINE_COLOURS] as const;
export type WineCategory = (typeof WINE_CATEGORIES)[number];

export type WineSection = { category: WineCategory; wines: Wine[] };

/** Omits empty sections. A section is ordered by colour, then by name. */
export function groupWinesByCategory(wines: readonly Wine[], language: Language): WineSection[] {
  const { compare } = new Intl.Collator(LOCALE_BY_LANGUAGE[language]);
  return WINE_CATEGORIES.map((category) => ({
    category,
    wines: wines
      .filter((wine) => (wine.sparkling ? "sparkling" : wine.colour) === category)
      .sort(
        (left, right) =>
          WINE_COLOURS.indexOf(left.colour) - WINE_COLOURS.indexOf(right.colour) ||
          compare(left.name, right.name) ||
          (left.id < right.id ? -1 : 1),
      ),
  })).filter((section) => section.wines.length > 0);
}

/** Returns the standard glass and the extra pours, smallest first. */
export function listPours({
  glassMl,
  priceMinor,
  extraPours,
}: Pick<Wine, "glassMl" | "priceMinor" | "extraPours">): Pour[] {
  return [{ glassMl, priceMinor }, ...extraPours].sort(
    (left, right) => left.glassMl - right.glassMl,
  );
}
