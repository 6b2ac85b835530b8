import { NOTIFICATION_CHANNEL_ID } from "@decivino/common";
import { idSchema, pushTokenSchema, type PushToken } from "@decivino/validators";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { applyTimeout } from "@/lib/promise-timeout";
import type { PushGateway, SavePushToken } from "../device-services";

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

/** A repeated call renames the channel, and keeps the settings that the user gave it. */
async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createPushGateway(saveToken: SavePushToken): PushGateway {
  const handledNotificationIds = new Set<string>();
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    getDeviceToken,
    invalidateDeviceToken: Notifications.unregisterForNotificationsAsync,

    async register(token, channelName) {
      // Before Android 13 permission is granted at installation, so it is never requested.
      await createChannel(channelName);
      await saveToken(token);
    },

    async getPermissionStatus() {
      // From Android 13, `status` is "denied" even before the first request.
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
      return !granted && canAskAgain ? "undetermined" : status;
    },

    async requestPermission(channelName) {
      // Android shows the prompt only after a channel exists.
      await createChannel(channelName);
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
        // On iOS, the notifications of one event share their collapse ID as `identifier`.
        const notificationId = `${identifier} ${notification.date}`;
        // The tap that starts the app can arrive both as the last response and as an event.
        if (handledNotificationIds.has(notificationId)) return;
        handledNotificationIds.add(notificationId);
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
