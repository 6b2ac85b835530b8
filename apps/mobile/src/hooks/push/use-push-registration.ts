import type { PushToken } from "@decivino/validators";
import { noop } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { i18n } from "@/runtime/i18n";
import { useIsOffline } from "@/stores/connectivity-store";
import { useLanguage } from "@/stores/preferences-store";
import { setTokenRegistered, usePushStore } from "@/stores/push-store";
import { getActiveSession, useActiveToken, useCurrentUser } from "@/stores/session-store";
import { usePushPermissionStatus } from "./use-push-permission";

/**
 * Binds the device token and language to the session whenever one of them changes, and on
 * permission and reconnection.
 * After a sign-out, which may never reach the backend, it invalidates the token.
 */
export function usePushRegistration(): void {
  const { pushGateway } = useAppRuntime();
  const sessionToken = useActiveToken();
  const isGuest = useCurrentUser() === null;
  const isPermitted = usePushPermissionStatus() === "granted";
  const isOffline = useIsOffline();
  const language = useLanguage();

  useEffect(() => {
    if (!sessionToken || !isPermitted || isOffline) return;

    function registerToken(pushToken: PushToken | null): void {
      if (!pushToken || !getActiveSession()) return;
      setTokenRegistered(true);
      pushGateway
        .register({ ...pushToken, language }, i18n.t("notifications.venueEvents"))
        .catch(noop);
    }

    void pushGateway.getDeviceToken().then(registerToken);
    return pushGateway.subscribeToTokenChanges(registerToken);
  }, [pushGateway, sessionToken, isPermitted, isOffline, language]);

  // `isOffline` is a dependency so that a failed invalidation is repeated on reconnection.
  useEffect(() => {
    if (isGuest && usePushStore.getState().isTokenRegistered)
      pushGateway
        .invalidateDeviceToken()
        .then(() => setTokenRegistered(getActiveSession() !== null), noop);
  }, [pushGateway, isGuest, isOffline]);
}
