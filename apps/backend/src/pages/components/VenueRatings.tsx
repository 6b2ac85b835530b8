/** @jsxImportSource hono/jsx */
import { RATING_CRITERIA, type VenueRatingAverages } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";
import { RatingSummary } from "./RatingSummary";

type VenueRatingsProps = { averages: VenueRatingAverages };

export function VenueRatings({ averages }: VenueRatingsProps): JSX.Element {
  const { t } = usePageRequest();

  return (
    <section>
      <h2>{t("pages.venue.ratings")}</h2>
      <dl class="facts">
        {RATING_CRITERIA.map((criterion) => (
          <div>
            <dt>{t(`vocabulary.criterion.${criterion}`)}</dt>
            <dd>
              <RatingSummary average={averages[criterion]} />
            </dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
