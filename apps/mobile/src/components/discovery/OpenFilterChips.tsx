import { capitalizeFirstLetter, formatLocalDate } from "@decivino/common";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ToggleChip } from "@/components/kit/controls/ToggleChip";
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
        <OpenAtSheet plannedTime={plannedTime} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
