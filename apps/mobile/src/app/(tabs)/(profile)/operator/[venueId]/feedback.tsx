import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FeedbackTabs } from "@/components/operator/feedback/FeedbackTabs";
import { OperatorScreen } from "@/components/operator/OperatorScreen";

export default function FeedbackScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();

  return (
    <OperatorScreen title={t("operator.feedback.title")}>
      <FeedbackTabs venueId={venueId} />
    </OperatorScreen>
  );
}
