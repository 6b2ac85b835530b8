import { createBackendClient, type BackendClient } from "@decivino/common";
import type { QueryClient } from "@tanstack/react-query";
import type { DeviceServices, PushGateway, Unsubscribe } from "@/device/device-services";
import { centerOnUser, startLocationUpdates, type LocationDependencies } from "./user-location";
import { createQueryClient, syncQueriesWithSession } from "@/runtime/query-cache/query-client";
import { startQueryPersistence } from "@/runtime/query-cache/query-persistence";
import { startVenueCatalogSync } from "@/runtime/query-cache/venue-catalog";
import { useCalendarStore } from "@/stores/calendar-store";
import { useOperatorStore } from "@/stores/operator-store";
import { usePreferencesStore } from "@/stores/preferences-store";
import { usePushStore } from "@/stores/push-store";
import { useRevocationStore } from "@/stores/revocation-store";
import { clearRecentSearches, useSearchStore } from "@/stores/search-store";
import { getActiveSession, useSessionStore } from "@/stores/session-store";
import { useWineImportStore } from "@/stores/wine-import-store";
import { finishAccountDeletion } from "./account-deletion";
import { createAppTransport } from "./app-transport";
import { startConnectivityMonitor } from "./connectivity-monitor";
import { startSessionRevocation } from "./session-revocation";

const PERSISTED_STORES = [
  useCalendarStore,
  usePreferencesStore,
  usePushStore,
  useRevocationStore,
  useSearchStore,
  useSessionStore,
];

export type AppRuntime = DeviceServices & {
  backendClient: BackendClient;
  queryClient: QueryClient;
  pushGateway: PushGateway;
  stop: () => void;
};

/** A guest's searches stay when that guest signs in. */
function resetStoresOnSignOut(dependencies: LocationDependencies): Unsubscribe {
  return useSessionStore.subscribe(({ session, isExpired }, { session: previousSession }) => {
    // If the app is closed during the sign-in prompt, it restarts as a guest's.
    if (isExpired) clearRecentSearches();
    if (!previousSession || session?.user.id === previousSession.user.id) return;
    useCalendarStore.setState(useCalendarStore.getInitialState());
    useOperatorStore.setState(useOperatorStore.getInitialState());
    useSearchStore.setState(useSearchStore.getInitialState());
    useWineImportStore.setState(useWineImportStore.getInitialState());
    void centerOnUser(dependencies);
  });
}

/** Restores stored state and starts the background work that lasts as long as the app. */
export async function startAppRuntime(services: DeviceServices): Promise<AppRuntime> {
  await Promise.all(PERSISTED_STORES.map(async (store) => store.persist.rehydrate()));

  const queryClient = createQueryClient(services.crashReporter);
  const backendClient = createBackendClient(
    createAppTransport(services, () => finishAccountDeletion(queryClient)),
  );
  const persistence = startQueryPersistence(queryClient);
  const locationDependencies = { location: services.location, backendClient };
  const stopFunctions = [
    syncQueriesWithSession(queryClient),
    resetStoresOnSignOut(locationDependencies),
    startVenueCatalogSync(queryClient),
    startConnectivityMonitor(services.network, backendClient),
    startSessionRevocation(backendClient),
    startLocationUpdates(locationDependencies),
  ];
  await Promise.all([
    persistence.restored,
    // A guest has no selected venue, so their start does not evaluate that store.
    getActiveSession() && useOperatorStore.persist.rehydrate(),
  ]);

  return {
    ...services,
    backendClient,
    queryClient,
    pushGateway: services.createPushGateway(backendClient.account.registerPushToken),
    stop() {
      for (const stopTask of stopFunctions) stopTask();
      persistence.stop();
      queryClient.clear();
    },
  };
}
