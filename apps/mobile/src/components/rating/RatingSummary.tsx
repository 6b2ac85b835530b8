import { formatRating } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useColors } from "@/hooks/use-colors";
import { FONT_FAMILIES } from "@/lib/fonts";
import { useLanguage } from "@/stores/preferences-store";

type RatingSummaryProps = {
  average: number | null;
  ratingCount: number;
  /** Shown when `average` is `null`. */
  emptyLabel?: string;
};

export function RatingSummary({
  average,
  ratingCount,
  emptyLabel,
}: RatingSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  if (average === null)
    return emptyLabel === undefined ? null : (
      <SecondaryText variant="bodySmall">{emptyLabel}</SecondaryText>
    );

  const rating = formatRating(average, language);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t("vocabulary.ratingOutOfFive", { rating })}, ${t("vocabulary.ratingCount", { count: ratingCount })}`}
      style={styles.row}
    >
      <Icon source="star" size={16} color={colors.star} />
      <Text variant="labelMedium" style={styles.average}>
        {rating}
      </Text>
      <SecondaryText variant="bodySmall">{`(${ratingCount})`}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 3 },
  average: { fontFamily: FONT_FAMILIES.bold },
});
