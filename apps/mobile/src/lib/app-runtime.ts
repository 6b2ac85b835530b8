import { createBackendClient, type BackendClient } from "@decivino/common";
import type { QueryClient } from "@tanstack/react-query";
import type { DeviceServices, PushGateway } from "@/device/device-services";
import { useOperatorStore } from "@/stores/operator-store";
import { usePreferencesStore } from "@/stores/preferences-store";
import { useSearchStore } from "@/stores/search-store";
import { useSessionStore } from "@/stores/session-store";
import { createAppTransport } from "./app-transport";
import { startConnectivityMonitor } from "./connectivity-monitor";
import { createQueryClient, syncQueriesWithSession } from "./query-cache/query-client";
import { startQueryPersistence } from "./query-cache/query-persistence";
import { startVenueCatalogSync } from "./query-cache/venue-catalog";

const PERSISTED_STORES = [useOperatorStore, usePreferencesStore, useSearchStore, useSessionStore];

export type AppRuntime = DeviceServices & {
  backendClient: BackendClient;
  queryClient: QueryClient;
  pushGateway: PushGateway;
  stop: () => void;
};

/** Restores stored state and starts the background work that lasts as long as the app. */
export async function startAppRuntime(services: DeviceServices): Promise<AppRuntime> {
  await Promise.all(PERSISTED_STORES.map(async (store) => store.persist.rehydrate()));

  const backendClient = createBackendClient(createAppTransport(services));
  const queryClient = createQueryClient(services.crashReporter);
  const persistence = startQueryPersistence(queryClient);
  const stopSessionSync = syncQueriesWithSession(queryClient);
  const stopVenueCatalogSync = startVenueCatalogSync(queryClient);
  const stopConnectivityMonitor = startConnectivityMonitor(services.network, backendClient);
  await persistence.restored;

  return {
    ...services,
    backendClient,
    queryClient,
    pushGateway: services.createPushGateway(backendClient.account.registerPushToken),
    stop() {
      stopConnectivityMonitor();
      stopVenueCatalogSync();
      stopSessionSync();
      persistence.stop();
      queryClient.clear();
    },
  };
}
