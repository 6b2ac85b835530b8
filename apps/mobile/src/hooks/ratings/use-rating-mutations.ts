import type {
  RatingDetail,
  UpsertVenueRatingRequest,
  UpsertWineRatingRequest,
} from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { requestConfirmation } from "@/stores/confirmation-store";
import { showToast } from "@/stores/toast-store";
import {
  createOwnRatingQueryOptions,
  getOwnRatingQueryKey,
  getRatingTargetId,
} from "./use-own-rating-query";

type UpsertMutation<Request> = UseMutationResult<RatingDetail, Error, Request>;

function useUpsertMutation<Request>(
  upsertRating: (request: Request) => Promise<RatingDetail>,
): UpsertMutation<Request> {
  const { t } = useTranslation();
  const { queryClient, haptics } = useAppRuntime();

  return useMutation({
    mutationFn: upsertRating,
    meta: { hasInlineError: true },
    onSuccess(rating) {
      queryClient.setQueryData(
        getOwnRatingQueryKey(rating.type, getRatingTargetId(rating)),
        rating,
      );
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
  const { deleteRating } = rating.type === "wine" ? backendClient.wines : backendClient.venues;
  const targetId = getRatingTargetId(rating);
  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteRating(targetId),
    onSuccess() {
      queryClient.setQueryData(getOwnRatingQueryKey(rating.type, targetId), null);
      showToast(t("rating.deletion.done"));
    },
  });

  function requestDeletion(): void {
    void requestConfirmation({
      title: t("rating.deletion.title"),
      message: t("rating.deletion.message", {
        name: rating.type === "wine" ? rating.wineName : rating.venueName,
      }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && mutate());
  }

  return { requestDeletion, isPending };
}
