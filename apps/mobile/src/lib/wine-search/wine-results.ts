import { calculateDistanceKm, calculatePricePer100Ml, getOpenStatus } from "@decivino/common";
import type {
  Page,
  Pour,
  VenueMatches,
  Wine,
  WineFilter,
  WineSortOrder,
  WineWithVenue,
} from "@decivino/validators";
import type { SearchArea } from "@/device/map-view";
import { roundCoordinates } from "@/lib/discovery/search-area";

export type WineCriteria = WineFilter & { sort: WineSortOrder };
/** What a row's content depends on. */
export type RowCriteria = Pick<WineCriteria, "sort" | "maxPriceMinor">;

/** A venue's best matches when sorted by distance, and otherwise one wine. */
export type WineResult = VenueMatches & { id: string; distanceKm: number };

export function toSingleMatch({ venue, ...wine }: WineWithVenue): VenueMatches {
  return { venue, wines: [wine], matchCount: 1 };
}

/** Applies the exact centre, radius and time. */
export function selectResults(
  items: VenueMatches[],
  { center, radiusKm }: SearchArea,
  openAt: Date | undefined,
): WineResult[] {
  return items
    .flatMap((item) =>
      // A wine that has left its list is removed from cached results.
      item.wines[0]
        ? { ...item, id: item.wines[0].id, distanceKm: calculateDistanceKm(center, item.venue) }
        : [],
    )
    .filter(
      ({ venue, distanceKm }) =>
        distanceKm <= radiusKm && (!openAt || getOpenStatus(venue, openAt).state === "open"),
    );
}

/**
 * The backend pages by the distance from a rounded centre. A venue that one of the next page could
 * precede is withheld until then, so that no result is inserted above the scroll position.
 */
export function sortLoadedResults(
  results: WineResult[],
  { center }: SearchArea,
  lastPage: Page<VenueMatches> | undefined,
): WineResult[] {
  const sortedResults = [...results].sort((left, right) => left.distanceKm - right.distanceKm);
  const lastVenue = lastPage?.nextCursor ? lastPage.items.at(-1)?.venue : undefined;
  if (!lastVenue) return sortedResults;

  const roundedCenter = roundCoordinates(center);
  const minNextDistanceKm =
    calculateDistanceKm(roundedCenter, lastVenue) - calculateDistanceKm(roundedCenter, center);
  const finalResults = sortedResults.filter(({ distanceKm }) => distanceKm <= minNextDistanceKm);
  return finalResults.length > 0 ? finalResults : sortedResults;
}

/** The standard glass, unless another pour is what meets the price limit or ranks the wine. */
export function selectDisplayedPour(
  wine: Wine,
  { sort, maxPriceMinor = Infinity }: Partial<RowCriteria>,
): Pour {
  const extraPours = [...wine.extraPours].sort((left, right) => right.glassMl - left.glassMl);
  const pours = [wine, ...extraPours].filter(({ priceMinor }) => priceMinor <= maxPriceMinor);
  if (sort === "price")
    pours.sort((left, right) => calculatePricePer100Ml(left) - calculatePricePer100Ml(right));
  return pours[0] ?? wine;
}
