import { isStandardReportReason, type AdminReport } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ActionButtonProps } from "@/components/kit/controls/ActionButton";
import { DecisionButtons } from "@/components/kit/controls/DecisionButtons";
import { Notice } from "@/components/kit/status/Notice";
import { useResolveReportMutation } from "@/hooks/admin/use-resolve-report-mutation";
import { formatTimestampDate } from "@/lib/time/device-time";
import { useLanguage } from "@/stores/preferences-store";
import { ReporterList } from "./ReporterList";

type ReportDecisionProps = {
  report: AdminReport;
  /** Labels the button that resolves the report and changes nothing else. */
  resolveLabel: string;
  correctiveAction: ActionButtonProps;
};

export function ReportDecision({
  report,
  resolveLabel,
  correctiveAction,
}: ReportDecisionProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useResolveReportMutation();
  const reason = isStandardReportReason(report.reason)
    ? t(`moderation.reason.${report.reason}`)
    : report.reason;
  const reasonText =
    report.targetType === "reply" ? t("admin.reports.replyReason", { reason }) : reason;
  const date = formatTimestampDate(report.createdAt, useLanguage());

  return (
    <>
      <Notice
        tone="warning"
        icon="flag-outline"
        message={`${reasonText}\n${t("operator.reports.count", { count: report.reportCount, date })}`}
      />
      <ReporterList reporters={report.reporters} />
      <DecisionButtons
        secondary={{
          label: resolveLabel,
          isPending: isPending && variables.report.id === report.id,
          onPress: () => mutate({ report }),
        }}
        primary={correctiveAction}
      />
    </>
  );
}
