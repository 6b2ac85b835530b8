import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NewVenueClaimForm } from "@/components/claim/NewVenueClaimForm";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";

export default function NewVenueClaimScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen title={t("profile.listVenue")}>
      <NewVenueClaimForm />
    </ProtectedScreen>
  );
}
