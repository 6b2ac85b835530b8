import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessGuard } from "@/components/AccessGuard";
import { SubscriptionList } from "@/components/subscriptions/SubscriptionList";
import { Screen } from "@/components/Screen";

export default function SubscriptionsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <AccessGuard minimumRole="member">
      <Screen title={t("subscriptions.title")}>
        <SubscriptionList />
      </Screen>
    </AccessGuard>
  );
}
