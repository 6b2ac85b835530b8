import type { ReactElement } from "react";
import { View } from "react-native";
import { ChipRow } from "@/components/ChipRow";
import type { Choice } from "@/components/RadioList";
import { ToggleChip } from "@/components/ToggleChip";

type RadioChipsProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export function RadioChips<Value extends string>({
  label,
  choices,
  selectedValue,
  onSelect,
}: RadioChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow>
        {choices.map((choice) => (
          <ToggleChip
            key={choice.value}
            role="radio"
            label={choice.label}
            isSelected={choice.value === selectedValue}
            onPress={() => onSelect(choice.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
