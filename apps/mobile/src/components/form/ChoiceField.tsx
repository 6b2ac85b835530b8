import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { Choice } from "@/components/RadioList";
import { ToggleChip } from "@/components/ToggleChip";
import { useBoundField } from "@/hooks/use-bound-field";
import { SPACING } from "@/lib/theme";
import { FieldError } from "./FieldError";

type ChoiceFieldProps = { label: string; choices: readonly Choice<string>[] };

export function ChoiceField({ label, choices }: ChoiceFieldProps): ReactElement {
  const { value, setValue, errorText } = useBoundField<string>();

  return (
    <View>
      <Text variant="titleSmall">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map((choice) => (
          <ToggleChip
            key={choice.value}
            role="radio"
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => setValue(choice.value)}
          />
        ))}
      </View>
      <FieldError text={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
