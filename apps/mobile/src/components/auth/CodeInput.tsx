import { SIGN_IN_CODE_LENGTH } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { Text } from "react-native-paper";
import { FieldErrorText } from "@/components/kit/form/FieldErrorText";
import { useColors } from "@/hooks/use-colors";
import { extractSignInCode } from "@/lib/sign-in-code";
import { LIMITED_FONT_SCALE, RADIUS, SPACING } from "@/lib/theme";

type CodeInputProps = {
  code: string;
  errorText: string | undefined;
  onChange: (code: string) => void;
};

/** One invisible input over a cell for each digit, so that paste, autofill and screen readers work. */
export function CodeInput({ code, errorText, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = errorText === undefined ? colors.outline : colors.error;

  return (
    <View style={styles.field}>
      <View style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              { backgroundColor: colors.surface, borderColor },
              isFocused && index === code.length && { borderWidth: 2, borderColor: colors.primary },
            ]}
          >
            <Text variant="headlineMedium" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
        {/* `maxLength` would truncate pasted text before the code is extracted. */}
        <TextInput
          autoFocus
          aria-label={t("auth.code.label")}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(text) => onChange(extractSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldErrorText text={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  cells: { flexDirection: "row", gap: SPACING.sm },
  cell: {
    flex: 1,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: "transparent", fontSize: 16 },
});
