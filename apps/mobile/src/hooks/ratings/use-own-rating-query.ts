import type { BackendClient } from "@decivino/common";
import type { Page, RatingDetail } from "@decivino/validators";
import {
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { ACCOUNT_KEY_PREFIX, PERSISTED_QUERIES } from "@/lib/query-cache/persisted-queries";
import { useCurrentUser } from "@/stores/session-store";

type RatingType = RatingDetail["type"];
type OwnRating<Type extends RatingType> = Extract<RatingDetail, { type: Type }> | null;

type OwnRatingQuery<Type extends RatingType> = {
  /** `null` when the user has not rated the target; `undefined` while that is unknown. */
  data: OwnRating<Type> | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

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

function listCachedRatings(queryClient: QueryClient, userId: string | undefined): RatingDetail[] {
  const data = queryClient.getQueryData<InfiniteData<Page<RatingDetail>>>(
    PERSISTED_QUERIES.ownRatings.keyPrefix,
  );
  const ratings = data?.pages.flatMap(({ items }) => items) ?? [];
  return ratings.filter((rating) => rating.userId === userId);
}

/** Until the response arrives, `data` comes from the cached My ratings list. */
export function useOwnRatingQuery<Type extends RatingType>(
  type: Type,
  targetId: string,
): OwnRatingQuery<Type> {
  const { backendClient, queryClient } = useAppRuntime();
  const { data, error, refetch } = useQuery(
    createOwnRatingQueryOptions(backendClient, type, targetId),
  );
  const cachedRating = listCachedRatings(queryClient, useCurrentUser()?.id).find(
    (rating): rating is NonNullable<OwnRating<Type>> =>
      rating.type === type && getRatingTargetId(rating) === targetId,
  );

  return { data: data === undefined ? cachedRating : data, error, refetch };
}
