import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OperatorScreen } from "@/components/operator/OperatorScreen";
import { WineManager } from "@/components/operator/wines/WineManager";
import { WineTable } from "~/components/wines/WineTable";

export default function WineTableScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OperatorScreen title={t("operator.wines.title")}>
      {(venue) => <WineManager venue={venue} List={WineTable} />}
    </OperatorScreen>
  );
}
