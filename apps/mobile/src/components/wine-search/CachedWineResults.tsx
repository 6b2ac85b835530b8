import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CardList } from "@/components/kit/layout/CardList";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import type { SearchArea } from "@/device/map-view";
import { useCachedWineSearch } from "@/hooks/wines/use-cached-wine-search";
import type { WineCriteria } from "@/hooks/wines/use-wine-search-query";
import { ListNote } from "./ListNote";
import { WineResultCard } from "./WineResultCard";

type CachedWineResultsProps = { area: SearchArea; criteria: WineCriteria };

export function CachedWineResults({ area, criteria }: CachedWineResultsProps): ReactElement {
  const { t } = useTranslation();
  const wines = useCachedWineSearch(area, criteria);
  const message = t("wineSearch.offline.message");

  return (
    <CardList
      key={wines[0]?.id}
      data={wines}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <WineResultCard wine={item} />}
      ListHeaderComponent={wines.length > 0 ? <ListNote message={message} /> : null}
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
