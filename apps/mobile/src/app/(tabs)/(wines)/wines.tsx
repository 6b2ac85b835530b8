import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";

export default function WinesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTabRoot title={t("common.tabs.wines")}>
      <Skeleton />
    </Screen>
  );
}
