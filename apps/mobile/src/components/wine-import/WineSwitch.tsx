import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { SwitchIndicator } from "@/components/kit/controls/SwitchIndicator";
import { SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";

type WineSwitchProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function WineSwitch({ label, isChecked, onChange }: WineSwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <SwitchIndicator isChecked={isChecked} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: "center", paddingLeft: SPACING.sm },
  pressed: { opacity: 0.5 },
});
