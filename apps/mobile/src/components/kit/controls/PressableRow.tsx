import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { SPACING } from "@/lib/theme";

type PressableRowProps = {
  leading?: ReactNode;
  /** Fills the width between `leading` and `trailing`. */
  children: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  onPress: () => void;
};

export function PressableRow({
  leading,
  children,
  trailing,
  style,
  testID,
  onPress,
}: PressableRowProps): ReactElement {
  return (
    <TouchableRipple role="button" testID={testID} onPress={() => onPress()}>
      <View style={[styles.row, style]}>
        {leading}
        <View style={styles.content}>{children}</View>
        {trailing}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1 },
});
