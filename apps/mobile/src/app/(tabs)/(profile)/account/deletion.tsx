import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessGuard } from "@/components/AccessGuard";
import { AccountDeletion } from "@/components/profile/AccountDeletion";
import { Screen } from "@/components/Screen";

export default function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <AccessGuard minimumRole="member">
      <Screen title={t("profile.deletion.title")}>
        <AccountDeletion />
      </Screen>
    </AccessGuard>
  );
}
