import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";

const ROWS = ["header", "white", "red"] as const;
const COLUMNS = ["name", "colour", "volume", "price"] as const;

/** An illustration of the smallest valid list; the text beside it says the same. */
export function ExampleTable(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View
      aria-hidden
      style={[
        styles.table,
        { backgroundColor: colors.outlineVariant, borderColor: colors.outlineVariant },
      ]}
    >
      {COLUMNS.map((column) => (
        <View key={column} style={styles.column}>
          {ROWS.map((row) => (
            <Text
              key={row}
              variant={row === "header" ? "labelSmall" : "bodySmall"}
              numberOfLines={1}
              allowFontScaling={false}
              style={[
                styles.cell,
                { backgroundColor: row === "header" ? colors.primaryContainer : colors.background },
              ]}
            >
              {t(`wineImport.example.${row}.${column}`)}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: "row",
    gap: 1,
    borderWidth: 1,
    borderRadius: SPACING.sm,
    overflow: "hidden",
  },
  column: { flexGrow: 1, flexShrink: 1, gap: 1 },
  cell: { padding: 6 },
});
