import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchAreaScreen } from "@/components/discovery/SearchAreaScreen";
import { WineSearch } from "@/components/wine-search/WineSearch";

export default function WineSearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchAreaScreen title={t("common.tabs.wines")}>
      {(center) => <WineSearch center={center} />}
    </SearchAreaScreen>
  );
}
