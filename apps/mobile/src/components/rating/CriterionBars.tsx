import { formatRating } from "@decivino/common";
import { RATING_CRITERIA, type VenueRatingAverages } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useColors } from "@/hooks/use-colors";
import { STAR_VALUES } from "@/lib/stars";
import { RADIUS, SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";

type CriterionBarsProps = { averages: VenueRatingAverages };

export function CriterionBars({ averages }: CriterionBarsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();

  return (
    <View style={styles.list}>
      {RATING_CRITERIA.map((criterion) => {
        const label = t(`vocabulary.criterion.${criterion}`);
        const rating = formatRating(averages[criterion], language);
        const width = `${(100 * averages[criterion]) / STAR_VALUES.length}%` as const;
        return (
          <View
            key={criterion}
            accessible
            role="img"
            aria-label={`${label}: ${t("vocabulary.ratingOutOfFive", { rating })}`}
            style={styles.criterion}
          >
            <View style={styles.labels}>
              <SecondaryText style={styles.name}>{label}</SecondaryText>
              <Text variant="titleSmall">{rating}</Text>
            </View>
            <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
              <View style={[styles.bar, { width, backgroundColor: colors.primary }]} />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  criterion: { gap: SPACING.xs },
  labels: { flexDirection: "row", gap: SPACING.md },
  name: { flex: 1 },
  bar: { height: 6, borderRadius: RADIUS.pill },
});
