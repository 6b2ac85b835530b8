import { capitalizeFirstLetter, formatLocalDate, formatRating } from "@decivino/common";
import type { VenueFeedback } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { Text } from "react-native-paper";
import { IconAction } from "@/components/kit/controls/IconAction";
import { RatingSummary } from "@/components/rating/RatingSummary";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLanguage } from "@/stores/preferences-store";
import { AXIS_WIDTH, PLOT_HEIGHT, TrendPlot } from "./TrendPlot";

type TrendMonth = VenueFeedback["monthlyTrend"][number];

type TrendChartProps = { months: TrendMonth[] };

/** A month's column is narrower than a finger, so buttons also step through the months. */
export function TrendChart({ months }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const [chosenIndex, setChosenIndex] = useState<number>();
  const lastRatedIndex = months.findLastIndex(({ ratingCount }) => ratingCount > 0);
  const selectedIndex = chosenIndex ?? (lastRatedIndex < 0 ? months.length - 1 : lastRatedIndex);
  const selectedMonth = months[selectedIndex];

  function formatMonth({ month }: TrendMonth): string {
    return capitalizeFirstLetter(formatLocalDate(`${month}-01`, "monthYear", language));
  }

  function describeRatings({ ratingAvg, ratingCount }: TrendMonth): string {
    const countText = t("vocabulary.ratingCount", { count: ratingCount });
    if (ratingAvg === null) return countText;
    const rating = formatRating(ratingAvg, language);
    return `${t("vocabulary.ratingOutOfFive", { rating })}, ${countText}`;
  }

  function selectTappedMonth({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.locationX / (width - AXIS_WIDTH)) * months.length);
    if (months[index]) setChosenIndex(index);
  }

  const summaryText =
    selectedMonth && `${formatMonth(selectedMonth)}: ${describeRatings(selectedMonth)}`;
  useAnnouncement(chosenIndex === undefined ? undefined : summaryText);

  return (
    <>
      {selectedMonth && (
        <View style={styles.monthStepper}>
          <IconAction
            icon="chevron-left"
            label={t("operator.feedback.previousMonth")}
            disabled={selectedIndex === 0}
            onPress={() => setChosenIndex(selectedIndex - 1)}
          />
          <View aria-live="polite" collapsable={false} style={styles.monthSummary}>
            <Text variant="titleSmall" style={styles.monthName}>
              {formatMonth(selectedMonth)}
            </Text>
            <RatingSummary
              average={selectedMonth.ratingAvg}
              ratingCount={selectedMonth.ratingCount}
              emptyLabel={describeRatings(selectedMonth)}
            />
          </View>
          <IconAction
            icon="chevron-right"
            label={t("operator.feedback.nextMonth")}
            disabled={selectedIndex === months.length - 1}
            onPress={() => setChosenIndex(selectedIndex + 1)}
          />
        </View>
      )}
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <TrendPlot months={months} selectedIndex={selectedIndex} width={width} />}
        <View
          testID="trend-columns"
          onStartShouldSetResponder={() => true}
          onResponderRelease={selectTappedMonth}
          style={styles.columns}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  monthStepper: { flexDirection: "row", alignItems: "center" },
  monthSummary: { flex: 1, alignItems: "center" },
  monthName: { textAlign: "center" },
  plot: { height: PLOT_HEIGHT },
  columns: { ...StyleSheet.absoluteFill, left: AXIS_WIDTH },
});
