import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useColors } from "@/hooks/use-colors";
import { LIMITED_FONT_SCALE, RADIUS, SPACING } from "@/lib/theme";

export type PickerAppearanceProps = {
  label: string;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
};

type PickerButtonProps = PickerAppearanceProps & { valueText: string; onPress: () => void };

/** Looks like a text field and opens a picker. It shares a row's width with its siblings. */
export function PickerButton({
  label,
  valueText,
  hasError,
  onPress,
  style,
}: PickerButtonProps): ReactElement {
  const colors = useColors();

  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[styles.button, { borderColor: hasError ? colors.error : colors.outline }, style]}
    >
      <View>
        <SecondaryText
          variant="labelSmall"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={hasError && { color: colors.error }}
        >
          {label}
        </SecondaryText>
        <Text variant="bodyLarge" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {valueText}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
