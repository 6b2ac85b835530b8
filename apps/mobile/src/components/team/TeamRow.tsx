import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CardHeader } from "@/components/operator/CardHeader";
import { SPACING } from "@/lib/theme";

export function TeamRow(headerProps: ComponentProps<typeof CardHeader>): ReactElement {
  return (
    <View style={styles.row}>
      <CardHeader {...headerProps} titleVariant="titleSmall" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
