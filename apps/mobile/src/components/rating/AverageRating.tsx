import { formatRating } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { Stars } from "./Stars";

type AverageRatingProps = { average: number; ratingCount: number };

export function AverageRating({ average, ratingCount }: AverageRatingProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View testID="average-rating" style={styles.row}>
      <Text aria-hidden variant="displaySmall">
        {formatRating(average, language)}
      </Text>
      <View>
        <Stars rating={average} size={20} />
        <SecondaryText variant="bodySmall">
          {t("vocabulary.ratingCount", { count: ratingCount })}
        </SecondaryText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md },
});
