import type { FetchFunction } from "@decivino/common";
import type { Coordinates, PushToken } from "@decivino/validators";
import type { ComponentType } from "react";
import type { MapViewProps } from "./map-view";

export type PermissionStatus = "granted" | "denied" | "undetermined";
export type Unsubscribe = () => void;

export type LocationService = {
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Resolves with `null` when location is switched off or fails. It may never settle: callers apply a timeout. */
  getPosition: () => Promise<Coordinates | null>;
};

export type CalendarEntry = {
  title: string;
  notes: string;
  location: string;
  url: string;
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
};

export type CalendarService = {
  /** Requests permission when it is undetermined. `unavailable` means that no calendar is writable. */
  addEntry: (entry: CalendarEntry) => Promise<"added" | "denied" | "unavailable">;
};

/** Each function rejects when no app handles the link. */
export type LinkService = {
  openDialer: (phoneNumber: string) => Promise<void>;
  openDirections: (destination: Coordinates & { name: string }) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
};

export type SharedMessage = { subject: string; text: string; url: string };
export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> };

export type ShareService = {
  shareMessage: (message: SharedMessage) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
};

export type HapticsService = {
  playSelection: () => void;
  playSuccess: () => void;
};

/** The size is known before the content is read, so that a caller can refuse a large file. */
export type PickedFile = {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array<ArrayBuffer>>;
};

/** Each function resolves with `null` when the user cancels. */
export type FilePicker = {
  pickPhoto: () => Promise<PickedFile | null>;
  pickSpreadsheet: () => Promise<PickedFile | null>;
};

export type PushGateway = {
  getPermissionStatus: () => Promise<PermissionStatus>;
  /** `channelName` is the translated name of the Android notification channel. */
  requestPermission: (channelName: string) => Promise<PermissionStatus>;
  /** Resolves with `null` when the platform supplies no token in time. */
  getDeviceToken: () => Promise<PushToken | null>;
  /** Binds `token` to the current session on the backend, after creating the Android channel. */
  register: (token: PushToken, channelName: string) => Promise<void>;
  /** Stops deliveries to the current token. On Android it rejects without a connection. */
  invalidateDeviceToken: () => Promise<void>;
  subscribeToTokenChanges: (listener: (token: PushToken) => void) => Unsubscribe;
  /** Reports each tap once, including the tap that started the app. */
  subscribeToTaps: (listener: (eventId: string) => void) => Unsubscribe;
};

export type SavePushToken = (token: PushToken) => Promise<void>;

export type NetworkMonitor = {
  /** Reports whether the device has a network connection: the current value, then each change. */
  subscribeToConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
};

export type CrashReporter = {
  reportError: (error: unknown) => void;
};

/** Everything that an entry point chooses for the app. */
export type DeviceServices = {
  /** The origin of the API and of shared links, without a trailing slash. */
  backendUrl: string;
  fetch: FetchFunction;
  /** `null` when the platform cannot draw a map, as on Android without a maps key. */
  MapView: ComponentType<MapViewProps> | null;
  location: LocationService;
  calendar: CalendarService;
  links: LinkService;
  sharing: ShareService;
  haptics: HapticsService;
  filePicker: FilePicker;
  createPushGateway: (saveToken: SavePushToken) => PushGateway;
  network: NetworkMonitor;
  crashReporter: CrashReporter;
};
