import type { AdminReport } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { updatePagedItems } from "@/runtime/query-cache/update-paged-items";
import { showToast } from "@/stores/toast-store";
import { getQueueKeyPrefix } from "./use-admin-queries";

type ReportResolution = { report: AdminReport; hidesVenue?: boolean };

export function useResolveReportMutation(): UseMutationResult<void, Error, ReportResolution> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    async mutationFn({ report, hidesVenue }) {
      if (hidesVenue)
        await backendClient.admin.setVenueStatus(report.venueId, {
          status: "hidden",
          reason: t("reasons.closed"),
        });
      await backendClient.admin.resolveReport(report.id);
    },
    onSuccess(_result, { report: { id, venueName }, hidesVenue }) {
      updatePagedItems<AdminReport>(queryClient, getQueueKeyPrefix("reports"), (report) =>
        report.id === id ? null : report,
      );
      showToast(
        hidesVenue
          ? t("admin.venues.changed.hidden", { name: venueName })
          : t("operator.reports.resolved"),
      );
    },
  });
}
