import type { Currency, Wine, WineSearchQuery, WineSortOrder } from "@decivino/validators";
import { calculateRatingScore } from "../ratings";
import type { SortKey } from "../sort-key";
import { buildWineSearchText, matchesWineQueryTerm, parseWineQuery } from "./wine-query";

type WineWithDistance = Wine & { distanceKm: number };

/** Building the text costs far more than matching it, and each keystroke filters the same wines. */
const searchTextByWine = new WeakMap<Wine, string>();

function getSearchText(wine: Wine): string {
  const searchText = searchTextByWine.get(wine) ?? buildWineSearchText(wine);
  searchTextByWine.set(wine, searchText);
  return searchText;
}

export function filterWines<Item extends Wine>(
  wines: readonly Item[],
  { q = "", colour, sparkling }: Pick<WineSearchQuery, "q" | "colour" | "sparkling">,
): Item[] {
  const terms = parseWineQuery(q);

  function matchesText(wine: Wine): boolean {
    const searchText = getSearchText(wine);
    return terms.every((term) => matchesWineQueryTerm(searchText, term));
  }

  return wines.filter(
    (wine) =>
      (colour === undefined || wine.colour === colour) &&
      (sparkling === undefined || wine.sparkling === sparkling) &&
      (terms.length === 0 || matchesText(wine)),
  );
}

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
    const { currency, priceMinor, glassMl } = wine;
    const trailingKey = [wine.distanceKm, wine.name, wine.id];
    if (sortOrder === "price")
      return [minDistanceByCurrency[currency] ?? 0, currency, priceMinor / glassMl, ...trailingKey];
    return [0, "", sortOrder === "rating" ? -calculateRatingScore(wine) : 0, ...trailingKey];
  };
}
