import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { Notice } from "@/components/kit/status/Notice";

type PinReminderProps = { venueId: string };

export function PinReminder({ venueId }: PinReminderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice
      tone="warning"
      icon="map-marker-question-outline"
      message={t("operator.position.reminder")}
    >
      <WriteButton
        icon="map-marker-outline"
        label={t("operator.position.action")}
        onPress={() => router.push(`/operator/${venueId}/position`)}
      />
    </Notice>
  );
}
