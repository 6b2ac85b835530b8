import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { VenueImport } from "@/components/admin/venue-import/VenueImport";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";

export default function VenueImportScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen minimumRole="admin" title={t("venueImport.title")}>
      <VenueImport />
    </ProtectedScreen>
  );
}
