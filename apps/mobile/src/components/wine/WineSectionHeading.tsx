import type { WineCategory } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";

type WineSectionHeadingProps = { category: WineCategory; wineCount: number };

export function WineSectionHeading({ category, wineCount }: WineSectionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { primary } = useColors();

  return (
    <View style={[styles.heading, { borderColor: primary }]}>
      <Text role="heading" variant="headlineSmall" style={[styles.title, { color: primary }]}>
        {t(`vocabulary.colourSection.${category}`)}
      </Text>
      <SecondaryText variant="bodySmall">
        {t("wine.list.count", { count: wineCount })}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
});
