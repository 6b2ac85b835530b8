import type { CreateReportInput, Report, VenueRating, WineRating } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { RATINGS_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";
import { updatePagedItems } from "@/runtime/query-cache/update-paged-items";
import { showToast } from "@/stores/toast-store";

/** Removes a reported rating or reply from every cached list. A repeated report has no second effect. */
export function useReportMutation(): UseMutationResult<Report, Error, CreateReportInput> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (report) => backendClient.reports.createReport(report),
    onSuccess({ targetType, targetId }) {
      updatePagedItems<WineRating | VenueRating>(queryClient, RATINGS_KEY_PREFIX, (rating) => {
        if (rating.id !== targetId) return rating;
        return targetType === "reply" ? { ...rating, operatorReply: null } : null;
      });
      showToast(t("moderation.report.sent"));
    },
  });
}
