import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { startAppRuntime } from "@/runtime/app-runtime";
import { useCalendarStore } from "@/stores/calendar-store";
import { useConnectivityStore } from "@/stores/connectivity-store";
import { useOperatorStore } from "@/stores/operator-store";
import { usePreferencesStore } from "@/stores/preferences-store";
import { usePushStore } from "@/stores/push-store";
import { useRevocationStore } from "@/stores/revocation-store";
import { useSearchStore } from "@/stores/search-store";
import { useSessionStore } from "@/stores/session-store";
import { closeSignInPrompt } from "@/stores/sign-in-prompt-store";
import { useToastStore } from "@/stores/toast-store";
import { createFakeDevice } from "../../../../../dev/preview/src/device/fake-device";
import { createFakeServices } from "../../../../../dev/preview/src/device/fake-services";
import storedValues from "./storage-format-1.json";

export const STORES = [
  useCalendarStore,
  useConnectivityStore,
  useOperatorStore,
  usePreferencesStore,
  usePushStore,
  useRevocationStore,
  useSearchStore,
  useSessionStore,
  useToastStore,
];

export const FAVOURITES_KEY = ["account", "favourites"];

export const STORED_QUERIES = Object.entries(storedValues)
  .filter(([key]) => key.startsWith("decivino:query:"))
  .map(([, value]) => {
    const [header, data] = value.split("\n").map((line) => JSON.parse(line));
    return { ...header, data };
  });

const storedSession = JSON.parse(storedValues["decivino:session"]).state.session;
/** The stored session with the defaults of the settings that its format lacks. */
export const SESSION = {
  ...storedSession,
  user: { ...storedSession.user, operatorDigestEnabled: true, adminDigestEnabled: true },
};
export const OTHER_SESSION = { token: "other-token", user: { ...SESSION.user, id: createId(99) } };
export const { queryKey: VENUE_KEY, data: VENUE } = STORED_QUERIES.find(
  ({ queryKey }) => queryKey[0] === "venue",
);

let runtime;

export function createId(index) {
  return `00000000-0000-4000-9000-${String(index).padStart(12, "0")}`;
}

export function createErrorResponse(status, code) {
  return Response.json({ error: { code, message: code } }, { status });
}

export function createTestServices(fetch = jest.fn(), device = createFakeDevice()) {
  return createFakeServices(device, { backendUrl: "", fetch, MapView: null });
}

/** Fills the storage as version 1 of the app left it, with `SESSION` signed in. */
export function loadStorageFixture(overrides = {}) {
  return AsyncStorage.multiSet(Object.entries({ ...storedValues, ...overrides }));
}

/** Stops the previous runtime, so a second call is a restart on the same storage. */
export async function startTestRuntime(fetch, device) {
  runtime?.stop();
  runtime = await startAppRuntime(createTestServices(fetch, device));
  return runtime;
}

export async function resetAppState() {
  runtime?.stop();
  runtime = undefined;
  closeSignInPrompt();
  for (const store of STORES) store.setState(store.getInitialState());
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
}

export async function listStoredQueryKeys() {
  const rowKeys = await AsyncStorage.getAllKeys();
  return rowKeys.flatMap((rowKey) => /\[.*/.exec(rowKey) ?? []).map((json) => JSON.parse(json));
}
