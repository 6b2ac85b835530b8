import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/kit/primitives/Icon";
import { useColors } from "@/hooks/use-colors";
import { RADIUS } from "@/lib/theme";

type SwitchIndicatorProps = { isChecked: boolean };

/**
 * A Material 3 switch for a pressable parent with the `switch` role. The platform's switch has a
 * small touch target, and animates each time a list recycles it for another row.
 */
export function SwitchIndicator({ isChecked }: SwitchIndicatorProps): ReactElement {
  const colors = useColors();
  const trackColor = isChecked ? colors.primary : colors.surfaceVariant;
  const thumbColor = isChecked ? colors.onPrimary : colors.outline;

  return (
    <View
      style={[
        styles.track,
        isChecked && styles.checkedTrack,
        { backgroundColor: trackColor, borderColor: isChecked ? trackColor : thumbColor },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: thumbColor }]}>
        <Icon source={isChecked ? "check" : "close"} size={16} color={trackColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, flexDirection: "row", padding: 2, borderRadius: RADIUS.pill, borderWidth: 2 },
  checkedTrack: { justifyContent: "flex-end" },
  thumb: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
