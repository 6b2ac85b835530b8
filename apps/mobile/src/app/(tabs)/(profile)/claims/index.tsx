import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessGuard } from "@/components/AccessGuard";
import { OwnClaimList } from "@/components/claim/OwnClaimList";
import { Screen } from "@/components/Screen";

export default function OwnClaimsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <AccessGuard minimumRole="member">
      <Screen title={t("profile.claims")}>
        <OwnClaimList />
      </Screen>
    </AccessGuard>
  );
}
