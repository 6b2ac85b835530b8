import type { VenueDetail } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EventRow } from "@/components/event/EventRow";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { useUpcomingEvents } from "@/hooks/events/use-upcoming-events";
import { ShowAllRow } from "./ShowAllRow";

const FEATURED_EVENT_COUNT = 2;

type VenueEventsSectionProps = { venue: VenueDetail };

export function VenueEventsSection({ venue }: VenueEventsSectionProps): ReactElement {
  const { t } = useTranslation();
  const events = useUpcomingEvents(venue.events);

  return (
    <Section title={t("event.list.title")}>
      <RowGroup>
        {events.slice(0, FEATURED_EVENT_COUNT).map((event) => (
          <EventRow key={event.id} event={event} timeZone={venue.timeZone} />
        ))}
        {events.length > FEATURED_EVENT_COUNT && (
          <ShowAllRow
            label={t("event.list.showAll", { total: events.length })}
            href={`/venue/${venue.id}/events`}
          />
        )}
        {events.length === 0 && (
          <MenuRow
            icon="calendar-blank-outline"
            title={t("event.list.empty")}
            description={t("event.list.emptyHint")}
          />
        )}
      </RowGroup>
    </Section>
  );
}
