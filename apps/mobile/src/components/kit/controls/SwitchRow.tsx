import type { ReactElement } from "react";
import { TouchableRipple } from "react-native-paper";
import { MenuRow } from "./MenuRow";
import { SwitchIndicator } from "./SwitchIndicator";

type SwitchRowProps = {
  title: string;
  description?: string;
  isChecked: boolean;
  disabled?: boolean;
  onChange: (isChecked: boolean) => void;
};

/** A setting whose whole row is the touch target. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <TouchableRipple
      role="switch"
      aria-checked={isChecked}
      disabled={rowProps.disabled}
      onPress={() => onChange(!isChecked)}
    >
      <MenuRow {...rowProps} trailing={<SwitchIndicator isChecked={isChecked} />} />
    </TouchableRipple>
  );
}
