import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { EventForm } from "@/components/operator/events/EventForm";
import { ReadOnlyEvent } from "@/components/operator/events/ReadOnlyEvent";
import { OperatorScreen } from "@/components/operator/OperatorScreen";
import { useOperatorEventQuery } from "@/hooks/operator/use-event-queries";
import { isEventUpcoming } from "@/lib/operator/event-form";

export default function EventEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId, eventId } = useLocalSearchParams<{ venueId: string; eventId: string }>();
  const eventQuery = useOperatorEventQuery(venueId, eventId);
  // Not the current time: an event that ends while it is edited keeps its form.
  const [openedAt] = useState(() => new Date());

  return (
    <OperatorScreen title={t("operator.eventForm.title")}>
      {(venue) => (
        <QueryBoundary query={eventQuery}>
          {(event) =>
            isEventUpcoming(event, openedAt) ? (
              <EventForm venue={venue} event={event} />
            ) : (
              <ReadOnlyEvent venue={venue} event={event} />
            )
          }
        </QueryBoundary>
      )}
    </OperatorScreen>
  );
}
