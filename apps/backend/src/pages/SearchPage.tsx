/** @jsxImportSource hono/jsx */
import type { Place } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { getTownKey, type SearchResults } from "../controllers/directory.controller";
import { PageLayout } from "./components/PageLayout";
import { SearchForm } from "./components/SearchForm";
import { VenueRow } from "./components/VenueRow";
import { usePageRequest } from "./page-context";

type SearchPageProps = SearchResults & { q: string; now: Date };

function formatPlaceArea({ region, countryName }: Place): string {
  return region ? `${region}, ${countryName}` : countryName;
}

export function SearchPage({
  q,
  places,
  selectedPlace,
  town,
  nearestVenues,
  matchingVenues,
  now,
}: SearchPageProps): JSX.Element {
  const { t, language, getHref } = usePageRequest();

  return (
    <PageLayout title={q || t("pages.search.title")}>
      <header>
        <h1>{t("pages.search.title")}</h1>
        <SearchForm q={q} />
        {q !== "" && places.length === 0 && matchingVenues.length === 0 && (
          <p class="notice">{t("pages.search.notFound")}</p>
        )}
      </header>
      {matchingVenues.length > 0 && (
        <section>
          <h2>{t("pages.search.matches")}</h2>
          <ul class="rows">
            {matchingVenues.map((venue) => (
              <VenueRow venue={venue} now={now} />
            ))}
          </ul>
        </section>
      )}
      {selectedPlace && (
        <section>
          <hgroup>
            <p class="overline">{t("pages.search.nearest")}</p>
            <h2>{selectedPlace.name}</h2>
            <p class="caption">{formatPlaceArea(selectedPlace)}</p>
          </hgroup>
          {nearestVenues.length === 0 && <p class="notice">{t("pages.search.noVenues")}</p>}
          <ul class="rows">
            {nearestVenues.map((venue) => (
              <VenueRow venue={venue} distanceKm={venue.distanceKm} now={now} />
            ))}
          </ul>
          {town && (
            <a class="button" href={getHref(`/town/${getTownKey(town)}`)}>
              {t("pages.search.townLink", { town: town.name[language] })}
            </a>
          )}
        </section>
      )}
      {places.some((place) => place !== selectedPlace) && (
        <section>
          <h2>{t("pages.search.otherPlaces")}</h2>
          <ul class="tiles wide">
            {places.map(
              (place, index) =>
                place !== selectedPlace && (
                  <li>
                    <a href={getHref("/search", { q, placeIndex: index })}>
                      <b>{place.name}</b>
                      <span class="caption">{formatPlaceArea(place)}</span>
                    </a>
                  </li>
                ),
            )}
          </ul>
        </section>
      )}
      <a class="button tonal" href={getHref("/towns")}>
        {t("pages.towns.showAll")}
      </a>
    </PageLayout>
  );
}
