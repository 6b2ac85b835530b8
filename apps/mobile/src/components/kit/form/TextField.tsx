import { countCharacters } from "@decivino/validators";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useBoundField } from "@/hooks/use-bound-field";
import { useColors } from "@/hooks/use-colors";
import { RADIUS, SPACING } from "@/lib/theme";
import { FieldErrorText } from "./FieldErrorText";

type TextFieldProps = Omit<TextInputProps, "label" | "value" | "onChangeText" | "style"> & {
  label: string;
  hint?: string;
  /** Shows a counter. Longer text is kept and fails validation, so that pasting truncates nothing. */
  characterLimit?: number;
  /** The translated text of an error that only the backend can detect. */
  serverErrorText?: string;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  hint,
  characterLimit,
  serverErrorText,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const field = useBoundField<string>();
  const errorText = field.errorText ?? serverErrorText;
  const characterCount = countCharacters(field.value);

  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        value={field.value}
        onChangeText={field.setValue}
        error={errorText !== undefined}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && styles.multilineContent}
        {...inputProps}
      />
      {(errorText ?? hint ?? characterLimit) !== undefined && (
        <View style={styles.supportingRow}>
          <View style={styles.message}>
            <FieldErrorText text={errorText} />
            {errorText === undefined && hint !== undefined && (
              <SecondaryText variant="bodySmall">{hint}</SecondaryText>
            )}
          </View>
          {characterLimit !== undefined && (
            <SecondaryText
              variant="bodySmall"
              style={characterCount > characterLimit && { color: colors.error }}
            >
              {`${characterCount}/${characterLimit}`}
            </SecondaryText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
  // Longer text scrolls inside the input, which keeps the caret above the keyboard.
  multilineContent: {
    minHeight: 80,
    maxHeight: 128,
    // Padding would scroll with the text, through the label.
    marginVertical: SPACING.md,
    paddingTop: 0,
    paddingBottom: 0,
  },
  supportingRow: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  message: { flex: 1 },
});
