import { filterWines, type WineCategory, type WineSection } from "@decivino/common";
import { WINE_COLOURS, type Language, type Wine, type WineFilter } from "@decivino/validators";
import type { TFunction } from "i18next";
import { formatTimestampDate } from "@/lib/time/device-time";

export type WineListEntry = Wine | { id: WineCategory; wineCount: number };

/** Returns each section's heading followed by its matching wines, as one array for a virtualized list. */
export function createWineListEntries(
  sections: WineSection[],
  filter: WineFilter,
): WineListEntry[] {
  return sections.flatMap(({ category, wines }) => {
    const matches = filterWines(wines, filter);
    return matches.length === 0 ? [] : [{ id: category, wineCount: matches.length }, ...matches];
  });
}

/** Takes the most often rated wines from each colour in turn, so that a few show the list's range. */
export function selectFeaturedWines(wines: readonly Wine[], wineCount: number): Wine[] {
  return WINE_COLOURS.flatMap((colour, colourIndex) =>
    wines
      .filter((wine) => wine.colour === colour)
      .sort((left, right) => right.ratingCount - left.ratingCount)
      .slice(0, wineCount)
      .map((wine, rank) => ({ wine, rank, colourIndex })),
  )
    .sort((left, right) => left.rank - right.rank)
    .slice(0, wineCount)
    .sort((left, right) => left.colourIndex - right.colourIndex)
    .map(({ wine }) => wine);
}

export function formatConfirmationDate(
  confirmedAt: string | null,
  language: Language,
  t: TFunction,
): string {
  return confirmedAt === null
    ? t("wine.list.unconfirmed")
    : t("wine.list.confirmedOn", { date: formatTimestampDate(confirmedAt, language) });
}
