import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import type { Choice } from "@/components/kit/controls/RadioList";
import { useBoundField } from "@/hooks/use-bound-field";
import { FieldErrorText } from "./FieldErrorText";

type ChoiceFieldProps = { label: string; choices: readonly Choice<string>[] };

export function ChoiceField({ label, choices }: ChoiceFieldProps): ReactElement {
  const { value, setValue, errorText } = useBoundField<string>();

  return (
    <View>
      <Text variant="titleSmall">{label}</Text>
      <RadioChips
        layout="wrap"
        label={label}
        choices={choices}
        selectedValue={value}
        onSelect={setValue}
      />
      <FieldErrorText text={errorText} />
    </View>
  );
}
