import {
  calculatePricePer100Ml,
  formatMoney,
  formatRating,
  formatVolume,
  formatWineTitle,
  listPours,
} from "@decivino/common";
import type { Wine } from "@decivino/validators";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { PressableRow } from "@/components/kit/controls/PressableRow";
import { Icon } from "@/components/kit/primitives/Icon";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { WineGlassIcon } from "@/components/wine/WineGlassIcon";
import { useColors } from "@/hooks/use-colors";
import { useDetailNavigation } from "@/hooks/use-detail-navigation";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { FONT_FAMILIES } from "@/lib/fonts";
import { SPACING } from "@/lib/theme";
import { selectDisplayedPour, type RowCriteria } from "@/lib/wine-search/wine-results";
import { useLanguage } from "@/stores/preferences-store";

type WineResultRowProps = RowCriteria & {
  wine: Wine;
  /** A third line, which names the venue. */
  children?: ReactNode;
};

export function WineResultRow({
  wine,
  sort,
  maxPriceMinor,
  children,
}: WineResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { openWine } = useDetailNavigation();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const colors = useColors();
  const lineStyle = !hasLargeText && styles.line;
  const leadingStyle = !hasLargeText && styles.fill;
  const rating = wine.ratingAvg === null ? null : formatRating(wine.ratingAvg, language);
  const pour = selectDisplayedPour(wine, { sort, maxPriceMinor });
  const unitPriceMinor = Math.min(...listPours(wine).map(calculatePricePer100Ml));
  const attributes = [
    t(`vocabulary.colour.${wine.colour}`),
    wine.sparkling && t("vocabulary.sparkling"),
    wine.tags.includes("alcohol_free") && t("vocabulary.tag.alcohol_free"),
    wine.sweetness && t(`vocabulary.sweetness.${wine.sweetness}`),
    wine.producer,
  ];

  return (
    <PressableRow
      testID="wine-row"
      leading={!hasLargeText && <WineGlassIcon wine={wine} height={28} />}
      style={styles.row}
      onPress={() => openWine(wine.id)}
    >
      <View style={lineStyle}>
        <Text variant="titleSmall" style={[styles.title, leadingStyle]}>
          {formatWineTitle(wine, t)}
        </Text>
        <Text variant="titleSmall">{formatMoney(pour.priceMinor, wine.currency, language)}</Text>
      </View>
      <View style={lineStyle}>
        {rating !== null && (
          <View
            accessible
            role="img"
            aria-label={t("vocabulary.ratingOutOfFive", { rating })}
            style={styles.rating}
          >
            <Icon source="star" size={14} color={colors.star} />
            <Text variant="labelMedium">{rating}</Text>
          </View>
        )}
        <SecondaryText
          variant="bodySmall"
          numberOfLines={hasLargeText ? undefined : 1}
          style={leadingStyle}
        >
          {attributes.filter(Boolean).join(" · ")}
        </SecondaryText>
        <SecondaryText variant="bodySmall">{formatVolume(pour.glassMl)}</SecondaryText>
      </View>
      <View style={lineStyle}>
        <View style={leadingStyle}>{children}</View>
        {sort === "price" && unitPriceMinor !== pour.priceMinor && (
          <SecondaryText variant="bodySmall">
            {t("wineSearch.pricePer100Ml", {
              price: formatMoney(unitPriceMinor, wine.currency, language),
            })}
          </SecondaryText>
        )}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  fill: { flex: 1 },
  line: { flexDirection: "row", gap: SPACING.sm },
  title: { fontFamily: FONT_FAMILIES.display },
  rating: { flexDirection: "row", alignItems: "center", gap: 2 },
});
