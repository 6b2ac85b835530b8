import { groupWinesByColour } from "@decivino/common";
import type { VenueDetail } from "@decivino/validators";
import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { SPACING } from "@/lib/theme";
import {
  createWineListEntries,
  EMPTY_WINE_FILTER,
  formatConfirmationDate,
  type WineFilter,
  type WineListEntry,
} from "@/lib/wine-list";
import { useLanguage } from "@/stores/preferences-store";
import { WineListFilters } from "./WineListFilters";
import { WineSectionHeading } from "./WineSectionHeading";
import { WineSummaryRow } from "./WineSummaryRow";

function renderItem({ item }: ListRenderItemInfo<WineListEntry>): ReactElement {
  return "wineCount" in item ? (
    <WineSectionHeading colour={item.id} wineCount={item.wineCount} />
  ) : (
    <WineSummaryRow wine={item} />
  );
}

type WineListProps = { venue: VenueDetail };

export function WineList({ venue: { wines, wineListConfirmedAt } }: WineListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const listRef = useRef<FlashListRef<WineListEntry>>(null);
  const [filter, setFilter] = useState(EMPTY_WINE_FILTER);
  const sections = useMemo(() => groupWinesByColour(wines, language), [wines, language]);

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
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        getItemType={(item) => ("wineCount" in item ? "heading" : "wine")}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <SecondaryText variant="bodySmall" style={styles.header}>
            {formatConfirmationDate(wineListConfirmedAt, language, t)}
          </SecondaryText>
        }
        ListEmptyComponent={
          <StatusMessage icon="filter-outline" title={t("wine.list.noMatch")}>
            <ActionButton
              mode="tonal"
              label={t("wine.list.clearFilters")}
              onPress={() => applyFilter(EMPTY_WINE_FILTER)}
            />
          </StatusMessage>
        }
        ListFooterComponent={
          <SecondaryText variant="bodySmall" style={styles.footer}>
            {t("vocabulary.responsibleDrinking")}
          </SecondaryText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: { padding: SPACING.xl, textAlign: "center" },
});
