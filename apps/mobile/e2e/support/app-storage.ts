import type { Language, Session } from "@decivino/validators";
import {
  DEVICE_STORAGE_KEY,
  OPTIONS_STORAGE_KEY,
  type PreviewOptions,
} from "@decivino/dev-preview/src/browser/preview-storage";
import {
  createFakeDevice,
  type FakeDeviceState,
} from "@decivino/dev-preview/src/device/fake-device";
import {
  getPermissionAnswer,
  setPermission,
} from "@decivino/dev-preview/src/device/fake-permissions";

export type InstallationOptions = Partial<FakeDeviceState> & {
  /** Defaults to English, or before onboarding to the language of the browser's `locale`. */
  language?: Language;
  /** When true, the default, onboarding is complete and its location prompt has been answered. */
  isOnboarded?: boolean;
  hasPanel?: boolean;
};

/** Returns the localStorage entries of an installation in the given state. */
export function createStorageEntries(
  { language, isOnboarded = true, hasPanel = false, ...deviceState }: InstallationOptions,
  backendUrl: string,
  session: Session | undefined,
) {
  const device = createFakeDevice(deviceState);
  if (isOnboarded && !deviceState.permissionStatuses?.location) {
    setPermission(device, "location", getPermissionAnswer(device.getState(), "location"));
  }
  const preferences =
    isOnboarded || language
      ? { language: language ?? "en", hasCompletedOnboarding: isOnboarded }
      : {};
  const valuesByKey = {
    [OPTIONS_STORAGE_KEY]: { backendUrl, hasPanel } satisfies PreviewOptions,
    [DEVICE_STORAGE_KEY]: device.getState(),
    "decivino:preferences": { state: preferences, version: 1 },
    "decivino:session": { state: { session: session ?? null }, version: 1 },
  };
  return Object.entries(valuesByKey).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
}
