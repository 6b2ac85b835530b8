import type { OperatorVenue, Wine } from "@decivino/validators";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { SearchField } from "@/components/kit/controls/SearchField";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useOperatorVenueQuery } from "@/hooks/operator/use-operator-venue";
import { EMPTY_LIST_FILTER, useOperatorWineList } from "@/hooks/operator/use-operator-wines";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { SPACING } from "@/lib/theme";
import { ConfirmationStatus } from "./ConfirmationStatus";
import { OlderWinesButton } from "./OlderWinesButton";
import { WineSwitchRow } from "./WineSwitchRow";

type WineSwitchListProps = { venue: OperatorVenue };

export function WineSwitchList({ venue }: WineSwitchListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Wine>>(null);
  const { filter, setFilter, scopeChoices, wines, olderWinesQuery } = useOperatorWineList(venue);
  const pullToRefreshProps = usePullToRefresh(useOperatorVenueQuery(venue.id).refetch);

  function updateFilter(changes: Partial<typeof filter>): void {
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
        data={wines}
        keyExtractor={(wine) => wine.id}
        renderItem={({ item }) => <WineSwitchRow wine={item} />}
        ItemSeparatorComponent={RowSeparator}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <RadioChips
              label={t("operator.wines.filter")}
              choices={scopeChoices}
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
              onPress={() => updateFilter(EMPTY_LIST_FILTER)}
            />
          </StatusMessage>
        }
        ListFooterComponent={<OlderWinesButton query={olderWinesQuery} />}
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
