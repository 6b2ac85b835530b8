import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { PermissionStatus } from "@/device/device-services";
import { useAppRuntime } from "@/hooks/use-app-runtime";

const PUSH_PERMISSION_QUERY_KEY = ["pushPermission"];

/** Read again on each return to the foreground, because the system settings can change it. */
export function usePushPermissionStatus(): PermissionStatus | undefined {
  const { pushGateway } = useAppRuntime();
  return useQuery({
    queryKey: PUSH_PERMISSION_QUERY_KEY,
    queryFn: () => pushGateway.getPermissionStatus(),
    staleTime: 0,
  }).data;
}

/** The system shows its prompt only while the status is undetermined. */
export function usePushPermissionMutation(): UseMutationResult<PermissionStatus, Error, void> {
  const { t } = useTranslation();
  const { pushGateway, queryClient } = useAppRuntime();
  return useMutation({
    meta: { hasOwnInvalidation: true },
    mutationFn: () => pushGateway.requestPermission(t("notifications.venueEvents")),
    onSuccess: (status) => queryClient.setQueryData(PUSH_PERMISSION_QUERY_KEY, status),
  });
}
