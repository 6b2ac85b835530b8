import { formatRating } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/kit/primitives/Icon";
import { useColors } from "@/hooks/use-colors";
import type { IconName } from "@/lib/icons";
import { STAR_VALUES } from "@/lib/stars";
import { useLanguage } from "@/stores/preferences-store";

function getStarIcon(filledFraction: number): IconName {
  if (filledFraction >= 0.75) return "star";
  return filledFraction >= 0.25 ? "star-half-full" : "star-outline";
}

type StarsProps = { rating: number; size?: number };

export function Stars({ rating, size = 16 }: StarsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();

  return (
    <View
      accessible
      role="img"
      aria-label={t("vocabulary.ratingOutOfFive", { rating: formatRating(rating, language) })}
      style={styles.row}
    >
      {STAR_VALUES.map((stars) => (
        <Icon
          key={stars}
          source={getStarIcon(rating - stars + 1)}
          size={size}
          color={colors.star}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row" } });
