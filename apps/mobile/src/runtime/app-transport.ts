import {
  createHttpTransport,
  hasErrorCode,
  isUnavailableError,
  type Transport,
} from "@decivino/common";
import type { Session } from "@decivino/validators";
import type { DeviceServices } from "@/device/device-services";
import { setOffline, useConnectivityStore } from "@/stores/connectivity-store";
import { expireSession, getActiveSession, useSessionStore } from "@/stores/session-store";
import { promptSignIn } from "@/stores/sign-in-prompt-store";
import { isDeletionRequested } from "./account-deletion";

function trackAvailability(sendRequest: Transport): Transport {
  let recoveryCount = 0;

  function recordResponse(): void {
    if (useConnectivityStore.getState().isOffline) recoveryCount += 1;
    setOffline(false);
  }

  return async (request) => {
    const initialRecoveryCount = recoveryCount;
    try {
      const result = await sendRequest(request);
      recordResponse();
      return result;
    } catch (error) {
      if (!isUnavailableError(error)) recordResponse();
      // A request sent during an outage can time out after the recovery.
      else if (recoveryCount === initialRecoveryCount) setOffline(true);
      throw error;
    }
  };
}

/** Resolves with whether the user of `rejectedSession` has a new session. */
async function renewSession(rejectedSession: Session): Promise<boolean> {
  // The token differs when the 401 arrives after a sign-out or a new sign-in.
  if (useSessionStore.getState().session?.token === rejectedSession.token) {
    expireSession();
    await promptSignIn();
  }
  return getActiveSession()?.user.id === rejectedSession.user.id;
}

/** On a 401, prompts for sign-in and repeats the request, but never as a different user. */
function retryAfterSignIn(sendRequest: Transport, onAccountDeleted: () => void): Transport {
  return async (request) => {
    const { session } = useSessionStore.getState();
    try {
      return await sendRequest(request);
    } catch (error) {
      if (!hasErrorCode(error, "unauthenticated")) throw error;
      if (isDeletionRequested() && session?.token === getActiveSession()?.token) onAccountDeleted();
      // A write without a session comes from a form that stayed open after a dismissed prompt.
      const isSignedIn = session
        ? await renewSession(session)
        : request.method !== "GET" && (await promptSignIn()) !== null;
      if (!isSignedIn) throw error;
      return sendRequest(request);
    }
  };
}

export function createAppTransport(
  { backendUrl, fetch }: DeviceServices,
  onAccountDeleted: () => void,
): Transport {
  const httpTransport = createHttpTransport({
    baseUrl: backendUrl,
    fetch,
    getToken: () => getActiveSession()?.token,
  });
  return retryAfterSignIn(trackAvailability(httpTransport), onAccountDeleted);
}
