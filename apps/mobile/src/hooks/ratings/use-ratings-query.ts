import type { RatingDetail, VenueRating, WineRating } from "@decivino/validators";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { createPagedQueryOptions, type PagedQuery } from "@/lib/query-cache/paged-query";
import { PERSISTED_QUERIES } from "@/lib/query-cache/persisted-queries";

/** Pages through the public ratings of a wine or a venue, newest first. */
export function useRatingsQuery(
  type: RatingDetail["type"],
  targetId: string,
  excludedRatingId: string | undefined,
): PagedQuery<WineRating | VenueRating> {
  const { wines, venues } = useAppRuntime().backendClient;
  const { listRatings } = type === "wine" ? wines : venues;

  return useInfiniteQuery({
    ...createPagedQueryOptions<WineRating | VenueRating>(
      [...PERSISTED_QUERIES[`${type}Ratings`].keyPrefix, targetId],
      (cursor) => listRatings(targetId, cursor),
    ),
    select: ({ pages }) =>
      pages.flatMap(({ items }) => items).filter(({ id }) => id !== excludedRatingId),
  });
}
