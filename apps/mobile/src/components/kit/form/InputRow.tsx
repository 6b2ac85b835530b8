import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconAction } from "@/components/kit/controls/IconAction";
import { SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";

type InputRowProps = {
  /** Adds a button that removes the row from its list. `null` leaves its space empty. */
  removal?: { label: string; onPress: () => void } | null;
  children: ReactNode;
};

/** Inputs side by side. */
export function InputRow({ removal, children }: InputRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {children}
      {removal !== undefined && (
        <View style={styles.removal}>
          {removal && <IconAction icon="trash-can-outline" {...removal} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  removal: { width: TOUCH_TARGET_SIZE, marginTop: SPACING.xs, marginHorizontal: -SPACING.xs },
});
