/** @jsxImportSource hono/jsx */
import {
  formatMoney,
  formatVintage,
  formatVolume,
  formatWineName,
  formatWineOrigin,
  listPours,
  listWineTraitLabels,
} from "@decivino/common";
import type { Wine } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";
import { GlassIcon } from "./GlassIcon";
import { RatingSummary } from "./RatingSummary";

type WineEntryProps = { wine: Wine; showsCategory?: boolean };

export function WineEntry({ wine, showsCategory }: WineEntryProps): JSX.Element {
  const { t, language, getHref } = usePageRequest();
  const details = [
    wine.producer,
    formatWineOrigin(wine, language),
    (showsCategory || wine.sparkling) && t(`vocabulary.colour.${wine.colour}`),
    showsCategory && wine.sparkling && t("vocabulary.sparkling"),
    ...listWineTraitLabels(wine, t),
  ];

  return (
    <li>
      <a class="row" href={getHref(`/wine/${wine.id}`)}>
        {showsCategory && <GlassIcon colour={wine.colour} isSparkling={wine.sparkling} />}
        <div class="row-text">
          <h3>
            {formatWineName(wine)} <span class="vintage">{formatVintage(wine, t)}</span>
          </h3>
          <p class="caption">
            {details.filter(Boolean).join(" · ")}{" "}
            {wine.ratingAvg !== null && <RatingSummary average={wine.ratingAvg} />}
          </p>
        </div>
        <dl class="pours">
          {listPours(wine).map(({ glassMl, priceMinor }) => (
            <>
              <dt>{formatVolume(glassMl)}</dt>
              <dd>{formatMoney(priceMinor, wine.currency, language)}</dd>
            </>
          ))}
        </dl>
      </a>
    </li>
  );
}
