import type { OperatorWineRating, VenueFeedback, VenueRating } from "@decivino/validators";
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { createPagedQueryOptions, type PagedQuery } from "@/runtime/query-cache/paged-query";
import { updatePagedItems } from "@/runtime/query-cache/update-paged-items";
import { showToast } from "@/stores/toast-store";
import { OPERATOR_KEY_PREFIX } from "./use-operator-venue";

const FEEDBACK_KEY_PREFIX = [...OPERATOR_KEY_PREFIX, "feedback"];
const OPERATOR_RATINGS_KEY_PREFIX = [...OPERATOR_KEY_PREFIX, "ratings"];

export function useFeedbackQuery(venueId: string): UseQueryResult<VenueFeedback> {
  const { backendClient } = useAppRuntime();
  return useQuery({
    queryKey: [...FEEDBACK_KEY_PREFIX, venueId],
    queryFn: () => backendClient.operator.getFeedback(venueId),
  });
}

export function useOperatorRatingsQuery(venueId: string): PagedQuery<VenueRating> {
  const { backendClient } = useAppRuntime();
  return useInfiniteQuery(
    createPagedQueryOptions([...OPERATOR_RATINGS_KEY_PREFIX, venueId], (pageQuery) =>
      backendClient.operator.listRatings(venueId, pageQuery),
    ),
  );
}

export function useOperatorWineRatingsQuery(venueId: string): PagedQuery<OperatorWineRating> {
  const { backendClient } = useAppRuntime();
  return useInfiniteQuery(
    createPagedQueryOptions([...OPERATOR_KEY_PREFIX, "wineRatings", venueId], (pageQuery) =>
      backendClient.operator.listWineRatings(venueId, pageQuery),
    ),
  );
}

function cacheRating(queryClient: QueryClient, rating: VenueRating): void {
  const replaceRating = (cachedRating: VenueRating): VenueRating =>
    cachedRating.id === rating.id ? rating : cachedRating;

  queryClient.setQueryData<VenueFeedback>(
    [...FEEDBACK_KEY_PREFIX, rating.venueId],
    (data) => data && { ...data, recentVenueRatings: data.recentVenueRatings.map(replaceRating) },
  );
  updatePagedItems(queryClient, [...OPERATOR_RATINGS_KEY_PREFIX, rating.venueId], replaceRating);
}

/** The variable is the reply's text. */
export function useSaveReplyMutation(
  ratingId: string,
): UseMutationResult<VenueRating, Error, string> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (reply) => backendClient.operator.upsertReply(ratingId, { reply }),
    onSuccess(rating) {
      cacheRating(queryClient, rating);
      showToast(t("operator.reply.saved"));
    },
  });
}

export function useDeleteReplyMutation(rating: VenueRating): UseMutationResult<void, Error, void> {
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    mutationFn: () => backendClient.operator.deleteReply(rating.id),
    onSuccess: () => cacheRating(queryClient, { ...rating, operatorReply: null }),
  });
}
