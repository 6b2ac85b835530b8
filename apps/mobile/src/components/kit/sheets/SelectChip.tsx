import { useState, type ReactElement } from "react";
import { BottomSheet } from "./BottomSheet";
import { RadioList, type Choice } from "@/components/kit/controls/RadioList";
import { ToggleChip } from "@/components/kit/controls/ToggleChip";
import type { IconName } from "@/lib/icons";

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
        <BottomSheet title={title} onDismiss={() => setIsSheetOpen(false)}>
          <RadioList
            label={title}
            choices={choices}
            selectedValue={selectedValue}
            onSelect={(value) => {
              setIsSheetOpen(false);
              onSelect(value);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
