import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { getDeviceDate } from "@/lib/time/device-time";
import { finishAccountDeletion, requestAccountDeletion } from "@/runtime/account-deletion";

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
  const { backendClient, queryClient } = useAppRuntime();
  return useMutation({
    // The default invalidation would refetch with the revoked token.
    meta: { hasInlineError: true, hasOwnInvalidation: true },
    mutationFn: () => requestAccountDeletion(backendClient),
    onSuccess: () => finishAccountDeletion(queryClient),
  });
}
