import { WINE_COLOURS, type Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChipRow } from "@/components/ChipRow";
import { SearchField } from "@/components/SearchField";
import { ToggleChip } from "@/components/ToggleChip";
import { SPACING } from "@/lib/theme";
import type { WineFilter } from "@/lib/wine-list";

/** A shorter list is quicker to scroll than to search. */
const MIN_SEARCHABLE_WINE_COUNT = 25;

type WineListFiltersProps = {
  wines: Wine[];
  filter: WineFilter;
  onChange: (filter: WineFilter) => void;
};

export function WineListFilters({ wines, filter, onChange }: WineListFiltersProps): ReactElement {
  const { t } = useTranslation();
  const colours = WINE_COLOURS.filter(
    (colour) => colour === filter.colour || wines.some((wine) => wine.colour === colour),
  );

  return (
    <View>
      {(wines.length >= MIN_SEARCHABLE_WINE_COUNT || filter.searchText !== "") && (
        <View style={styles.search}>
          <SearchField
            label={t("wine.list.search")}
            value={filter.searchText}
            onChangeText={(searchText) => onChange({ ...filter, searchText })}
          />
        </View>
      )}
      <ChipRow>
        {colours.map((colour) => (
          <ToggleChip
            key={colour}
            label={t(`vocabulary.colour.${colour}`)}
            isSelected={colour === filter.colour}
            onPress={() =>
              onChange({ ...filter, colour: colour === filter.colour ? undefined : colour })
            }
          />
        ))}
        {[true, false].map((sparkling) => (
          <ToggleChip
            key={String(sparkling)}
            label={t(sparkling ? "vocabulary.sparkling" : "vocabulary.still")}
            isSelected={sparkling === filter.sparkling}
            onPress={() =>
              onChange({
                ...filter,
                sparkling: sparkling === filter.sparkling ? undefined : sparkling,
              })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
