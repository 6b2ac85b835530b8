import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SPACING } from "@/lib/theme";
import type { FieldChange } from "@/lib/wine-import/labels";

export function FieldChangeLine({ label, previous, next }: FieldChange): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.line}>
      <SecondaryText>{label}</SecondaryText>
      <SecondaryText style={styles.values}>
        {previous !== undefined && (
          <>
            <SecondaryText style={styles.previous}>{previous}</SecondaryText>
            {" → "}
          </>
        )}
        <Text variant="labelLarge">{next ?? t("wineImport.field.removed")}</Text>
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  values: { flexShrink: 1 },
  previous: { textDecorationLine: "line-through" },
});
