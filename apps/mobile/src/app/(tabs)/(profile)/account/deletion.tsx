import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccountDeletion } from "@/components/profile/AccountDeletion";
import { ProtectedScreen } from "@/components/ProtectedScreen";

export default function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen title={t("profile.deletion.title")}>
      <AccountDeletion />
    </ProtectedScreen>
  );
}
