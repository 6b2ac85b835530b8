import { useTranslation } from "react-i18next";
import { signOut } from "@/runtime/session-revocation";
import { requestConfirmation } from "@/stores/confirmation-store";
import { useIsOffline } from "@/stores/connectivity-store";
import { showToast } from "@/stores/toast-store";

/** Returns a function that signs out on this device, whatever the backend answers. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  function startSignOut(): void {
    void signOut().then(() => showToast(t("profile.signedOut")));
  }

  function confirmSignOut(): void {
    requestConfirmation({
      title: t("profile.signOutOffline.title"),
      message: t("profile.signOutOffline.message"),
      confirmLabel: t("profile.signOut"),
      onConfirm: startSignOut,
    });
  }

  return isOffline ? confirmSignOut : startSignOut;
}
