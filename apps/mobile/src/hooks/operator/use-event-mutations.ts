import type { CreateEventInput, VenueEvent } from "@decivino/validators";
import { useMutation, type QueryClient, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import type { FormSubmission } from "@/lib/form/edited-fields";
import { compareEventStarts } from "@/runtime/query-cache/event-catalog";
import { showToast } from "@/stores/toast-store";
import { updateCachedVenue } from "./use-operator-venue";

function cacheEvent(queryClient: QueryClient, savedEvent: VenueEvent): void {
  updateCachedVenue(queryClient, savedEvent.venueId, ({ events }) => ({
    events: [...events.filter(({ id }) => id !== savedEvent.id), savedEvent].sort(
      compareEventStarts,
    ),
  }));
}

/** Publishes an event when `eventId` is undefined. */
export function useSaveEventMutation(
  venueId: string,
  eventId: string | undefined,
): UseMutationResult<VenueEvent, Error, FormSubmission<CreateEventInput>> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const [newEventId] = useState(randomUUID);

  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: ({ fields, editedFields }) =>
      eventId === undefined
        ? backendClient.operator.createEvent(venueId, { ...fields, id: newEventId })
        : backendClient.operator.updateEvent(eventId, editedFields),
    onSuccess(event, { fields: { weekCount } }) {
      cacheEvent(queryClient, event);
      const result = weekCount === 1 ? "published" : "seriesPublished";
      showToast(t(eventId === undefined ? `operator.eventForm.${result}` : "common.saved"));
    },
  });
}

/** The variable is the event's ID. */
export function useCancelEventMutation(): UseMutationResult<VenueEvent, Error, string> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    mutationFn: backendClient.operator.cancelEvent,
    onSuccess(event) {
      cacheEvent(queryClient, event);
      showToast(t("operator.cancellation.done"));
    },
  });
}
