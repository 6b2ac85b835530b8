import { formatMoney, formatVolume, formatWineStyle, formatWineTitle } from "@decivino/common";
import type { Wine } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { RatingSummary } from "@/components/rating/RatingSummary";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { WineGlassIcon } from "./WineGlassIcon";

type WineSummaryRowProps = {
  wine: Wine;
  /** Further lines below the wine, such as its venue. */
  children?: ReactNode;
};

export function WineSummaryRow({ wine, children }: WineSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();

  return (
    <TouchableRipple
      role="button"
      testID="wine-row"
      onPress={() => router.push(`/wine/${wine.id}`)}
    >
      <View style={styles.container}>
        <View style={styles.row}>
          <WineGlassIcon wine={wine} />
          <View style={styles.details}>
            <View style={!hasLargeText && styles.row}>
              <View style={!hasLargeText && styles.details}>
                <Text variant="titleMedium">{formatWineTitle(wine, t)}</Text>
                {wine.producer !== "" && <SecondaryText>{wine.producer}</SecondaryText>}
              </View>
              <View style={hasLargeText ? styles.line : styles.price}>
                <Text variant="titleSmall">
                  {formatMoney(wine.priceMinor, wine.currency, language)}
                </Text>
                <SecondaryText variant="bodySmall">{formatVolume(wine.glassMl)}</SecondaryText>
              </View>
            </View>
            <View style={styles.line}>
              <SecondaryText variant="bodySmall">{formatWineStyle(wine, t)}</SecondaryText>
              <RatingSummary average={wine.ratingAvg} ratingCount={wine.ratingCount} />
            </View>
          </View>
        </View>
        {children}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.md },
  details: { flex: 1, gap: 2 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  price: { alignItems: "flex-end", gap: 2, paddingTop: 2 },
});
