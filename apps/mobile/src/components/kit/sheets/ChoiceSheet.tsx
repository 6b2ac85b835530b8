import type { ReactElement, ReactNode } from "react";
import { RadioList, type RadioListProps } from "@/components/kit/controls/RadioList";
import { BottomSheet } from "./BottomSheet";

type ChoiceSheetProps<Value> = Omit<RadioListProps<Value>, "label"> & {
  title: string;
  onDismiss: () => void;
  /** Follows the choices. */
  children?: ReactNode;
};

/** A sheet of choices. Choosing one calls `onDismiss`, and then `onSelect`. */
export function ChoiceSheet<Value extends string | number>({
  title,
  choices,
  selectedValue,
  onSelect,
  onDismiss,
  children,
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <RadioList
        label={title}
        choices={choices}
        selectedValue={selectedValue}
        onSelect={(value) => {
          onDismiss();
          onSelect(value);
        }}
      />
      {children}
    </BottomSheet>
  );
}
