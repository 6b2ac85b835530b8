import type { CreateReportInput, VenueRating, WineRating } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { RATINGS_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";
import { updatePagedItems } from "@/runtime/query-cache/update-paged-items";
import { showToast } from "@/stores/toast-store";
import { useUnblockMutation, type RatingAuthor } from "./use-blocks";

type ReportRequest = { report: CreateReportInput | null; blockedAuthor: RatingAuthor | undefined };

/**
 * Sends a report, blocks an author, or both. The content leaves the cached lists only once both
 * have succeeded, because its card holds the only control that can repeat them.
 */
export function useReportMutation(): UseMutationResult<void, Error, ReportRequest> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const { mutate: unblockUser } = useUnblockMutation();
  const [id] = useState(randomUUID);

  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn({ report, blockedAuthor }) {
      if (report) await backendClient.reports.createReport({ ...report, id });
      if (blockedAuthor) await backendClient.blocks.blockUser(blockedAuthor.userId);
    },
    onSuccess(_result, { report, blockedAuthor }) {
      updatePagedItems<WineRating | VenueRating>(queryClient, RATINGS_KEY_PREFIX, (rating) => {
        if (rating.userId === blockedAuthor?.userId) return null;
        if (rating.id !== report?.targetId) return rating;
        return report.targetType === "reply" ? { ...rating, operatorReply: null } : null;
      });
      if (!blockedAuthor) return showToast(t("moderation.report.sent"));
      const name = blockedAuthor.displayName ?? t("vocabulary.anonymousAuthor");
      if (report) return showToast(t("moderation.report.sentAndBlocked", { name }));
      showToast(t("moderation.block.blocked", { name }), {
        label: t("common.undo"),
        onPress: () => unblockUser(blockedAuthor),
      });
    },
  });
}
