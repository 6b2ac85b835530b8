import { idSchema, pushTokenSchema, type PushToken } from "@decivino/validators";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { applyTimeout } from "@/lib/promise-timeout";
import type { PushGateway } from "../device-services";

const DEVICE_TOKEN_TIMEOUT_MS = 10_000;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function parseDeviceToken(deviceToken: { type: string; data: unknown }): PushToken {
  return pushTokenSchema.parse({ platform: deviceToken.type, token: deviceToken.data });
}

/** Without a connection the iOS call never settles; without a Firebase file the Android call rejects. */
function getDeviceToken(): Promise<PushToken | null> {
  const deviceToken = Notifications.getDevicePushTokenAsync().then(parseDeviceToken, () => null);
  return applyTimeout(deviceToken, DEVICE_TOKEN_TIMEOUT_MS);
}

export function createPushGateway(
  channelId: string,
  saveToken: PushGateway["register"],
): PushGateway {
  const handledNotificationIds = new Set<string>();
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    getDeviceToken,
    register: saveToken,
    invalidateDeviceToken: Notifications.unregisterForNotificationsAsync,

    async getPermissionStatus() {
      // From Android 13, `status` is "denied" even before the first request.
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
      return !granted && canAskAgain ? "undetermined" : status;
    },

    async requestPermission(channelName) {
      // Android shows the prompt only after a channel exists.
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(channelId, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      return (await Notifications.requestPermissionsAsync()).status;
    },

    subscribeToTokenChanges(listener) {
      const subscription = Notifications.addPushTokenListener((deviceToken) =>
        listener(parseDeviceToken(deviceToken)),
      );
      return () => subscription.remove();
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        const { identifier, content } = notification.request;
        Notifications.clearLastNotificationResponse();
        // The tap that starts the app can arrive both as the last response and as an event.
        if (handledNotificationIds.has(identifier)) return;
        handledNotificationIds.add(identifier);
        const eventId = idSchema.safeParse(content.data?.eventId);
        if (eventId.success) listener(eventId.data);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
