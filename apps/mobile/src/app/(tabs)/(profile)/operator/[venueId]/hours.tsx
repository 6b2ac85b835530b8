import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { HoursForm } from "@/components/operator/hours/HoursForm";
import { OperatorScreen } from "@/components/operator/OperatorScreen";

export default function HoursScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OperatorScreen title={t("operator.hours.title")}>
      {(venue) => <HoursForm venue={venue} />}
    </OperatorScreen>
  );
}
