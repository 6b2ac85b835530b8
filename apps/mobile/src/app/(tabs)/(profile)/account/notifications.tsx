import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessGuard } from "@/components/AccessGuard";
import { NotificationSettings } from "@/components/subscriptions/NotificationSettings";
import { Screen } from "@/components/Screen";

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <AccessGuard minimumRole="member">
      <Screen title={t("notifications.title")}>
        <NotificationSettings />
      </Screen>
    </AccessGuard>
  );
}
