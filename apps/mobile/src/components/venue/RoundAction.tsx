import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { useColors } from "@/hooks/use-colors";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import type { IconName } from "@/lib/icons";
import { RADIUS, SPACING } from "@/lib/theme";

type RoundActionProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isFilled?: boolean;
  disabled?: boolean;
};

export function RoundAction({
  icon,
  label,
  onPress,
  accessibilityLabel,
  isFilled,
  disabled,
}: RoundActionProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.action,
        hasLargeText && styles.halfWidth,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: isFilled ? colors.primary : colors.primaryContainer },
        ]}
      >
        <Icon source={icon} size={24} color={isFilled ? colors.onPrimary : colors.primary} />
      </View>
      <Text variant="labelMedium" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: "22%", alignItems: "center", gap: SPACING.xs },
  halfWidth: { minWidth: "50%" },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
  circle: { padding: SPACING.lg, borderRadius: RADIUS.pill },
  label: { textAlign: "center" },
});
