import {
  WINE_COLOURS,
  type Language,
  type Pour,
  type Wine,
  type WineColour,
} from "@decivino/validators";
import { LOCALE_BY_LANGUAGE } from "./locale";

export type WineListSection = { colour: WineColour; wines: Wine[] };

/** Groups wines by colour, omitting empty sections. Each section lists sparkling wines first, then sorts by name. */
export function groupWinesByColour(wines: readonly Wine[], language: Language): WineListSection[] {
  const { compare } = new Intl.Collator(LOCALE_BY_LANGUAGE[language]);
  return WINE_COLOURS.map((colour) => ({
    colour,
    wines: wines
      .filter((wine) => wine.colour === colour)
      .sort(
        (left, right) =>
          Number(right.sparkling) - Number(left.sparkling) ||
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
