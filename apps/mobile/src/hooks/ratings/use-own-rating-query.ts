import type { BackendClient } from "@decivino/common";
import type { RatingDetail } from "@decivino/validators";
import { useQuery, type QueryKey } from "@tanstack/react-query";
import { createOwnRatingsQueryOptions } from "@/hooks/account/use-own-ratings-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { ACCOUNT_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";
import type { QueryResult } from "@/runtime/query-cache/query-result";

type RatingType = RatingDetail["type"];
/** `null` when the user has not rated the target. */
type OwnRating<Type extends RatingType> = Extract<RatingDetail, { type: Type }> | null;

export function getRatingTargetId(rating: RatingDetail): string {
  return rating.type === "wine" ? rating.wineId : rating.venueId;
}

export function getOwnRatingQueryKey(type: RatingType, targetId: string): QueryKey {
  return [...ACCOUNT_KEY_PREFIX, "ownRating", type, targetId];
}

export function createOwnRatingQueryOptions<Type extends RatingType>(
  { wines, venues }: BackendClient,
  type: Type,
  targetId: string,
): { queryKey: QueryKey; queryFn: () => Promise<OwnRating<Type>> } {
  const { getOwnRating } = type === "wine" ? wines : venues;
  return {
    queryKey: getOwnRatingQueryKey(type, targetId),
    queryFn: async () => (await getOwnRating(targetId)).rating as OwnRating<Type>,
  };
}

/** Until the response arrives, `data` comes from the cached My ratings list. */
export function useOwnRatingQuery<Type extends RatingType>(
  type: Type,
  targetId: string,
): QueryResult<OwnRating<Type>> {
  const { backendClient } = useAppRuntime();
  const { data, error, refetch } = useQuery(
    createOwnRatingQueryOptions(backendClient, type, targetId),
  );
  const { data: cachedRating } = useQuery({
    ...createOwnRatingsQueryOptions(backendClient),
    enabled: false,
    select: ({ items }) =>
      items.find(
        (rating): rating is NonNullable<OwnRating<Type>> =>
          rating.type === type && getRatingTargetId(rating) === targetId,
      ),
  });

  return { data: data === undefined ? cachedRating : data, error, refetch };
}
