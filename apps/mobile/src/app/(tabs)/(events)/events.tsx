import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LocatingSkeleton } from "@/components/discovery/LocatingSkeleton";
import { Screen } from "@/components/kit/layout/Screen";

export default function NearbyEventsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen isTabRoot title={t("common.tabs.events")}>
      <LocatingSkeleton />
    </Screen>
  );
}
