import type { OperatorVenue } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EventRow } from "@/components/event/EventRow";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { CardList } from "@/components/kit/layout/CardList";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { hasEventEnded } from "@/lib/time/venue-time";
import { NewEventFooter } from "./NewEventFooter";

const PERIODS = ["upcoming", "past"] as const;

type EventManagerProps = { venue: OperatorVenue };

export function EventManager({ venue }: EventManagerProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>("upcoming");
  const eventsByPeriod = {
    upcoming: venue.events.filter((event) => !hasEventEnded(event, now)),
    past: venue.events.filter((event) => hasEventEnded(event, now)).reverse(),
  };

  return (
    <>
      {eventsByPeriod.past.length > 0 && (
        <RadioChips
          label={t("operator.events.title")}
          choices={PERIODS.map((value) => ({
            value,
            label: t(`operator.events.${value}`, { eventCount: eventsByPeriod[value].length }),
          }))}
          selectedValue={period}
          onSelect={setPeriod}
        />
      )}
      <CardList
        key={period}
        data={eventsByPeriod[period]}
        renderItem={({ item: event }) => (
          <SurfaceCard isPadded={false}>
            <EventRow
              event={event}
              timeZone={venue.timeZone}
              href={`/operator/${venue.id}/events/${event.id}`}
            />
          </SurfaceCard>
        )}
        ListEmptyComponent={
          <StatusMessage
            icon="calendar-outline"
            title={t("operator.events.empty.title")}
            message={t("operator.events.empty.message")}
          />
        }
      />
      <NewEventFooter venue={venue} />
    </>
  );
}
