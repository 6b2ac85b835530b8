import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { getDeviceDate } from "@/lib/time/device-time";
import { RATINGS_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";
import { endSession } from "@/stores/session-store";
import { closeSignInPrompt } from "@/stores/sign-in-prompt-store";
import { showToast } from "@/stores/toast-store";

/** Opens the share sheet with the account's data as a JSON file. */
export function useExportDataMutation(): UseMutationResult<void, Error, void> {
  const { backendClient, sharing } = useAppRuntime();
  return useMutation({
    meta: { hasOwnInvalidation: true },
    async mutationFn() {
      const accountExport = await backendClient.account.exportData();
      await sharing.shareFile({
        name: `decivino-${getDeviceDate(new Date(accountExport.exportedAt))}.json`,
        mimeType: "application/json",
        bytes: new TextEncoder().encode(JSON.stringify(accountExport, null, 2)),
      });
    },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  return useMutation({
    // The default invalidation would refetch with the revoked token.
    meta: { hasOwnInvalidation: true },
    mutationFn: backendClient.account.deleteAccount,
    onSuccess() {
      endSession();
      // A request that ran beside the deletion may have received a 401.
      closeSignInPrompt();
      void queryClient.resetQueries({ queryKey: RATINGS_KEY_PREFIX });
      void queryClient.invalidateQueries();
      showToast(t("profile.deletion.done"));
    },
  });
}
