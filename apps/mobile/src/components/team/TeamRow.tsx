import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { QueueCardHeader } from "@/components/admin/QueueCardHeader";
import { SPACING } from "@/lib/theme";

export function TeamRow(headerProps: ComponentProps<typeof QueueCardHeader>): ReactElement {
  return (
    <View style={styles.row}>
      <QueueCardHeader {...headerProps} titleVariant="titleSmall" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
