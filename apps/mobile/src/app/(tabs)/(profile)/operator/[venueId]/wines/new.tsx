import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OperatorScreen } from "@/components/operator/OperatorScreen";
import { WineForm } from "@/components/operator/wines/WineForm";

export default function WineCreationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OperatorScreen title={t("operator.wineForm.newTitle")}>
      {(venue) => <WineForm venue={venue} />}
    </OperatorScreen>
  );
}
