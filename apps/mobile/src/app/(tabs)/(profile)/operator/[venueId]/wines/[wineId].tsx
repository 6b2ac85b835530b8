import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundMessage } from "@/components/kit/status/NotFoundMessage";
import { OperatorScreen } from "@/components/operator/OperatorScreen";
import { WineForm } from "@/components/operator/wines/WineForm";

export default function WineEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { wineId } = useLocalSearchParams<{ wineId: string }>();

  return (
    <OperatorScreen title={t("operator.wineForm.editTitle")}>
      {(venue) => {
        const wine = venue.wines.find(({ id }) => id === wineId);
        return wine ? <WineForm venue={venue} wine={wine} /> : <NotFoundMessage />;
      }}
    </OperatorScreen>
  );
}
