import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";
import { SubscriptionList } from "@/components/subscriptions/SubscriptionList";

export default function SubscriptionsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen title={t("subscriptions.title")}>
      <SubscriptionList />
    </ProtectedScreen>
  );
}
