import type { VenueDetail } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { CardList } from "@/components/kit/layout/CardList";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useUpcomingEvents } from "@/hooks/events/use-upcoming-events";
import { useVenueSubscription } from "@/hooks/subscriptions/use-venue-subscription";
import { EventRow } from "./EventRow";

type EventListProps = { venue: VenueDetail };

export function EventList({ venue }: EventListProps): ReactElement {
  const { t } = useTranslation();
  const events = useUpcomingEvents(venue.events);
  const { isSubscribed, toggleSubscription } = useVenueSubscription(venue);

  return (
    <>
      <CardList
        data={events}
        renderItem={({ item }) => (
          <SurfaceCard isPadded={false}>
            <EventRow event={item} timeZone={venue.timeZone} />
          </SurfaceCard>
        )}
        ListEmptyComponent={
          <StatusMessage
            icon="calendar-blank-outline"
            title={t("event.list.empty")}
            message={t("event.list.emptyHint")}
          />
        }
      />
      <ScreenFooter>
        <WriteButton
          mode={isSubscribed ? "tonal" : "contained"}
          icon={isSubscribed ? "bell-check" : "bell-outline"}
          label={t(isSubscribed ? "venue.subscribedToEvents" : "venue.subscribeToEvents")}
          onPress={toggleSubscription}
        />
      </ScreenFooter>
    </>
  );
}
