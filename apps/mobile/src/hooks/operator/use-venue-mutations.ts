import { LIMITS, type OperatorVenue, type UpdateVenueRequest } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { showToast } from "@/stores/toast-store";
import { useMergedEdit } from "./use-merged-edit";
import { updateCachedVenue } from "./use-operator-venue";

export function useUpdateVenueMutation(
  venueId: string,
): UseMutationResult<OperatorVenue, Error, UpdateVenueRequest> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const updateVenue = useMergedEdit(
    (changes: UpdateVenueRequest) => backendClient.operator.updateVenue(venueId, changes),
    ({ hours, closedDateRanges }) => ({
      ...(hours && { previousHours: hours }),
      ...(closedDateRanges && { previousClosedDateRanges: closedDateRanges }),
    }),
  );

  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: updateVenue,
    onSuccess(venue) {
      updateCachedVenue(queryClient, venue.id, () => venue);
      showToast(t("common.saved"));
    },
  });
}

/** The variable is the venue's ID. */
export function useConfirmWineListMutation(): UseMutationResult<OperatorVenue, Error, string> {
  const { t } = useTranslation();
  const { backendClient, queryClient, haptics } = useAppRuntime();

  return useMutation({
    mutationFn: backendClient.operator.confirmWineList,
    onSuccess(venue) {
      updateCachedVenue(queryClient, venue.id, () => venue);
      haptics.playSuccess();
      showToast(t("operator.confirmation.done"));
    },
  });
}

/** Opens the photo picker and uploads the user's choice. */
export function useUploadPhotoMutation(venueId: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { backendClient, queryClient, filePicker } = useAppRuntime();

  return useMutation({
    async mutationFn() {
      const file = await filePicker.pickPhoto();
      if (!file) return;
      if (file.byteCount > LIMITS.photoBytes) return showToast(t("errors.payload_too_large"));

      const venue = await backendClient.operator.uploadPhoto(venueId, await file.readBytes());
      updateCachedVenue(queryClient, venueId, () => venue);
      showToast(t(`operator.photo.${venue.status === "approved" ? "saved" : "savedUnlisted"}`));
    },
  });
}

export function useDeletePhotoMutation(venueId: string): UseMutationResult<void, Error, void> {
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    mutationFn: () => backendClient.operator.deletePhoto(venueId),
    onSuccess: () => updateCachedVenue(queryClient, venueId, () => ({ photoUrl: null })),
  });
}
