import { formatWineTitle } from "@decivino/common";
import type { UpdateWineInput, Wine } from "@decivino/validators";
import {
  partialMatchKey,
  useMutation,
  useMutationState,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import type { FormSubmission } from "@/lib/form/edited-fields";
import type { WineFormOutput } from "@/lib/operator/wine-form";
import { requestConfirmation } from "@/stores/confirmation-store";
import { useIsOffline } from "@/stores/connectivity-store";
import { showToast } from "@/stores/toast-store";
import { useMergedEdit } from "./use-merged-edit";
import {
  getOperatorVenueQueryKey,
  OPERATOR_KEY_PREFIX,
  updateCachedVenue,
} from "./use-operator-venue";

const AVAILABILITY_MUTATION_KEY = [...OPERATOR_KEY_PREFIX, "wineAvailability"];

type AvailabilityChange = { wineId: string; name: string; active: boolean };

function cacheWine(queryClient: QueryClient, savedWine: Wine): void {
  updateCachedVenue(queryClient, savedWine.venueId, (venue) => {
    const wines = venue.wines.map((wine) => (wine.id === savedWine.id ? savedWine : wine));
    if (!wines.includes(savedWine)) wines.push(savedWine);
    return {
      wines,
      activeWineCount: wines.filter((wine) => wine.active).length,
      wineListConfirmedAt: new Date().toISOString(),
    };
  });
}

/** Creates a wine when `wineId` is undefined. */
export function useSaveWineMutation(
  venueId: string,
  wineId: string | undefined,
): UseMutationResult<Wine, Error, FormSubmission<WineFormOutput>> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const [newWineId] = useState(randomUUID);
  const updateWine = useMergedEdit(
    (changes: UpdateWineInput) => backendClient.operator.updateWine(wineId ?? newWineId, changes),
    ({ glassMl, priceMinor = 0, extraPours }) => ({
      ...(glassMl && { previousPour: { glassMl, priceMinor } }),
      ...(extraPours && { previousExtraPours: extraPours }),
    }),
  );

  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: ({ fields, editedFields }) =>
      wineId === undefined
        ? backendClient.operator.createWine(venueId, { ...fields, id: newWineId })
        : updateWine(editedFields),
    onSuccess(wine) {
      cacheWine(queryClient, wine);
      showToast(t("operator.wineForm.saved", { name: wine.name }));
    },
  });
}

type WineDeletion = {
  mutation: UseMutationResult<void, Error, Wine>;
  confirmDeletion: (wine: Wine) => void;
};

export function useWineDeletion(): WineDeletion {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const mutation = useMutation({
    mutationFn: (wine: Wine) => backendClient.operatorWines.deleteWine(wine.id),
    onSuccess(_result, wine) {
      updateCachedVenue(queryClient, wine.venueId, ({ wines }) => ({
        wines: wines.filter(({ id }) => id !== wine.id),
      }));
      showToast(t("operator.wineDeletion.done", { name: wine.name }));
    },
  });

  return {
    mutation,
    confirmDeletion: (wine) =>
      requestConfirmation({
        title: t("operator.wineDeletion.title"),
        message: t("operator.wineDeletion.message", { name: formatWineTitle(wine, t) }),
        confirmLabel: t("common.delete"),
        isDestructive: true,
        onConfirm: () => mutation.mutate(wine),
      }),
  };
}

type AvailabilitySwitchProps = {
  label: string;
  isChecked: boolean;
  disabled: boolean;
  onChange: (active: boolean) => void;
};

/** A pending change is applied on read, so the switch moves at once and a failure moves it back. */
export function useAvailabilitySwitch(wine: Wine): AvailabilitySwitchProps {
  const { t } = useTranslation();
  const { backendClient, queryClient, haptics } = useAppRuntime();
  const isOffline = useIsOffline();
  const name = formatWineTitle(wine, t);
  const mutationKey = [...AVAILABILITY_MUTATION_KEY, wine.id];
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: ({ state }) => state.variables as AvailabilityChange,
  });
  const { mutate } = useMutation({
    mutationKey,
    // Quick successive taps must reach the backend in order.
    scope: { id: "wineAvailability" },
    meta: {
      hasOwnInvalidation: true,
      describeFailure: (change: AvailabilityChange) =>
        t("common.changeFailed", { name: change.name }),
    },
    mutationFn: ({ wineId, active }: AvailabilityChange) =>
      backendClient.operator.updateWine(wineId, { active }),
    onSuccess(savedWine) {
      cacheWine(queryClient, savedWine);
      // The whole list is fetched again only when a response from before this write is in flight.
      const venueQueryKey = getOperatorVenueQueryKey(savedWine.venueId);
      void queryClient.invalidateQueries({
        predicate: ({ queryKey, state }) =>
          state.fetchStatus === "fetching" || !partialMatchKey(queryKey, venueQueryKey),
      });
    },
  });

  return {
    label: t("operator.wines.availability", { name }),
    isChecked: pendingChanges.at(-1)?.active ?? wine.active,
    disabled: isOffline,
    onChange(active) {
      haptics.playSelection();
      mutate({ wineId: wine.id, name, active });
    },
  };
}
