import type { AdminRating, AdminReport } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ModeratedRatingCard } from "@/components/admin/ratings/ModeratedRatingCard";
import { useReplyRemoval } from "@/hooks/admin/use-rating-moderation";
import { ReportDecision } from "./ReportDecision";

type AbuseReportCardProps = { report: AdminReport; rating: AdminRating; onHide: () => void };

/** A report of a rating or of its reply. */
export function AbuseReportCard({ report, rating, onHide }: AbuseReportCardProps): ReactElement {
  const { t } = useTranslation();
  const requestReplyRemoval = useReplyRemoval();

  return (
    <ModeratedRatingCard rating={rating} onHide={onHide}>
      <ReportDecision
        report={report}
        resolveLabel={t("admin.reports.keep")}
        correctiveAction={
          report.targetType === "reply"
            ? {
                label: t("admin.replyRemoval.action"),
                onPress: () => requestReplyRemoval(rating.id),
              }
            : { label: t("admin.ratings.hide"), onPress: onHide }
        }
      />
    </ModeratedRatingCard>
  );
}
