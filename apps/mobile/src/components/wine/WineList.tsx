import { applyQueryPrice, groupWinesByCategory } from "@decivino/common";
import type { VenueDetail, WineFilter } from "@decivino/validators";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { Notice } from "@/components/kit/status/Notice";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { SPACING } from "@/lib/theme";
import { createWineListEntries, formatConfirmationDate, type WineListEntry } from "@/lib/wine-list";
import { isFilterActive } from "@/lib/wine-search/filter-options";
import { useLanguage } from "@/stores/preferences-store";
import { WineListFilters } from "./WineListFilters";
import { WineSectionHeading } from "./WineSectionHeading";
import { WineSummaryRow } from "./WineSummaryRow";

type WineListProps = { venue: VenueDetail; initialFilter: WineFilter };

export function WineList({
  venue: { wines, wineListConfirmedAt },
  initialFilter,
}: WineListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const listRef = useRef<FlashListRef<WineListEntry>>(null);
  const [filter, setFilter] = useState(initialFilter);
  const { maxPriceMinor } = applyQueryPrice(filter);
  const sections = useMemo(() => groupWinesByCategory(wines, language), [wines, language]);

  function applyFilter(newFilter: WineFilter): void {
    setFilter(newFilter);
    listRef.current?.scrollToTop({ animated: false });
  }

  if (wines.length === 0)
    return (
      <StatusMessage
        icon="glass-wine"
        title={t("wine.list.empty")}
        message={t("wine.list.emptyHint")}
      />
    );

  return (
    <>
      <WineListFilters wines={wines} filter={filter} onChange={applyFilter} />
      <FlashList
        ref={listRef}
        data={createWineListEntries(sections, filter)}
        renderItem={({ item }) =>
          "wineCount" in item ? (
            <WineSectionHeading category={item.id} wineCount={item.wineCount} />
          ) : (
            <WineSummaryRow wine={item} maxPriceMinor={maxPriceMinor} />
          )
        }
        keyExtractor={({ id }) => id}
        getItemType={(item) => ("wineCount" in item ? "heading" : "wine")}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            {filter === initialFilter && isFilterActive(filter) && (
              <Notice icon="filter-outline" message={t("wine.list.searchMatches")}>
                <ActionButton
                  mode="tonal"
                  label={t("wine.list.clearFilters")}
                  onPress={() => applyFilter({})}
                />
              </Notice>
            )}
            <SecondaryText variant="bodySmall">
              {formatConfirmationDate(wineListConfirmedAt, language, t)}
            </SecondaryText>
          </View>
        }
        ListEmptyComponent={
          <StatusMessage icon="filter-outline" title={t("wine.list.noMatch")}>
            <ActionButton
              mode="tonal"
              label={t("wine.list.clearFilters")}
              onPress={() => applyFilter({})}
            />
          </StatusMessage>
        }
        ListFooterComponent={
          <SecondaryText variant="bodySmall" style={styles.footer}>
            {`${t("vocabulary.sulphiteNote")} ${t("vocabulary.responsibleDrinking")}`}
          </SecondaryText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: { padding: SPACING.xl, textAlign: "center" },
});
