import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OperatorScreen } from "@/components/operator/OperatorScreen";
import { WineEditor } from "@/components/operator/wines/WineEditor";

export default function WineEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { wineId } = useLocalSearchParams<{ wineId: string }>();

  return (
    <OperatorScreen title={t("operator.wineForm.editTitle")}>
      {(venue) => <WineEditor venue={venue} wineId={wineId} />}
    </OperatorScreen>
  );
}
