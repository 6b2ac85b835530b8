import type { Coordinates, WineSortOrder } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SearchField } from "@/components/kit/controls/SearchField";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { SPACING } from "@/lib/theme";
import { setWineSearchText, useSearchStore } from "@/stores/search-store";
import { WineFilterRow } from "./WineFilterRow";
import { WineResults } from "./WineResults";
import { WineSortButton } from "./WineSortButton";

type WineSearchProps = { center: Coordinates };

export function WineSearch({ center }: WineSearchProps): ReactElement {
  const { t } = useTranslation();
  const text = useSearchStore((state) => state.wineSearchText);
  const filter = useSearchStore((state) => state.wineFilter);
  const [sort, setSort] = useState<WineSortOrder>("distance");
  const q = useDebouncedValue(text.trim()) || undefined;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          <SearchField
            label={t("wineSearch.label")}
            value={text}
            onChangeText={setWineSearchText}
          />
        </View>
        <WineSortButton sort={sort} onChange={setSort} />
      </View>
      <WineFilterRow />
      <WineResults center={center} criteria={{ ...filter, q, sort }} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  field: { flex: 1 },
});
