import {
  formatMoney,
  formatVolume,
  formatWineOrigin,
  formatWineStyle,
  formatWineTitle,
  listWineTraitLabels,
} from "@decivino/common";
import type { Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { RatingSummary } from "@/components/rating/RatingSummary";
import { useDetailNavigation } from "@/hooks/use-detail-navigation";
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
  const { openWine } = useDetailNavigation();
  const hasLargeText = useHasLargeText();
  const pour = selectDisplayedPour(wine, { maxPriceMinor });
  const source = [wine.producer, formatWineOrigin(wine, language)].filter(Boolean).join(" · ");

  return (
    <TouchableRipple role="button" testID="wine-row" onPress={() => openWine(wine.id)}>
      <View style={[styles.container, styles.row]}>
        <WineGlassIcon wine={wine} />
        <View style={styles.details}>
          <View style={!hasLargeText && styles.row}>
            <Text variant="titleMedium" style={!hasLargeText && styles.fill}>
              {formatWineTitle(wine, t)}
            </Text>
            <Text variant="titleSmall" style={styles.price}>
              {formatMoney(pour.priceMinor, wine.currency, language)}
            </Text>
          </View>
          <View style={hasLargeText ? styles.reversedColumn : styles.row}>
            <View style={!hasLargeText && styles.fill}>
              {source !== "" && <SecondaryText variant="bodySmall">{source}</SecondaryText>}
            </View>
            <SecondaryText variant="bodySmall">{formatVolume(pour.glassMl)}</SecondaryText>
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
  fill: { flex: 1 },
  // Keeps the volume directly below the price.
  reversedColumn: { flexDirection: "column-reverse" },
  price: { paddingTop: 2 },
});
