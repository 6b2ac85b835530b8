import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OwnClaimList } from "@/components/claim/OwnClaimList";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";

export default function OwnClaimsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen title={t("profile.claims")}>
      <OwnClaimList />
    </ProtectedScreen>
  );
}
