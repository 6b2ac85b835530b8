import { RATING_CRITERIA, type VenueRatingAverages, type Wine } from "@decivino/validators";

const PRIOR_MEAN_STARS = 3;
const PRIOR_RATING_COUNT = 5;

/** Returns the mean of the four criteria, for a venue's averages or for one venue rating. */
export function calculateOverallRating(scores: VenueRatingAverages): number {
  return (
    RATING_CRITERIA.reduce((sum, criterion) => sum + scores[criterion], 0) / RATING_CRITERIA.length
  );
}

/** A Bayesian average, so that few ratings count for less than many. An unrated wine scores 0. */
export function calculateRatingScore({
  ratingAvg,
  ratingCount,
}: Pick<Wine, "ratingAvg" | "ratingCount">): number {
  if (ratingAvg === null) return 0;
  const ratingSum = Math.round(ratingAvg * ratingCount);
  return (ratingSum + PRIOR_MEAN_STARS * PRIOR_RATING_COUNT) / (ratingCount + PRIOR_RATING_COUNT);
}
