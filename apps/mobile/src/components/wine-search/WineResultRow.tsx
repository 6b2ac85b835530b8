import {
  calculatePricePer100Ml,
  formatMoney,
  formatVolume,
  formatWineTitle,
  listPours,
} from "@decivino/common";
import type { Wine } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { RatingSummary } from "@/components/rating/RatingSummary";
import { WineGlassIcon } from "@/components/wine/WineGlassIcon";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { FONT_FAMILIES } from "@/lib/fonts";
import { SPACING } from "@/lib/theme";
import { selectDisplayedPour, type WineCriteria } from "@/lib/wine-search/wine-results";
import { useLanguage } from "@/stores/preferences-store";

type WineResultRowProps = {
  wine: Wine;
  criteria: WineCriteria;
  /** A third line, which names the venue. */
  children?: ReactNode;
};

export function WineResultRow({ wine, criteria, children }: WineResultRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const pour = selectDisplayedPour(wine, criteria);
  const unitPriceMinor = Math.min(...listPours(wine).map(calculatePricePer100Ml));
  const attributes = [
    t(`vocabulary.colour.${wine.colour}`),
    wine.sparkling && t("vocabulary.sparkling"),
    wine.tags.includes("alcohol_free") && t("vocabulary.tag.alcohol_free"),
    wine.sweetness && t(`vocabulary.sweetness.${wine.sweetness}`),
    wine.producer,
  ];

  return (
    <TouchableRipple
      role="button"
      testID="wine-row"
      onPress={() => router.push(`/wine/${wine.id}`)}
    >
      <View style={[styles.container, !hasLargeText && styles.row]}>
        {!hasLargeText && <WineGlassIcon wine={wine} height={28} />}
        <View style={!hasLargeText && styles.details}>
          <Text variant="titleSmall" style={styles.title}>
            {formatWineTitle(wine, t)}
          </Text>
          <View style={!hasLargeText && styles.row}>
            <SecondaryText
              variant="bodySmall"
              numberOfLines={hasLargeText ? undefined : 1}
              style={styles.attributes}
            >
              {attributes.filter(Boolean).join(" · ")}
            </SecondaryText>
            <RatingSummary average={wine.ratingAvg} ratingCount={wine.ratingCount} />
          </View>
          {children}
        </View>
        <View style={hasLargeText ? styles.priceLine : styles.priceColumn}>
          <Text variant="titleSmall">{formatMoney(pour.priceMinor, wine.currency, language)}</Text>
          <SecondaryText variant="bodySmall">{formatVolume(pour.glassMl)}</SecondaryText>
          {criteria.sort === "price" && unitPriceMinor !== pour.priceMinor && (
            <SecondaryText variant="bodySmall">
              {t("wineSearch.pricePer100Ml", {
                price: formatMoney(unitPriceMinor, wine.currency, language),
              })}
            </SecondaryText>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  details: { flex: 1 },
  title: { fontFamily: FONT_FAMILIES.display },
  attributes: { flexShrink: 1 },
  priceColumn: { alignItems: "flex-end" },
  priceLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
});
