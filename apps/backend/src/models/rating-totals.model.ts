import { calculateOverallRating } from "@decivino/common";
import type { RatingCriterion, VenueRatingAverages } from "@decivino/validators";
import type { VenueRatingRecord, VenueRatingTotals, WineRecord } from "./records";

/** 1 adds a rating to the totals and -1 removes it. */
export type RatingWeight = 1 | -1;

function mapCriteria(getValue: (criterion: RatingCriterion) => number): VenueRatingAverages {
  return {
    wine: getValue("wine"),
    service: getValue("service"),
    ambience: getValue("ambience"),
    value: getValue("value"),
  };
}

export const EMPTY_VENUE_RATING_TOTALS: VenueRatingTotals = {
  count: 0,
  sums: mapCriteria(() => 0),
  starCounts: [0, 0, 0, 0, 0],
  months: {},
};

export function formatMonthKey(timestamp: string): string {
  return timestamp.slice(0, "YYYY-MM".length);
}

export function applyVenueRating(
  { count, sums, starCounts, months }: VenueRatingTotals,
  rating: VenueRatingRecord,
  weight: RatingWeight,
): VenueRatingTotals {
  const overallScore = calculateOverallRating(rating);
  const starIndex = Math.round(overallScore) - 1;
  const monthKey = formatMonthKey(rating.updatedAt);
  const month = months[monthKey] ?? { count: 0, sum: 0 };
  return {
    count: count + weight,
    sums: mapCriteria((criterion) => sums[criterion] + weight * rating[criterion]),
    starCounts: starCounts.with(starIndex, (starCounts[starIndex] ?? 0) + weight),
    months: {
      ...months,
      [monthKey]: { count: month.count + weight, sum: month.sum + weight * overallScore },
    },
  };
}

export function calculateVenueAverages({
  count,
  sums,
}: VenueRatingTotals): VenueRatingAverages | null {
  return count === 0 ? null : mapCriteria((criterion) => sums[criterion] / count);
}

export function applyWineRating(wine: WineRecord, stars: number, weight: RatingWeight): WineRecord {
  const ratingSum = wine.ratingSum + weight * stars;
  const ratingCount = wine.ratingCount + weight;
  const ratingAvg = ratingCount === 0 ? null : ratingSum / ratingCount;
  return { ...wine, ratingSum, ratingCount, ratingAvg };
}
