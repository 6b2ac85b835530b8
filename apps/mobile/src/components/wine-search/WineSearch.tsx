import {
  WINE_COLOURS,
  WINE_SORT_ORDERS,
  type Coordinates,
  type WineSortOrder,
} from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChipRow } from "@/components/ChipRow";
import { RadiusChip } from "@/components/discovery/RadiusChip";
import { SelectChip } from "@/components/discovery/SelectChip";
import { SearchField } from "@/components/SearchField";
import { ToggleChip } from "@/components/ToggleChip";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import type { WineCriteria } from "@/hooks/wines/use-wine-search-query";
import { SPACING } from "@/lib/theme";
import { WineResults } from "./WineResults";

type WineSearchProps = { center: Coordinates };

export function WineSearch({ center }: WineSearchProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [filter, setFilter] = useState<Pick<WineCriteria, "colour" | "sparkling">>({});
  const [sort, setSort] = useState<WineSortOrder>("distance");
  const q = useDebouncedValue(text.trim()) || undefined;

  function clearCriteria(): void {
    setText("");
    setFilter({});
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField label={t("wineSearch.label")} value={text} onChangeText={setText} />
      </View>
      <ChipRow>
        {WINE_COLOURS.map((colour) => (
          <ToggleChip
            key={colour}
            label={t(`vocabulary.colour.${colour}`)}
            isSelected={filter.colour === colour}
            onPress={() =>
              setFilter({ ...filter, colour: filter.colour === colour ? undefined : colour })
            }
          />
        ))}
        <ToggleChip
          label={t("vocabulary.sparkling")}
          isSelected={filter.sparkling === true}
          onPress={() => setFilter({ ...filter, sparkling: filter.sparkling ? undefined : true })}
        />
      </ChipRow>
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
      <WineResults center={center} criteria={{ q, sort, ...filter }} onClear={clearCriteria} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
