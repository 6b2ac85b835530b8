import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessGuard } from "@/components/AccessGuard";
import { AdminQueue } from "@/components/admin/AdminQueue";
import { Screen } from "@/components/Screen";

export default function AdminQueueScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <AccessGuard minimumRole="admin">
      <Screen title={t("profile.adminQueue")}>
        <AdminQueue />
      </Screen>
    </AccessGuard>
  );
}
