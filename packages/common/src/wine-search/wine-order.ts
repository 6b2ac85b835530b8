import {
  WINE_COLOURS,
  type Currency,
  type Wine,
  type WineFilter,
  type WineSortOrder,
} from "@decivino/validators";
import { calculateRatingScore } from "../ratings";
import { compareSortKeys, type SortKey } from "../sort-key";
import { getMinPricePerMl, getWineSearchText } from "./wine-filter";
import { createKeyPattern } from "./wine-search-text";

export const BEST_MATCH_COUNT = 3;

/** Ties are ordered by the start of the search text, which is the name without diacritics. */
export const SORT_NAME_LENGTH = 32;

function getSortName(wine: Wine): string {
  return [...getWineSearchText(wine)].slice(0, SORT_NAME_LENGTH).join("");
}

type WineWithDistance = Wine & { distanceKm: number };

/** By price, each currency forms a group, and the group with the nearest of `wines` comes first. */
export function createWineSortKeyGetter(
  wines: readonly WineWithDistance[],
  sortOrder: WineSortOrder,
): (wine: WineWithDistance) => SortKey {
  const minDistanceByCurrency: Partial<Record<Currency, number>> = {};
  for (const { currency, distanceKm } of wines)
    minDistanceByCurrency[currency] = Math.min(
      minDistanceByCurrency[currency] ?? Infinity,
      distanceKm,
    );

  return (wine) => {
    const { currency } = wine;
    const trailingKey = [wine.distanceKm, getSortName(wine), wine.id];
    if (sortOrder === "price")
      return [
        minDistanceByCurrency[currency] ?? 0,
        currency,
        getMinPricePerMl(wine),
        ...trailingKey,
      ];
    return [0, "", sortOrder === "rating" ? -calculateRatingScore(wine) : 0, ...trailingKey];
  };
}

/** The alternatives that a venue's best matches should show: colours, or else sweetness levels. */
export function listTastePatterns({ colour = [], sweetness = [] }: WineFilter): string[] {
  return (sweetness.length > 1 && colour.length <= 1 ? sweetness : WINE_COLOURS).map(
    createKeyPattern,
  );
}

/** Takes the best rated wine of each taste in turn. */
export function selectBestMatches<Item extends Wine>(
  matches: readonly Item[],
  filter: WineFilter,
): Item[] {
  const getSortKey = (wine: Wine): SortKey => [
    -calculateRatingScore(wine),
    getSortName(wine),
    wine.id,
  ];
  const patterns = listTastePatterns(filter);
  const countsByTaste = new Map<string | undefined, number>();
  return [...matches]
    .sort((left, right) => compareSortKeys(getSortKey(left), getSortKey(right)))
    .map((wine) => {
      const taste = patterns.find((pattern) => getWineSearchText(wine).includes(pattern));
      const tasteRank = countsByTaste.get(taste) ?? 0;
      countsByTaste.set(taste, tasteRank + 1);
      return { wine, tasteRank };
    })
    .sort((left, right) => left.tasteRank - right.tasteRank)
    .slice(0, BEST_MATCH_COUNT)
    .map(({ wine }) => wine);
}
