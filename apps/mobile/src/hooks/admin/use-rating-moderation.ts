import type { AdminRating, AdminReport, ModerateRatingRequest, Report } from "@decivino/validators";
import { useMutation, type QueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { updatePagedItems } from "@/runtime/query-cache/update-paged-items";
import { requestConfirmation } from "@/stores/confirmation-store";
import { showToast } from "@/stores/toast-store";
import { getQueueKeyPrefix } from "./use-admin-queries";

/** The backend resolves the reports of a hidden rating and of a removed reply. */
function removeCachedReports(
  queryClient: QueryClient,
  targetType: Report["targetType"],
  targetId: string,
): void {
  updatePagedItems<AdminReport>(queryClient, getQueueKeyPrefix("reports"), (report) =>
    report.targetType === targetType && report.targetId === targetId ? null : report,
  );
}

export function useModerateRatingMutation(meta?: {
  hasInlineError: boolean;
}): UseMutationResult<AdminRating, Error, ModerateRatingRequest & { ratingId: string }> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    meta,
    mutationFn: ({ ratingId, ...request }) => backendClient.admin.moderateRating(ratingId, request),
    onSuccess(moderatedRating) {
      const { id, hidden } = moderatedRating;
      updatePagedItems<AdminRating>(queryClient, getQueueKeyPrefix("ratings"), (rating) =>
        rating.id === id ? moderatedRating : rating,
      );
      if (hidden) removeCachedReports(queryClient, "rating", id);
      showToast(t(`admin.ratings.${hidden ? "hidden" : "restored"}`));
    },
  });
}

/** Returns a function that removes the reply to a venue rating after confirmation. */
export function useReplyRemoval(): (ratingId: string) => void {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const { mutate } = useMutation({
    mutationFn: backendClient.operator.deleteReply,
    onSuccess(_result, ratingId) {
      updatePagedItems<AdminRating>(queryClient, getQueueKeyPrefix("ratings"), (rating) =>
        rating.id === ratingId ? { ...rating, operatorReply: null, replyAuthor: null } : rating,
      );
      removeCachedReports(queryClient, "reply", ratingId);
      showToast(t("admin.replyRemoval.done"));
    },
  });

  return (ratingId) =>
    requestConfirmation({
      title: t("admin.replyRemoval.title"),
      message: t("admin.replyRemoval.message"),
      confirmLabel: t("admin.remove"),
      isDestructive: true,
      onConfirm: () => mutate(ratingId),
    });
}
