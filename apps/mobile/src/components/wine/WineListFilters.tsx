import { WINE_COLOURS, type Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SearchField } from "@/components/kit/controls/SearchField";
import { SPACING } from "@/lib/theme";
import type { WineFilter } from "@/lib/wine-list";
import { WineStyleChips } from "./WineStyleChips";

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
      {(wines.length >= MIN_SEARCHABLE_WINE_COUNT || filter.q !== "") && (
        <View style={styles.search}>
          <SearchField
            label={t("wine.list.search")}
            value={filter.q}
            onChangeText={(q) => onChange({ ...filter, q })}
          />
        </View>
      )}
      <WineStyleChips colours={colours} filter={filter} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
