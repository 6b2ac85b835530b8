import type { SubscribedVenue } from "@decivino/validators";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { ShowAllRow } from "@/components/venue/ShowAllRow";
import { useUpcomingEvents } from "@/hooks/events/use-upcoming-events";
import { EventRow } from "./EventRow";

type UpcomingEventGroupProps = {
  venue: SubscribedVenue;
  maxEventCount: number;
  /** The first row. */
  children?: ReactNode;
};

export function UpcomingEventGroup({
  venue,
  maxEventCount,
  children,
}: UpcomingEventGroupProps): ReactElement {
  const { t } = useTranslation();
  const events = useUpcomingEvents(venue.events);

  return (
    <RowGroup>
      {children}
      {events.slice(0, maxEventCount).map((event) => (
        <EventRow key={event.id} event={event} timeZone={venue.timeZone} />
      ))}
      {events.length > maxEventCount && (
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
  );
}
