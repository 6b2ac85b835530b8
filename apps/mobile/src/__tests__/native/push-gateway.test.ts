import { createPushGateway } from "@/device/native/push-gateway";
import * as Notifications from "expo-notifications";
import { EventEmitter } from "node:events";
import { Platform } from "react-native";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));
const notifications = jest.mocked(Notifications);

const EVENT_ID = "0b9f6f0e-5d0c-4a55-9a52-3f1d6c1f7a10";
const DEVICE_TOKEN = { type: Platform.OS, data: "device-token" };
const PUSH_TOKEN = { platform: Platform.OS, token: "device-token" };
const EXPECTED_CHANNEL_CALLS = Platform.select({
  ios: [],
  android: [["venue-events", { name: "Akce", importance: 6 }]],
});

const saveToken = jest.fn();
let emitter;
let gateway;

function addListener(eventName, listener) {
  emitter.on(eventName, listener);
  return { remove: () => emitter.off(eventName, listener) };
}

function createResponse(identifier, data = { eventId: EVENT_ID }, date = 0) {
  return { notification: { date, request: { identifier, content: { data } } } };
}

beforeEach(() => {
  emitter = new EventEmitter();
  notifications.addPushTokenListener.mockImplementation((listener) =>
    addListener("token", listener),
  );
  notifications.addNotificationResponseReceivedListener.mockImplementation((listener) =>
    addListener("response", listener),
  );
  gateway = createPushGateway(saveToken);
});

afterEach(() => jest.useRealTimers());

describe("permission", () => {
  it.each([
    { status: "granted", canAskAgain: true, expected: "granted" },
    { status: "undetermined", canAskAgain: true, expected: "undetermined" },
    { status: "denied", canAskAgain: true, expected: "undetermined" },
    { status: "denied", canAskAgain: false, expected: "denied" },
  ])(
    "is $expected for status $status and canAskAgain $canAskAgain",
    async ({ status, canAskAgain, expected }) => {
      notifications.getPermissionsAsync.mockResolvedValue({
        status,
        canAskAgain,
        granted: status === "granted",
      });

      expect(await gateway.getPermissionStatus()).toBe(expected);
    },
  );

  it("is requested after the Android channel is created", async () => {
    let channelsAtPrompt;
    notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelsAtPrompt = [...notifications.setNotificationChannelAsync.mock.calls];
      return { status: "granted" };
    });

    expect(await gateway.requestPermission("Akce")).toBe("granted");
    expect(channelsAtPrompt).toEqual(EXPECTED_CHANNEL_CALLS);
  });
});

describe("device token", () => {
  it("is registered with its platform, and creates the Android channel without a prompt", async () => {
    notifications.getDevicePushTokenAsync.mockResolvedValue(DEVICE_TOKEN);

    await gateway.register(await gateway.getDeviceToken(), "Akce");

    expect(saveToken).toHaveBeenCalledWith(PUSH_TOKEN);
    expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(EXPECTED_CHANNEL_CALLS);
  });

  it("is invalidated by the platform, whose failure is reported to the caller", async () => {
    notifications.unregisterForNotificationsAsync.mockRejectedValue(
      new Error("SERVICE_NOT_AVAILABLE"),
    );

    await expect(gateway.invalidateDeviceToken()).rejects.toThrow("SERVICE_NOT_AVAILABLE");
  });

  it("is null when the platform's registration fails", async () => {
    notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("E_REGISTRATION_FAILED"));

    expect(await gateway.getDeviceToken()).toBeNull();
  });

  it("is null when the platform does not answer before the timeout", async () => {
    jest.useFakeTimers();
    notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const token = gateway.getDeviceToken();
    jest.advanceTimersByTime(10_000);

    expect(await token).toBeNull();
  });

  it("is reported on rotation until the listener unsubscribes", () => {
    const listener = jest.fn();
    const unsubscribe = gateway.subscribeToTokenChanges(listener);

    emitter.emit("token", DEVICE_TOKEN);
    unsubscribe();
    emitter.emit("token", DEVICE_TOKEN);

    expect(listener.mock.calls).toEqual([[PUSH_TOKEN]]);
  });
});

describe("notification", () => {
  it("shows a banner in the foreground", async () => {
    const [handler] = notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it("reports the tap that started the app once", () => {
    const listener = jest.fn();
    notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse("launch"));

    gateway.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[EVENT_ID]]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);

    emitter.emit("response", createResponse("launch"));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("reports a tap on each notification of one event until the listener unsubscribes", () => {
    const listener = jest.fn();
    const unsubscribe = gateway.subscribeToTaps(listener);

    emitter.emit("response", createResponse(EVENT_ID, undefined, 1));
    emitter.emit("response", createResponse(EVENT_ID, undefined, 2));
    unsubscribe();
    emitter.emit("response", createResponse(EVENT_ID, undefined, 3));

    expect(listener.mock.calls).toEqual([[EVENT_ID], [EVENT_ID]]);
  });

  it.each([null, {}, { eventId: "../profile" }])("ignores a tap whose data is %j", (data) => {
    const listener = jest.fn();
    gateway.subscribeToTaps(listener);

    emitter.emit("response", createResponse("unknown", data));

    expect(listener).not.toHaveBeenCalled();
  });
});
