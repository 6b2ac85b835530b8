import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchAreaScreen } from "@/components/discovery/SearchAreaScreen";
import { NearbyEvents } from "@/components/event/NearbyEvents";

export default function NearbyEventsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchAreaScreen title={t("common.tabs.events")}>
      {(center) => <NearbyEvents center={center} />}
    </SearchAreaScreen>
  );
}
