import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconAction } from "@/components/controls/IconAction";
import { SPACING } from "@/lib/theme";

type InputRowProps = {
  /** Adds a button that removes the row from its list. */
  removal?: { label: string; onPress: () => void };
  children: ReactNode;
};

/** Inputs side by side. */
export function InputRow({ removal, children }: InputRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {children}
      {removal && (
        <View style={styles.removal}>
          <IconAction icon="trash-can-outline" {...removal} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  removal: { marginTop: SPACING.xs, marginHorizontal: -SPACING.xs },
});
