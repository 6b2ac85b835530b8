import { noop } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { requestConfirmation } from "@/stores/confirmation-store";
import { useIsOffline } from "@/stores/connectivity-store";
import { endSession } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";

/** Returns a function that signs out on this device, whatever the backend answers. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { backendClient } = useAppRuntime();
  const isOffline = useIsOffline();

  function signOut(): void {
    // The request reads the token synchronously, and a 401 for an ended session prompts nothing.
    backendClient.auth.signOut().catch(noop);
    endSession();
    showToast(t("profile.signedOut"));
  }

  function confirmSignOut(): void {
    requestConfirmation({
      title: t("profile.signOutOffline.title"),
      message: t("profile.signOutOffline.message"),
      confirmLabel: t("profile.signOut"),
      onConfirm: () => signOut(),
    });
  }

  return isOffline ? confirmSignOut : signOut;
}
