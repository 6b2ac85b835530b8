import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundMessage } from "@/components/kit/status/NotFoundMessage";
import { EventForm } from "@/components/operator/events/EventForm";
import { ReadOnlyEvent } from "@/components/operator/events/ReadOnlyEvent";
import { OperatorScreen } from "@/components/operator/OperatorScreen";
import { isEventUpcoming } from "@/lib/operator/event-form";

export default function EventEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  // Not the current time: an event that ends while it is edited keeps its form.
  const [openedAt] = useState(() => new Date());

  return (
    <OperatorScreen title={t("operator.eventForm.title")}>
      {(venue) => {
        const event = venue.events.find(({ id }) => id === eventId);
        if (!event) return <NotFoundMessage />;
        return isEventUpcoming(event, openedAt) ? (
          <EventForm venue={venue} event={event} />
        ) : (
          <ReadOnlyEvent venue={venue} event={event} />
        );
      }}
    </OperatorScreen>
  );
}
