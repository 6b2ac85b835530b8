import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { useColors } from "@/hooks/use-colors";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { useScreenFrame } from "@/hooks/use-screen-frame";
import type { IconName } from "@/lib/icons";
import { SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";

export type ActionButtonProps = {
  label: string;
  onPress: () => void;
  mode?: "contained" | "tonal" | "outlined" | "text";
  /** Omitted when enlarged text needs the width. */
  icon?: IconName;
  isDestructive?: boolean;
  /** Replaces the primary colour. */
  accentColor?: string;
  isPending?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** A Material 3 button whose label wraps. Paper's `Button` truncates long or enlarged text. */
export function ActionButton({
  label,
  onPress,
  mode = "contained",
  icon,
  isDestructive,
  accentColor: customAccentColor,
  isPending,
  disabled,
  accessibilityLabel,
  style,
}: ActionButtonProps): ReactElement {
  const colors = useColors();
  const { isWide } = useScreenFrame();
  const hasLargeText = useHasLargeText();
  const accentColor = isDestructive ? colors.error : (customAccentColor ?? colors.primary);
  const fillColor = {
    contained: accentColor,
    tonal: isDestructive ? colors.errorContainer : colors.primaryContainer,
    outlined: undefined,
    text: undefined,
  }[mode];
  const enabledColor = mode === "contained" ? colors.onPrimary : accentColor;
  const color = disabled ? colors.onSurfaceDisabled : enabledColor;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        isWide && styles.wideFrameButton,
        mode === "text" && styles.textButton,
        mode === "outlined" && {
          borderWidth: 1,
          borderColor: disabled ? colors.surfaceDisabled : colors.outline,
        },
        { backgroundColor: fillColor && disabled ? colors.surfaceDisabled : fillColor },
        style,
      ]}
    >
      <View style={styles.content}>
        {isPending ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && !hasLargeText && <Icon source={icon} size={20} color={color} />
        )}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
  wideFrameButton: { maxWidth: 280 },
  textButton: { paddingHorizontal: SPACING.md },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
