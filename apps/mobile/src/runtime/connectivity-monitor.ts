import type { BackendClient } from "@decivino/common";
import { focusManager, noop, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import type { NetworkMonitor, Unsubscribe } from "@/device/device-services";
import { setOffline, useConnectivityStore } from "@/stores/connectivity-store";

const HEALTH_CHECK_INTERVAL_MS = 5000;

/** Polls the backend while offline, and refetches stale queries on recovery and on return to the foreground. */
export function startConnectivityMonitor(
  network: NetworkMonitor,
  backendClient: BackendClient,
): Unsubscribe {
  let hasConnection = true;

  function checkBackendHealth(): void {
    if (!useConnectivityStore.getState().isOffline || !hasConnection || !focusManager.isFocused())
      return;
    // The transport records the outcome in the connectivity store.
    backendClient.service.checkHealth().catch(noop);
  }

  const healthCheckTimer = setInterval(checkBackendHealth, HEALTH_CHECK_INTERVAL_MS);
  const unsubscribeFromStore = useConnectivityStore.subscribe(({ isOffline }) => {
    onlineManager.setOnline(!isOffline);
    // The response may predate the disconnection, or the device's report may be wrong.
    if (!isOffline && !hasConnection) backendClient.service.checkHealth().catch(noop);
  });
  const appStateSubscription = AppState.addEventListener("change", (status) => {
    focusManager.setFocused(status === "active");
    checkBackendHealth();
  });
  const unsubscribeFromNetwork = network.subscribeToConnection((isConnected) => {
    hasConnection = isConnected;
    if (isConnected) checkBackendHealth();
    else setOffline(true);
  });

  return () => {
    clearInterval(healthCheckTimer);
    unsubscribeFromStore();
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
}
