import { groupWinesByColour, normalizeSearchText } from "@decivino/common";
import { WINE_COLOURS, type Language, type Wine, type WineColour } from "@decivino/validators";
import type { TFunction } from "i18next";
import { formatTimestampDate } from "./device-time";

export type WineFilter = { colour?: WineColour; sparkling?: boolean; searchText: string };
export const EMPTY_WINE_FILTER: WineFilter = { searchText: "" };

export type WineListItem = Wine | { id: WineColour; wineCount: number };

export function filterWines(
  wines: readonly Wine[],
  { colour, sparkling, searchText }: WineFilter,
): Wine[] {
  const words = normalizeSearchText(searchText).split(" ").filter(Boolean);

  function matchesWords({ name, producer, vintage }: Wine): boolean {
    const text = normalizeSearchText(`${name} ${producer} ${vintage ?? ""}`);
    return words.every((word) => text.includes(word));
  }

  return wines.filter(
    (wine) =>
      (colour === undefined || wine.colour === colour) &&
      (sparkling === undefined || wine.sparkling === sparkling) &&
      (words.length === 0 || matchesWords(wine)),
  );
}

/** Returns each colour's heading followed by its wines, as one array for a virtualized list. */
export function createWineListItems(wines: readonly Wine[], language: Language): WineListItem[] {
  return groupWinesByColour(wines, language).flatMap((section) => [
    { id: section.colour, wineCount: section.wines.length },
    ...section.wines,
  ]);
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
