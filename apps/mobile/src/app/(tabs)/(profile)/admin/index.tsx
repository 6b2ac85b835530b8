import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AdminQueue } from "@/components/admin/AdminQueue";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";

export default function AdminQueueScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen minimumRole="admin" title={t("profile.adminQueue")}>
      <AdminQueue />
    </ProtectedScreen>
  );
}
