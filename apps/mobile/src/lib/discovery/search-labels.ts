import { formatLocalDate, type LocalDateTime } from "@decivino/common";
import type { Language, Place } from "@decivino/validators";
import type { TFunction } from "i18next";
import { getCapitalName } from "./capitals";
import type { SearchCenter } from "./search-area";
import type { VenueFilter } from "./venue-filters";

export function formatCenterName(center: SearchCenter, language: Language, t: TFunction): string {
  if (center.kind === "place") return center.name;
  if (center.kind === "capital") return getCapitalName(center.country, language);
  return t(`discovery.center.${center.kind}`);
}

export function formatPlaceRegion({ region, countryName }: Place): string {
  return region === null ? countryName : `${region}, ${countryName}`;
}

function formatPlannedTime({ date, time }: LocalDateTime, language: Language): string {
  return `${formatLocalDate(date, "weekdayDayMonth", language)}, ${time}`;
}

export function formatFilterName(filter: VenueFilter, language: Language, t: TFunction): string {
  if (typeof filter === "object")
    return t("discovery.filter.openOn", { dateTime: formatPlannedTime(filter, language) });
  if (filter === "now") return t("discovery.filter.openNow");
  return t(filter === "wineList" ? "discovery.filters.wineList" : `venue.amenities.${filter}.yes`);
}
