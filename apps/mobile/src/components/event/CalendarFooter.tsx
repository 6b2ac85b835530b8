import type { EventWithVenue } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { Notice } from "@/components/kit/status/Notice";
import { useCalendarEntry } from "@/hooks/events/use-calendar-entry";

type CalendarFooterProps = { event: EventWithVenue };

export function CalendarFooter({ event }: CalendarFooterProps): ReactElement {
  const { t } = useTranslation();
  const { status, isPending, addEntry } = useCalendarEntry(event);
  const isAdded = status === "added";

  if (event.status === "cancelled")
    return (
      <ScreenFooter>
        <Notice
          tone="negative"
          icon="calendar-remove-outline"
          message={t(status === "absent" ? "event.cancelled" : "event.calendar.cancelled")}
        />
      </ScreenFooter>
    );

  return (
    <ScreenFooter>
      {status === "outdated" && (
        <Notice
          tone="warning"
          icon="calendar-clock-outline"
          message={t("event.calendar.outdated")}
        />
      )}
      <ActionButton
        mode={isAdded ? "tonal" : "contained"}
        icon={isAdded ? "calendar-check" : "calendar-plus"}
        label={t(isAdded ? "event.calendar.added" : "event.calendar.add")}
        isPending={isPending}
        onPress={addEntry}
      />
    </ScreenFooter>
  );
}
