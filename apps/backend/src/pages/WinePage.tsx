/** @jsxImportSource hono/jsx */
import {
  formatMoney,
  formatVolume,
  formatWineOrigin,
  formatWineStyle,
  formatWineTitle,
  listPours,
  listWineTraitLabels,
} from "@decivino/common";
import { limitLineBreaks, type Wine } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { VenueWithPhone } from "../controllers/venues.controller";
import type { BackendConfig } from "../dependencies";
import { AppInvitation } from "./components/AppInvitation";
import { CoverIllustration } from "./components/CoverIllustration";
import { OpenStatusTag } from "./components/OpenStatusTag";
import { PageLayout } from "./components/PageLayout";
import { RatingSummary } from "./components/RatingSummary";
import { VenueCard } from "./components/VenueCard";
import { usePageRequest } from "./page-context";
import { describeWine } from "./structured-data";

type WinePageProps = {
  wine: Wine & { venue: VenueWithPhone };
  config: BackendConfig;
  now: Date;
};

export function WinePage({
  wine,
  config: { publicUrl, phoneApp },
  now,
}: WinePageProps): JSX.Element {
  const { t, language } = usePageRequest();
  const { venue } = wine;
  const title = formatWineTitle(wine, t);
  const origin = formatWineOrigin(wine, language);

  return (
    <PageLayout
      title={title}
      metadata={{
        publicUrl,
        description: t("wine.shareText", { wine: title, venue: venue.name }),
        photoUrl: venue.photoUrl,
        structuredData: describeWine(wine, publicUrl),
      }}
    >
      <header>
        <CoverIllustration glasses={[{ colour: wine.colour, isSparkling: wine.sparkling }]} />
        <hgroup>
          <p class="overline">
            {[formatWineStyle(wine, t), ...listWineTraitLabels(wine, t)].join(" · ")}
          </p>
          <h1>{title}</h1>
          {wine.producer && <p class="lead">{wine.producer}</p>}
          {origin && <p class="secondary">{origin}</p>}
        </hgroup>
        <p class="secondary">
          {wine.ratingAvg === null ? (
            t("vocabulary.noRatings")
          ) : (
            <RatingSummary average={wine.ratingAvg} count={wine.ratingCount} />
          )}
        </p>
        {wine.description && <p class="description">{limitLineBreaks(wine.description)}</p>}
      </header>
      <section>
        <h2>{t("pages.wine.prices")}</h2>
        <dl class="facts">
          {listPours(wine).map(({ glassMl, priceMinor }) => (
            <div>
              <dt>{formatVolume(glassMl)}</dt>
              <dd>
                <b>{formatMoney(priceMinor, wine.currency, language)}</b>
              </dd>
            </div>
          ))}
        </dl>
      </section>
      <AppInvitation target={{ type: "wine", id: wine.id }} phoneApp={phoneApp} />
      <VenueCard heading={t("pages.wine.venue")} venue={venue}>
        <p>
          <OpenStatusTag schedule={venue} now={now} />
        </p>
      </VenueCard>
    </PageLayout>
  );
}
