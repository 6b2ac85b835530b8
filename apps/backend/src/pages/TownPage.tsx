/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";
import type { TownListing } from "../controllers/directory.controller";
import type { BackendConfig } from "../dependencies";
import { AppInvitation } from "./components/AppInvitation";
import { EventRow } from "./components/EventRow";
import { PageLayout } from "./components/PageLayout";
import { Pagination } from "./components/Pagination";
import { VenueRow } from "./components/VenueRow";
import { usePageRequest } from "./page-context";

type TownPageProps = TownListing & { config: BackendConfig; now: Date };

export function TownPage({
  town,
  venueCount,
  venues,
  events,
  hasNextPage,
  config: { publicUrl, phoneApp },
  now,
}: TownPageProps): JSX.Element {
  const { t, language } = usePageRequest();
  const townName = town.name[language];
  const countText = t("pages.towns.venueCount", { count: venueCount });

  return (
    <PageLayout
      title={`${townName} – ${t("pages.slogan")}`}
      metadata={{ publicUrl, description: `${townName}: ${countText}. ${t("vocabulary.tagline")}` }}
    >
      <header>
        <hgroup>
          <p class="overline">{t("pages.slogan")}</p>
          <h1>{townName}</h1>
          <p class="lead">{t("vocabulary.tagline")}</p>
        </hgroup>
      </header>
      <section>
        <div class="section-heading">
          <h2>{countText}</h2>
          {events.length > 0 && (
            <a class="link" href="#events">
              {t("pages.towns.events")}
            </a>
          )}
        </div>
        <ul class="rows">
          {venues.map((venue) => (
            <VenueRow venue={venue} now={now} />
          ))}
        </ul>
        <Pagination hasNextPage={hasNextPage} />
      </section>
      {events.length > 0 && (
        <section id="events">
          <h2>{t("pages.towns.events")}</h2>
          <ul class="rows">
            {events.map((event) => (
              <EventRow event={event} timeZone={event.timeZone} venueName={event.venueName} />
            ))}
          </ul>
        </section>
      )}
      <AppInvitation phoneApp={phoneApp} />
    </PageLayout>
  );
}
