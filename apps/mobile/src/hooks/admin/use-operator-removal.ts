import type { AdminUser, AdminVenue } from "@decivino/validators";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { updatePagedItems } from "@/runtime/query-cache/update-paged-items";
import { requestConfirmation } from "@/stores/confirmation-store";
import { showToast } from "@/stores/toast-store";
import { getQueueKeyPrefix } from "./use-admin-queries";

type OperatorLink = { venue: AdminVenue; operator: AdminUser };

/** Returns a function that removes an operator from a venue after confirmation. */
export function useOperatorRemoval(): (link: OperatorLink) => void {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const { mutate } = useMutation({
    mutationFn: ({ venue, operator }: OperatorLink) =>
      backendClient.admin.removeOperator(venue.id, operator.id),
    onSuccess(_result, link) {
      updatePagedItems<AdminVenue>(queryClient, getQueueKeyPrefix("venues"), (venue) =>
        venue.id === link.venue.id
          ? { ...venue, operators: venue.operators.filter(({ id }) => id !== link.operator.id) }
          : venue,
      );
      showToast(t("admin.operatorRemoval.done"));
    },
  });

  return (link) =>
    requestConfirmation({
      title: t("admin.operatorRemoval.title"),
      message: t("admin.operatorRemoval.message", {
        email: link.operator.email,
        name: link.venue.name,
      }),
      confirmLabel: t("admin.remove"),
      isDestructive: true,
      onConfirm: () => mutate(link),
    });
}
