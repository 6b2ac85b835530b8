import type { OperatorVenue } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { CardList } from "@/components/kit/layout/CardList";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { hasEventEnded } from "@/lib/time/venue-time";
import { NewEventButton } from "./NewEventButton";
import { OperatorEventCard } from "./OperatorEventCard";
import { PastEventList } from "./PastEventList";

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
            label: t(`operator.events.${value}`, { eventCount: eventsByPeriod.upcoming.length }),
          }))}
          selectedValue={period}
          onSelect={setPeriod}
        />
      )}
      {period === "past" ? (
        <PastEventList venue={venue} latestEvents={eventsByPeriod.past} />
      ) : (
        <CardList
          data={eventsByPeriod.upcoming}
          renderItem={({ item }) => <OperatorEventCard event={item} timeZone={venue.timeZone} />}
          ListEmptyComponent={
            <StatusMessage
              icon="calendar-outline"
              title={t("operator.events.empty.title")}
              message={t("operator.events.empty.message")}
            />
          }
        />
      )}
      <ScreenFooter>
        <NewEventButton venue={venue} />
      </ScreenFooter>
    </>
  );
}
