import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EventOverview } from "@/components/event/EventOverview";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { QueryFallbackScreen } from "@/components/kit/layout/QueryFallbackScreen";
import { Screen } from "@/components/kit/layout/Screen";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useEventQuery } from "@/hooks/events/use-event-query";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { hasEventEnded } from "@/lib/time/venue-time";

export default function EventDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const currentMinute = useCurrentMinute();
  const eventQuery = useEventQuery(eventId);
  const event = eventQuery.data;
  if (!event) return <QueryFallbackScreen title={t("event.title")} query={eventQuery} />;
  if (!hasEventEnded(event, currentMinute)) return <EventOverview event={event} />;

  return (
    <Screen title={t("event.title")} subtitle={event.venue.name}>
      <StatusMessage icon="calendar-check-outline" title={t("event.ended")}>
        <ActionButton
          mode="tonal"
          label={t("event.showUpcoming")}
          onPress={() => router.dismissTo(`/venue/${event.venueId}/events`)}
        />
      </StatusMessage>
    </Screen>
  );
}
