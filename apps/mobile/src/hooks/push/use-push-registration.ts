import type { PushToken } from "@decivino/validators";
import { noop } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useIsOffline } from "@/stores/connectivity-store";
import { getActiveSession, useActiveToken } from "@/stores/session-store";
import { usePushPermissionStatus } from "./use-push-permission";

/** Binds the device token to the session on start, sign-in, permission, reconnection and rotation. */
export function usePushRegistration(): void {
  const { pushGateway } = useAppRuntime();
  const sessionToken = useActiveToken();
  const isPermitted = usePushPermissionStatus() === "granted";
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!sessionToken || !isPermitted || isOffline) return;

    function registerToken(pushToken: PushToken | null): void {
      if (pushToken && getActiveSession()) pushGateway.register(pushToken).catch(noop);
    }

    void pushGateway.getDeviceToken().then(registerToken);
    return pushGateway.subscribeToTokenChanges(registerToken);
  }, [pushGateway, sessionToken, isPermitted, isOffline]);
}
