import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EventCopyForm } from "@/components/operator/events/EventCopyForm";
import { EventForm } from "@/components/operator/events/EventForm";
import { OperatorScreen } from "@/components/operator/OperatorScreen";

export default function EventCreationScreen(): ReactElement {
  const { t } = useTranslation();
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();

  return (
    <OperatorScreen title={t("operator.events.add")}>
      {(venue) =>
        templateId ? (
          <EventCopyForm venue={venue} templateId={templateId} />
        ) : (
          <EventForm venue={venue} />
        )
      }
    </OperatorScreen>
  );
}
