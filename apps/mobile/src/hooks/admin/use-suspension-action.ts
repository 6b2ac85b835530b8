import type { AdminUser } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import type { MenuAction } from "@/lib/menu-action";
import { requestConfirmation } from "@/stores/confirmation-store";
import { useIsOffline } from "@/stores/connectivity-store";
import { useCurrentUser } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";

export type UserRelation = "author" | "replyAuthor" | "operator" | "claimant" | "reporter";

export function useToggleSuspensionMutation(): UseMutationResult<AdminUser, Error, AdminUser> {
  const { t } = useTranslation();
  const { admin } = useAppRuntime().backendClient;
  return useMutation({
    mutationFn: ({ id, suspended }: AdminUser) =>
      admin.setUserSuspended(id, { suspended: !suspended }),
    onSuccess: ({ email, suspended }) =>
      showToast(t(`admin.users.${suspended ? "suspended" : "reinstated"}`, { email })),
  });
}

/** Returns a factory of the menu action that suspends a user after confirmation, or reinstates them. */
export function useSuspensionAction(): (user: AdminUser, relation: UserRelation) => MenuAction {
  const { t } = useTranslation();
  const administratorId = useCurrentUser()?.id;
  const isOffline = useIsOffline();
  const { mutate: toggleSuspension } = useToggleSuspensionMutation();

  function requestSuspension(user: AdminUser): void {
    requestConfirmation({
      title: t("admin.users.suspension.title"),
      message: t("admin.users.suspension.message", { email: user.email }),
      confirmLabel: t("admin.users.suspension.confirm"),
      isDestructive: true,
      onConfirm: () => toggleSuspension(user),
    });
  }

  return (user, relation) => ({
    icon: user.suspended ? "account-check-outline" : "account-cancel-outline",
    title: user.suspended ? t("admin.users.reinstate") : t(`admin.users.suspend.${relation}`),
    description: user.email,
    isDestructive: !user.suspended,
    disabled: isOffline || user.id === administratorId,
    onPress: () => (user.suspended ? toggleSuspension(user) : requestSuspension(user)),
  });
}
