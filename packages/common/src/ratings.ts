import { RATING_CRITERIA, type VenueRatingAverages } from "@decivino/validators";

/** Returns the mean of the four criteria, for a venue's averages or for one venue rating. */
export function calculateOverallRating(scores: VenueRatingAverages): number {
  return (
    RATING_CRITERIA.reduce((sum, criterion) => sum + scores[criterion], 0) / RATING_CRITERIA.length
  );
}
