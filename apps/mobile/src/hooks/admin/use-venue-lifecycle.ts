import type { AdminVenue, CreateVenueInput } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { updatePagedItems } from "@/runtime/query-cache/update-paged-items";
import { requestConfirmation } from "@/stores/confirmation-store";
import { showToast } from "@/stores/toast-store";
import { getQueueKeyPrefix } from "./use-admin-queries";

type VenueCreation = { venue: CreateVenueInput; ownerEmail: string | null };

export function useCreateVenueMutation(): UseMutationResult<void, Error, VenueCreation> {
  const { t } = useTranslation();
  const { admin, teams } = useAppRuntime().backendClient;
  const [id] = useState(randomUUID);

  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn({ venue, ownerEmail }) {
      await admin.createVenue({ ...venue, id });
      if (ownerEmail) await teams.sendInvitation(id, { email: ownerEmail });
    },
    onSuccess: (_result, { ownerEmail }) =>
      showToast(t(ownerEmail ? "admin.newVenue.addedAndInvited" : "admin.newVenue.added")),
  });
}

/** Returns a function that deletes a venue after confirmation. */
export function useVenueDeletion(): (venue: AdminVenue) => void {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const { mutate } = useMutation({
    mutationFn: backendClient.admin.deleteVenue,
    onSuccess(_result, venueId) {
      updatePagedItems<AdminVenue>(queryClient, getQueueKeyPrefix("venues"), (venue) =>
        venue.id === venueId ? null : venue,
      );
      showToast(t("admin.venueDeletion.done"));
    },
  });

  return ({ id, name, address }) =>
    requestConfirmation({
      title: t("admin.venueDeletion.title"),
      message: t("admin.venueDeletion.message", { name, address }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      onConfirm: () => mutate(id),
    });
}
