import { normalizeTimeText } from "@decivino/common";
import { useRef, useState, type ReactElement } from "react";
import { Pressable, StyleSheet, TextInput } from "react-native";
import { useTheme } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { LIMITED_FONT_SCALE, RADIUS, SPACING } from "@/lib/theme";

type TimeInputProps = {
  label: string;
  /** `HH:mm`, or the typed text while it is not a time. `onChange` receives the same. */
  time: string;
  hasError: boolean;
  onChange: (time: string) => void;
};

/** A time typed on the number pad. It has the shape of the `PickerButton` that it stands beside. */
export function TimeInput({ label, time, hasError, onChange }: TimeInputProps): ReactElement {
  const { colors, fonts } = useTheme();
  const inputRef = useRef<TextInput>(null);
  // Set while the input has focus, so that "1" does not become "01:00" before the next digit.
  const [typedText, setTypedText] = useState<string | null>(null);
  const outlineColor = typedText === null ? colors.outline : colors.primary;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[styles.outline, { borderColor: hasError ? colors.error : outlineColor }]}
    >
      <SecondaryText
        aria-hidden
        variant="labelSmall"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={hasError && { color: colors.error }}
      >
        {label}
      </SecondaryText>
      <TextInput
        ref={inputRef}
        aria-label={label}
        inputMode="decimal"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        selectTextOnFocus
        value={typedText ?? time}
        onFocus={() => setTypedText(time)}
        onBlur={() => setTypedText(null)}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(normalizeTimeText(text) ?? text);
        }}
        cursorColor={colors.primary}
        style={[fonts.bodyLarge, styles.input, { color: colors.onSurface }]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  outline: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  input: { padding: 0, outlineStyle: "solid", outlineWidth: 0 },
});
