/** @jsxImportSource hono/jsx */
import { calculateOverallRating } from "@decivino/common";
import { limitLineBreaks, type VenueDetail } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { BackendConfig } from "../dependencies";
import { AppInvitation } from "./components/AppInvitation";
import { CoverIllustration } from "./components/CoverIllustration";
import { EventRow } from "./components/EventRow";
import { OpeningHours } from "./components/OpeningHours";
import { OpenStatusTag } from "./components/OpenStatusTag";
import { PageLayout } from "./components/PageLayout";
import { RatingSummary } from "./components/RatingSummary";
import { VenueActions } from "./components/VenueActions";
import { VenueAmenities } from "./components/VenueAmenities";
import { VenueContact } from "./components/VenueContact";
import { VenueRatings } from "./components/VenueRatings";
import { WineListPreview } from "./components/WineListPreview";
import { usePageRequest } from "./page-context";
import { describeVenue } from "./structured-data";

type VenuePageProps = { venue: VenueDetail; config: BackendConfig; now: Date };

export function VenuePage({
  venue,
  config: { publicUrl, phoneApp },
  now,
}: VenuePageProps): JSX.Element {
  const { t, getHref } = usePageRequest();
  const { photoUrl, ratingAvg } = venue;
  const description = `${t("vocabulary.wineCount", { count: venue.activeWineCount })} · ${venue.address}`;

  return (
    <PageLayout
      title={venue.name}
      metadata={{
        publicUrl,
        description,
        photoUrl,
        structuredData: describeVenue(venue, publicUrl),
      }}
    >
      <header>
        {photoUrl ? <img class="cover" src={photoUrl} alt="" /> : <CoverIllustration />}
        <hgroup>
          <h1>{venue.name}</h1>
          <p class="lead">{venue.address}</p>
        </hgroup>
        <p class="inline-list">
          <OpenStatusTag schedule={venue} now={now} />
          {ratingAvg && (
            <RatingSummary average={calculateOverallRating(ratingAvg)} count={venue.ratingCount} />
          )}
        </p>
        {venue.description && <p class="description">{limitLineBreaks(venue.description)}</p>}
        <VenueActions position={venue} phone={venue.phone} />
      </header>
      <WineListPreview venue={venue} />
      {venue.events.length > 0 && (
        <section>
          <h2>{t("event.list.title")}</h2>
          <ul class="rows">
            {venue.events.map((event) => (
              <EventRow event={event} timeZone={venue.timeZone} />
            ))}
          </ul>
        </section>
      )}
      <OpeningHours schedule={venue} now={now} />
      <VenueAmenities amenities={venue.amenities} />
      {ratingAvg && <VenueRatings averages={ratingAvg} />}
      <VenueContact venue={venue} />
      <AppInvitation target={{ type: "venue", id: venue.id }} phoneApp={phoneApp} />
      <a
        class="link caption centered"
        href={getHref(`/console/venue/${venue.id}/claim`)}
        rel="nofollow"
      >
        {t("venue.listing.claim")}
      </a>
    </PageLayout>
  );
}
