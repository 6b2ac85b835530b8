import type { PushToken } from "@decivino/validators";
import type { PushGateway } from "@/device/device-services";
import { recordCall, type FakeDevice } from "./fake-device";
import { createFakePermission } from "./fake-permissions";

export function createFakePushGateway(
  device: FakeDevice,
  saveToken: PushGateway["register"],
): PushGateway {
  // Tokens must differ between devices: the backend binds each to the last session that sent it.
  const deviceToken: PushToken = {
    token: `fake-${Math.random().toString(36).slice(2)}`,
    platform: "android",
  };

  return {
    ...createFakePermission(device, "notifications"),
    getDeviceToken: () => Promise.resolve(deviceToken),
    register: async (token) => {
      await saveToken(token);
      recordCall(device, { type: "registerPushToken", ...token });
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
