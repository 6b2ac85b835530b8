import { filterWines, groupWinesByCategory } from "@decivino/common";
import type { OperatorVenue, Wine } from "@decivino/validators";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { SearchField } from "@/components/kit/controls/SearchField";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useOperatorVenueQuery } from "@/hooks/operator/use-operator-venue";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { ConfirmationStatus } from "./ConfirmationStatus";
import { WineSwitchRow } from "./WineSwitchRow";

type WineFilter = { query: string; scope: "all" | "inactive" };
const EMPTY_FILTER: WineFilter = { query: "", scope: "all" };

type WineSwitchListProps = { venue: OperatorVenue };

export function WineSwitchList({ venue }: WineSwitchListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const listRef = useRef<FlashListRef<Wine>>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const pullToRefreshProps = usePullToRefresh(useOperatorVenueQuery(venue.id).refetch);
  // Sorting up to 2,000 names must not repeat on each keystroke.
  const sortedWines = useMemo(
    () => groupWinesByCategory(venue.wines, language).flatMap((section) => section.wines),
    [venue.wines, language],
  );
  const matches = filterWines(sortedWines, { q: filter.query });
  const inactiveMatches = matches.filter((wine) => !wine.active);

  function updateFilter(changes: Partial<WineFilter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToTop({ animated: false });
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t("operator.wines.search")}
          value={filter.query}
          onChangeText={(query) => updateFilter({ query })}
        />
      </View>
      <FlashList
        ref={listRef}
        data={filter.scope === "inactive" ? inactiveMatches : matches}
        keyExtractor={(wine) => wine.id}
        renderItem={({ item }) => <WineSwitchRow wine={item} />}
        ItemSeparatorComponent={RowSeparator}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <RadioChips
              label={t("operator.wines.filter")}
              choices={[
                { value: "all", label: t("operator.wines.all", { wineCount: matches.length }) },
                {
                  value: "inactive",
                  label: t("operator.wines.inactive", { wineCount: inactiveMatches.length }),
                },
              ]}
              selectedValue={filter.scope}
              onSelect={(scope) => updateFilter({ scope })}
            />
            {filter.query === "" && <ConfirmationStatus venue={venue} />}
          </>
        }
        ListEmptyComponent={
          <StatusMessage icon="magnify" title={t("operator.wines.noMatch")}>
            <ActionButton
              mode="tonal"
              label={t("operator.wines.showAll")}
              onPress={() => updateFilter(EMPTY_FILTER)}
            />
          </StatusMessage>
        }
        {...pullToRefreshProps}
      />
    </>
  );
}

function RowSeparator(): ReactElement {
  return <Divider />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
