import { addDays, capitalizeFirstLetter, formatLocalDate, getEpochDay } from "@decivino/common";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useColors } from "@/hooks/use-colors";
import { RADIUS, SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";

const DAY_COUNT = 35;
const DAY_WIDTH = 58;

type DayPickerProps = { today: string; selectedDate: string; onSelect: (date: string) => void };

export function DayPicker({ today, selectedDate, onSelect }: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToSelectedDate(): void {
    const precedingIndex = Math.max(0, getEpochDay(selectedDate) - getEpochDay(today) - 1);
    scrollViewRef.current?.scrollTo({
      x: precedingIndex * (DAY_WIDTH + SPACING.sm),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={t("discovery.filter.day")}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelectedDate}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {Array.from({ length: DAY_COUNT }, (_, index) => {
        const date = addDays(today, index);
        const isSelected = date === selectedDate;
        const textStyle = { color: isSelected ? colors.onPrimary : colors.onSurface };
        return (
          <TouchableRipple
            key={date}
            borderless
            role="radio"
            aria-checked={isSelected}
            aria-label={formatLocalDate(date, "full", language)}
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              isSelected
                ? { backgroundColor: colors.primary, borderColor: colors.primary }
                : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
            ]}
          >
            <>
              <Text variant="labelSmall" style={textStyle}>
                {index === 0
                  ? t("discovery.filter.today")
                  : capitalizeFirstLetter(formatLocalDate(date, "weekdayShort", language))}
              </Text>
              <Text variant="titleLarge" style={textStyle}>
                {Number(date.slice(-2))}
              </Text>
              <Text variant="labelSmall" style={textStyle}>
                {formatLocalDate(date, "monthShort", language)}
              </Text>
            </>
          </TouchableRipple>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  day: {
    minWidth: DAY_WIDTH,
    alignItems: "center",
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
