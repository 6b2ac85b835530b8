import type { RatingDetail, VenueRating, WineRating } from "@decivino/validators";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import {
  createPagedQueryOptions,
  flattenPages,
  type PagedQuery,
} from "@/runtime/query-cache/paged-query";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";
import { useCurrentUser } from "@/stores/session-store";
import { useOwnRatingQuery } from "./use-own-rating-query";

type Ratings = {
  ownRating: RatingDetail | null | undefined;
  /** The public ratings, newest first. It omits the user's once `ownRating` is known. */
  ratingsQuery: PagedQuery<WineRating | VenueRating>;
};

export function useRatings(type: RatingDetail["type"], targetId: string): Ratings {
  const { wines, venues } = useAppRuntime().backendClient;
  const { listRatings } = type === "wine" ? wines : venues;
  const user = useCurrentUser();
  const { data: ownRating } = useOwnRatingQuery(type, targetId);
  const ratingsQuery = useInfiniteQuery({
    ...createPagedQueryOptions<WineRating | VenueRating>(
      [...PERSISTED_QUERIES[`${type}Ratings`].keyPrefix, targetId],
      (pageQuery) => listRatings(targetId, pageQuery),
    ),
    select: (data) =>
      flattenPages(data).filter(({ userId }) => ownRating === undefined || userId !== user?.id),
  });

  return { ownRating, ratingsQuery };
}
