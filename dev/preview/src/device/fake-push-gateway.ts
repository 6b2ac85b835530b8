import type { PushToken } from "@decivino/validators";
import type { PushGateway, SavePushToken } from "@/device/device-services";
import { recordCall, type FakeDevice } from "./fake-device";
import { createFakePermission } from "./fake-permissions";

/** Tokens must differ between devices: the backend binds each to the last session that sent it. */
function createDeviceToken(): PushToken {
  return { token: `fake-${Math.random().toString(36).slice(2)}`, platform: "android" };
}

export function createFakePushGateway(device: FakeDevice, saveToken: SavePushToken): PushGateway {
  let deviceToken = createDeviceToken();

  return {
    ...createFakePermission(device, "notifications"),
    getDeviceToken: () => Promise.resolve(deviceToken),
    register: async (token) => {
      await saveToken(token);
      recordCall(device, { type: "registerPushToken", ...token });
    },
    invalidateDeviceToken: () => {
      if (device.getState().networkMode === "offline")
        return Promise.reject(new Error("invalidateDeviceToken requires a connection"));
      deviceToken = createDeviceToken();
      recordCall(device, { type: "invalidatePushToken" });
      return Promise.resolve();
    },
    subscribeToTokenChanges: () => () => {},
    subscribeToTaps: (listener) => {
      function deliverPendingTap(): void {
        const { tappedEventId } = device.getState();
        if (tappedEventId === null) return;
        device.setState({ tappedEventId: null });
        listener(tappedEventId);
      }
      deliverPendingTap();
      return device.subscribe(deliverPendingTap);
    },
  };
}
