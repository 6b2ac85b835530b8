import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OperatorScreen } from "@/components/operator/OperatorScreen";
import { VenuePositionForm } from "@/components/operator/profile/VenuePositionForm";

export default function VenuePositionScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OperatorScreen title={t("operator.position.action")}>
      {(venue) => <VenuePositionForm venue={venue} />}
    </OperatorScreen>
  );
}
