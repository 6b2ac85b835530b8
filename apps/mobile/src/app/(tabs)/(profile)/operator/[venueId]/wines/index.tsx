import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OperatorScreen } from "@/components/operator/OperatorScreen";
import { WineManager } from "@/components/operator/wines/WineManager";

export default function OperatorWinesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OperatorScreen title={t("operator.wines.title")}>
      {(venue) => <WineManager venue={venue} />}
    </OperatorScreen>
  );
}
