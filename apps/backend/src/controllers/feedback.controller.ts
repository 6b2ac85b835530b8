import { calculateRatingScore, formatWineName } from "@decivino/common";
import type { OperatorWineRating, Page, VenueFeedback } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { indexById } from "./index-by-id";
import { calculateVenueAverages, formatMonthKey } from "../models/rating-totals.model";
import type { VenueRatingTotals, WineRecord } from "../models/records";
import { listVenueRatings, listWineRatings } from "./rating-lists.controller";
import { getVenue } from "./venues.controller";

const TREND_MONTH_COUNT = 12;
const RANKED_WINE_COUNT = 3;
const MIN_BEST_WINE_AVERAGE = 4;
const RECENT_RATING_COUNT = 10;

function buildMonthlyTrend(
  { months }: VenueRatingTotals,
  now: Date,
): VenueFeedback["monthlyTrend"] {
  const firstMonthIndex = now.getUTCMonth() - TREND_MONTH_COUNT + 1;
  return Array.from({ length: TREND_MONTH_COUNT }, (_, offset) => {
    const monthStart = new Date(Date.UTC(now.getUTCFullYear(), firstMonthIndex + offset));
    const month = formatMonthKey(monthStart.toISOString());
    const { count, sum } = months[month] ?? { count: 0, sum: 0 };
    return { month, ratingCount: count, ratingAvg: count === 0 ? null : sum / count };
  });
}

/** Ranks the active rated wines; `MIN_BEST_WINE_AVERAGE` divides the best from the worst. */
function rankWines(wines: WineRecord[]): Pick<VenueFeedback, "bestWines" | "worstWines"> {
  const ratedWines = wines
    .filter((wine) => wine.active && wine.ratingCount > 0)
    .sort((left, right) => calculateRatingScore(right) - calculateRatingScore(left));
  const isHighlyRated = ({ ratingAvg }: WineRecord): boolean =>
    Number(ratingAvg) >= MIN_BEST_WINE_AVERAGE;
  return {
    bestWines: ratedWines.filter(isHighlyRated).slice(0, RANKED_WINE_COUNT),
    worstWines: ratedWines
      .filter((wine) => !isHighlyRated(wine))
      .reverse()
      .slice(0, RANKED_WINE_COUNT),
  };
}

export async function listVenueWineRatings(
  repositories: Repositories,
  venueId: string,
  cursor?: string,
): Promise<Page<OperatorWineRating>> {
  const page = await listWineRatings(repositories, { venueId }, cursor);
  const winesById = indexById(
    await repositories.wines.listWines(page.items.map(({ wineId }) => wineId)),
  );
  const items = page.items.flatMap((rating) => {
    const wineSummary = winesById.get(rating.wineId);
    return wineSummary ? { ...rating, wineSummary } : [];
  });
  return { ...page, items };
}

export async function getVenueFeedback(
  { dataStore, clock }: StoreDependencies,
  venueId: string,
): Promise<VenueFeedback> {
  const { ratingTotals } = await getVenue(dataStore, venueId);
  const venueRatings = await listVenueRatings(dataStore, { venueId });
  const wineRatings = await listVenueWineRatings(dataStore, venueId);
  const wines = await dataStore.wines.listByVenue(venueId);
  return {
    ratingCount: ratingTotals.count,
    ratingAvg: calculateVenueAverages(ratingTotals),
    starDistribution: ratingTotals.starCounts,
    monthlyTrend: buildMonthlyTrend(ratingTotals, clock.now()),
    ...rankWines(wines),
    recentVenueRatings: venueRatings.items.slice(0, RECENT_RATING_COUNT),
    recentWineRatings: wineRatings.items
      .slice(0, RECENT_RATING_COUNT)
      .map((rating) => ({ ...rating, wineName: formatWineName(rating.wineSummary) })),
  };
}
