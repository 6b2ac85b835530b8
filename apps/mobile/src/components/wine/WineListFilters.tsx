import type { Wine, WineFilter } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChipRow } from "@/components/kit/controls/ChipRow";
import { SearchField } from "@/components/kit/controls/SearchField";
import { ToggleChip } from "@/components/kit/controls/ToggleChip";
import { SPACING } from "@/lib/theme";
import { listFilterOptions } from "@/lib/wine-search/filter-options";
import { useLanguage } from "@/stores/preferences-store";

/** A shorter list is quicker to scroll than to search. */
const MIN_SEARCHABLE_WINE_COUNT = 25;

type WineListFiltersProps = {
  wines: Wine[];
  filter: WineFilter;
  onChange: (filter: WineFilter) => void;
};

export function WineListFilters({ wines, filter, onChange }: WineListFiltersProps): ReactElement {
  const { t } = useTranslation();
  const listedValues = new Set<unknown>(
    wines.flatMap(({ colour, sparkling, sweetness, tags }) => [
      colour,
      sparkling,
      sweetness,
      ...tags,
    ]),
  );
  const options = listFilterOptions(filter, useLanguage(), t).filter(
    ({ value, isSelected }) => isSelected || listedValues.has(value),
  );

  return (
    <View>
      {(wines.length >= MIN_SEARCHABLE_WINE_COUNT || filter.q !== undefined) && (
        <View style={styles.search}>
          <SearchField
            label={t("wine.list.search")}
            value={filter.q ?? ""}
            onChangeText={(q) => onChange({ ...filter, q })}
          />
        </View>
      )}
      <ChipRow>
        {options.map(({ label, isSelected, toggledFilter }) => (
          <ToggleChip
            key={label}
            label={label}
            isSelected={isSelected}
            onPress={() => onChange(toggledFilter)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
