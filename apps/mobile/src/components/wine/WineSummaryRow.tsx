import {
  formatMoney,
  formatVolume,
  formatWineOrigin,
  formatWineStyle,
  formatWineTitle,
  listWineTraitLabels,
} from "@decivino/common";
import type { Wine } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { RatingSummary } from "@/components/rating/RatingSummary";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { SPACING } from "@/lib/theme";
import { selectDisplayedPour } from "@/lib/wine-search/wine-results";
import { useLanguage } from "@/stores/preferences-store";
import { WineGlassIcon } from "./WineGlassIcon";

type WineSummaryRowProps = {
  wine: Wine;
  /** Selects the pour whose price is shown. */
  maxPriceMinor?: number;
};

export function WineSummaryRow({ wine, maxPriceMinor }: WineSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const pour = selectDisplayedPour(wine, { maxPriceMinor });
  const source = [wine.producer, formatWineOrigin(wine, language)].filter(Boolean).join(" · ");

  return (
    <TouchableRipple
      role="button"
      testID="wine-row"
      onPress={() => router.push(`/wine/${wine.id}`)}
    >
      <View style={[styles.container, styles.row]}>
        <WineGlassIcon wine={wine} />
        <View style={styles.details}>
          <View style={!hasLargeText && styles.row}>
            <View style={!hasLargeText && styles.details}>
              <Text variant="titleMedium">{formatWineTitle(wine, t)}</Text>
              {source !== "" && <SecondaryText>{source}</SecondaryText>}
            </View>
            <View style={hasLargeText ? styles.line : styles.price}>
              <Text variant="titleSmall">
                {formatMoney(pour.priceMinor, wine.currency, language)}
              </Text>
              <SecondaryText variant="bodySmall">{formatVolume(pour.glassMl)}</SecondaryText>
            </View>
          </View>
          <View style={styles.line}>
            <SecondaryText variant="bodySmall">
              {[formatWineStyle(wine, t), ...listWineTraitLabels(wine, t)].join(" · ")}
            </SecondaryText>
            <RatingSummary average={wine.ratingAvg} ratingCount={wine.ratingCount} />
          </View>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.md },
  details: { flex: 1, gap: 2 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  price: { alignItems: "flex-end", gap: 2, paddingTop: 2 },
});
