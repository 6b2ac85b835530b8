import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { useColors } from "@/hooks/use-colors";
import type { IconName } from "@/lib/icons";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";

type ToggleChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `button` is for a chip that opens a sheet; it shows a drop-down arrow. */
  role?: "checkbox" | "radio" | "button";
  icon?: IconName;
  accessibilityLabel?: string;
};

/** The pressable area is a full touch target around a smaller visible chip. */
export function ToggleChip({
  label,
  isSelected,
  onPress,
  role = "checkbox",
  icon,
  accessibilityLabel,
}: ToggleChipProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? colors.onPrimary : colors.onSurface;

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.primary : colors.surface,
            borderColor: isSelected ? colors.primary : colors.outlineVariant,
          },
        ]}
      >
        {icon && <Icon source={icon} size={16} color={color} />}
        <Text variant="labelMedium" style={{ color }}>
          {label}
        </Text>
        {role === "button" && <Icon source="chevron-down" size={16} color={color} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    paddingVertical: SPACING.xs,
  },
  pressed: { opacity: 0.7 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
