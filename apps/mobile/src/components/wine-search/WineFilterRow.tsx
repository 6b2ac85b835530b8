import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { FilterRow } from "@/components/discovery/FilterRow";
import { ChipRow } from "@/components/kit/controls/ChipRow";
import { ToggleChip } from "@/components/kit/controls/ToggleChip";
import { useSearchTimeZone } from "@/hooks/discovery/use-search-time-zone";
import {
  FILTER_GROUPS,
  getLocalCurrency,
  listFilterOptions,
} from "@/lib/wine-search/filter-options";
import { useLanguage } from "@/stores/preferences-store";
import { setWineFilter, useSearchStore } from "@/stores/search-store";

export function WineFilterRow(): ReactElement {
  const { t } = useTranslation();
  const filter = useSearchStore((state) => state.wineFilter);
  const localCurrency = getLocalCurrency(useSearchTimeZone());
  const options = listFilterOptions(filter, useLanguage(), t, localCurrency);

  return (
    <FilterRow
      activeFilters={options
        .filter(({ isSelected }) => isSelected)
        .map(({ label, toggledFilter }) => ({
          label,
          onRemove: () => setWineFilter(toggledFilter),
        }))}
      onClear={() => setWineFilter({})}
      submitLabel={t("wineSearch.showWines")}
    >
      {FILTER_GROUPS.map((group) => (
        <View key={group}>
          <Text role="heading" variant="titleSmall">
            {t(`wineSearch.filter.${group}`)}
          </Text>
          <ChipRow layout="wrap">
            {options
              .filter((option) => option.group === group)
              .map(({ label, isSelected, toggledFilter }) => (
                <ToggleChip
                  key={label}
                  label={label}
                  isSelected={isSelected}
                  onPress={() => setWineFilter(toggledFilter)}
                />
              ))}
          </ChipRow>
        </View>
      ))}
    </FilterRow>
  );
}
