import type { Pour, Wine, WineFilter } from "@decivino/validators";
import { listPours } from "../wine-list";
import { applyQueryPrice } from "./query-price";
import { parseWineQuery, type WineCondition } from "./wine-query";
import { buildWineSearchText, createKeyPattern, getEffervescenceKey } from "./wine-search-text";

/** Building the text costs far more than matching it, and each keystroke filters the same wines. */
const searchTextByWine = new WeakMap<Wine, string>();

export function getWineSearchText(wine: Wine): string {
  const searchText = searchTextByWine.get(wine) ?? buildWineSearchText(wine);
  searchTextByWine.set(wine, searchText);
  return searchText;
}

/** A wine needs one of the colours, one of the sweetness levels, every tag and every word. */
export function listWineConditions({
  q = "",
  colour = [],
  sparkling,
  sweetness = [],
  tags = [],
}: WineFilter): WineCondition[] {
  const effervescence = sparkling === undefined ? [] : [getEffervescenceKey(sparkling)];
  return [...tags.map((tag) => [tag]), colour, sweetness, effervescence]
    .filter((keys) => keys.length > 0)
    .map((keys) => keys.map(createKeyPattern))
    .concat(parseWineQuery(q));
}

export function getMinPriceMinor(wine: Wine): number {
  return Math.min(...listPours(wine).map(({ priceMinor }) => priceMinor));
}

function getPricePerMl({ priceMinor, glassMl }: Pour): number {
  return priceMinor / glassMl;
}

export function getMinPricePerMl(wine: Wine): number {
  return Math.min(...listPours(wine).map(getPricePerMl));
}

export function filterWines<Item extends Wine>(wines: readonly Item[], filter: WineFilter): Item[] {
  const { currency, maxPriceMinor } = applyQueryPrice(filter);
  const conditions = listWineConditions(filter);
  return wines.filter(
    (wine) =>
      (currency === undefined || wine.currency === currency) &&
      (maxPriceMinor === undefined || getMinPriceMinor(wine) <= maxPriceMinor) &&
      conditions.every((patterns) =>
        patterns.some((text) => getWineSearchText(wine).includes(text)),
      ),
  );
}
