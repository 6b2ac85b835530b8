import { calculateRatingScore } from "@decivino/common";
import type { VenueFeedback } from "@decivino/validators";
import type { StoreDependencies } from "../dependencies";
import { indexById } from "./index-by-id";
import { calculateVenueAverages, formatMonthKey } from "../models/rating-totals.model";
import type { VenueRatingTotals, WineRecord } from "../models/records";
import { listVenueRatings, listWineRatings } from "./rating-lists.controller";
import { getVenue } from "./venues.controller";

const TREND_MONTH_COUNT = 12;
const RANKED_WINE_COUNT = 3;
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

/** Takes the best wines from the upper half of the active rated ones, and the worst from the lower half. */
function rankWines(wines: WineRecord[]): Pick<VenueFeedback, "bestWines" | "worstWines"> {
  const ratedWines = wines
    .filter((wine) => wine.active && wine.ratingCount > 0)
    .sort((left, right) => calculateRatingScore(right) - calculateRatingScore(left));
  const middleIndex = Math.ceil(ratedWines.length / 2);
  return {
    bestWines: ratedWines.slice(0, middleIndex).slice(0, RANKED_WINE_COUNT),
    worstWines: ratedWines.slice(middleIndex).reverse().slice(0, RANKED_WINE_COUNT),
  };
}

export async function getVenueFeedback(
  { dataStore, clock }: StoreDependencies,
  venueId: string,
): Promise<VenueFeedback> {
  const { ratingTotals } = await getVenue(dataStore, venueId);
  const venueRatings = await listVenueRatings(dataStore, { venueId });
  const wineRatings = await listWineRatings(dataStore, { venueId });
  const wines = await dataStore.wines.listByVenue(venueId);
  const winesById = indexById(wines);
  return {
    ratingCount: ratingTotals.count,
    ratingAvg: calculateVenueAverages(ratingTotals),
    starDistribution: ratingTotals.starCounts,
    monthlyTrend: buildMonthlyTrend(ratingTotals, clock.now()),
    ...rankWines(wines),
    recentVenueRatings: venueRatings.items.slice(0, RECENT_RATING_COUNT),
    recentWineRatings: wineRatings.items.slice(0, RECENT_RATING_COUNT).flatMap((rating) => {
      const wine = winesById.get(rating.wineId);
      return wine ? { ...rating, wineName: wine.name } : [];
    }),
  };
}
