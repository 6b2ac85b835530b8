/** @jsxImportSource hono/jsx */
import { capitalizeFirstLetter, formatEventPeriod } from "@decivino/common";
import type { VenueEvent } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";
import { DateBadge } from "./DateBadge";

type EventRowProps = {
  event: Pick<VenueEvent, "id" | "title" | "status" | "startsAt" | "endsAt">;
  timeZone: string;
  venueName?: string;
};

export function EventRow({ event, timeZone, venueName }: EventRowProps): JSX.Element {
  const { t, language, getHref } = usePageRequest();

  return (
    <li>
      <a class="row" href={getHref(`/event/${event.id}`)}>
        <DateBadge timestamp={event.startsAt} timeZone={timeZone} />
        <div class="row-text">
          <h3>{event.title}</h3>
          <p class="caption">
            {capitalizeFirstLetter(formatEventPeriod(event, timeZone, "weekdayDayMonth", language))}
            {venueName && ` · ${venueName}`}
          </p>
          {event.status === "cancelled" && (
            <span class="tag negative">{t("vocabulary.eventCancelled")}</span>
          )}
        </div>
      </a>
    </li>
  );
}
