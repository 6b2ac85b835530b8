/** @jsxImportSource hono/jsx */
import { groupWinesByCategory } from "@decivino/common";
import type { VenueDetail } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { Logo } from "./components/Logo";
import { MenuSections } from "./components/MenuSections";
import { PageHead } from "./components/PageHead";
import { WineListStatus } from "./components/WineListStatus";
import { usePageRequest } from "./page-context";

type EmbedPageProps = { venue: VenueDetail; theme: "light" | "dark" };

/** The menu inside another site's frame. It keeps that site's `theme`, whatever the reader's is. */
export function EmbedPage({ venue, theme }: EmbedPageProps): JSX.Element {
  const { t, language, getHref } = usePageRequest();

  return (
    <html lang={language} data-theme={theme}>
      <PageHead title={`${venue.name} – ${t("pages.menu.title")}`}>
        {/* No other page can be shown in the frame. */}
        <base target="_blank" />
      </PageHead>
      <body class="embed">
        <main>
          <hgroup>
            <p class="overline">{venue.name}</p>
            <h1>{t("pages.menu.title")}</h1>
            <WineListStatus venue={venue} />
          </hgroup>
          <MenuSections sections={groupWinesByCategory(venue.wines, language)} />
        </main>
        <footer class="site-footer section-heading">
          <p>{t("vocabulary.responsibleDrinking")}</p>
          <a class="brand" href={getHref(`/venue/${venue.id}`)}>
            <Logo />
            Decivino
          </a>
        </footer>
      </body>
    </html>
  );
}
