import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";
import { NotificationSettings } from "@/components/subscriptions/NotificationSettings";

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen title={t("notifications.title")}>
      <NotificationSettings />
    </ProtectedScreen>
  );
}
