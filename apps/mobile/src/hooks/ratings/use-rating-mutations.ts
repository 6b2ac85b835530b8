import type {
  List,
  RatingDetail,
  UpsertVenueRatingRequest,
  UpsertWineRatingRequest,
} from "@decivino/validators";
import { useMutation, type QueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { formatRatingTarget } from "@/lib/own-ratings";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";
import { requestConfirmation } from "@/stores/confirmation-store";
import { showToast } from "@/stores/toast-store";
import {
  createOwnRatingQueryOptions,
  getOwnRatingQueryKey,
  getRatingTargetId,
} from "./use-own-rating-query";

type UpsertMutation<Request> = UseMutationResult<RatingDetail, Error, Request>;

/** Adds or replaces the cached copies of `rating`; a `replacement` of `null` removes them. */
function replaceCachedRating(
  queryClient: QueryClient,
  rating: RatingDetail,
  replacement: RatingDetail | null,
): void {
  queryClient.setQueryData(
    getOwnRatingQueryKey(rating.type, getRatingTargetId(rating)),
    replacement,
  );
  const listKey = PERSISTED_QUERIES.ownRatings.keyPrefix;
  const { data, dataUpdatedAt = 0 } = queryClient.getQueryState<List<RatingDetail>>(listKey) ?? {};
  const items = (data?.items ?? [])
    .filter((item) => getRatingTargetId(item) !== getRatingTargetId(rating))
    .concat(replacement ?? [])
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
  queryClient.setQueryData(listKey, { items }, { updatedAt: dataUpdatedAt });
}

function useUpsertMutation<Request>(
  upsertRating: (request: Request) => Promise<RatingDetail>,
): UpsertMutation<Request> {
  const { t } = useTranslation();
  const { queryClient, haptics } = useAppRuntime();

  return useMutation({
    mutationFn: upsertRating,
    meta: { hasInlineError: true },
    onSuccess(rating) {
      replaceCachedRating(queryClient, rating, rating);
      haptics.playSuccess();
      showToast(t("rating.saved"));
    },
  });
}

/** An undefined `note` keeps the stored one, even if that has not loaded yet. */
export function useWineRatingMutation(wineId: string): UpsertMutation<UpsertWineRatingRequest> {
  const { backendClient, queryClient } = useAppRuntime();
  const ownRatingOptions = createOwnRatingQueryOptions(backendClient, "wine", wineId);

  return useUpsertMutation(async ({ stars, note }) =>
    backendClient.wines.upsertRating(wineId, {
      stars,
      note: note ?? (await queryClient.query(ownRatingOptions))?.note,
    }),
  );
}

/** An undefined `comment` keeps the stored one, even if that has not loaded yet. */
export function useVenueRatingMutation(venueId: string): UpsertMutation<UpsertVenueRatingRequest> {
  const { backendClient, queryClient } = useAppRuntime();
  const ownRatingOptions = createOwnRatingQueryOptions(backendClient, "venue", venueId);

  return useUpsertMutation(async ({ comment, ...scores }) =>
    backendClient.venues.upsertRating(venueId, {
      ...scores,
      comment: comment ?? (await queryClient.query(ownRatingOptions))?.comment,
    }),
  );
}

type RatingDeletion = { requestDeletion: () => void; isPending: boolean };

/** `requestDeletion` asks for confirmation first. */
export function useRatingDeletion(rating: RatingDetail): RatingDeletion {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();

  // The rating is a variable, because a list can recycle the row while the confirmation is open.
  const { mutate, isPending, variables } = useMutation({
    meta: {
      describeFailure: (failedRating: RatingDetail) =>
        t("rating.deletion.failed", { name: formatRatingTarget(failedRating, t) }),
    },
    mutationFn: (deletedRating: RatingDetail) =>
      backendClient[`${deletedRating.type}s`].deleteRating(getRatingTargetId(deletedRating)),
    onSuccess(_result, deletedRating) {
      replaceCachedRating(queryClient, deletedRating, null);
      showToast(t("rating.deletion.done"));
    },
  });

  function requestDeletion(): void {
    requestConfirmation({
      title: t("rating.deletion.title"),
      message: t("rating.deletion.message", { name: formatRatingTarget(rating, t) }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      onConfirm: () => mutate(rating),
    });
  }

  return { requestDeletion, isPending: isPending && variables.id === rating.id };
}
