import type { ReactElement } from "react";
import { View } from "react-native";
import { ChipRow, type ChipRowProps } from "./ChipRow";
import type { RadioListProps } from "./RadioList";
import { ToggleChip } from "./ToggleChip";

type RadioChipsProps<Value> = RadioListProps<Value> & Pick<ChipRowProps, "layout">;

export function RadioChips<Value extends string>({
  label,
  choices,
  selectedValue,
  onSelect,
  layout,
}: RadioChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow layout={layout}>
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
