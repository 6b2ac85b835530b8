import type { ReactElement } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { MenuRow } from "./MenuRow";

export type Choice<Value> = { value: Value; label: string; description?: string };

export type RadioListProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
};

export function RadioList<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
}: RadioListProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {choices.map((choice) => (
          <TouchableRipple
            key={choice.value}
            role="radio"
            aria-checked={choice.value === selectedValue}
            onPress={() => onSelect(choice.value)}
          >
            <MenuRow
              icon={choice.value === selectedValue ? "radiobox-marked" : "radiobox-blank"}
              title={choice.label}
              description={choice.description}
            />
          </TouchableRipple>
        ))}
      </RowGroup>
    </View>
  );
}
