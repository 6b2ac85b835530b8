/** @jsxImportSource hono/jsx */
import { capitalizeFirstLetter, formatEventPeriod } from "@decivino/common";
import { limitLineBreaks, type EventWithVenue } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { BackendConfig } from "../dependencies";
import { AppInvitation } from "./components/AppInvitation";
import { DateBadge } from "./components/DateBadge";
import { PageLayout } from "./components/PageLayout";
import { VenueCard } from "./components/VenueCard";
import { usePageRequest } from "./page-context";
import { describeEvent } from "./structured-data";

type EventPageProps = { event: EventWithVenue; config: BackendConfig };

export function EventPage({ event, config: { publicUrl, phoneApp } }: EventPageProps): JSX.Element {
  const { t, language } = usePageRequest();
  const { title, venue } = event;
  const { timeZone, photoUrl } = venue;
  const period = formatEventPeriod(event, timeZone, "full", language);
  const description = t(`event.shareText.${event.status}`, { title, venue: venue.name, period });

  return (
    <PageLayout
      title={title}
      metadata={{
        publicUrl,
        description,
        photoUrl,
        structuredData: describeEvent(event, publicUrl),
      }}
    >
      <header>
        <div class="cover illustration">
          <div class="arch">
            <DateBadge timestamp={event.startsAt} timeZone={timeZone} />
          </div>
        </div>
        <hgroup>
          <p class="overline">{venue.name}</p>
          <h1>{title}</h1>
        </hgroup>
        <div>
          <time datetime={event.startsAt}>
            <b>{capitalizeFirstLetter(period)}</b>
          </time>
          <p class="caption">{t("venue.localTime")}</p>
        </div>
        {event.status === "cancelled" && <p class="notice negative">{t("event.cancelled")}</p>}
        {event.description && <p class="description">{limitLineBreaks(event.description)}</p>}
        {event.status === "scheduled" && (
          <a class="button" href={`/event/${event.id}/calendar.ics`}>
            {t("event.calendar.add")}
          </a>
        )}
      </header>
      <VenueCard heading={t("pages.event.venue")} venue={venue} />
      <AppInvitation target={{ type: "event", id: event.id }} phoneApp={phoneApp} />
    </PageLayout>
  );
}
