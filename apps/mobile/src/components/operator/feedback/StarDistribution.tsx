import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 80;

type StarDistributionProps = {
  /** Index 0 counts one star. */
  counts: number[];
};

export function StarDistribution({ counts }: StarDistributionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const maxCount = Math.max(1, ...counts);

  return (
    <View style={styles.chart}>
      {counts.map((count, index) => {
        const stars = index + 1;
        const height = Math.max(MIN_BAR_HEIGHT, Math.round((MAX_BAR_HEIGHT * count) / maxCount));
        const backgroundColor = count > 0 ? colors.primary : colors.outlineVariant;
        return (
          <View
            key={stars}
            accessible
            role="img"
            aria-label={`${t("common.starCount", { count: stars })}: ${t("vocabulary.ratingCount", { count })}`}
            style={styles.column}
          >
            <Text variant="titleSmall">{count}</Text>
            <View style={[styles.bar, { height, backgroundColor }]} />
            <View style={styles.label}>
              <SecondaryText variant="labelMedium">{stars}</SecondaryText>
              <Icon source="star" size={14} color={colors.star} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.lg },
  column: { flex: 1, alignItems: "center", gap: SPACING.xs },
  bar: { width: "100%", borderRadius: 6 },
  label: { flexDirection: "row", alignItems: "center", gap: 2 },
});
