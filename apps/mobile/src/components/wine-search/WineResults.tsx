import { applyQueryPrice } from "@decivino/common";
import type { Coordinates } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { WidenRadiusButton } from "@/components/discovery/WidenRadiusButton";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { PagedList } from "@/components/kit/layout/PagedList";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useWineSearchQuery } from "@/hooks/wines/use-wine-search-query";
import { SPACING } from "@/lib/theme";
import { isFilterActive } from "@/lib/wine-search/filter-options";
import type { WineCriteria } from "@/lib/wine-search/wine-results";
import { useIsOffline } from "@/stores/connectivity-store";
import {
  setOpenFilter,
  setWineFilter,
  setWineSearchText,
  useCenterRevision,
  useOpenFilter,
  useSearchRadius,
} from "@/stores/search-store";
import { CachedWineResults } from "./CachedWineResults";
import { ListNote } from "./ListNote";
import { WineResultItem } from "./WineResultItem";

type WineResultsProps = { center: Coordinates; criteria: WineCriteria };

function clearCriteria(): void {
  setWineSearchText("");
  setWineFilter({});
}

export function WineResults({ center, criteria }: WineResultsProps): ReactElement {
  const { t } = useTranslation();
  const radiusKm = useSearchRadius();
  const isOffline = useIsOffline();
  const centerRevision = useCenterRevision();
  const hasOpenFilter = useOpenFilter() !== null;
  const area = { center, radiusKm };
  const query = useWineSearchQuery(area, criteria);
  if (isOffline && (query.data === undefined || query.isPlaceholderData))
    return <CachedWineResults area={area} criteria={criteria} />;

  const { sort, ...filter } = criteria;
  const { maxPriceMinor } = applyQueryPrice(filter);
  const isFiltered = isFilterActive(filter);
  const emptyReason = isFiltered || hasOpenFilter ? "noMatch" : "noWines";
  const currencyCount = new Set(query.data?.map(({ wines }) => wines[0]?.currency)).size;
  const sortNote = t(
    sort === "price" && currencyCount > 1
      ? "wineSearch.mixedCurrencies"
      : `wineSearch.sort.${sort}`,
  );

  return (
    <View style={styles.container}>
      <PagedList
        // Other results start at the top of the list.
        key={`${centerRevision}/${query.data?.[0]?.id}`}
        query={query}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <WineResultItem result={item} sort={sort} maxPriceMinor={maxPriceMinor} />
        )}
        ListHeaderComponent={sort === "distance" ? null : <ListNote message={sortNote} />}
        emptyMessage={
          <StatusMessage
            icon="glass-wine"
            title={t(`wineSearch.${emptyReason}.title`, { radiusKm })}
            message={t(`wineSearch.${emptyReason}.message`)}
          >
            <WidenRadiusButton />
            {hasOpenFilter && (
              <ActionButton
                mode="text"
                label={t("wineSearch.includeClosed")}
                onPress={() => setOpenFilter(null)}
              />
            )}
            {isFiltered && (
              <ActionButton mode="text" label={t("wineSearch.showAll")} onPress={clearCriteria} />
            )}
          </StatusMessage>
        }
      />
      {query.isPlaceholderData && (
        <View style={styles.progress}>
          <ProgressBar indeterminate aria-label={t("common.loading")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  progress: { position: "absolute", top: 0, left: 0, right: 0, height: SPACING.xs },
});
