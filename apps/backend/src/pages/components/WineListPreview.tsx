/** @jsxImportSource hono/jsx */
import { groupWinesByCategory } from "@decivino/common";
import type { VenueDetail } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";
import { WineListStatus } from "./WineListStatus";
import { WineEntry } from "./WineEntry";

const PREVIEW_WINE_COUNT = 4;

type WineListPreviewProps = { venue: VenueDetail };

/** Shows the same number of wines of each section, and links to the menu. */
export function WineListPreview({ venue }: WineListPreviewProps): JSX.Element {
  const { t, language, getHref } = usePageRequest();
  const sections = groupWinesByCategory(venue.wines, language);
  const previewWines = sections.flatMap(({ wines }) =>
    wines.slice(0, Math.ceil(PREVIEW_WINE_COUNT / sections.length)),
  );

  return (
    <section>
      <h2>{t("pages.menu.title")}</h2>
      <WineListStatus venue={venue} />
      {previewWines.length > 0 && (
        <>
          <ul class="rows">
            {previewWines.map((wine) => (
              <WineEntry wine={wine} showsCategory />
            ))}
          </ul>
          <a class="button tonal" href={getHref(`/venue/${venue.id}/menu`)}>
            {t("wine.list.showAll", { count: venue.wines.length })}
          </a>
        </>
      )}
    </section>
  );
}
