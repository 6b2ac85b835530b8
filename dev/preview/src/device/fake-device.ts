import type { Coordinates, PushToken } from "@decivino/validators";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { CalendarEntry, PermissionStatus, SharedMessage } from "@/device/device-services";
import { POSITION_PRESETS } from "./position-presets";

const MAX_RECORDED_CALL_COUNT = 200;

export const PERMISSION_NAMES = ["location", "calendar", "notifications"] as const;
export const PERMISSION_ANSWERS = ["grant", "deny", "hang"] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];
export type PermissionAnswer = (typeof PERMISSION_ANSWERS)[number];
export type FileKind = "photo" | "spreadsheet";

/** Only `offline` is reported to the app; in the other modes the device believes it is connected. */
export type NetworkMode =
  "online" | "offline" | "unreachable" | "hang" | "server-error" | "captive-portal";

type RecordedCalendarEntry = Omit<CalendarEntry, "startsAt" | "endsAt"> & {
  startsAt: string;
  endsAt: string;
};

export type DeviceCall =
  | { type: "requestPermission"; permission: PermissionName }
  | { type: "getPosition" }
  | ({ type: "addCalendarEntry" } & RecordedCalendarEntry)
  | { type: "openDialer"; phoneNumber: string }
  | ({ type: "openDirections"; name: string } & Coordinates)
  | { type: "openUrl"; url: string }
  | { type: "openSettings" }
  | ({ type: "shareMessage" } & SharedMessage)
  | { type: "shareFile"; name: string; mimeType: string; byteCount: number }
  | { type: "playHaptics"; pattern: "selection" | "success" }
  | { type: "pickFile"; kind: FileKind }
  | ({ type: "registerPushToken" } & PushToken)
  | { type: "invalidatePushToken" }
  | { type: "reportError"; message: string };

/** Holds only JSON values, so that it can be persisted and read from a browser test. */
export type FakeDeviceState = {
  position: Coordinates | "unavailable" | "hang";
  /** How the system prompt is answered while the permission's status is undetermined. */
  permissionAnswers: Partial<Record<PermissionName, PermissionAnswer>>;
  permissionStatuses: Partial<Record<PermissionName, PermissionStatus>>;
  networkMode: NetworkMode;
  /** The event of a tapped notification, until the app receives the tap. */
  tappedEventId: string | null;
  calls: DeviceCall[];
};

export type FakeDevice = StoreApi<FakeDeviceState>;

/** By default the device is online in Prague and grants each permission when asked. */
export function createFakeDevice(overrides: Partial<FakeDeviceState> = {}): FakeDevice {
  return createStore<FakeDeviceState>(() => ({
    position: POSITION_PRESETS.Prague,
    permissionAnswers: {},
    permissionStatuses: {},
    networkMode: "online",
    tappedEventId: null,
    calls: [],
    ...overrides,
  }));
}

export function recordCall(device: FakeDevice, call: DeviceCall): void {
  device.setState(({ calls }) => ({ calls: [...calls, call].slice(-MAX_RECORDED_CALL_COUNT) }));
}
