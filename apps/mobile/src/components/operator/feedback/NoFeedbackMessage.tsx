import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusMessage } from "@/components/kit/status/StatusMessage";

export function NoFeedbackMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="star-outline"
      title={t("vocabulary.noRatings")}
      message={t("operator.feedback.emptyHint")}
    />
  );
}
