import type { Coordinates } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { WidenRadiusButton } from "@/components/discovery/WidenRadiusButton";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { PagedList } from "@/components/kit/layout/PagedList";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useWineSearchQuery, type WineCriteria } from "@/hooks/wines/use-wine-search-query";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { useSearchRadius } from "@/stores/search-store";
import { CachedWineResults } from "./CachedWineResults";
import { ListNote } from "./ListNote";
import { WineResultCard } from "./WineResultCard";

type WineResultsProps = { center: Coordinates; criteria: WineCriteria; onClear: () => void };

export function WineResults({ center, criteria, onClear }: WineResultsProps): ReactElement {
  const { t } = useTranslation();
  const radiusKm = useSearchRadius();
  const isOffline = useIsOffline();
  const area = { center, radiusKm };
  const query = useWineSearchQuery(area, criteria);
  if (isOffline && (query.data === undefined || query.isPlaceholderData))
    return <CachedWineResults area={area} criteria={criteria} />;

  const { q, colour, sparkling, sort } = criteria;
  const isFiltered = [q, colour, sparkling].some((value) => value !== undefined);
  const currencyCount = new Set(query.data?.map(({ currency }) => currency)).size;

  return (
    <View style={styles.container}>
      <PagedList
        // Other results start at the top of the list.
        key={query.data?.[0]?.id}
        query={query}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <WineResultCard wine={item} />}
        ListHeaderComponent={
          sort === "price" && currencyCount > 1 ? (
            <ListNote message={t("wineSearch.mixedCurrencies")} />
          ) : null
        }
        emptyMessage={
          <StatusMessage
            icon="glass-wine"
            title={t(`wineSearch.${isFiltered ? "noMatch" : "noWines"}.title`, { radiusKm })}
            message={t(`wineSearch.${isFiltered ? "noMatch" : "noWines"}.message`)}
          >
            <WidenRadiusButton />
            {isFiltered && (
              <ActionButton mode="text" label={t("wineSearch.showAll")} onPress={onClear} />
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
