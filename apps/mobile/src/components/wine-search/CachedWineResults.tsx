import { applyQueryPrice } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CardList } from "@/components/kit/layout/CardList";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import type { SearchArea } from "@/device/map-view";
import { useCachedWineSearch } from "@/hooks/wines/use-cached-wine-search";
import type { WineCriteria } from "@/lib/wine-search/wine-results";
import { ListNote } from "./ListNote";
import { WineResultItem } from "./WineResultItem";

type CachedWineResultsProps = { area: SearchArea; criteria: WineCriteria };

export function CachedWineResults({ area, criteria }: CachedWineResultsProps): ReactElement {
  const { t } = useTranslation();
  const results = useCachedWineSearch(area, criteria);
  const message = t("wineSearch.offline.message");
  const { maxPriceMinor } = applyQueryPrice(criteria);

  return (
    <CardList
      key={results[0]?.id}
      data={results}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => (
        <WineResultItem result={item} sort={criteria.sort} maxPriceMinor={maxPriceMinor} />
      )}
      ListHeaderComponent={results.length > 0 ? <ListNote message={message} /> : null}
      ListEmptyComponent={
        <StatusMessage
          icon="cloud-off-outline"
          title={t("wineSearch.offline.title")}
          message={message}
        />
      }
    />
  );
}
