/** @jsxImportSource hono/jsx */
import { groupWinesByCategory } from "@decivino/common";
import type { VenueDetail } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { BackendConfig } from "../dependencies";
import { AppInvitation } from "./components/AppInvitation";
import { MenuSections } from "./components/MenuSections";
import { PageLayout } from "./components/PageLayout";
import { WineListStatus } from "./components/WineListStatus";
import { usePageRequest } from "./page-context";
import { describeMenu } from "./structured-data";

type MenuPageProps = { venue: VenueDetail; config: BackendConfig };

export function MenuPage({ venue, config: { publicUrl, phoneApp } }: MenuPageProps): JSX.Element {
  const { t, language, getHref } = usePageRequest();
  const sections = groupWinesByCategory(venue.wines, language);

  return (
    <PageLayout
      title={`${venue.name} – ${t("pages.menu.title")}`}
      metadata={{
        publicUrl,
        description: t("vocabulary.wineCount", { count: venue.wines.length }),
        photoUrl: venue.photoUrl,
        structuredData: describeMenu(venue, publicUrl),
      }}
    >
      <header class="centered">
        <hgroup>
          <p class="overline">{t("pages.menu.title")}</p>
          <h1>
            <a href={getHref(`/venue/${venue.id}`)}>{venue.name}</a>
          </h1>
          <WineListStatus venue={venue} />
        </hgroup>
        {sections.length > 1 && (
          <nav class="chips screen-only" aria-label={t("wine.list.title")}>
            {sections.map(({ category }) => (
              <a href={`#${category}`}>
                {t(
                  category === "sparkling"
                    ? "vocabulary.sparkling"
                    : `vocabulary.colour.${category}`,
                )}
              </a>
            ))}
          </nav>
        )}
        {sections.length > 0 && <p class="caption screen-only">{t("pages.menu.hint")}</p>}
      </header>
      <MenuSections sections={sections} />
      <AppInvitation target={{ type: "venue", id: venue.id }} phoneApp={phoneApp} />
    </PageLayout>
  );
}
