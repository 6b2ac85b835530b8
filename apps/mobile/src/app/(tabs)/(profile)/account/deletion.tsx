import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";
import { AccountDeletion } from "@/components/profile/AccountDeletion";

export default function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen title={t("profile.deletion.title")}>
      <AccountDeletion />
    </ProtectedScreen>
  );
}
