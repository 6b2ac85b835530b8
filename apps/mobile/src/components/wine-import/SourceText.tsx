import type { DraftRow } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";

type SourceTextProps = { row: DraftRow; style?: StyleProp<ViewStyle> };

export function SourceText({
  row: { sheet, row, sourceText },
  style,
}: SourceTextProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={[styles.block, { backgroundColor: colors.surfaceVariant }, style]}>
      <SecondaryText variant="labelSmall">
        {[sheet, t("wineImport.row.location", { row })].filter(Boolean).join(" · ")}
      </SecondaryText>
      <Text variant="bodySmall">{sourceText.replace(/\t/g, "  |  ")}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
