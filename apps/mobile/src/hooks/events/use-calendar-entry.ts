import type { EventWithVenue } from "@decivino/validators";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useLinkActions } from "@/hooks/use-link-actions";
import {
  recordCalendarEntry,
  useCalendarEntryStatus,
  type CalendarEntryStatus,
} from "@/stores/calendar-store";
import { requestConfirmation } from "@/stores/confirmation-store";
import { showToast } from "@/stores/toast-store";

type CalendarEntryControls = {
  status: CalendarEntryStatus;
  isPending: boolean;
  addEntry: () => void;
};

/** `addEntry` asks for confirmation before it adds the same event a second time. */
export function useCalendarEntry(event: EventWithVenue): CalendarEntryControls {
  const { t } = useTranslation();
  const { backendUrl, calendar, haptics, queryClient } = useAppRuntime();
  const { openSettings } = useLinkActions();
  const status = useCalendarEntryStatus(event);
  const mutationKey = ["calendarEntry", event.id];
  const { mutate, isPending } = useMutation({
    mutationKey,
    meta: { hasOwnInvalidation: true },
    mutationFn: () =>
      calendar.addEntry({
        title: event.title,
        notes: event.description,
        location: `${event.venue.name}, ${event.venue.address}`,
        url: `${backendUrl}/event/${event.id}`,
        startsAt: new Date(event.startsAt),
        endsAt: new Date(event.endsAt),
        timeZone: event.venue.timeZone,
      }),
    onSuccess(result) {
      if (result === "added") {
        recordCalendarEntry(event);
        haptics.playSuccess();
      }
      showToast(
        t(`event.calendar.result.${result}`),
        result === "denied" ? { label: t("common.settings"), onPress: openSettings } : undefined,
      );
    },
  });

  function addEntry(): void {
    // The second tap of a double tap can arrive before `isPending` has rendered.
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    if (status !== "added") return mutate();
    requestConfirmation({
      title: t("event.calendar.duplicate.title"),
      message: t("event.calendar.duplicate.message"),
      confirmLabel: t("event.calendar.duplicate.confirm"),
      onConfirm: () => mutate(),
    });
  }

  return { status, isPending, addEntry };
}
