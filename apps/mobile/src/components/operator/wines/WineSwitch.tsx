import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { SwitchIndicator } from "@/components/kit/controls/SwitchIndicator";
import { SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";

type WineSwitchProps = {
  label: string;
  isChecked: boolean;
  disabled?: boolean;
  onChange: (isChecked: boolean) => void;
};

export function WineSwitch({
  label,
  isChecked,
  disabled,
  onChange,
}: WineSwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.target, (pressed || disabled) && styles.dimmed]}
    >
      <SwitchIndicator isChecked={isChecked} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center", paddingHorizontal: SPACING.lg },
  dimmed: { opacity: 0.5 },
});
