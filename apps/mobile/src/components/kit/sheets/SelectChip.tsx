import { useState, type ReactElement } from "react";
import type { Choice } from "@/components/kit/controls/RadioList";
import { ToggleChip } from "@/components/kit/controls/ToggleChip";
import type { IconName } from "@/lib/icons";
import { ChoiceSheet } from "./ChoiceSheet";

type SelectChipProps<Value> = {
  title: string;
  icon: IconName;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** A chip that shows the selected choice and opens a sheet with the others. */
export function SelectChip<Value extends string | number>({
  title,
  icon,
  choices,
  selectedValue,
  onSelect,
}: SelectChipProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = choices.find(({ value }) => value === selectedValue)?.label ?? title;

  return (
    <>
      <ToggleChip
        role="button"
        icon={icon}
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        isSelected={false}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={title}
          choices={choices}
          selectedValue={selectedValue}
          onSelect={onSelect}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
