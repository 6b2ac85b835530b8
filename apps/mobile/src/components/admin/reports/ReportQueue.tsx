import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueueList } from "@/components/admin/QueueList";
import { HideRatingSheet } from "@/components/admin/ratings/HideRatingSheet";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useAdminReportsQuery } from "@/hooks/admin/use-admin-queries";
import { AbuseReportCard } from "./AbuseReportCard";
import { ListingReportCard } from "./ListingReportCard";

export function ReportQueue(): ReactElement {
  const { t } = useTranslation();
  const reportsQuery = useAdminReportsQuery();
  const [ratingIdToHide, setRatingIdToHide] = useState<string | null>(null);

  return (
    <>
      <QueueList
        query={reportsQuery}
        renderCard={(report) =>
          report.rating ? (
            <AbuseReportCard
              report={report}
              rating={report.rating}
              onHide={() => setRatingIdToHide(report.targetId)}
            />
          ) : (
            <ListingReportCard report={report} />
          )
        }
        emptyMessage={
          <StatusMessage
            icon="check-all"
            title={t("admin.reports.empty")}
            message={t("admin.reports.emptyHint")}
          />
        }
      />
      {ratingIdToHide !== null && (
        <HideRatingSheet ratingId={ratingIdToHide} onDismiss={() => setRatingIdToHide(null)} />
      )}
    </>
  );
}
