import { useConnectivityStore } from "@/stores/connectivity-store";
import { getActiveSession } from "@/stores/session-store";
import { promptSignIn } from "@/stores/sign-in-prompt-store";
import { showToast } from "@/stores/toast-store";
import { i18n } from "./i18n";

/** Runs an action that needs an account and a connection. A guest signs in first, and the action then completes. */
export function runMemberAction(action: () => void): void {
  if (useConnectivityStore.getState().isOffline) showToast(i18n.t("common.unavailableOffline"));
  else if (getActiveSession()) action();
  else void promptSignIn().then((session) => session && action());
}
