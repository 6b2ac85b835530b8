/** @jsxImportSource hono/jsx */
import { formatLocalDate, getLocalDateTime } from "@decivino/common";
import type { VenueDetail } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";

type WineListStatusProps = { venue: VenueDetail };

export function WineListStatus({ venue }: WineListStatusProps): JSX.Element {
  const { t, language } = usePageRequest();
  if (venue.wines.length === 0) {
    return <p class="notice">{`${t("wine.list.empty")}. ${t("wine.list.emptyHint")}`}</p>;
  }
  if (!venue.wineListConfirmedAt) return <p class="caption">{t("wine.list.unconfirmed")}</p>;

  const { date } = getLocalDateTime(new Date(venue.wineListConfirmedAt), venue.timeZone);
  return (
    <p class="caption">
      {t("wine.list.confirmedOn", { date: formatLocalDate(date, "dayMonthYear", language) })}
    </p>
  );
}
