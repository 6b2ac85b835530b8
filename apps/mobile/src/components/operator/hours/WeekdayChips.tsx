import { capitalizeFirstLetter, formatWeekday, WEEKDAYS_FROM_MONDAY } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ChipRow } from "@/components/kit/controls/ChipRow";
import { ToggleChip } from "@/components/kit/controls/ToggleChip";
import { useLanguage } from "@/stores/preferences-store";

type WeekdayChipsProps = {
  sourceWeekday: number;
  selectedWeekdays: number[];
  onChange: (weekdays: number[]) => void;
};

/** Selects the days that receive a copy of the hours of `sourceWeekday`. */
export function WeekdayChips({
  sourceWeekday,
  selectedWeekdays,
  onChange,
}: WeekdayChipsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const weekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekday !== sourceWeekday);
  const isEverySelected = selectedWeekdays.length === weekdays.length;

  function toggleWeekday(weekday: number): void {
    onChange(
      selectedWeekdays.includes(weekday)
        ? selectedWeekdays.filter((other) => other !== weekday)
        : [...selectedWeekdays, weekday],
    );
  }

  return (
    <View role="group" aria-label={t("operator.hours.copyTo")}>
      <Text variant="titleSmall">{t("operator.hours.copyTo")}</Text>
      <ChipRow layout="wrap">
        {weekdays.map((weekday) => (
          <ToggleChip
            key={weekday}
            label={capitalizeFirstLetter(formatWeekday(weekday, "weekdayShort", language))}
            accessibilityLabel={formatWeekday(weekday, "weekdayLong", language)}
            isSelected={selectedWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
        <ToggleChip
          label={t("operator.hours.everyDay")}
          isSelected={isEverySelected}
          onPress={() => onChange(isEverySelected ? [] : weekdays)}
        />
      </ChipRow>
    </View>
  );
}
