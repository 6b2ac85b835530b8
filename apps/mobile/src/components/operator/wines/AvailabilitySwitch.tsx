import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { useColors } from "@/hooks/use-colors";
import { RADIUS, SPACING } from "@/lib/theme";

type AvailabilitySwitchProps = {
  /** The accessible name. */
  label: string;
  isActive: boolean;
  disabled: boolean;
  onChange: (isActive: boolean) => void;
};

/**
 * A Material 3 switch whose touch target is the height of its row. The platform's switch has a
 * small target, and animates each time a list recycles it for another row.
 */
export function AvailabilitySwitch({
  label,
  isActive,
  disabled,
  onChange,
}: AvailabilitySwitchProps): ReactElement {
  const colors = useColors();
  const trackColor = isActive ? colors.primary : colors.surfaceVariant;
  const thumbColor = isActive ? colors.onPrimary : colors.outline;

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isActive}
      disabled={disabled}
      onPress={() => onChange(!isActive)}
      style={({ pressed }) => [styles.target, (pressed || disabled) && styles.dimmed]}
    >
      <View
        style={[
          styles.track,
          isActive && styles.activeTrack,
          { backgroundColor: trackColor, borderColor: isActive ? trackColor : thumbColor },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: thumbColor }]}>
          <Icon source={isActive ? "check" : "close"} size={16} color={trackColor} />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", paddingHorizontal: SPACING.lg },
  dimmed: { opacity: 0.5 },
  track: { width: 52, flexDirection: "row", padding: 2, borderRadius: RADIUS.pill, borderWidth: 2 },
  activeTrack: { justifyContent: "flex-end" },
  thumb: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
