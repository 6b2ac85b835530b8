import type { BackendClient } from "@decivino/common";
import { noop } from "@tanstack/react-query";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import type { Unsubscribe } from "@/device/device-services";
import { useConnectivityStore } from "@/stores/connectivity-store";
import {
  addPendingRevocation,
  removePendingRevocation,
  useRevocationStore,
} from "@/stores/revocation-store";
import { endSession, getActiveSession } from "@/stores/session-store";

/** Ends the session on this device, and keeps only the digest that revokes it on the backend. */
export async function signOut(): Promise<void> {
  const token = getActiveSession()?.token;
  if (token) addPendingRevocation(await digestStringAsync(CryptoDigestAlgorithm.SHA256, token));
  endSession();
}

/** Sends the pending revocations now, after each sign-out and on each reconnection. */
export function startSessionRevocation({ auth }: BackendClient): Unsubscribe {
  const sentDigests = new Set<string>();

  function sendRevocations(): void {
    if (useConnectivityStore.getState().isOffline) return;
    for (const tokenDigest of useRevocationStore.getState().tokenDigests) {
      if (sentDigests.has(tokenDigest)) continue;
      sentDigests.add(tokenDigest);
      void auth
        .revokeSession({ tokenDigest })
        .then(() => removePendingRevocation(tokenDigest), noop)
        .finally(() => sentDigests.delete(tokenDigest));
    }
  }

  sendRevocations();
  const unsubscribeFromRevocations = useRevocationStore.subscribe(sendRevocations);
  const unsubscribeFromConnectivity = useConnectivityStore.subscribe(sendRevocations);
  return () => {
    unsubscribeFromRevocations();
    unsubscribeFromConnectivity();
  };
}
