import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { navigateBack } from "@/lib/navigation";
import { StatusMessage } from "./StatusMessage";

export function NotFoundMessage(): ReactElement {
  const { t } = useTranslation();

  return (
    <StatusMessage
      icon="map-marker-question-outline"
      title={t("common.notFound.title")}
      message={t("common.notFound.message")}
    >
      <ActionButton mode="tonal" label={t("common.notFound.action")} onPress={navigateBack} />
    </StatusMessage>
  );
}
