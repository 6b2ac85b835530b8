import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NewVenueForm } from "@/components/admin/venues/NewVenueForm";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";

export default function NewVenueScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen minimumRole="admin" title={t("admin.newVenue.title")}>
      <NewVenueForm />
    </ProtectedScreen>
  );
}
