/** @jsxImportSource hono/jsx */
import { formatRating } from "@decivino/common";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";

type RatingSummaryProps = { average: number; count?: number };

export function RatingSummary({ average, count }: RatingSummaryProps): JSX.Element {
  const { t, language } = usePageRequest();
  const rating = formatRating(average, language);

  return (
    <span class="rating">
      <b role="img" aria-label={t("vocabulary.ratingOutOfFive", { rating })}>
        {rating}
      </b>
      {count !== undefined && ` · ${t("vocabulary.ratingCount", { count })}`}
    </span>
  );
}
