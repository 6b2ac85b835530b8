import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { ChipRow } from "@/components/kit/controls/ChipRow";
import { ToggleChip } from "@/components/kit/controls/ToggleChip";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { SPACING } from "@/lib/theme";
import { OpenFilterChips } from "./OpenFilterChips";
import { RadiusChip } from "./RadiusChip";

type FilterRowProps = {
  /** The filters that are set in the sheet. */
  activeFilters: { label: string; onRemove: () => void }[];
  onClear: () => void;
  /** Names the button that closes the sheet. */
  submitLabel: string;
  extraChips?: ReactNode;
  /** The sheet's controls, whose changes apply at once. */
  children: ReactNode;
};

/** The chips above a search's results: a sheet of filters, the radius and the opening time. */
export function FilterRow({
  activeFilters,
  onClear,
  submitLabel,
  extraChips,
  children,
}: FilterRowProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("discovery.filters.title");
  const hasFilters = activeFilters.length > 0;
  const removableChips = activeFilters.map(({ label, onRemove }) => (
    <ToggleChip key={label} icon="close" label={label} isSelected onPress={onRemove} />
  ));

  return (
    <>
      <ChipRow>
        <ToggleChip
          role="button"
          label={hasFilters ? `${title} · ${activeFilters.length}` : title}
          isSelected={hasFilters}
          onPress={() => setIsSheetOpen(true)}
        />
        <RadiusChip />
        <OpenFilterChips />
        {extraChips}
      </ChipRow>
      {hasFilters && (
        // Enlarged chips would wrap to one per line and leave no space for the results.
        <View style={!hasLargeText && styles.wrappedChips}>
          <ChipRow layout={hasLargeText ? "scroll" : "wrap"}>{removableChips}</ChipRow>
        </View>
      )}
      {isSheetOpen && (
        <BottomSheet
          title={title}
          onDismiss={() => setIsSheetOpen(false)}
          footer={
            <>
              <ActionButton label={submitLabel} onPress={() => setIsSheetOpen(false)} />
              <ActionButton
                mode="text"
                label={t("discovery.filters.clear")}
                disabled={!hasFilters}
                onPress={onClear}
              />
            </>
          }
        >
          {children}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wrappedChips: { paddingHorizontal: SPACING.lg } });
