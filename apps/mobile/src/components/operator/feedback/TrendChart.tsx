import { capitalizeFirstLetter, formatLocalDate, formatRating } from "@decivino/common";
import type { VenueFeedback } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { RatingSummary } from "@/components/rating/RatingSummary";
import { useLanguage } from "@/stores/preferences-store";
import { AXIS_WIDTH, PLOT_HEIGHT, TrendPlot } from "./TrendPlot";

type TrendMonth = VenueFeedback["monthlyTrend"][number];

type TrendChartProps = { months: TrendMonth[] };

/** A month's column shows its figures when tapped, and reads them out to a screen reader. */
export function TrendChart({ months }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(() =>
    months.findLastIndex(({ ratingCount }) => ratingCount > 0),
  );
  const selectedMonth = months.at(selectedIndex);

  function formatMonth({ month }: TrendMonth): string {
    return capitalizeFirstLetter(formatLocalDate(`${month}-01`, "monthYear", language));
  }

  function describeRatings({ ratingAvg, ratingCount }: TrendMonth): string {
    const countText = t("vocabulary.ratingCount", { count: ratingCount });
    if (ratingAvg === null) return countText;
    const rating = formatRating(ratingAvg, language);
    return `${t("vocabulary.ratingOutOfFive", { rating })}, ${countText}`;
  }

  return (
    <>
      {selectedMonth && (
        <View style={styles.monthSummary}>
          <Text variant="titleSmall">{formatMonth(selectedMonth)}</Text>
          <RatingSummary
            average={selectedMonth.ratingAvg}
            ratingCount={selectedMonth.ratingCount}
            emptyLabel={describeRatings(selectedMonth)}
          />
        </View>
      )}
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <TrendPlot months={months} selectedIndex={selectedIndex} width={width} />}
        <View role="radiogroup" aria-label={t("operator.feedback.trend")} style={styles.columns}>
          {months.map((month, index) => (
            <Pressable
              key={month.month}
              role="radio"
              aria-checked={month === selectedMonth}
              aria-label={`${formatMonth(month)}: ${describeRatings(month)}`}
              onPress={() => setSelectedIndex(index)}
              style={styles.column}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  monthSummary: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  plot: { height: PLOT_HEIGHT },
  columns: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: AXIS_WIDTH,
    flexDirection: "row",
  },
  column: { flex: 1 },
});
