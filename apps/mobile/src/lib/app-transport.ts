import {
  createHttpTransport,
  hasErrorCode,
  isUnavailableError,
  type Transport,
} from "@decivino/common";
import type { DeviceServices } from "@/device/device-services";
import { setOffline } from "@/stores/connectivity-store";
import { expireSession, getActiveSession, useSessionStore } from "@/stores/session-store";
import { promptSignIn } from "@/stores/sign-in-prompt-store";

function trackAvailability(sendRequest: Transport): Transport {
  return async (request) => {
    try {
      const result = await sendRequest(request);
      setOffline(false);
      return result;
    } catch (error) {
      setOffline(isUnavailableError(error));
      throw error;
    }
  };
}

/** On a 401, prompts for sign-in and repeats the request if the same user signs in again. */
function renewExpiredSession(sendRequest: Transport): Transport {
  return async (request) => {
    const requestSession = useSessionStore.getState().session;
    try {
      return await sendRequest(request);
    } catch (error) {
      const isCurrentSession =
        requestSession && requestSession.token === useSessionStore.getState().session?.token;
      if (!isCurrentSession || !hasErrorCode(error, "unauthenticated")) throw error;

      expireSession();
      const renewedSession = await promptSignIn();
      if (renewedSession?.user.id !== requestSession.user.id) throw error;
      return sendRequest(request);
    }
  };
}

export function createAppTransport({ backendUrl, fetch }: DeviceServices): Transport {
  const httpTransport = createHttpTransport({
    baseUrl: backendUrl,
    fetch,
    getToken: () => getActiveSession()?.token,
  });
  return renewExpiredSession(trackAvailability(httpTransport));
}
