/** @jsxImportSource hono/jsx */
import { calculateOverallRating, formatDistance } from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";
import { Logo } from "./Logo";
import { OpenStatusTag } from "./OpenStatusTag";
import { RatingSummary } from "./RatingSummary";

type VenueRowProps = { venue: VenueSummary; distanceKm?: number; now: Date };

export function VenueRow({ venue, distanceKm, now }: VenueRowProps): JSX.Element {
  const { t, language, getHref } = usePageRequest();
  const { photoUrl, ratingAvg, activeWineCount } = venue;

  return (
    <li>
      <a class="row" href={getHref(`/venue/${venue.id}`)}>
        {photoUrl ? (
          <img class="thumbnail" src={photoUrl} alt="" loading="lazy" />
        ) : (
          <div class="thumbnail">
            <Logo />
          </div>
        )}
        <div class="row-text">
          <h3>{venue.name}</h3>
          <p class="caption">
            {distanceKm !== undefined && `${formatDistance(distanceKm, language)} · `}
            {venue.address}
          </p>
          <p class="caption inline-list">
            <OpenStatusTag schedule={venue} now={now} />
            {activeWineCount > 0 && t("vocabulary.wineCount", { count: activeWineCount })}
            {ratingAvg && <RatingSummary average={calculateOverallRating(ratingAvg)} />}
          </p>
        </div>
      </a>
    </li>
  );
}
