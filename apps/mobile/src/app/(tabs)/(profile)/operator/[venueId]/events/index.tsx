import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EventManager } from "@/components/operator/events/EventManager";
import { OperatorScreen } from "@/components/operator/OperatorScreen";

export default function OperatorEventsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OperatorScreen title={t("operator.events.title")}>
      {(venue) => <EventManager venue={venue} />}
    </OperatorScreen>
  );
}
