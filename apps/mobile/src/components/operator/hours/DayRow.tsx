import { capitalizeFirstLetter, formatWeekday, getWeekdayIntervals } from "@decivino/common";
import type { OpeningInterval } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { PressableRow } from "@/components/kit/controls/PressableRow";
import { Icon } from "@/components/kit/primitives/Icon";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useColors } from "@/hooks/use-colors";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { OverlapError } from "./OverlapError";

type DayRowProps = { hours: OpeningInterval[]; weekday: number; onPress: () => void };

export function DayRow({ hours, weekday, onPress }: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const intervals = getWeekdayIntervals(hours, weekday);

  return (
    <PressableRow
      trailing={<Icon source="pencil-outline" size={20} color={colors.outline} />}
      style={styles.row}
      onPress={onPress}
    >
      <View style={!hasLargeText && styles.columns}>
        <Text variant="bodyLarge" style={!hasLargeText && styles.day}>
          {capitalizeFirstLetter(formatWeekday(weekday, "weekdayLong", language))}
        </Text>
        <View style={!hasLargeText && styles.intervals}>
          {intervals.map((interval, index) => (
            <View key={index}>
              <Text variant="bodyLarge">{`${interval.opens}–${interval.closes}`}</Text>
              <OverlapError hours={hours} interval={interval} />
            </View>
          ))}
          {intervals.length === 0 && (
            <SecondaryText variant="bodyLarge">
              {t(hours.length === 0 ? "operator.hours.notSet" : "vocabulary.openStatus.closed")}
            </SecondaryText>
          )}
        </View>
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  columns: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  day: { flex: 1 },
  intervals: { flex: 1.15 },
});
