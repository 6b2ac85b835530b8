import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { LIMITS } from "@decivino/validators";
import { Icon } from "@/components/kit/primitives/Icon";
import { useColors } from "@/hooks/use-colors";
import { FONT_FAMILIES } from "@/lib/fonts";
import {
  FLOATING_SHADOW,
  LIMITED_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from "@/lib/theme";
import { IconAction } from "./IconAction";

type SearchFieldProps = Omit<TextInputProps, "style"> & {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isFloating?: boolean;
  ref?: Ref<TextInput>;
};

export function SearchField({ label, isFloating, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        isFloating && styles.floating,
      ]}
    >
      <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchQueryLength}
        style={[styles.input, { color: colors.onSurface }]}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconAction
          icon="close"
          label={t("common.clearSearch")}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
