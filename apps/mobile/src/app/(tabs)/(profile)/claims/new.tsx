import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessGuard } from "@/components/AccessGuard";
import { NewVenueClaimForm } from "@/components/claim/NewVenueClaimForm";
import { Screen } from "@/components/Screen";

export default function NewVenueClaimScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <AccessGuard minimumRole="member">
      <Screen title={t("profile.listVenue")}>
        <NewVenueClaimForm />
      </Screen>
    </AccessGuard>
  );
}
