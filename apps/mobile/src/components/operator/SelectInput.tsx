import { useState, type ReactElement } from "react";
import type { RadioListProps } from "@/components/kit/controls/RadioList";
import { InputRow } from "@/components/kit/form/InputRow";
import { PickerButton } from "@/components/kit/form/PickerButton";
import { ChoiceSheet } from "@/components/kit/sheets/ChoiceSheet";

/** A form input that shows the selected choice and opens a sheet with the others. */
export function SelectInput<Value extends string | number>({
  label,
  ...sheetProps
}: RadioListProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedChoice = sheetProps.choices.find(({ value }) => value === sheetProps.selectedValue);

  return (
    <>
      <InputRow>
        <PickerButton
          label={label}
          valueText={selectedChoice?.label ?? ""}
          onPress={() => setIsSheetOpen(true)}
        />
      </InputRow>
      {isSheetOpen && (
        <ChoiceSheet {...sheetProps} title={label} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
