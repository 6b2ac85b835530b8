import { WINE_SORT_ORDERS, type Coordinates, type WineSortOrder } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RadiusChip } from "@/components/discovery/RadiusChip";
import { ChipRow } from "@/components/kit/controls/ChipRow";
import { SearchField } from "@/components/kit/controls/SearchField";
import { SelectChip } from "@/components/kit/sheets/SelectChip";
import { WineStyleChips, type WineStyleFilter } from "@/components/wine/WineStyleChips";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { SPACING } from "@/lib/theme";
import { setWineSearchText, useSearchStore } from "@/stores/search-store";
import { PlannedTimeNote } from "./PlannedTimeNote";
import { WineResults } from "./WineResults";

type WineSearchProps = { center: Coordinates };

export function WineSearch({ center }: WineSearchProps): ReactElement {
  const { t } = useTranslation();
  const text = useSearchStore((state) => state.wineSearchText);
  const [filter, setFilter] = useState<WineStyleFilter>({});
  const [sort, setSort] = useState<WineSortOrder>("distance");
  const q = useDebouncedValue(text.trim()) || undefined;

  function clearCriteria(): void {
    setWineSearchText("");
    setFilter({});
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField label={t("wineSearch.label")} value={text} onChangeText={setWineSearchText} />
      </View>
      <WineStyleChips filter={filter} onChange={setFilter} />
      <ChipRow>
        <RadiusChip />
        <SelectChip
          title={t("wineSearch.sortTitle")}
          icon="sort-variant"
          choices={WINE_SORT_ORDERS.map((order) => ({
            value: order,
            label: t(`wineSearch.sort.${order}`),
            description: t(`wineSearch.sortDescription.${order}`),
          }))}
          selectedValue={sort}
          onSelect={setSort}
        />
      </ChipRow>
      <PlannedTimeNote />
      <WineResults center={center} criteria={{ q, sort, ...filter }} onClear={clearCriteria} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
