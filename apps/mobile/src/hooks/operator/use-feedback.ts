import type { VenueFeedback, VenueRating } from "@decivino/validators";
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
import { createPagedQueryOptions, type PagedQuery } from "@/lib/query-cache/paged-query";
import { updatePagedItems } from "@/lib/query-cache/update-paged-items";
import { showToast } from "@/stores/toast-store";
import { OPERATOR_KEY_PREFIX } from "./use-operator-venue";

const FEEDBACK_KEY_PREFIX = [...OPERATOR_KEY_PREFIX, "feedback"];
const REVIEWS_KEY_PREFIX = [...OPERATOR_KEY_PREFIX, "reviews"];

export function useFeedbackQuery(venueId: string): UseQueryResult<VenueFeedback> {
  const { backendClient } = useAppRuntime();
  return useQuery({
    queryKey: [...FEEDBACK_KEY_PREFIX, venueId],
    queryFn: () => backendClient.operator.getFeedback(venueId),
  });
}

export function useReviewsQuery(venueId: string): PagedQuery<VenueRating> {
  const { backendClient } = useAppRuntime();
  return useInfiniteQuery(
    createPagedQueryOptions([...REVIEWS_KEY_PREFIX, venueId], (cursor) =>
      backendClient.operator.listRatings(venueId, cursor),
    ),
  );
}

function cacheReview(queryClient: QueryClient, review: VenueRating): void {
  const replaceReview = (rating: VenueRating): VenueRating =>
    rating.id === review.id ? review : rating;

  queryClient.setQueryData<VenueFeedback>(
    [...FEEDBACK_KEY_PREFIX, review.venueId],
    (data) => data && { ...data, recentVenueRatings: data.recentVenueRatings.map(replaceReview) },
  );
  updatePagedItems(queryClient, [...REVIEWS_KEY_PREFIX, review.venueId], replaceReview);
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
    onSuccess(review) {
      cacheReview(queryClient, review);
      showToast(t("operator.reply.saved"));
    },
  });
}

export function useDeleteReplyMutation(review: VenueRating): UseMutationResult<void, Error, void> {
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    mutationFn: () => backendClient.operator.deleteReply(review.id),
    onSuccess: () => cacheReview(queryClient, { ...review, operatorReply: null }),
  });
}
