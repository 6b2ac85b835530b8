import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OperatorScreen } from "@/components/operator/OperatorScreen";
import { VenueProfileForm } from "@/components/operator/profile/VenueProfileForm";

export default function VenueProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OperatorScreen title={t("operator.profile.title")}>
      {(venue) => <VenueProfileForm venue={venue} />}
    </OperatorScreen>
  );
}
