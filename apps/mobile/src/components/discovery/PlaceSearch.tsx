import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconAction } from "@/components/kit/controls/IconAction";
import { SearchField } from "@/components/kit/controls/SearchField";
import { usePlaceInput } from "@/hooks/discovery/use-place-input";
import { useBackAction } from "@/hooks/use-back-action";
import { useColors } from "@/hooks/use-colors";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { formatCenterName } from "@/lib/discovery/search-labels";
import { SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { useSearchCenter } from "@/stores/search-store";
import { RecentSearches } from "./RecentSearches";
import { SearchSuggestions } from "./SearchSuggestions";

/** The space that the closed field covers below the status bar. */
export const SEARCH_BAR_HEIGHT = SPACING.md + TOUCH_TARGET_SIZE + SPACING.xs;

type PlaceSearchProps = {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
};

/** A field at the top of a screen that names the search centre. While open, its suggestions fill the screen. */
export function PlaceSearch({ isOpen, onOpenChange }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const center = useSearchCenter();
  const { text, changeText, submitText, closeInput } = usePlaceInput(() => onOpenChange(false));
  const debouncedText = useDebouncedValue(text.trim());
  useBackAction(isOpen, closeInput);
  const centerName =
    center?.kind === "place" || center?.kind === "capital"
      ? formatCenterName(center, language, t)
      : "";

  return (
    <View
      {...(isOpen && {
        role: "dialog",
        "aria-modal": true,
        "aria-label": t("discovery.search.title"),
      })}
      style={[
        styles.container,
        { paddingTop: insets.top + SPACING.md },
        isOpen && { backgroundColor: colors.background },
      ]}
    >
      <View style={[styles.bar, isOpen && styles.openBar]}>
        {isOpen && <IconAction icon="arrow-left" label={t("common.back")} onPress={closeInput} />}
        <View style={styles.fill}>
          <SearchField
            label={t("discovery.search.label")}
            value={isOpen ? text : centerName}
            isFloating={!isOpen}
            maxFontSizeMultiplier={2}
            autoFocus={isOpen}
            onFocus={() => onOpenChange(true)}
            onChangeText={(newText) => {
              onOpenChange(true);
              changeText(newText);
            }}
            onSubmitEditing={() => void submitText()}
          />
        </View>
      </View>
      {isOpen && (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.suggestions}
          >
            {text === "" || debouncedText === "" ? (
              <RecentSearches onSelect={closeInput} />
            ) : (
              <SearchSuggestions text={debouncedText} onSelect={closeInput} />
            )}
          </ScrollView>
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, zIndex: 2, pointerEvents: "box-none" },
  bar: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.lg },
  openBar: { paddingLeft: SPACING.xs },
  fill: { flex: 1 },
  suggestions: { paddingVertical: SPACING.sm },
});
