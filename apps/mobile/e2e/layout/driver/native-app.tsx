import type { FakeDevice } from "@decivino/dev-preview/src/device/fake-device";
import { createFakeServices } from "@decivino/dev-preview/src/device/fake-services";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { ExpoRoot, usePathname, useSegments } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import path from "node:path";
import { setTimeout as waitForDelay } from "node:timers/promises";
import { useEffect } from "react";
import { RootProviders } from "@/components/shell/RootProviders";
import type { SceneFile } from "../../screenshots/scene-driver";
import { createSimulatedWindow } from "../engine/simulated-window";
import { resetStores } from "../setup/resettable-stores";
import { MapView } from "./MapView";

export const ROUTE_CONTEXT = getMockContext(path.resolve(__dirname, "../../../src/app"));

export type NativeApp = ReturnType<typeof startNativeApp>;

/** Starts the app at `initialPath`, on what AsyncStorage holds. Only one can run at a time. */
export function startNativeApp(initialPath: string, device: FakeDevice, backendUrl: string) {
  const state = {
    pendingRequestCount: 0,
    pathname: initialPath,
    segments: [] as string[],
    /** The answer of the file picker. */
    pickedFile: null as SceneFile | null,
  };

  const services = createFakeServices(device, {
    backendUrl,
    MapView,
    saveFile() {},
    async pickFile() {
      const { name, buffer } = state.pickedFile!;
      return { name, byteCount: buffer.length, readBytes: async () => new Uint8Array(buffer) };
    },
    async fetch(url, init) {
      state.pendingRequestCount += 1;
      try {
        const response = await fetch(url, init);
        await response.clone().arrayBuffer();
        return response;
      } finally {
        state.pendingRequestCount -= 1;
      }
    },
  });

  function RouteRecorder({ children }) {
    const pathname = usePathname();
    const segments = useSegments();
    useEffect(() => void Object.assign(state, { pathname, segments }), [pathname, segments]);
    return children;
  }

  const window = createSimulatedWindow(
    <RootProviders services={services}>
      <ExpoRoot context={ROUTE_CONTEXT} location={initialPath} wrapper={RouteRecorder} />
    </RootProviders>,
  );

  return {
    state,
    window,
    async stop() {
      window.unmount();
      // The runtime stops asynchronously, and then writes its queued cache entries.
      await waitForDelay(10);
      const storedRows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      // A persisted store also writes its initial state.
      resetStores();
      await AsyncStorage.clear();
      await AsyncStorage.multiSet(storedRows);
    },
  };
}
