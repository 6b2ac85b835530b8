/** @jsxImportSource hono/jsx */
import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { VenueWithPhone } from "../../controllers/venues.controller";
import { usePageRequest } from "../page-context";
import { VenueActions } from "./VenueActions";

type VenueCardProps = PropsWithChildren<{ heading: string; venue: VenueWithPhone }>;

export function VenueCard({ heading, venue, children }: VenueCardProps): JSX.Element {
  const { t, getHref } = usePageRequest();

  return (
    <section class="card">
      <h2 class="overline">{heading}</h2>
      <a class="venue-link" href={getHref(`/venue/${venue.id}`)}>
        <h3>{venue.name}</h3>
        <p class="secondary">{venue.address}</p>
      </a>
      {children}
      <VenueActions position={venue} phone={venue.phone} />
      {venue.activeWineCount > 0 && (
        <a class="button tonal" href={getHref(`/venue/${venue.id}/menu`)}>
          {t("wine.list.showAll", { count: venue.activeWineCount })}
        </a>
      )}
    </section>
  );
}
