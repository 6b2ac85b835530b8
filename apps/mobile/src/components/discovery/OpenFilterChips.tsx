import { capitalizeFirstLetter, formatLocalDate, getLocalDateTime } from "@decivino/common";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ToggleChip } from "@/components/kit/controls/ToggleChip";
import { useSearchTimeZone } from "@/hooks/discovery/use-search-time-zone";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { isEarlier } from "@/lib/discovery/open-filter";
import { useLanguage } from "@/stores/preferences-store";
import { setOpenFilter, useOpenFilter } from "@/stores/search-store";
import { OpenAtSheet } from "./OpenAtSheet";

export function OpenFilterChips(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openFilter = useOpenFilter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOpenNow = openFilter === "now";
  const plannedTime = isOpenNow ? null : openFilter;
  const now = getLocalDateTime(useCurrentMinute(), useSearchTimeZone());
  const hasPlannedTimePassed = plannedTime !== null && isEarlier(plannedTime, now);

  useEffect(() => {
    if (hasPlannedTimePassed) setOpenFilter("now");
  }, [hasPlannedTimePassed]);

  return (
    <>
      <ToggleChip
        label={t("discovery.filter.openNow")}
        isSelected={isOpenNow}
        onPress={() => setOpenFilter(isOpenNow ? null : "now")}
      />
      <ToggleChip
        role="button"
        label={
          plannedTime
            ? `${capitalizeFirstLetter(formatLocalDate(plannedTime.date, "weekdayShort", language))} ${plannedTime.time}`
            : t("discovery.filter.openAt")
        }
        isSelected={plannedTime !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OpenAtSheet now={now} plannedTime={plannedTime} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
