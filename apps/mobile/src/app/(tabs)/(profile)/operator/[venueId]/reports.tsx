import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OperatorScreen } from "@/components/operator/OperatorScreen";
import { VenueReportList } from "@/components/operator/reports/VenueReportList";

export default function VenueReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();

  return (
    <OperatorScreen title={t("operator.reports.title")}>
      <VenueReportList venueId={venueId} />
    </OperatorScreen>
  );
}
