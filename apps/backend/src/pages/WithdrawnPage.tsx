/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";
import type { VenueWithPhone } from "../controllers/venues.controller";
import { PageLayout } from "./components/PageLayout";
import { VenueCard } from "./components/VenueCard";
import { usePageRequest } from "./page-context";

type WithdrawnPageProps = { type: "wine" | "event"; venue: VenueWithPhone };

/** Replaces a sold-out wine or an ended event, and shows nothing of either. */
export function WithdrawnPage({ type, venue }: WithdrawnPageProps): JSX.Element {
  const { t } = usePageRequest();
  const title = t(`pages.${type}.withdrawn.title`);

  return (
    <PageLayout title={title}>
      <header>
        <h1>{title}</h1>
        <p class="lead">{t(`pages.${type}.withdrawn.message`)}</p>
      </header>
      <VenueCard heading={t("pages.event.venue")} venue={venue} />
    </PageLayout>
  );
}
